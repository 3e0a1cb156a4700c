import { LANGUAGES, type Language } from '../records';
import { memoizeByLanguages } from './memoize';
import { splitWordList } from './words';

const WINDOW_COUNT = 4;
const WINDOW_LENGTH = 800;
const URL_OR_ADDRESS = /:\/\/\S*|@\S*/g;
/** Repetition of one word, such as a name, adds no further evidence. */
const MAX_WORD_WEIGHT = 3;
const SPELLING_WEIGHT = 0.5;
const MIN_MARGIN = 2;
const MIN_RATIO = 2.5;

const getProfile = memoizeByLanguages((lexicons) => ({
  words: new Set(lexicons.flatMap((list) => splitWordList(`${list.linkWords} ${list.stopWords}`))),
  spellings: lexicons.flatMap((lexicon) => splitWordList(lexicon.spellings)),
}));

/** Evenly spaced windows of `text`, so that the cost is constant. */
function sampleText(text: string): string {
  if (text.length <= WINDOW_COUNT * WINDOW_LENGTH) return text;
  const step = (text.length - WINDOW_LENGTH) / (WINDOW_COUNT - 1);
  return Array.from({ length: WINDOW_COUNT }, (_, index) =>
    text.slice(index * step, index * step + WINDOW_LENGTH),
  ).join(' ');
}

function countWordOccurrences(text: string): Map<string, number> {
  const sample = sampleText(text).replace(URL_OR_ADDRESS, ' ').normalize('NFC').toLowerCase();
  const counts = new Map<string, number>();
  for (const word of sample.match(/[\p{L}\d]+/gu) ?? []) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

/** The weight of each function word and spelling that speaks for a language. */
type Evidence = ReadonlyMap<string, number>;

function collectEvidence(
  wordCounts: ReadonlyMap<string, number>,
  vocabulary: string,
  language: Language,
): Evidence {
  const { words, spellings } = getProfile([language]);
  const evidence = new Map<string, number>();
  for (const word of words) {
    const count = wordCounts.get(word);
    if (count) evidence.set(word, word.length === 1 ? 1 : Math.min(count, MAX_WORD_WEIGHT));
  }
  for (const spelling of spellings) {
    const count = vocabulary.split(spelling, MAX_WORD_WEIGHT + 1).length - 1;
    if (count) evidence.set(`*${spelling}`, count * SPELLING_WEIGHT);
  }
  return evidence;
}

function sumEvidence(evidence: Evidence, excluded?: Evidence): number {
  let sum = 0;
  evidence.forEach((weight, key) => {
    if (!excluded?.has(key)) sum += weight;
  });
  return sum;
}

/**
 * The likeliest language. It is certain when it beats every other language on the evidence that
 * the two do not share, which is what separates Norwegian from Danish.
 */
export function guessLanguage(
  text: string,
  preferredLanguage: Language = 'en',
): { language: Language; isCertain: boolean } {
  const wordCounts = countWordOccurrences(text);
  const vocabulary = `_${[...wordCounts.keys()].join('_')}_`;
  const candidates = LANGUAGES.map((language) => ({
    language,
    evidence: collectEvidence(wordCounts, vocabulary, language),
  }));
  const best = candidates.reduce((left, right) =>
    sumEvidence(right.evidence) > sumEvidence(left.evidence) ? right : left,
  );
  const contenders = candidates.filter(({ evidence }) => {
    const support = sumEvidence(best.evidence, evidence);
    const opposition = sumEvidence(evidence, best.evidence);
    return support < opposition + MIN_MARGIN || support < opposition * MIN_RATIO;
  });
  const isPreferredPossible = contenders.some(({ language }) => language === preferredLanguage);
  return {
    language: isPreferredPossible ? preferredLanguage : best.language,
    isCertain: contenders.length === 1,
  };
}

/** The language of `text`, or null when it is too short, mixed or ambiguous. */
export function detectLanguage(text: string): Language | null {
  const { language, isCertain } = guessLanguage(text);
  return isCertain ? language : null;
}
