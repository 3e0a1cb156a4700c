import type { MemoContent, TextLocation } from '../records';
import { splitSentences, type TextSpan } from '../text';

/** The only markup that a memo holds. */
export const LIST_MARKER = '• ';

/** The title, when `sectionIndex` is null, or one section's body. */
export interface Passage {
  sectionIndex: number | null;
  text: string;
}

export function getPassages({ title, sections }: MemoContent): Passage[] {
  return [
    { sectionIndex: null, text: title },
    ...sections.map(({ body }, sectionIndex) => ({ sectionIndex, text: body })),
  ];
}

export function mapPassages(
  { title, sections }: MemoContent,
  rewrite: (passage: Passage) => string,
): MemoContent {
  return {
    title: rewrite({ sectionIndex: null, text: title }),
    sections: sections.map(({ heading, body }, sectionIndex) => ({
      heading,
      body: rewrite({ sectionIndex, text: body }),
    })),
  };
}

export function replaceAt(
  content: MemoContent,
  location: TextLocation,
  replacement: string,
): MemoContent {
  return mapPassages(content, ({ sectionIndex, text }) =>
    sectionIndex === location.sectionIndex
      ? text.slice(0, location.start) + replacement + text.slice(location.end)
      : text,
  );
}

/** Rewrites each sentence and keeps the line breaks. An empty result removes the sentence. */
export function mapSentences(text: string, rewrite: (sentence: TextSpan) => string): string {
  let result = '';
  let separator = '';
  let previousEnd = 0;
  for (const sentence of splitSentences(text)) {
    if (!separator.includes('\n')) separator = text.slice(previousEnd, sentence.start);
    previousEnd = sentence.end;
    const rewritten = rewrite(sentence);
    if (rewritten === '') continue;
    result += result === '' ? rewritten : separator + rewritten;
    separator = '';
  }
  return result;
}

/** Leaves a word such as "iPhone" unchanged. */
export function capitalizeSentence(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{L}*\p{Lu})/u, (letter) => letter.toUpperCase());
}

/** The first occurrence of `quote` as whole words, ignoring case and the kind of space. */
export function findQuote(text: string, quote: string): TextSpan | undefined {
  const source = quote
    .trim()
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/\s+/g, '\\s+');
  if (source === '') return undefined;
  const pattern = `(?<![\\p{L}\\d]|\\d[.,])${source}(?![\\p{L}\\d]|[.,]\\d)`;
  const match = new RegExp(pattern, 'iu').exec(text);
  if (!match) return undefined;
  return { text: match[0], start: match.index, end: match.index + match[0].length };
}
