import { FIGURE_REASONS, type Figure, type FigureResult } from '../figures';
import type { CueKind, NotesAnalysis } from '../notes';
import { isAmount } from '../notes/noteLine';
import type { Flag } from '../records';
import {
  findCue,
  getLineClauses,
  getSubject,
  isDirectlyBefore,
  type Cue,
  type NoteClause,
} from './clauses';
import { findContradiction } from './contradictions';
import { findCorrection } from './corrections';
import {
  createFlag,
  findFigureOrigins,
  hasAnyCue,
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
  const modifiers = [index === 1 ? clauses[0] : undefined, clauses[index + 1]].flatMap((other) =>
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

function findLostQualifier(
  cues: readonly Cue[],
  { figure }: FigureOrigin,
  memoCues: ReadonlySet<CueKind>,
): Cue | undefined {
  const isSoftened = hasAnyCue(memoCues, SOFTENING_CUES);
  return cues.find((cue) => {
    const { kind } = cue;
    if (kind === 'caveat') return !memoCues.has('caveat');
    if (kind === 'qualifier') return !isSoftened;

    return (
      kind === 'approximation' && isAmount(figure) && isDirectlyBefore(cue, figure) && !isSoftened
    );
  });
}

function findOriginReason(
  origin: FigureOrigin,
  sentence: MemoSentence,
  memoCues: ReadonlySet<CueKind>,
  analysis: NotesAnalysis,
): string | undefined {
  const isOmitted = ({ start }: Figure) =>
    !sentence.figures.some(({ sources }) => sources.some((source) => source.start === start));
  const correction = findCorrection(origin, analysis);
  if (correction && isOmitted(correction)) return FLAG_REASONS.corrected(correction.text);
  const contradiction = findContradiction(origin, analysis);
  if (contradiction && isOmitted(contradiction))
    return FLAG_REASONS.contradicted(contradiction.text);

  const cues = getAttachedCues(origin, analysis);
  if (cues.some(({ kind }) => kind === 'unconfirmed')) return FLAG_REASONS.unconfirmed;
  if (isQuestioned(origin, analysis)) return FLAG_REASONS.questioned;
  const qualifier = findLostQualifier(cues, origin, memoCues);
  return qualifier && FLAG_REASONS.lostQualifier(qualifier.text);
}

/** `memoCues` are the cues of the sentence and of any text that qualifies it. */
export function findFigureFlags(
  sentence: MemoSentence,
  memoCues: ReadonlySet<CueKind>,
  analysis: NotesAnalysis,
): Flag[] {
  const usedReasons = new Set<string>();
  const findReason = (result: FigureResult) => {
    if (result.verdict !== 'found') return FIGURE_REASONS[result.verdict];
    const reasons = findFigureOrigins(result, sentence, analysis).map((origin) =>
      findOriginReason(origin, sentence, memoCues, analysis),
    );
    const [reason] = reasons;
    if (!reason || reasons.includes(undefined) || usedReasons.has(reason)) return undefined;
    usedReasons.add(reason);
    return reason;
  };
  return sentence.figures.flatMap((result) => {
    const reason = findReason(result);
    return reason ? createFlag(sentence, reason, result.span) : [];
  });
}
