import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStores } from '@/hooks';

/** The library, frozen while Home is covered: it changes on every keystroke in the notes. */
export function useMemosWhileFocused() {
  const { library } = useStores();
  const [memos, setMemos] = useState(library.getState().memos);
  useFocusEffect(
    useCallback(() => {
      setMemos(library.getState().memos);
      return library.subscribe((state) => setMemos(state.memos));
    }, [library]),
  );
  return memos;
}
