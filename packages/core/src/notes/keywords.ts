import type { Language } from '../records';
import { groupBy } from './groupBy';
import { buildWordSet, memoizeByLanguages, splitWords } from './words';

export const MIN_STEM_LENGTH = 3;
const MAX_STEM_LENGTH = 6;

const getKeywordRules = memoizeByLanguages((lexicons) => {
  const suffixes = [...buildWordSet(lexicons, (lexicon) => lexicon.inflectionSuffixes)];
  suffixes.sort((left, right) => right.length - left.length);
  return {
    stopWords: buildWordSet(lexicons, (lexicon) => `${lexicon.linkWords} ${lexicon.stopWords}`),
    suffixesByLastLetter: groupBy(suffixes, (suffix) => [suffix.slice(-1)]),
  };
});

function getStem(word: string, suffixes: readonly string[] = []): string {
  for (const suffix of suffixes) {
    const stemLength = word.length - suffix.length;
    if (stemLength >= MIN_STEM_LENGTH && word.endsWith(suffix)) {
      return word.slice(0, Math.min(stemLength, MAX_STEM_LENGTH));
    }
  }
  return word.slice(0, MAX_STEM_LENGTH);
}

/** `getKeywords` for the output of `splitWords`. */
export function selectKeywords(words: readonly string[], languages: readonly Language[]): string[] {
  const { stopWords, suffixesByLastLetter } = getKeywordRules(languages);
  // Digits sort before letters.
  return words
    .filter((word) => word.charAt(0) > '9' && !stopWords.has(word))
    .map((word) => getStem(word, suffixesByLastLetter.get(word.slice(-1))));
}

/** Folded stems in text order, without stop words or numbers. Stems depend on `languages`. */
export function getKeywords(text: string, languages: readonly Language[]): string[] {
  return selectKeywords(splitWords(text), languages);
}
