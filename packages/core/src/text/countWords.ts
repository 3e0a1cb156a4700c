const WORD = /[\p{L}\p{N}]\S*/gu;

/** Counts space-separated words. A bullet, dash or symbol on its own is not a word. */
export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}
