import type { Language } from '@preread/core/records';

export type Rewrite = readonly [pattern: RegExp, replacement: string];

const MARKUP_REWRITES: readonly Rewrite[] = [
  [/!?\[([^\]]*)\]\([^)]*\)?/g, '$1'],
  [/^\[[^\]]{1,60}\] /, ''],
  [/:? ?[(<]?(?:https?:\/\/|www\.)[^\s)>]*[^\s)>.,][)>]?/g, ''],
  [/<\/?[a-z][^>]*>|\{[^}]*\}/gi, ' '],
  [/\p{Extended_Pictographic}|\u200d|\ufe0f|(?<= )[:;]-?[()DP](?= |$)|[*`]|~~|__/gu, ''],
  [/^(?:[-•–|>\s]|\(?(?:\d{1,2}|\p{L})\) |A: )+(?!\d)/u, ''],
  [/ ?[-=]+> ?/g, ' → '],
];

const ENGLISH_SPEECH_REWRITES: readonly Rewrite[] = [
  [/,? ?\b(?:u+[mh]+|erm|mm-hmm|hmm+|yeah|basically)\b,?/gi, ''],
  [/, (?:like|you know|I mean|I guess|right|well)(?:,|(?=[.?]))/gi, ''],
  [
    /^(?:[,\s]*\b(?:so(?! far)|okay|ok|well|and|but|also|then|yes|oh|right,|alright|anyway)(?![\w-]))+,?/i,
    '',
  ],
  [/\b((?:[a-z']+ +){1,3}?)\1+/gi, '$1'],
];

const SPACING_REWRITES: readonly Rewrite[] = [
  [/\(\s*\)/g, ''],
  [/\s+/g, ' '],
  [/ ([,.])(?= |$)/g, '$1'],
  [/^[,.;:\s]+|[,;:\s]+$/g, ''],
  [/!+/g, '.'],
];

export function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Leaves a word such as "iOS" or "example.org" as it is. */
export function capitalizeSentence(text: string): string {
  return text.replace(/^\p{Ll}(?![\p{Ll}]*(?:\p{Lu}|\.\p{L}))/u, (letter) => letter.toUpperCase());
}

/** The author's words as a sentence: no markup, link, speaker tag or filler sound. */
export function tidySentence(text: string, language: Language): string {
  const speechRewrites = language === 'en' ? ENGLISH_SPEECH_REWRITES : [];
  const sentence = applyRewrites(text, [
    ...MARKUP_REWRITES,
    ...speechRewrites,
    ...SPACING_REWRITES,
  ]);
  if (sentence === '') return '';
  return capitalizeSentence(/[.?]["”»]?$/.test(sentence) ? sentence : `${sentence}.`);
}
