import type { CoachQuestion, Review, ToughQuestionSet } from '@preread/core/records';
import type { TaskOutcome } from './generationState';

/** Holds the records of the memos that `openMemo` has read. */
export interface AdviceState {
  coachQuestions: readonly CoachQuestion[];
  reviews: readonly Review[];
  questionSets: readonly ToughQuestionSet[];

  /** Replaces the memo's open questions. One with a typed answer is always kept. */
  runCoach(memoId: string): Promise<TaskOutcome<void>>;
  /** For each keystroke. The question stays open until `addAnswersToNotes`. */
  updateAnswer(questionId: string, answer: string): void;
  setSkipped(questionId: string, isSkipped: boolean): void;
  addAnswersToNotes(memoId: string): void;

  /** Calls the model only when the current version has no stored review. */
  openReview(memoId: string): Promise<TaskOutcome<void>>;
  /** Adds a version and its review. Resolves to the new overall score. */
  applySuggestion(
    memoId: string,
    suggestionId: string,
    answer?: string,
  ): Promise<TaskOutcome<number>>;

  /** Calls the model only when the current version has no stored set. */
  openQuestions(memoId: string): Promise<TaskOutcome<void>>;
  /** Replaces the current version's set with other questions. */
  generateQuestions(memoId: string): Promise<TaskOutcome<void>>;
}

export function selectReview(state: AdviceState, versionId?: string): Review | undefined {
  return state.reviews.find((review) => review.versionId === versionId);
}

export function selectQuestionSet(
  state: AdviceState,
  versionId?: string,
): ToughQuestionSet | undefined {
  return state.questionSets.find((questionSet) => questionSet.versionId === versionId);
}

/** Whether the author has typed an answer that is not in the notes yet. */
export function hasPendingAnswer(
  question: CoachQuestion,
): question is CoachQuestion & { answer: string } {
  return question.state === 'open' && /\S/.test(question.answer ?? '');
}
