import type { Language } from '../records';
import { buildWordSet, memoizeByLanguages, splitWords } from './words';

export const MIN_STEM_LENGTH = 3;
const MAX_STEM_LENGTH = 6;

const getKeywordRules = memoizeByLanguages((lexicons) => {
  const suffixes = [...buildWordSet(lexicons, (lexicon) => lexicon.inflectionSuffixes)];
  return {
    stopWords: buildWordSet(lexicons, (lexicon) => `${lexicon.linkWords} ${lexicon.stopWords}`),
    suffixes: suffixes.sort((left, right) => right.length - left.length),
  };
});

function getStem(word: string, suffixes: readonly string[]): string {
  const suffix = suffixes.find(
    (candidate) => word.length - candidate.length >= MIN_STEM_LENGTH && word.endsWith(candidate),
  );
  return word.slice(0, Math.min(MAX_STEM_LENGTH, word.length - (suffix?.length ?? 0)));
}

/** `getKeywords` for the output of `splitWords`. */
export function selectKeywords(words: readonly string[], languages: readonly Language[]): string[] {
  const { stopWords, suffixes } = getKeywordRules(languages);
  return words
    .filter((word) => !stopWords.has(word) && !/^\d/.test(word))
    .map((word) => getStem(word, suffixes));
}

/** Folded stems in text order, without stop words or numbers. Stems depend on `languages`. */
export function getKeywords(text: string, languages: readonly Language[]): string[] {
  return selectKeywords(splitWords(text), languages);
}
