import type { Figure } from '../figures';
import type { CueKind, NoteLine, NotesAnalysis } from '../notes';
import { matchCues } from '../notes/cues';
import { selectKeywords } from '../notes/keywords';
import { findSpanAt, findSpansIn, type Range } from '../notes/spans';
import type { Language } from '../records';
import { foldText, splitSentences, type TextSpan } from '../text';

export interface Cue extends TextSpan {
  kind: CueKind;
}

export interface Keyword extends TextSpan {
  stem: string;
}

/** All offsets are in the text that holds the sentence. */
export interface Clause extends TextSpan {
  /** Without the words of figures. */
  keywords: Keyword[];
  cues: Cue[];
  /** The punctuation between this clause and the next. */
  terminator: string;
}

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const CLAUSE_SEPARATOR = /[,:]\s|[;()?—]|\s[-–]\s/;

export function splitClauses(
  sentence: TextSpan,
  figures: readonly Range[],
  languages: readonly Language[],
  cueLanguages = languages,
): Clause[] {
  const slice = (start: number, end: number) => ({
    text: sentence.text.slice(start - sentence.start, end - sentence.start),
    start,
    end,
  });
  const tokens = [...sentence.text.matchAll(WORD)].map(({ 0: text, index }) => ({
    word: foldText(text),
    start: sentence.start + index,
    end: sentence.start + index + text.length,
  }));
  const words = tokens.map(({ word }) => word);
  const cues = matchCues(words, cueLanguages).map(({ kind, start, end }) => ({
    kind,
    ...slice(tokens[start]?.start ?? 0, tokens[end - 1]?.end ?? 0),
  }));

  const clauseStarts = new Set([
    ...splitSentences(sentence.text).map(({ start }) => sentence.start + start),
    ...cues.filter(({ kind }) => kind === 'clauseStart').map(({ start }) => start),
  ]);

  const ranges: (Range & { keywords: Keyword[] })[] = [];
  for (const token of tokens) {
    const figure = findSpanAt(figures, token.start);
    const { start, end } = figure ?? token;
    const stems = figure ? [] : selectKeywords([token.word], languages);
    const keywords = stems.map((stem) => ({ stem, ...slice(start, end) }));
    const range = ranges.at(-1);
    const startsClause =
      !range ||
      CLAUSE_SEPARATOR.test(slice(range.end, start).text) ||
      clauseStarts.has(token.start);
    if (startsClause) {
      ranges.push({ start, end, keywords });
    } else {
      range.end = end;
      range.keywords.push(...keywords);
    }
  }
  return ranges.map(({ start, end, keywords }, index) => ({
    ...slice(start, end),
    keywords,
    // The month "May" is not a hedge.
    cues: findSpansIn(cues, start, end).filter(
      (cue) => cue.kind !== 'hedge' || !findSpanAt(figures, cue.start),
    ),
    terminator: slice(end, ranges[index + 1]?.start ?? sentence.end).text,
  }));
}

export interface NoteClause extends Clause {
  figures: Figure[];
}

const clausesByLine = new WeakMap<NoteLine, NoteClause[]>();

/** Split on first use, because a memo draws on few of the lines. */
export function getLineClauses(line: NoteLine, analysis: NotesAnalysis): NoteClause[] {
  const clauses =
    clausesByLine.get(line) ??
    splitClauses(line, line.figures, analysis.languages, [analysis.language]).map((clause) => ({
      ...clause,
      figures: findSpansIn(line.figures, clause.start, clause.end),
    }));
  clausesByLine.set(line, clauses);
  return clauses;
}

export function findCue(clause: Clause, ...kinds: CueKind[]): Cue | undefined {
  return clause.cues.find(({ kind }) => kinds.includes(kind));
}

const MODIFIER_KINDS: readonly CueKind[] = [
  'qualifier',
  'caveat',
  'approximation',
  'negation',
  'uncertainty',
  'unconfirmed',
  'hedge',
  'correction',
  'replacement',
  'missingOwner',
];

/** The keywords that say what a clause is about, without those that qualify it. */
export function getSubject(clause: Clause): Keyword[] {
  const modifiers = clause.cues.filter(({ kind }) => MODIFIER_KINDS.includes(kind));
  return clause.keywords.filter(
    ({ start }) => !modifiers.some((cue) => cue.start <= start && start < cue.end),
  );
}

/** Whether a line only qualifies other lines: "not decided", "all figures unaudited". */
export function isBareModifier(line: NoteLine, analysis: NotesAnalysis): boolean {
  const hasSubject = getLineClauses(line, analysis).some((clause) => getSubject(clause).length > 0);
  return !hasSubject && line.figures.length === 0 && !line.isCoachQuestion;
}

export function getStems(keywords: readonly Keyword[]): string[] {
  return [...new Set(keywords.map(({ stem }) => stem))];
}

/** Whether at most a full stop and a space lie between the ranges, as in "ca. 300". */
export function isDirectlyBefore(left: Range, right: Range): boolean {
  return left.end <= right.start && right.start - left.end <= '. '.length;
}
