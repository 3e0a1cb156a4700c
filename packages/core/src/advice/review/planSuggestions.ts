import { getCoverage } from '../../checks/overlap';
import { isUncoveredSection } from '../../formats';
import { LANGUAGE_PACKS } from '../../languages';
import type { CheckedMemo, Suggestion } from '../../records';
import { splitSentences } from '../../text';
import { detectFormat } from '../memoFormat';
import { hasLabel } from '../predicates';
import { findRelatedLines } from '../related';
import {
  getMemoRoles,
  type NoteStatement,
  readNoteStatements,
  type Statement,
} from '../statements';
import { type Draft, toSentence } from '../wording';
import { collectFindings } from './collectFindings';
import { type Finding, getFindingId } from './finding';
import { NO_REQUEST_ADVICE, REMEDIES, type Remedy } from './remedies';
import { ANSWER_PLACEHOLDER, replaceTarget } from './replacement';
import { scoreFindings } from './scoreMemo';

const MAX_SUGGESTION_COUNT = 6;
/** With no sentence to relate it to, a line must be one that a board needs. */
const MIN_UNRELATED_LINE_IMPORTANCE = 4;
const MIN_RESTATED_COVERAGE = 0.8;

/** A suggestion that is settled but for its wording. */
export interface SuggestionPlan {
  id: string;
  draft: Draft;
  buildSuggestion(wording: string): Suggestion;
}

type Anchor = Pick<Suggestion, 'id' | 'text' | 'sectionIndex' | 'target'>;

/** The checked sentence, or else the last sentence of the section for the remedy. */
function findAnchor(finding: Finding, { text, role }: Remedy, memo: CheckedMemo): Anchor | null {
  const sectionIndex =
    finding.subject?.sectionIndex ??
    Math.max(
      0,
      getMemoRoles(memo).findIndex((other) => other === role),
    );
  const target =
    finding.subject?.text ?? splitSentences(memo.sections[sectionIndex]?.body ?? '').at(-1)?.text;
  return target ? { id: getFindingId(finding), text, sectionIndex, target } : null;
}

function appendSentence(target: string, sentence: string): string {
  if (isUncoveredSection(target)) return sentence;
  return `${target}${/[.!?]$/.test(target) ? '' : '.'} ${sentence}`;
}

function planSentence(anchor: Anchor, draft: Draft, replacesTarget = false): SuggestionPlan {
  return {
    id: anchor.id,
    draft,
    buildSuggestion(sentence) {
      const replacement = replacesTarget ? sentence : appendSentence(anchor.target, sentence);
      return { ...anchor, replacement, question: null, applied: false };
    },
  };
}

function draftSentence(text: string): Draft {
  return { kind: 'sentence', sourceTexts: [text], fallback: toSentence(text) };
}

function planQuestion(
  anchor: Anchor,
  { factName, label }: NonNullable<Remedy['prompt']>,
  finding: Finding,
  { language }: CheckedMemo,
): SuggestionPlan {
  const { facts, factLabels } = LANGUAGE_PACKS[language].advice;
  const [fallback] = facts[factName];
  const replacement = label
    ? appendSentence(anchor.target, `${factLabels[label]} ${ANSWER_PLACEHOLDER}.`)
    : `${anchor.target.replace(/\.$/, '')} (${ANSWER_PLACEHOLDER}).`;
  return {
    id: anchor.id,
    draft: {
      kind: 'question',
      sourceTexts: finding.subject ? [fallback, anchor.target] : [],
      fallback,
    },
    buildSuggestion: (question) => ({ ...anchor, replacement, question, applied: false }),
  };
}

/** Whether `line` says all that `subject` does, so that it can take the sentence's position. */
function isRestatedBy(subject: Statement, line: Statement): boolean {
  const hasFigures = subject.figures.every(({ key }) =>
    line.figures.some((figure) => figure.key === key),
  );
  return hasFigures && getCoverage(subject.stems, line.stems) >= MIN_RESTATED_COVERAGE;
}

/** Whether applying `suggestion` makes its check pass, without lowering the score elsewhere. */
export function resolvesFinding(suggestion: Suggestion, memo: CheckedMemo): boolean {
  // Flags are left out of both, because their offsets are those of the unchanged text.
  const before = collectFindings({ ...memo, flags: [] });
  const after = collectFindings({ ...memo, ...replaceTarget(memo, suggestion), flags: [] });
  const countPassed = (findings: Finding[]) => findings.filter(({ isPassed }) => isPassed).length;
  return (
    after.every((finding) => finding.isPassed || getFindingId(finding) !== suggestion.id) &&
    countPassed(after) > countPassed(before) &&
    scoreFindings(after).overall >= scoreFindings(before).overall
  );
}

/** One plan for each failed check that has a remedy. Those that need no answer come first. */
export function planSuggestions(memo: CheckedMemo, notes: string): SuggestionPlan[] {
  const { factLabels, noRequest } = LANGUAGE_PACKS[memo.language].advice;
  const lines = readNoteStatements(notes, memo.language);

  function findCandidateLines({ subject }: Finding): NoteStatement[] {
    if (subject) return findRelatedLines(subject.text, lines, notes, memo.language);
    return lines
      .filter(({ importance }) => importance >= MIN_UNRELATED_LINE_IMPORTANCE)
      .sort((left, right) => right.importance - left.importance);
  }

  function planFromNotes(
    anchor: Anchor,
    finding: Finding,
    { statesFact, prompt }: Remedy,
  ): SuggestionPlan | null {
    const line = statesFact && findCandidateLines(finding).find(statesFact);
    if (!line) return null;
    // A coach answer such as "Dana" is not a sentence by itself.
    if (line.question !== null && prompt?.label)
      return planSentence(anchor, draftSentence(`${factLabels[prompt.label]} ${line.text}`));
    const { subject } = finding;
    const replacesTarget =
      subject && !memo.authoredSentences.includes(subject.text) && isRestatedBy(subject, line);
    return planSentence(anchor, draftSentence(line.text), replacesTarget);
  }

  function planFromMemo(anchor: Anchor, { checkName, source }: Finding): SuggestionPlan | null {
    if (!source) return null;
    const needsLabel = checkName === 'opening' && !hasLabel(source, 'request');
    return planSentence(
      anchor,
      draftSentence(needsLabel ? `${factLabels.request} ${source.text}` : source.text),
    );
  }

  function planFinding(finding: Finding): SuggestionPlan[] {
    const remedy = REMEDIES[finding.checkName];
    const anchor = remedy && findAnchor(finding, remedy, memo);
    if (!anchor) return [];
    const plan = planFromMemo(anchor, finding) ?? planFromNotes(anchor, finding, remedy);
    if (plan && resolvesFinding(plan.buildSuggestion(plan.draft.fallback), memo)) return [plan];

    const plans = remedy.prompt ? [planQuestion(anchor, remedy.prompt, finding, memo)] : [];
    if (finding.checkName !== 'decision' || detectFormat(memo) === 'decision-brief') return plans;
    const noRequestAnchor = { ...anchor, id: 'noRequest', text: NO_REQUEST_ADVICE };
    return [
      ...plans,
      planSentence(noRequestAnchor, { kind: 'sentence', sourceTexts: [], fallback: noRequest }),
    ];
  }

  const needsAnswer = ({ draft }: SuggestionPlan) => Number(draft.kind === 'question');
  return collectFindings(memo)
    .filter(({ isPassed, checkName }) => !isPassed && checkName in REMEDIES)
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap(planFinding)
    .sort((left, right) => needsAnswer(left) - needsAnswer(right))
    .filter(({ id }, index, plans) => plans.findIndex((other) => other.id === id) === index)
    .slice(0, MAX_SUGGESTION_COUNT);
}
