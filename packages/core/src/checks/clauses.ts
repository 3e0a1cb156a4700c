import type { Figure } from '../figures';
import type { CueKind, NoteLine, NotesAnalysis } from '../notes';
import { matchCues } from '../notes/cues';
import { getStemmer } from '../notes/keywords';
import { findSpanAt, findSpansIn, type Range } from '../notes/spans';
import { foldWord } from '../notes/words';
import type { Language } from '../records';
import { splitSentences, type TextSpan } from '../text';
import { matchSpans } from '../text/textSpan';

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

/** The text of `span` between two offsets in the text that holds it. */
function sliceText(span: TextSpan, start: number, end: number): string {
  return span.text.slice(start - span.start, end - span.start);
}

export function splitClauses(
  sentence: TextSpan,
  figures: readonly Range[],
  languages: readonly Language[],
  cueLanguages = languages,
): Clause[] {
  const tokens = matchSpans(sentence, WORD);
  const words = tokens.map(({ text }) => foldWord(text));
  const stems = words.map(getStemmer(languages));
  const cues = matchCues(words, cueLanguages).map((match): Cue => {
    const start = tokens[match.start]?.start ?? 0;
    const end = tokens[match.end - 1]?.end ?? 0;
    return { kind: match.kind, text: sliceText(sentence, start, end), start, end };
  });

  const clauseStarts = new Set([
    ...splitSentences(sentence.text).map(({ start }) => sentence.start + start),
    ...cues.filter(({ kind }) => kind === 'clauseStart').map(({ start }) => start),
  ]);

  const ranges: (Range & { keywords: Keyword[] })[] = [];
  tokens.forEach((token, index) => {
    const figure = findSpanAt(figures, token.start);
    const { start, end } = figure ?? token;
    let range = ranges.at(-1);
    if (
      !range ||
      clauseStarts.has(token.start) ||
      CLAUSE_SEPARATOR.test(sliceText(sentence, range.end, start))
    ) {
      range = { start, end, keywords: [] };
      ranges.push(range);
    }
    range.end = end;
    const stem = stems[index];
    if (stem && !figure) range.keywords.push({ stem, text: token.text, start, end });
  });
  return ranges.map(({ start, end, keywords }, index) => ({
    text: sliceText(sentence, start, end),
    start,
    end,
    keywords,
    // The month "May" is not a hedge.
    cues: findSpansIn(cues, start, end).filter(
      (cue) => cue.kind !== 'hedge' || !findSpanAt(figures, cue.start),
    ),
    terminator: sliceText(sentence, end, ranges[index + 1]?.start ?? sentence.end),
  }));
}

export interface NoteClause extends Clause {
  figures: Figure[];
}

const clausesByLine = new WeakMap<NoteLine, NoteClause[]>();

/** Split on first use, because a memo draws on few of the lines. */
export function getLineClauses(line: NoteLine, analysis: NotesAnalysis): NoteClause[] {
  const cachedClauses = clausesByLine.get(line);
  if (cachedClauses) return cachedClauses;
  const clauses = splitClauses(line, line.figures, analysis.languages, [analysis.language]).map(
    (clause) => ({ figures: findSpansIn(line.figures, clause.start, clause.end), ...clause }),
  );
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
