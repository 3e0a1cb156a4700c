import type { Memo } from '@preread/core/records';
import { foldText } from '@preread/core/text';
import type { StoreContext } from './context';

/** Half a frame, so that indexing never delays a touch or a keystroke noticeably. */
const INDEX_SLICE_MS = 8;

export function createMemoSearch({ createTimer }: StoreContext) {
  // Records are immutable, so a changed memo is a new key.
  const foldedTexts = new WeakMap<Memo, string>();
  const indexTimer = createTimer(indexNextSlice);
  let unindexedMemos: Memo[] = [];

  function getFoldedText(memo: Memo): string {
    let foldedText = foldedTexts.get(memo);
    if (foldedText === undefined) {
      // A query matches word by word, so dropping repeats halves the text to scan.
      const words = new Set(`${memo.title} ${memo.currentText} ${memo.notes}`.split(' '));
      foldedText = foldText([...words].join(' '));
      foldedTexts.set(memo, foldedText);
    }
    return foldedText;
  }

  function indexNextSlice(): void {
    const deadline = Date.now() + INDEX_SLICE_MS;
    while (Date.now() < deadline) {
      const memo = unindexedMemos.pop();
      if (!memo) return;
      getFoldedText(memo);
    }
    indexTimer.restart(0);
  }

  return {
    /** Folds the text of `memos` in the background, so that the first search need not. */
    indexMemos(memos: readonly Memo[]): void {
      unindexedMemos = [...memos];
      indexTimer.restart(0);
    },

    searchMemos(memos: readonly Memo[], query: string): readonly Memo[] {
      const words = foldText(query).match(/\S+/g);
      if (!words) return memos;
      return memos.filter((memo) => words.every((word) => getFoldedText(memo).includes(word)));
    },
  };
}
