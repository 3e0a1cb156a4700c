import type { CuePhrases } from '../languages/schema/cues';
import type { Language } from '../records';
import { foldText } from '../text';
import { groupBy } from './groupBy';
import { memoizeByLanguages, memoizeByWord } from './memoize';
import { splitWordList, splitWords } from './words';

export type CueKind = keyof CuePhrases;

/** A cue and its word indexes. `end` is exclusive. */
export interface CueMatch {
  kind: CueKind;
  start: number;
  end: number;
}

interface WordPattern {
  letters: string;
  match: 'whole' | 'prefix' | 'suffix';
}

/** Phrases are indexed by this many letters of their first word. */
const KEY_LENGTH = 3;
/** A negation at most this many words before a risk denies it: "no sign of data loss". */
const NEGATION_REACH = 3;
/** Two cues that make a third, in either order: "need the board's consent", "could sue". */
const CUE_PAIRS = [
  { kind: 'ask', parts: ['need', 'consent'] },
  { kind: 'risk', parts: ['possibility', 'harm'] },
] as const;
const MAX_PAIR_DISTANCE = 6;

function parseWordPattern(entry: string): WordPattern {
  if (entry.endsWith('*')) return { letters: entry.slice(0, -1), match: 'prefix' };
  if (entry.startsWith('*')) return { letters: entry.slice(1), match: 'suffix' };
  return { letters: entry, match: 'whole' };
}

function matchesWord({ letters, match }: WordPattern, word: string | undefined): boolean {
  if (match === 'whole' || word === undefined) return word === letters;
  return match === 'prefix' ? word.startsWith(letters) : word.endsWith(letters);
}

/** Returns a function from a word to the phrases that begin with it. */
const getPhraseFinder = memoizeByLanguages((lexicons) => {
  const phrases = lexicons
    .flatMap((lexicon) => Object.entries(lexicon.phrases) as [CueKind, string][])
    .flatMap(([kind, wordList]) =>
      splitWordList(foldText(wordList)).flatMap((entry) => {
        const [first, ...rest] = entry.split('_').map(parseWordPattern);
        return first ? { kind, first, rest } : [];
      }),
    );
  const phrasesByKey = groupBy(phrases, ({ first: { letters, match } }) => [
    match === 'suffix' ? `*${letters.slice(-KEY_LENGTH)}` : letters.slice(0, KEY_LENGTH),
  ]);
  return memoizeByWord((word) => {
    const suffixPhrases = phrasesByKey.get(`*${word.slice(-KEY_LENGTH)}`) ?? [];
    const prefixPhrases = phrasesByKey.get(word.slice(0, KEY_LENGTH)) ?? [];
    return suffixPhrases.concat(prefixPhrases).filter(({ first }) => matchesWord(first, word));
  });
});

function matchesWords(patterns: WordPattern[], words: readonly string[], start: number): boolean {
  return patterns.every((pattern, offset) => matchesWord(pattern, words[start + offset]));
}

/** Every cue in the output of `splitWords`, in word order. */
export function matchCues(words: readonly string[], languages: readonly Language[]): CueMatch[] {
  const findPhrases = getPhraseFinder(languages);
  const matches: CueMatch[] = [];
  words.forEach((word, start) => {
    const phrases = findPhrases(word);
    if (phrases.length === 0) return;
    for (const { kind, rest } of phrases) {
      if (matchesWords(rest, words, start + 1)) {
        matches.push({ kind, start, end: start + 1 + rest.length });
      }
    }
  });
  return matches;
}

function hasPair(
  matches: readonly CueMatch[],
  [firstKind, secondKind]: readonly [CueKind, CueKind],
): boolean {
  const isNear = (left: CueMatch, right: CueMatch) =>
    Math.abs(left.start - right.start) <= MAX_PAIR_DISTANCE;
  return matches.some(
    (first) =>
      first.kind === firstKind &&
      matches.some((second) => second.kind === secondKind && isNear(first, second)),
  );
}

export function collectCueKinds(matches: readonly CueMatch[]): Set<CueKind> {
  const kinds = new Set<CueKind>();
  let negationEnd = -Infinity;
  for (const { kind, start, end } of matches) {
    if (kind === 'negation') negationEnd = end;
    if (kind === 'caveat') kinds.add('qualifier');
    if (kind === 'unconfirmed') kinds.add('uncertainty');
    if (kind !== 'risk' || start - negationEnd > NEGATION_REACH) kinds.add(kind);
  }
  for (const { kind, parts } of CUE_PAIRS) {
    if (!kinds.has('negation') && hasPair(matches, parts)) kinds.add(kind);
  }
  if (kinds.has('missingOwner')) kinds.delete('owner');
  return kinds;
}

export function findCues(text: string, languages: readonly Language[]): ReadonlySet<CueKind> {
  return collectCueKinds(matchCues(splitWords(text), languages));
}
