import type { Language } from '../records';
import { groupBy } from './groupBy';
import { memoizeByLanguages, memoizeByWord } from './memoize';
import { buildWordSet, splitWords } from './words';

export const MIN_STEM_LENGTH = 3;
const MAX_STEM_LENGTH = 6;

function getStem(word: string, suffixes: readonly string[] = []): string {
  for (const suffix of suffixes) {
    const stemLength = word.length - suffix.length;
    if (stemLength >= MIN_STEM_LENGTH && word.endsWith(suffix)) {
      return word.slice(0, Math.min(stemLength, MAX_STEM_LENGTH));
    }
  }
  return word.slice(0, MAX_STEM_LENGTH);
}

/** Returns a function from a folded word to its stem, or to '' for a stop word or number. */
export const getStemmer = memoizeByLanguages((lexicons) => {
  const stopWords = buildWordSet(lexicons, (list) => `${list.linkWords} ${list.stopWords}`);
  const suffixes = [...buildWordSet(lexicons, (list) => list.inflectionSuffixes)];
  suffixes.sort((left, right) => right.length - left.length);
  const suffixesByLastLetter = groupBy(suffixes, (suffix) => [suffix.slice(-1)]);
  return memoizeByWord((word) => {
    // Digits sort before letters.
    const isKeyword = word.charAt(0) > '9' && !stopWords.has(word);
    return isKeyword ? getStem(word, suffixesByLastLetter.get(word.slice(-1))) : '';
  });
});

/** `getKeywords` for the output of `splitWords`. */
export function selectKeywords(words: readonly string[], languages: readonly Language[]): string[] {
  return words.map(getStemmer(languages)).filter(Boolean);
}

/** Folded stems in text order, without stop words or numbers. Stems depend on `languages`. */
export function getKeywords(text: string, languages: readonly Language[]): string[] {
  return selectKeywords(splitWords(text), languages);
}
