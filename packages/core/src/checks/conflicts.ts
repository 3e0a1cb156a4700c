import type { Figure } from '../figures';
import type { NoteLine, NotesAnalysis } from '../notes';
import { isAmount } from '../notes/noteLine';
import { countWords } from '../text';
import { findCue, getLineClauses, getStems, getSubject } from './clauses';
import { getCoverage, getSimilarity } from './overlap';
import { getLineOrigins, type FigureOrigin } from './readMemo';
import { FLAG_REASONS } from './reasons';

/** A routine line repeats with other counts without contradicting itself. */
const MIN_CONTRADICTION_IMPORTANCE = 1.5;
const MAX_LABEL_WORD_COUNT = 2;
/** In characters: a correction cue further from a figure belongs to something else. */
const MAX_CUE_DISTANCE = 30;
const MAX_REPLACEMENT_DISTANCE = 2;
/** A correction shortens its subject: "Halden deal worth 380k", then "Halden actually 400k". */
const MAX_EXTRA_STEM_COUNT = 2;

function isAlternative(figure: Figure, other: Figure): boolean {
  // A correction often omits the currency.
  const getClass = ({ kind }: Figure) => (kind === 'money' ? 'quantity' : kind);
  return figure.key !== other.key && getClass(figure) === getClass(other);
}

/** The stems before the figure in its clause or, failing that, after it. */
function getFigureSubject({ figure, clause }: FigureOrigin): string[] {
  const keywords = getSubject(clause);
  const previousEnd = clause.figures.findLast(
    (other) => other.start < figure.start && isAlternative(figure, other),
  )?.end;
  const before = keywords.filter(
    ({ start }) => start < figure.start && start >= (previousEnd ?? 0),
  );
  return getStems(before.length > 0 || previousEnd !== undefined ? before : keywords);
}

/** Whether the figure follows "not" or "instead of". */
function isReplaced({ figure, clause }: FigureOrigin): boolean {
  return clause.cues.some(
    ({ kind, end }) =>
      kind === 'replacement' &&
      end <= figure.start &&
      figure.start - end <= MAX_REPLACEMENT_DISTANCE,
  );
}

/** Whether the figure is the first of its kind after "actually" or a like cue. */
function isCorrection(origin: FigureOrigin, analysis: NotesAnalysis): boolean {
  const { figure, line } = origin;
  const cue = getLineClauses(line, analysis)
    .flatMap(({ cues }) => cues)
    .findLast(({ kind, end }) => kind === 'correction' && end <= figure.start);
  if (!cue || figure.start - cue.end > MAX_CUE_DISTANCE || isReplaced(origin)) return false;
  return !line.figures.some(
    (other) => cue.end <= other.start && other.start < figure.start && isAlternative(figure, other),
  );
}

/** The dates and periods that say which instance of a measure an amount is. */
function getPeriodKeys({ figure, line }: FigureOrigin): string {
  return line.figures
    .filter((other) => !isAmount(other) && other.kind !== figure.kind)
    .map(({ key }) => key)
    .join();
}

function isCorrectedBy(
  origin: FigureOrigin,
  other: FigureOrigin,
  analysis: NotesAnalysis,
): boolean {
  if (!isAlternative(origin.figure, other.figure)) return false;
  if (isReplaced(origin)) return other.line === origin.line && !isReplaced(other);
  if (other.figure.start < origin.figure.start || !isCorrection(other, analysis)) return false;

  const [periodKeys, otherPeriodKeys] = [getPeriodKeys(origin), getPeriodKeys(other)];
  if (periodKeys && otherPeriodKeys && periodKeys !== otherPeriodKeys) return false;
  const [subject, otherSubject] = [getFigureSubject(origin), getFigureSubject(other)];
  const isSubset =
    Math.max(getCoverage(otherSubject, subject), getCoverage(subject, otherSubject)) === 1;
  if (isSubset && Math.abs(subject.length - otherSubject.length) <= MAX_EXTRA_STEM_COUNT)
    return true;
  // "sorry, 4.4M" names no subject, so it corrects the nearest figure before it.
  const hasSubject = getSubject(other.clause).some(
    ({ start }) => origin.figure.end <= start && start < other.figure.start,
  );
  if (hasSubject || other.line.index - origin.line.index > 1) return false;
  return ![...origin.line.figures, ...other.line.figures].some(
    (figure) =>
      origin.figure.start < figure.start &&
      figure.start < other.figure.start &&
      isAlternative(figure, other.figure),
  );
}

/** What a figure belongs to: its heading, or a short line above it such as "Option B". */
function findScope(line: NoteLine, analysis: NotesAnalysis): string | undefined {
  const isLabel = ({ keywords, figures, content }: NoteLine) =>
    keywords.size <= MAX_LABEL_WORD_COUNT &&
    !figures.some(isAmount) &&
    countWords(content) <= MAX_LABEL_WORD_COUNT;
  return line.heading ?? analysis.lines.slice(0, line.index).findLast(isLabel)?.content;
}

/** The figure's clause and the labels before it, as in "Leeds: revenue 4M, churn 3%". */
function getFullSubject({ clause, line }: FigureOrigin, analysis: NotesAnalysis): string[] {
  const context = getLineClauses(line, analysis)
    .filter(({ start }) => start < clause.start)
    .flatMap((earlier) =>
      getSubject(earlier).filter(({ start }) => start !== findCue(earlier, 'metric')?.start),
    );
  return getStems([...context, ...getSubject(clause)]);
}

function isContradictedBy(
  origin: FigureOrigin,
  other: FigureOrigin,
  analysis: NotesAnalysis,
): boolean {
  // A later sentence of a paragraph, such as "It costs 600k", takes its subject from the first.
  const isSelfContained = ({ line, clause }: FigureOrigin) =>
    (line.startsParagraph || line.cues.has('metric')) &&
    !findCue(clause, 'reference') &&
    !clause.terminator.includes(':');
  const isSameMeasure =
    isAlternative(origin.figure, other.figure) &&
    !other.line.figures.some(({ key }) => key === origin.figure.key) &&
    [origin, other].every(isSelfContained) &&
    getPeriodKeys(origin) === getPeriodKeys(other) &&
    getSimilarity(getFullSubject(origin, analysis), getFullSubject(other, analysis)) === 1;
  if (!isSameMeasure) return false;
  const [scope, otherScope] = [origin, other].map(({ line }) => findScope(line, analysis));
  return scope === undefined || otherScope === undefined || scope === otherScope;
}

export interface Conflict {
  /** The figure of the notes that disagrees. */
  figure: Figure;
  reason: string;
}

export function findCorrection(
  origin: FigureOrigin,
  analysis: NotesAnalysis,
): Conflict | undefined {
  const figure = analysis.lines
    .filter(
      (line) => line === origin.line || (line.figures.length > 0 && line.cues.has('correction')),
    )
    .flatMap((line) => getLineOrigins(line, analysis))
    .findLast((other) => isCorrectedBy(origin, other, analysis))?.figure;
  return figure && { figure, reason: FLAG_REASONS.corrected(figure.text) };
}

export function findContradiction(
  origin: FigureOrigin,
  analysis: NotesAnalysis,
): Conflict | undefined {
  const { line } = origin;
  if (line.importance < MIN_CONTRADICTION_IMPORTANCE || isCorrection(origin, analysis)) {
    return undefined;
  }
  const subject = getStems(getSubject(origin.clause));
  const figures = analysis.lines
    .filter((other) => other !== line && other.importance >= MIN_CONTRADICTION_IMPORTANCE)
    .filter((other) => other.figures.length > 0 && getCoverage(subject, [...other.keywords]) === 1)
    .flatMap((other) => getLineOrigins(other, analysis))
    .filter((other) => isContradictedBy(origin, other, analysis))
    .map(({ figure }) => figure);
  const [figure] = figures;
  // Three or more values are a series, not a contradiction.
  if (!figure || figures.some(({ key }) => key !== figure.key)) return undefined;
  return { figure, reason: FLAG_REASONS.contradicted(figure.text) };
}
