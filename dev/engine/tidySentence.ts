import type { Language } from '@preread/core/records';

export type Rewrite = readonly [pattern: RegExp, replacement: string];

const MARKUP_REWRITES: readonly Rewrite[] = [
  [/!?\[([^\]]*)\]\([^)]*\)?/g, '$1'], // Markdown link
  [/^\[[^\]]{1,60}\] /, ''], // speaker tag
  [/:? ?[(<]?(?:https?:\/\/|www\.)[^\s)>]*[^\s)>.,][)>]?/g, ''], // URL
  [/\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u200d|\ufe0f| [:;]-?[()DP](?= |$)/gu, ''],
  [/[*`]|~~|__/g, ''],
  [/^(?:[-•–] |\(?(?:\d{1,2}|\p{L})\) )+/u, ''], // list mark
  [/ ?[-=]+> ?/g, ' → '],
];

const OPENING_FILLER = String.raw`so(?! far| that)|okay(?! to)|well(?! (?:above|below|ahead|behind|over|under))|and|but|or|also|then|oh|alright|anyway|(?:ok|yes|no|always|right|now|again|otherwise|however|for example)(?=,)`;

const ENGLISH_SPEECH_REWRITES: readonly Rewrite[] = [
  [/^\d\. /, ''],
  [/,? ?\b(?:[Uu]+[mh]+|erm|[Mm]m-hmm|[Hh]mm+|[Yy]eah|[Bb]asically)\b,?/g, ''],
  [/, (?:like|you know|I mean|I guess|I think|right|well)(?:,|(?=[.?]))/gi, ''],
  [new RegExp(String.raw`^(?:[,\s]*\b(?:${OPENING_FILLER})(?![\w-]))+,?`, 'i'), ''],
  [/\b((?:[a-z']+ ){0,2}[a-z']+)(?:,? \1\b(?!['-]))+/gi, '$1'], // repeated words
  [/\b(the|a|an|of|with|to|can|will|some|and|different|about),/g, '$1'], // pause as a comma
];

const SPACING_REWRITES: readonly Rewrite[] = [
  [/\(\s*\)/g, ''],
  [/\s+/g, ' '],
  [/ ?!+/g, '.'],
  [/ ([,.])(?= |$)/g, '$1'],
  [/^[,.;:→\s]+|[,;:\s]+$/g, ''],
];

export function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Leaves a word such as "iOS" or "example.org" as it is. */
export function capitalizeSentence(text: string): string {
  return text.replace(/(?<=^|\? )\p{Ll}(?!\p{Ll}*(?:\p{Lu}|\.\p{L}))/gu, (letter) =>
    letter.toUpperCase(),
  );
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
