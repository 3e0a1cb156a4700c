import type { Figure } from '../figures';
import type { NoteLine, NotesAnalysis } from '../notes';
import { memoizeByObject } from '../notes/memoize';
import { isAmount } from '../notes/noteLine';
import { findCue, getLineClauses, getStems, getSubject, isDirectlyBefore } from './clauses';
import { getCoverage, getSimilarity } from './overlap';
import { getLineOrigins, type FigureOrigin } from './readMemo';
import { findLinesWithStem } from './sources';

/** In characters: a correction cue further from a figure belongs to something else. */
const MAX_CUE_DISTANCE = 30;
/** A correction shortens its subject: "Halden deal worth 380k", then "Halden actually 400k". */
const MAX_EXTRA_STEM_COUNT = 2;

/** Whether the figures differ, and one could stand for the other. */
export function isAlternative(figure: Figure, other: Figure): boolean {
  // A correction often omits the currency.
  const getClass = ({ kind }: Figure) => (kind === 'money' ? 'quantity' : kind);
  return figure.key !== other.key && getClass(figure) === getClass(other);
}

/** False for a target and an actual, and for "Q2" and "Q3" where each only labels an amount. */
export function areComparable(origin: FigureOrigin, other: FigureOrigin): boolean {
  const isLabel = ({ figure, clause }: FigureOrigin) =>
    figure.kind === 'period' && clause.figures.some(isAmount);
  const isBenchmark = ({ figure, clause }: FigureOrigin) =>
    (findCue(clause, 'projection', 'comparison')?.start ?? Infinity) < figure.start;
  return (
    isAlternative(origin.figure, other.figure) &&
    !isLabel(origin) &&
    (isBenchmark(origin) === isBenchmark(other) || getSubject(other.clause).length === 0)
  );
}

/** The dates and periods that say which instance of a measure a figure is. */
export function getPeriodKeys({ figure, line }: FigureOrigin): string {
  return line.figures
    .filter((other) => !isAmount(other) && other.kind !== figure.kind)
    .map(({ key }) => key)
    .join();
}

/** The stems before the figure in its clause or, failing that, after it. */
function getFigureSubject({ figure, clause }: FigureOrigin): string[] {
  const keywords = getSubject(clause);
  const previous = clause.figures.findLast(
    (other) => other.start < figure.start && isAlternative(figure, other),
  );
  const before = keywords.filter(
    ({ start }) => start < figure.start && start >= (previous?.end ?? 0),
  );
  return getStems(before.length > 0 || previous ? before : keywords);
}

/** Whether the figure follows "not" or "instead of". */
function isReplaced({ figure, clause }: FigureOrigin): boolean {
  return clause.cues.some((cue) => cue.kind === 'replacement' && isDirectlyBefore(cue, figure));
}

/** Whether the figure is the first after "actually", or the last before "(corrected)". */
export function isCorrection(origin: FigureOrigin, analysis: NotesAnalysis): boolean {
  const { figure, clause, line } = origin;
  if (!line.cues.has('correction') || isReplaced(origin)) return false;
  const clauses = getLineClauses(line, analysis);
  const lastClause = clauses.at(-1);
  if (lastClause && findCue(lastClause, 'correction')?.text === lastClause.text) {
    return clause === clauses.at(-2);
  }
  const cue = clauses
    .flatMap(({ cues }) => cues)
    .findLast(({ kind, end }) => kind === 'correction' && end <= figure.start);
  if (!cue || figure.start - cue.end > MAX_CUE_DISTANCE) return false;
  return !line.figures.some(
    (other) => cue.end <= other.start && other.start < figure.start && isAlternative(figure, other),
  );
}

/** Whether a figure before `correction` has exactly its subject. */
function hasExactTarget(correction: FigureOrigin, analysis: NotesAnalysis): boolean {
  const subject = getFigureSubject(correction);
  return findLinesWithStem(subject[0] ?? '', analysis)
    .filter(({ index }) => index <= correction.line.index)
    .flatMap((line) => getLineOrigins(line, analysis))
    .some(
      (other) =>
        other.figure.start < correction.figure.start &&
        areComparable(other, correction) &&
        getSimilarity(getFigureSubject(other), subject) === 1,
    );
}

function hasSameSubject(
  origin: FigureOrigin,
  correction: FigureOrigin,
  analysis: NotesAnalysis,
): boolean {
  const [subject, otherSubject] = [getFigureSubject(origin), getFigureSubject(correction)];
  if (getSimilarity(subject, otherSubject) === 1) return true;
  const isShortened =
    Math.abs(subject.length - otherSubject.length) <= MAX_EXTRA_STEM_COUNT &&
    (getCoverage(otherSubject, subject) === 1 || getCoverage(subject, otherSubject) === 1);
  // Dictation runs topics together, so only the last word before each figure is reliable.
  const endsInSameMetric =
    [origin, correction].every(({ figure, clause }) => {
      const lastKeyword = getSubject(clause).findLast(({ start }) => start < figure.start);
      return clause.cues.some(
        ({ kind, start }) => kind === 'metric' && start === lastKeyword?.start,
      );
    }) &&
    getSimilarity(subject.slice(-1), otherSubject.slice(-1)) === 1 &&
    (origin.line === correction.line || !correction.line.startsParagraph);
  // "revenue actually 4.4M" corrects "revenue 4.2M" and then not "services revenue 1.1M".
  return (isShortened || endsInSameMetric) && !hasExactTarget(correction, analysis);
}

/** "sorry, 14 people" names no new subject, so it corrects the nearest figure before it. */
function isAfterthought(origin: FigureOrigin, { figure, clause, line }: FigureOrigin): boolean {
  if (line.index - origin.line.index > 1) return false;
  const isBetween = ({ start }: { start: number }) =>
    origin.figure.start < start && start < figure.start;
  const keywords = getSubject(clause);
  const unitStem = keywords.find(({ start }) => start > figure.start)?.stem;
  const hasSameUnit =
    unitStem === undefined ||
    getStems(origin.clause.keywords).includes(unitStem) ||
    /\D/.test(figure.text);
  return (
    hasSameUnit &&
    keywords.filter(isBetween).every(({ stem }) => stem === unitStem) &&
    ![...origin.line.figures, ...line.figures].some(
      (other) => isBetween(other) && isAlternative(other, figure),
    )
  );
}

function isCorrectedBy(
  origin: FigureOrigin,
  other: FigureOrigin,
  analysis: NotesAnalysis,
): boolean {
  if (other.figure.start < origin.figure.start || !areComparable(origin, other)) return false;
  const [periodKeys, otherPeriodKeys] = [getPeriodKeys(origin), getPeriodKeys(other)];
  if (periodKeys && otherPeriodKeys && periodKeys !== otherPeriodKeys) return false;
  return hasSameSubject(origin, other, analysis) || isAfterthought(origin, other);
}

const getCorrections = memoizeByObject((analysis: NotesAnalysis) =>
  analysis.lines
    .filter(({ figures, cues }) => figures.length > 0 && cues.has('correction'))
    .flatMap((line) => getLineOrigins(line, analysis))
    .filter((origin) => isCorrection(origin, analysis)),
);

/** The figure with which the notes replace `origin`. */
export function findCorrection(origin: FigureOrigin, analysis: NotesAnalysis): Figure | undefined {
  if (isReplaced(origin))
    return origin.line.figures.find((other) => isAlternative(origin.figure, other));
  return getCorrections(analysis).findLast((other) => isCorrectedBy(origin, other, analysis))
    ?.figure;
}

export function isCorrected(figure: Figure, line: NoteLine, analysis: NotesAnalysis): boolean {
  // Most notes correct nothing, and then no line needs splitting into clauses.
  if (getCorrections(analysis).length === 0 && !line.cues.has('replacement')) return false;
  return getLineOrigins(line, analysis).some(
    (origin) => origin.figure === figure && findCorrection(origin, analysis),
  );
}
