import type { CuePhrases } from '../languages/schema/cues';
import type { Language } from '../records';
import { foldText } from '../text';
import { groupBy } from './groupBy';
import { memoizeByLanguages, splitWordList, splitWords } from './words';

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

function parseWordPattern(entry: string): WordPattern {
  if (entry.endsWith('*')) return { letters: entry.slice(0, -1), match: 'prefix' };
  if (entry.startsWith('*')) return { letters: entry.slice(1), match: 'suffix' };
  return { letters: entry, match: 'whole' };
}

function matchesWord({ letters, match }: WordPattern, word: string | undefined): boolean {
  if (match === 'whole' || word === undefined) return word === letters;
  return match === 'prefix' ? word.startsWith(letters) : word.endsWith(letters);
}

const getPhraseIndex = memoizeByLanguages((lexicons) => {
  const phrases = lexicons
    .flatMap((lexicon) => Object.entries(lexicon.phrases) as [CueKind, string][])
    .flatMap(([kind, wordList]) =>
      splitWordList(foldText(wordList)).map((entry) => ({
        kind,
        patterns: entry.split('_').map(parseWordPattern),
      })),
    );
  return {
    byPrefix: groupBy(phrases, ({ patterns: [first] }) =>
      first && first.match !== 'suffix' ? [first.letters.slice(0, KEY_LENGTH)] : [],
    ),
    bySuffix: groupBy(phrases, ({ patterns: [first] }) =>
      first?.match === 'suffix' ? [first.letters.slice(-KEY_LENGTH)] : [],
    ),
  };
});

/** Every cue in the output of `splitWords`, in word order. */
export function matchCues(words: readonly string[], languages: readonly Language[]): CueMatch[] {
  const { byPrefix, bySuffix } = getPhraseIndex(languages);
  const matches: CueMatch[] = [];
  words.forEach((word, start) => {
    const prefixPhrases = byPrefix.get(word.slice(0, KEY_LENGTH));
    const suffixPhrases = bySuffix.get(word.slice(-KEY_LENGTH));
    const phrases = suffixPhrases?.concat(prefixPhrases ?? []) ?? prefixPhrases;
    if (!phrases) return;
    for (const { kind, patterns } of phrases) {
      if (patterns.every((pattern, offset) => matchesWord(pattern, words[start + offset]))) {
        matches.push({ kind, start, end: start + patterns.length });
      }
    }
  });
  return matches;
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
  if (kinds.has('missingOwner')) kinds.delete('owner');
  return kinds;
}

export function findCues(text: string, languages: readonly Language[]): ReadonlySet<CueKind> {
  return collectCueKinds(matchCues(splitWords(text), languages));
}
