import * as v from 'valibot';
import { applyManualEdit, FLAG_REASONS, resolveFlag } from '../../checks';
import { isUncoveredSection } from '../../formats';
import { LANGUAGE_PACKS } from '../../languages';
import type { LanguageModel } from '../../model';
import { validateNotes } from '../../notes';
import { type CheckedMemo, type Flag, SectionSchema, type Suggestion } from '../../records';
import { generateValidated } from '../../tasks';
import { appendAnswers, toSingleLine } from '../appendAnswers';
import { quoteSubject } from '../quoteSubject';
import { buildVersionCall, type VersionRequest } from '../request';
import { planSuggestions } from './planSuggestions';
import { fillReplacement } from './replacement';
import type { ReviewContent } from './reviewMemo';
import { scoreMemo } from './scoreMemo';

const ApplyReplySchema = v.object({ title: v.string(), sections: v.array(SectionSchema) });

interface ApplyRequest extends VersionRequest {
  /** The suggestions of the current version's review. */
  suggestions: readonly Suggestion[];
  suggestion: Suggestion;
  /** The author's answer. Required when `suggestion` has a question. */
  answer?: string;
}

interface ApplyResult {
  memo: CheckedMemo;
  /** With the author's answer appended. */
  notes: string;
  /** The review of `memo`. */
  review: ReviewContent;
}

/** In the notes, an answer is a source for the guard, and it survives a regeneration. */
function recordAnswer({
  notes,
  currentMemo,
  suggestion: { question, target },
  answer = '',
}: ApplyRequest): string {
  if (question === null) return notes;
  const fullQuestion = isUncoveredSection(target)
    ? question
    : quoteSubject(target, question, currentMemo.language);
  const extendedNotes = appendAnswers(notes, [{ question: fullQuestion, answer }]);
  return validateNotes(extendedNotes) === 'tooLong' ? notes : extendedNotes;
}

/** Confirms the flags on the author's answer, and the missing owner that it supplies. */
function confirmAnswer(
  memo: CheckedMemo,
  notes: string,
  { suggestion, answer = '' }: ApplyRequest,
): CheckedMemo {
  const { sectionIndex, target, replacement } = suggestion;
  const addsOwner = replacement.includes(LANGUAGE_PACKS[memo.language].advice.factLabels.owner);
  function isSettled({ text, reason, location }: Flag): boolean {
    if (location?.sectionIndex !== sectionIndex) return false;
    if (reason === FLAG_REASONS.noOwner) return addsOwner && text.endsWith(target);
    return toSingleLine(answer).includes(text) && !target.includes(text);
  }
  return memo.flags
    .filter(isSettled)
    .reduce((result, flag) => resolveFlag(result, flag, { action: 'confirm' }, notes), memo);
}

/** Keeps each suggestion's position and wording while it still applies, then adds new ones. */
function updateSuggestions(
  previousSuggestions: readonly Suggestion[],
  memo: CheckedMemo,
  notes: string,
): Suggestion[] {
  const planned = planSuggestions(memo, notes).map(({ draft, buildSuggestion }) =>
    buildSuggestion(draft.fallback),
  );
  const kept = previousSuggestions.flatMap((previous) => {
    const current = planned.find(({ id }) => id === previous.id);
    return previous.applied || current?.target === previous.target ? previous : (current ?? []);
  });
  return [...kept, ...planned.filter(({ id }) => !kept.some((other) => other.id === id))];
}

/** Replaces the suggestion's target, runs the checks, and reviews the result. */
export async function applySuggestion(
  model: LanguageModel,
  request: ApplyRequest,
): Promise<ApplyResult> {
  if (request.suggestion.question !== null && !request.answer?.trim()) {
    throw new Error('answer must not be blank when suggestion.question is set.');
  }
  const replacement = fillReplacement(request.suggestion, request.answer ?? '');
  const suggestion = { ...request.suggestion, replacement, applied: true };
  const notes = recordAnswer(request);

  function parseReply(json: unknown) {
    const content = v.parse(ApplyReplySchema, json);
    const hasAllSections = content.sections.length === request.currentMemo.sections.length;
    return hasAllSections && content.sections[suggestion.sectionIndex]?.body.includes(replacement)
      ? content
      : null;
  }
  const call = buildVersionCall('apply', { ...request, notes }, { suggestion });
  const content = await generateValidated(model, call, parseReply, request.signal);

  const memo = confirmAnswer(applyManualEdit(request.currentMemo, content, notes), notes, request);
  const suggestions = request.suggestions.map((other) =>
    other.id === suggestion.id ? suggestion : other,
  );
  return {
    memo,
    notes,
    review: { ...scoreMemo(memo), suggestions: updateSuggestions(suggestions, memo, notes) },
  };
}
