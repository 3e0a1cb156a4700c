import { diffArrays } from 'diff/lib/diff/array.js';
import { findFigures } from '../figures';
import type { Language } from '../records';
import { splitSentences } from '../text';

export interface TextChange {
  kind: 'unchanged' | 'removed' | 'added';
  /** Includes the white space before it. */
  text: string;
}

const WORD_OR_MARK = /[\p{L}\p{M}\p{N}'’-]+|\S/gu;

/** Cuts `text` after each of `endOffsets`, so that a token keeps its leading white space. */
function sliceTokens(text: string, endOffsets: readonly number[]): string[] {
  return endOffsets.map((end, index) => text.slice(endOffsets[index - 1] ?? 0, end));
}

function tokenizeSentences(text: string): string[] {
  const endOffsets = splitSentences(text).map(({ end }) => end);
  return sliceTokens(text, endOffsets);
}

/** A figure is one token, so a change never shows only some of its digits. */
function tokenizeWords(text: string, languages: readonly Language[]): string[] {
  const figures = findFigures(text, languages);
  const endOffsets = [...text.matchAll(WORD_OR_MARK)]
    .map(({ 0: token, index }) => index + token.length)
    .filter((offset) => !figures.some(({ start, end }) => start < offset && offset < end));
  return sliceTokens(text, endOffsets);
}

function diffTokens(oldTokens: string[], newTokens: string[]): TextChange[] {
  const comparator = (left: string, right: string) => left.trim() === right.trim();
  return diffArrays(oldTokens, newTokens, { comparator }).map(({ added, removed, value }) => {
    const text = value.join('');
    if (added) return { kind: 'added', text };
    return { kind: removed ? 'removed' : 'unchanged', text };
  });
}

/**
 * Aligns whole sentences first, so that a dropped sentence shows as one removal. Sentences that
 * were replaced are then compared word by word.
 */
export function diffText(
  oldText: string,
  newText: string,
  languages: readonly Language[],
): TextChange[] {
  // The first token needs leading white space too, in case removed text is shown before it.
  const separator = oldText.includes('\n') ? '\n' : ' ';
  const oldSentences = tokenizeSentences(separator + oldText);
  const newSentences = tokenizeSentences(separator + newText);
  const changes: TextChange[] = [];
  for (const change of diffTokens(oldSentences, newSentences)) {
    const previous = changes.at(-1);
    if (change.kind === 'added' && previous?.kind === 'removed') {
      const oldWords = tokenizeWords(previous.text, languages);
      changes.splice(-1, 1, ...diffTokens(oldWords, tokenizeWords(change.text, languages)));
    } else {
      changes.push(change);
    }
  }
  return changes.map((change, index) =>
    index === 0 ? { ...change, text: change.text.trimStart() } : change,
  );
}
