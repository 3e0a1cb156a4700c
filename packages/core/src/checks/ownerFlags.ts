import type { NoteLine, NotesAnalysis } from '../notes';
import type { Flag } from '../records';
import { findCue, getLineClauses, getStems, getSubject, type NoteClause } from './clauses';
import { restatesClause } from './meaningFlags';
import { getCoverage } from './overlap';
import { createFlag, hasAnyCue, type MemoSentence } from './readMemo';
import { FLAG_REASONS } from './reasons';
import { findLinesWithStem } from './sources';

const POSSIBLE_NAME = /[\s(@]\p{Lu}\p{M}?\p{L}|@/u;

function isOwnerless(clause: NoteClause, line: NoteLine, analysis: NotesAnalysis): boolean {
  if (findCue(clause, 'missingOwner')) return true;
  return (
    findCue(clause, 'impersonalAction') !== undefined &&
    line.speaker === null &&
    !POSSIBLE_NAME.test(line.content) &&
    !hasAnyCue(line.cues, ['owner', 'person', 'ask', 'decision']) &&
    !analysis.lines[line.index + 1]?.cues.has('owner')
  );
}

/** Whether the sentence takes its owner from a coach answer or another line on the same action. */
function hasOwnerElsewhere(
  sentence: MemoSentence,
  clause: NoteClause,
  line: NoteLine,
  analysis: NotesAnalysis,
): boolean {
  const actionStems = getStems(getSubject(clause));
  return sentence.stems
    .filter((stem) => !line.keywords.has(stem))
    .flatMap((stem) => findLinesWithStem(stem, analysis))
    .filter((other) => other.index > line.index)
    .some((other) => other.isCoachAnswer || getCoverage(actionStems, [...other.keywords]) === 1);
}

export function findOwnerFlag(sentence: MemoSentence, analysis: NotesAnalysis): Flag | undefined {
  const restatesOwnerlessAction = (line: NoteLine) =>
    getLineClauses(line, analysis).some(
      (clause) =>
        isOwnerless(clause, line, analysis) &&
        restatesClause(sentence, clause) &&
        !hasOwnerElsewhere(sentence, clause, line, analysis),
    );
  const hasNoOwner =
    sentence.cues.has('missingOwner') ||
    (!sentence.isAuthored && sentence.sources.some(restatesOwnerlessAction));
  return hasNoOwner ? createFlag(sentence, FLAG_REASONS.noOwner) : undefined;
}
