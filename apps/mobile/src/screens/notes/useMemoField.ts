import type { Memo } from '@preread/core/records';
import { useAppStore } from '@/hooks';
import { selectMemo } from '@/stores';

/** Subscribes to one field, so that a keystroke renders only what shows the notes. */
export function useMemoField<Field extends keyof Memo>(
  memoId: string,
  field: Field,
): Memo[Field] | undefined {
  return useAppStore('library', (state) => selectMemo(state, memoId)?.[field]);
}
