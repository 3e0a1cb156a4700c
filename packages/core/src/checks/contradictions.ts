import type { Figure } from '../figures';
import type { NoteLine, NotesAnalysis } from '../notes';
import { groupBy } from '../notes/groupBy';
import { MIN_STEM_LENGTH } from '../notes/keywords';
import { memoizeByObject } from '../notes/memoize';
import { isAmount } from '../notes/noteLine';
import { countWords } from '../text';
import { findCue, getLineClauses, getStems, getSubject, isDirectlyBefore } from './clauses';
import { areComparable, getPeriodKeys, isAlternative, isCorrection } from './corrections';
import { getCoverage, getSimilarity } from './overlap';
import { getLineOrigins, type FigureOrigin } from './readMemo';

/** A routine line repeats with other counts without contradicting itself. */
const MIN_IMPORTANCE = 1.5;
const MAX_LABEL_WORD_COUNT = 2;

/** Equal for a stem and its abbreviations. */
function getStemKey(stem: string): string {
  return stem.slice(0, MIN_STEM_LENGTH);
}

const getCandidateLines = memoizeByObject(({ lines }: NotesAnalysis) =>
  groupBy(
    lines.filter(({ figures, importance }) => figures.length > 0 && importance >= MIN_IMPORTANCE),
    ({ keywords }) => new Set([...keywords].map(getStemKey)),
  ),
);

/** What a figure belongs to: its heading, or a short line above it such as "Option B". */
function findScope(line: NoteLine, analysis: NotesAnalysis): string | undefined {
  const isLabel = ({ keywords, figures, content }: NoteLine) =>
    keywords.size <= MAX_LABEL_WORD_COUNT &&
    !figures.some((figure) => isAmount(figure) && figure.text.length > 1) &&
    countWords(content) <= MAX_LABEL_WORD_COUNT;
  return line.heading ?? analysis.lines.slice(0, line.index).findLast(isLabel)?.content;
}

/** The figure's clause and the labels before it, as in "Leeds: revenue 4M, churn 3%". */
function getFullSubject({ clause, line }: FigureOrigin, analysis: NotesAnalysis): string[] {
  const subject = getSubject(clause);
  const attribution = findCue(clause, 'attribution');
  if (attribution) return getStems(subject.filter(({ start }) => start > attribution.end));
  const context = getLineClauses(line, analysis)
    .filter(({ start }) => start < clause.start)
    .flatMap((earlier) =>
      getSubject(earlier).filter(({ start }) => start !== findCue(earlier, 'metric')?.start),
    );
  return subject.length > 0 ? getStems([...context, ...subject]) : [];
}

/** The other figures that identify a measure: its period, or the "2" of "phase 2". */
function getContextKeys(origin: FigureOrigin): string {
  const { figure, clause } = origin;
  const labels = clause.figures.filter(({ start }) => start < figure.start).filter(isAmount);
  return [getPeriodKeys(origin), ...labels.map(({ key }) => key)].join();
}

/** False for the "2" of "phase 2 ends…", and for "It costs 600k" later in a paragraph. */
function isStandaloneValue({ figure, clause, line }: FigureOrigin): boolean {
  const isLabel =
    /^\d$/.test(figure.text) && (figure !== line.figures.at(-1) || figure.end < clause.end);
  return (
    (line.startsParagraph || line.cues.has('metric')) &&
    !findCue(clause, 'reference') &&
    !clause.terminator.includes(':') &&
    !isLabel
  );
}

/** The other figure of "40k or 45k". */
function findOtherCandidate(
  { figure, line }: FigureOrigin,
  analysis: NotesAnalysis,
): Figure | undefined {
  const [cue] = getLineClauses(line, analysis).flatMap(
    (clause) => findCue(clause, 'alternative') ?? [],
  );
  const pair = line.figures.filter(
    (other) => cue && (isDirectlyBefore(other, cue) || isDirectlyBefore(cue, other)),
  );
  return pair.includes(figure) ? pair.find((other) => isAlternative(figure, other)) : undefined;
}

/** Another figure that the notes give for the same measure as `origin`. */
export function findContradiction(
  origin: FigureOrigin,
  analysis: NotesAnalysis,
): Figure | undefined {
  const candidate = findOtherCandidate(origin, analysis);
  if (candidate) return candidate;
  const isCheckable = origin.line.importance >= MIN_IMPORTANCE && isStandaloneValue(origin);
  if (!isCheckable || isCorrection(origin, analysis)) return undefined;

  const subject = getFullSubject(origin, analysis);
  const hasSameScope = ({ line }: FigureOrigin) => {
    const [scope, otherScope] = [findScope(origin.line, analysis), findScope(line, analysis)];
    return scope === undefined || otherScope === undefined || scope === otherScope;
  };
  const [first, ...others] = (getCandidateLines(analysis).get(getStemKey(subject[0] ?? '')) ?? [])
    .filter(({ figures }) => figures.some((figure) => isAlternative(origin.figure, figure)))
    .filter(({ keywords }) => getCoverage(subject, [...keywords]) === 1)
    .flatMap((line) => getLineOrigins(line, analysis))
    .filter(
      (other) =>
        areComparable(origin, other) &&
        isStandaloneValue(other) &&
        !other.clause.figures.some(({ key }) => key === origin.figure.key) &&
        getContextKeys(origin) === getContextKeys(other) &&
        getSimilarity(subject, getFullSubject(other, analysis)) === 1,
    );
  // Three or more values are a series, not a contradiction.
  const isSeries = others.some(({ figure }) => figure.key !== first?.figure.key);
  return first && !isSeries && hasSameScope(first) ? first.figure : undefined;
}
