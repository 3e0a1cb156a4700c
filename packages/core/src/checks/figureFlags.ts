import { FIGURE_REASONS, type FigureResult } from '../figures';
import type { CueKind, NoteLine, NotesAnalysis } from '../notes';
import { isAmount } from '../notes/noteLine';
import { findSpanAt, findSpansIn } from '../notes/spans';
import type { Flag } from '../records';
import {
  findCue,
  getLineClauses,
  getSubject,
  isBareModifier,
  isDirectlyBefore,
  type Cue,
  type NoteClause,
} from './clauses';
import { findContradiction } from './contradictions';
import { findCorrection } from './corrections';
import {
  createFlag,
  findFigureOrigins,
  getSentenceClauses,
  hasAnyCue,
  statesFigureIn,
  type FigureOrigin,
  type MemoSentence,
} from './readMemo';
import { FLAG_REASONS } from './reasons';

/** Any of these keeps an estimate or a hedge from reading as a fact. */
export const SOFTENING_CUES: readonly CueKind[] = [
  'qualifier',
  'approximation',
  'uncertainty',
  'hedge',
  'tentative',
  'projection',
];

/** In characters, between a figure and a qualifier in its clause. */
const MAX_QUALIFIER_DISTANCE = 50;

/** Whether a clause only qualifies its neighbour: "unaudited", "subject to board approval". */
function isModifierClause(clause: NoteClause): boolean {
  const cue = findCue(clause, 'caveat', 'qualifier', 'unconfirmed');
  if (!cue || clause.figures.length > 0) return false;
  return cue.start === clause.start || getSubject(clause).length <= 1;
}

/** The cues that apply to a figure: those near it in its clause, and in adjacent modifiers. */
function getAttachedCues({ figure, clause, line }: FigureOrigin, analysis: NotesAnalysis): Cue[] {
  // In "cash 11.8M at 31 December, unaudited", the amount is unaudited and the date is not.
  if (!isAmount(figure) && clause.figures.some(isAmount)) return [];
  const clauses = getLineClauses(line, analysis);
  const index = clauses.indexOf(clause);
  // In "11.8M, up from 9M, unaudited", the comparison does not separate the two.
  const nextClause = clauses
    .slice(index + 1)
    .find((other) => other.figures.length === 0 || getSubject(other).length > 0);
  const modifiers = [index === 1 ? clauses[0] : undefined, nextClause].flatMap((other) =>
    other && isModifierClause(other) ? other.cues : [],
  );
  const isNear = ({ start, end }: Cue) =>
    Math.max(start - figure.end, figure.start - end) <= MAX_QUALIFIER_DISTANCE;
  return [...clause.cues.filter(isNear), ...modifiers];
}

/** True for "churn 3%?" and "3% (?)", and false for "can we afford 3%?". */
function isQuestioned({ figure, clause, line }: FigureOrigin, analysis: NotesAnalysis): boolean {
  if (!clause.terminator.includes('?') || line.speaker !== null) return false;
  const isRealQuestion = getLineClauses(line, analysis).some(
    (other) =>
      other.start <= clause.start && findCue(other, 'interrogative')?.start === other.start,
  );
  return !isRealQuestion && figure === clause.figures.at(-1);
}

interface FigureComparison {
  result: FigureResult;
  origin: FigureOrigin;
  sentence: MemoSentence;
  memoCues: ReadonlySet<CueKind>;
  analysis: NotesAnalysis;
}

/** True for 11.8M in "Cash is 11.8M, and unaudited revenue is 4.2M". */
function isCaveatElsewhere({ result, sentence, analysis }: FigureComparison): boolean {
  const spans = sentence.figures.map(({ span }) => span);
  const caveatedSpans = getSentenceClauses(sentence, analysis)
    .filter((clause) => findCue(clause, 'caveat'))
    .map(({ start, end }) => findSpansIn(spans, start, end));
  return (
    caveatedSpans.length > 0 &&
    caveatedSpans.every((group) => group.length > 0 && !group.includes(result.span))
  );
}

function findQualifierReason(comparison: FigureComparison): string | undefined {
  const { origin, memoCues, analysis } = comparison;
  const isSoftened = hasAnyCue(memoCues, SOFTENING_CUES);
  const lostCue = getAttachedCues(origin, analysis).find((cue) => {
    if (cue.kind === 'caveat') return !memoCues.has('caveat') || isCaveatElsewhere(comparison);
    const isApproximation =
      cue.kind === 'approximation' &&
      isAmount(origin.figure) &&
      isDirectlyBefore(cue, origin.figure);
    return (cue.kind === 'qualifier' || isApproximation) && !isSoftened;
  });
  return lostCue && FLAG_REASONS.lostQualifier(lostCue.text);
}

function findDoubtReason({
  result,
  origin,
  sentence,
  analysis,
}: FigureComparison): string | undefined {
  const correction = findCorrection(origin, analysis);
  if (correction && !statesFigureIn(sentence, correction))
    return FLAG_REASONS.corrected(correction.text);
  // A coach answer is the author's latest word on a figure.
  if (
    result.sources.some(
      ({ start }) => findSpanAt(analysis.lines, start)?.isCoachAnswer && start >= origin.line.end,
    )
  )
    return undefined;

  const contradiction = findContradiction(origin, analysis);
  if (contradiction && !statesFigureIn(sentence, contradiction))
    return FLAG_REASONS.contradicted(contradiction.text);
  if (getAttachedCues(origin, analysis).some(({ kind }) => kind === 'unconfirmed'))
    return FLAG_REASONS.unconfirmed;
  return isQuestioned(origin, analysis) ? FLAG_REASONS.questioned : undefined;
}

/** `memoCues` are the cues of the sentence and of any text that qualifies it. */
export function findFigureFlags(
  sentence: MemoSentence,
  memoCues: ReadonlySet<CueKind>,
  analysis: NotesAnalysis,
): Flag[] {
  const flags: Flag[] = [];
  for (const result of sentence.figures) {
    if (result.verdict !== 'found') {
      flags.push(createFlag(sentence, FIGURE_REASONS[result.verdict], result.span));
      continue;
    }
    const [reason, ...otherReasons] = findFigureOrigins(result, sentence, analysis).map(
      (origin) => {
        const comparison = { result, origin, sentence, memoCues, analysis };
        return findDoubtReason(comparison) ?? findQualifierReason(comparison);
      },
    );
    if (reason && otherReasons.every(Boolean) && !flags.some((flag) => flag.reason === reason)) {
      flags.push(createFlag(sentence, reason, result.span));
    }
  }
  return flags;
}

/** Flags a line such as "all figures unaudited" when the memo has figures and no caveat. */
export function findOmittedCaveatFlags(
  sentences: readonly MemoSentence[],
  analysis: NotesAnalysis,
): Flag[] {
  const needsCaveat =
    sentences.some(({ figures }) => figures.length > 0) &&
    !sentences.some(({ cues }) => cues.has('caveat'));
  const isGeneralCaveat = (line: NoteLine) =>
    line.cues.has('caveat') && isBareModifier(line, analysis);
  const line = needsCaveat ? analysis.lines.find(isGeneralCaveat) : undefined;
  return line ? [{ text: line.content, reason: FLAG_REASONS.omittedCaveat }] : [];
}
