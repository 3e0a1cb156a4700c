import { useEffect } from 'react';
import { selectCurrentVersion, selectMemo } from '@/stores';
import { useAppStore } from './appContext';

/** Reads the memo's versions. `version` is undefined for a draft, and until they are read. */
export function useOpenMemo(memoId: string) {
  const openMemo = useAppStore('library', (state) => state.openMemo);
  const memo = useAppStore('library', (state) => selectMemo(state, memoId));
  const version = useAppStore('library', (state) => selectCurrentVersion(state, memoId));
  useEffect(() => void openMemo(memoId), [openMemo, memoId]);
  return { memo, version };
}
