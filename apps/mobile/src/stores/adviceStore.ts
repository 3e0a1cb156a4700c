import {
  appendAnswers,
  applySuggestion,
  askCoach,
  askToughQuestions,
  MAX_COACH_QUESTION_COUNT,
  reviewMemo,
} from '@preread/core/advice';
import type { CoachQuestion, MemoVersion } from '@preread/core/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type AdviceState, hasPendingAnswer, selectQuestionSet, selectReview } from './adviceState';
import type { StoreContext } from './context';
import type { GenerationState, TaskInput, TaskOutcome } from './generationState';
import { type LibraryState, selectCurrentVersion, selectMemo } from './libraryState';
import { recheckVersion } from './memoFields';

const DONE: TaskOutcome<void> = { status: 'done', value: undefined };

interface Dependencies {
  library: StoreApi<LibraryState>;
  generation: StoreApi<GenerationState>;
}

function requireVersion({ currentMemo }: TaskInput): MemoVersion {
  if (!currentMemo) throw new Error('The task requires currentMemo, which a draft lacks.');
  return currentMemo;
}

function recheckInput(input: TaskInput): TaskInput & { currentMemo: MemoVersion } {
  return { ...input, currentMemo: recheckVersion(requireVersion(input), input.notes) };
}

export function createAdviceStore(
  { services, database }: StoreContext,
  { library, generation }: Dependencies,
): StoreApi<AdviceState> {
  const { languageModel, system } = services;
  const { coachQuestions, reviews, questionSets } = database.tables;
  const { runTask } = generation.getState();

  function getCoachQuestions(memoId: string): CoachQuestion[] {
    return coachQuestions.getRecords().filter((question) => question.memoId === memoId);
  }

  function updateCoachQuestion(questionId: string, changes: Partial<CoachQuestion>): void {
    const question = coachQuestions.getRecords().find(({ id }) => id === questionId);
    if (!question) return;
    coachQuestions.putRecords([{ ...question, ...changes }]);
    database.scheduleSave();
  }

  async function loadCurrentVersionId(memoId: string): Promise<string | undefined> {
    await library.getState().openMemo(memoId);
    return selectCurrentVersion(library.getState(), memoId)?.id;
  }

  const store = createStore<AdviceState>((_set, get) => ({
    coachQuestions: [],
    reviews: [],
    questionSets: [],

    runCoach: (memoId) =>
      runTask({
        memoId,
        task: 'coach',
        execute(input) {
          const closedQuestions = getCoachQuestions(memoId).filter(({ state }) => state !== 'open');
          return askCoach(
            languageModel,
            input,
            closedQuestions.map(({ factKey }) => factKey),
          );
        },
        saveResult(questions) {
          coachQuestions.removeRecords(
            (question) =>
              question.memoId === memoId &&
              question.state === 'open' &&
              !hasPendingAnswer(question),
          );
          const pendingKeys = getCoachQuestions(memoId)
            .filter(hasPendingAnswer)
            .map(({ factKey }) => factKey);
          coachQuestions.putRecords(
            questions
              .filter(({ factKey }) => !pendingKeys.includes(factKey))
              .slice(0, MAX_COACH_QUESTION_COUNT - pendingKeys.length)
              .map((question) => ({
                ...question,
                id: system.generateUuid(),
                memoId,
                answer: null,
                state: 'open',
              })),
          );
        },
      }),
    updateAnswer: (questionId, answer) => updateCoachQuestion(questionId, { answer }),
    setSkipped: (questionId, isSkipped) =>
      updateCoachQuestion(questionId, { state: isSkipped ? 'skipped' : 'open' }),
    addAnswersToNotes(memoId) {
      const memo = selectMemo(library.getState(), memoId);
      if (!memo) return;
      const answered = getCoachQuestions(memoId).filter(hasPendingAnswer);
      library.getState().updateNotes(memoId, appendAnswers(memo.notes, answered));
      coachQuestions.putRecords(answered.map((question) => ({ ...question, state: 'answered' })));
      void database.save();
    },

    async openReview(memoId) {
      const versionId = await loadCurrentVersionId(memoId);
      if (selectReview(get(), versionId)) return DONE;
      return runTask({
        memoId,
        task: 'review',
        execute: (input) => reviewMemo(languageModel, recheckInput(input)),
        saveResult(review, input) {
          reviews.putRecords([
            {
              ...review,
              id: system.generateUuid(),
              versionId: requireVersion(input).id,
            },
          ]);
        },
      });
    },
    async applySuggestion(memoId, suggestionId, answer) {
      const versionId = selectCurrentVersion(library.getState(), memoId)?.id;
      const suggestions = selectReview(get(), versionId)?.suggestions ?? [];
      const suggestion = suggestions.find(({ id, applied }) => id === suggestionId && !applied);
      if (!suggestion) return { status: 'ignored' };
      return runTask({
        memoId,
        task: 'apply',
        execute: (input) =>
          applySuggestion(languageModel, {
            ...recheckInput(input),
            suggestions,
            suggestion,
            answer,
          }),
        saveResult({ memo, notes, review }) {
          library.getState().updateNotes(memoId, notes);
          const version = library.getState().addVersion(memoId, memo, 'review_apply');
          if (version)
            reviews.putRecords([{ ...review, id: system.generateUuid(), versionId: version.id }]);
          return review.overall;
        },
      });
    },

    async openQuestions(memoId) {
      const versionId = await loadCurrentVersionId(memoId);
      return selectQuestionSet(get(), versionId) ? DONE : get().generateQuestions(memoId);
    },
    generateQuestions: (memoId) =>
      runTask({
        memoId,
        task: 'questions',
        execute(input) {
          const previousSet = selectQuestionSet(get(), input.currentMemo?.id);
          return askToughQuestions(languageModel, recheckInput(input), previousSet?.askedKeys);
        },
        saveResult(questionSet, input) {
          const versionId = requireVersion(input).id;
          const id = selectQuestionSet(get(), versionId)?.id ?? system.generateUuid();
          questionSets.putRecords([{ ...questionSet, id, versionId }]);
        },
      }),
  }));

  coachQuestions.subscribe(() => store.setState({ coachQuestions: coachQuestions.getRecords() }));
  reviews.subscribe(() => store.setState({ reviews: reviews.getRecords() }));
  questionSets.subscribe(() => store.setState({ questionSets: questionSets.getRecords() }));
  return store;
}
