import type { CueLexicon } from '../languages/schema/cues';
import type { Language } from '../records';
import { foldText } from '../text';
import { memoizeByLanguages, memoizeByWord } from './memoize';

/** Explicit ranges of folded letters, which match faster than `\p{L}`. */
const WORD = /[\da-z\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/g;

const MAX_LINK_WORD_LENGTH = 12;

export const foldWord = memoizeByWord(foldText);

/** The folded runs of letters and digits in `text`. */
export function splitWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

export function splitWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}

/** The folded union of one word list across `lexicons`. */
export function buildWordSet(
  lexicons: readonly CueLexicon[],
  getWordList: (lexicon: CueLexicon) => string,
): Set<string> {
  return new Set(lexicons.flatMap((lexicon) => splitWords(getWordList(lexicon))));
}

/** In lower case and NFC. */
export const getLinkWords = memoizeByLanguages(
  (lexicons) => new Set(lexicons.flatMap(({ linkWords }) => splitWordList(linkWords))),
);

/** Accents count here: the Italian "e" is a link word, and "è" is not. */
export function endsWithLinkWord(text: string, languages: readonly Language[]): boolean {
  const lastWord = /\S*$/.exec(text.slice(-MAX_LINK_WORD_LENGTH))?.[0] ?? '';
  return getLinkWords(languages).has(lastWord.toLowerCase().normalize('NFC'));
}
