import type { NoteLine, NotesAnalysis } from '../notes';
import type { Flag } from '../records';
import { foldText, type TextSpan } from '../text';
import {
  findCue,
  getLineClauses,
  getStems,
  getSubject,
  type Clause,
  type Cue,
  type NoteClause,
} from './clauses';
import { isGivenName } from './nameFlags';
import { getCoverage, MIN_RESTATED_COVERAGE } from './overlap';
import { findQuote } from './passages';
import { createFlag, getSentenceClauses, hasAnyCue, type MemoSentence } from './readMemo';
import { FLAG_REASONS } from './reasons';
import { findLinesWithStem } from './sources';

const MIN_ACTION_COVERAGE = 0.5;
const POSSIBLE_NAME = /[\s(@]\p{Lu}\p{M}?\p{L}|@/u;

function isOwnerless(clause: NoteClause, line: NoteLine, analysis: NotesAnalysis): boolean {
  if (findCue(clause, 'missingOwner')) return true;
  const lacksSubject =
    findCue(clause, 'impersonalAction') !== undefined ||
    findCue(clause, 'obligation')?.start === line.start;
  return (
    lacksSubject &&
    !line.content.includes('?') &&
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

interface Assignment {
  owner: TextSpan;
  verb: Cue;
  taskStems: string[];
}

/** Reads "Priya owes the forecast" or "Priya will send it". */
function findAssignment(clause: Clause): Assignment | [] {
  const verb = findCue(clause, 'owner', 'action');
  const owner = clause.keywords.find(({ end }) => end + 1 === verb?.start);
  if (!verb || !owner) return [];
  const task = clause.keywords.filter(({ start, text }) => start > verb.end && !isGivenName(text));
  return { owner, verb, taskStems: getStems(task) };
}

/** Flags the memo's owner of a task that the notes give to someone else. */
function findOtherOwnerFlag(sentence: MemoSentence, analysis: NotesAnalysis): Flag | undefined {
  if (sentence.isAuthored || !hasAnyCue(sentence.cues, ['owner', 'action'])) return undefined;
  const [stated] = getSentenceClauses(sentence, analysis).flatMap(findAssignment);
  if (!stated) return undefined;
  const isSameWord = (left: TextSpan, right: TextSpan) =>
    foldText(left.text) === foldText(right.text);
  const assignments = sentence.sources
    .flatMap((line) => getLineClauses(line, analysis))
    .flatMap(findAssignment);
  if (assignments.some(({ owner }) => isSameWord(owner, stated.owner))) return undefined;

  const noted = assignments.find(({ owner, verb, taskStems }) => {
    const hasSameVerb = isSameWord(verb, stated.verb);
    const areNames = [owner, stated.owner].every(
      ({ text }) =>
        isGivenName(text) || (hasSameVerb && verb.kind === 'owner' && /^\p{Lu}/u.test(text)),
    );
    // "Tom will receive it from Priya" still gives the task to Priya.
    const isReplaced = hasSameVerb || !findQuote(sentence.text, owner.text);
    return (
      areNames && isReplaced && getCoverage(taskStems, stated.taskStems) >= MIN_ACTION_COVERAGE
    );
  });
  return noted && createFlag(sentence, FLAG_REASONS.otherOwner(noted.owner.text), stated.owner);
}

export function findOwnerFlag(sentence: MemoSentence, analysis: NotesAnalysis): Flag | undefined {
  // A sentence that is itself an action can use another verb.
  const minCoverage = sentence.cues.has('action') ? MIN_ACTION_COVERAGE : MIN_RESTATED_COVERAGE;
  const restatesOwnerlessAction = (line: NoteLine) =>
    getLineClauses(line, analysis).some(
      (clause) =>
        isOwnerless(clause, line, analysis) &&
        getCoverage(getStems(getSubject(clause)), sentence.stems) >= minCoverage &&
        !hasOwnerElsewhere(sentence, clause, line, analysis),
    );
  const hasNoOwner =
    sentence.cues.has('missingOwner') ||
    (!sentence.isAuthored && sentence.sources.some(restatesOwnerlessAction));
  return hasNoOwner
    ? createFlag(sentence, FLAG_REASONS.noOwner)
    : findOtherOwnerFlag(sentence, analysis);
}
