import { LANGUAGE_PACKS } from '../languages';
import { getKeywords } from '../notes/keywords';
import { memoizeByLanguages } from '../notes/memoize';
import type { Language } from '../records';
import { parseWordTable } from '../text/wordLists';
import type { ParsedFigure } from './figure';
import type { FigureIndex, Source } from './figureIndex';
import { TokenStream } from './grammar/tokenStream';
import { getVocabulary } from './grammar/vocabulary';

/** A figure of the memo and its sources in the notes. It is not found when it has none. */
export interface FigureMatch {
  figure: ParsedFigure;
  sources: Source[];
  /** The memo states a change in the opposite direction to the notes. */
  isReversed?: boolean;
}

/** Keeps the guard linear when the notes repeat one value throughout. */
const MAX_SOURCE_COUNT = 50;
const SHORT_LOWER_CASE_WORD = /^\p{Ll}{1,3}$/u;

/** "One engineer" supports "1 engineer" and "march" supports "March". "No one" supports nothing. */
function isCredible(source: ParsedFigure, figure: ParsedFigure): boolean {
  if (!source.doubt && !figure.doubt) return true;
  if (source.noun && source.noun === figure.noun) return true;
  const needsNoun = source.kind === 'quantity' || source.kind === 'ordinal';
  return (
    !figure.doubt &&
    !needsNoun &&
    (source.text === figure.text || !SHORT_LOWER_CASE_WORD.test(source.text))
  );
}

function reversesBound(source: ParsedFigure, figure: ParsedFigure): boolean {
  const directions = [source.bound?.direction, figure.bound?.direction];
  return directions.includes('above') && directions.includes('below');
}

const getRateStems = memoizeByLanguages((_, languages) =>
  languages.flatMap((language) => parseWordTable(LANGUAGE_PACKS[language].figures.tables.rateStem)),
);

function mentionsRate(sentence: string, rate: string, languages: readonly Language[]): boolean {
  const stems = getRateStems(languages).filter(({ value }) => value === rate);
  const stream = new TokenStream(sentence, getVocabulary(languages));
  return stream.tokens.some(
    ({ text }, index) =>
      stems.some(({ spelling }) => text.startsWith(spelling)) ||
      stream.matchTerm(index, 'unit')?.value === rate,
  );
}

/** A negative "(0.8M)" in the notes supports "(0.8M)" after any word in the memo. */
function findAccountingSources(
  { key, text }: ParsedFigure,
  sentence: string,
  index: FigureIndex,
): Source[] {
  const enclosedText = `(${text})`;
  const negatives = (sentence.includes(enclosedText) && index.sourcesByKey.get(`-${key}`)) || [];
  return negatives
    .filter((source) => source.text === enclosedText)
    .map((source) => ({ ...source, text }));
}

function findSources(figure: ParsedFigure, sentence: string, index: FigureIndex): Source[] {
  const keepsRate = ({ rate }: ParsedFigure) =>
    !rate || (figure.rate ? figure.rate === rate : mentionsRate(sentence, rate, index.languages));
  const sources = findAccountingSources(figure, sentence, index);
  for (const key of [figure.key, ...(figure.otherKeys ?? [])]) {
    for (const source of index.sourcesByKey.get(key) ?? []) {
      if (sources.length >= MAX_SOURCE_COUNT) return sources;
      // Two second readings prove nothing: both figures may have their first meaning.
      if (key !== figure.key && key !== source.figure.key) continue;
      if (
        isCredible(source.figure, figure) &&
        !reversesBound(source.figure, figure) &&
        keepsRate(source.figure)
      ) {
        sources.push(source);
      }
    }
  }
  return sources;
}

/** A lookalike is a wrong figure when the notes count the same noun: "one engineer" for "3 engineers". */
function contradictsNotes(figure: ParsedFigure, index: FigureIndex): boolean {
  const { noun = '', kind, text, unit, numeral } = figure;
  // Unlike "un mois", "a month" is rarely a count.
  if (numeral?.text.length === 1) return false;
  const isCountable =
    Boolean(unit) ||
    (figure.doubt === 'lookalike' && getKeywords(noun, index.languages).length > 0);
  const hasRival = index.figuresByNoun.get(noun)?.some((other) => other.kind === kind) ?? false;
  return isCountable && hasRival && kind !== 'date' && text === text.toLowerCase();
}

function isListNumber({ doubt, text }: ParsedFigure, sentence: string): boolean {
  const digit = /^\(?(\d)\)?$/.exec(text)?.[1];
  return (
    doubt === 'listNumber' ||
    (digit !== undefined && ['1', '2', digit].every((item) => sentence.includes(`(${item}) `)))
  );
}

/** Returns no match for what is no figure, and several for a figure that combines others. */
export function matchFigure(
  figure: ParsedFigure,
  sentence: string,
  index: FigureIndex,
): FigureMatch[] {
  if (isListNumber(figure, sentence) || (figure.doubt === 'article' && !figure.unit)) return [];
  const reversedSources = figure.reversedKey && index.sourcesByKey.get(figure.reversedKey);
  if (reversedSources && !index.sourcesByKey.has(figure.key)) {
    return [{ figure, sources: reversedSources, isReversed: true }];
  }

  const partMatches = figure.parts?.flatMap((part) => matchFigure(part, sentence, index)) ?? [];
  const foundPartCount = partMatches.filter(({ sources }) => sources.length > 0).length;
  const sources = findSources(figure, sentence, index);
  const isCopied = sources.some(({ text }) => text === figure.text);
  if (!isCopied && foundPartCount > 0 && foundPartCount === partMatches.length) return partMatches;

  if (sources.length > 0) {
    const isOrdinaryWord =
      figure.doubt === 'article' ||
      (figure.doubt && sources.every((source) => source.figure.doubt));
    return isOrdinaryWord ? [] : [{ figure, sources }];
  }
  if (figure.doubt && !contradictsNotes(figure, index)) return [];
  return foundPartCount > 0 ? partMatches : [{ figure, sources }];
}
