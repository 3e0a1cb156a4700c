import * as v from 'valibot';
import { FlagSchema } from './flag';
import { CountSchema, IdSchema } from './primitives';

export const CoachQuestionSchema = v.object({
  id: IdSchema,
  memoId: IdSchema,
  /** The critical fact asked for, so that a reworded question is not asked twice. */
  factKey: v.string(),
  question: v.string(),
  reason: v.string(),
  /** While `state` is `open`, the text typed so far. */
  answer: v.nullable(v.string()),
  state: v.picklist(['open', 'answered', 'skipped']),
});
export type CoachQuestion = v.InferOutput<typeof CoachQuestionSchema>;

const SuggestionSchema = v.object({
  id: v.string(),
  text: v.string(),
  /** The section whose body holds `target`. */
  sectionIndex: CountSchema,
  target: v.string(),
  replacement: v.string(),
  /** Asks for a fact that the notes lack. `replacement` then has a placeholder for the answer. */
  question: v.nullable(v.string()),
  applied: v.boolean(),
});
export type Suggestion = v.InferOutput<typeof SuggestionSchema>;

const ReviewCheckSchema = v.object({
  category: v.picklist(['ask', 'evidence', 'risks']),
  label: v.string(),
  /** The sentence that was checked, or null for a check on the whole memo. */
  sentence: v.nullable(v.string()),
  isPassed: v.boolean(),
});
export type ReviewCheck = v.InferOutput<typeof ReviewCheckSchema>;

const SubScoreSchema = v.pipe(CountSchema, v.maxValue(10));

export const ReviewSchema = v.object({
  id: IdSchema,
  versionId: IdSchema,
  overall: v.pipe(CountSchema, v.maxValue(100)),
  ask: SubScoreSchema,
  evidence: SubScoreSchema,
  risks: SubScoreSchema,
  /** What the scores were computed from. */
  checks: v.array(ReviewCheckSchema),
  suggestions: v.array(SuggestionSchema),
});
export type Review = v.InferOutput<typeof ReviewSchema>;

export const TOUGH_QUESTION_COUNT = 5;

const ToughQuestionSchema = v.object({
  question: v.string(),
  answer: v.string(),
  /** False when `answer` says that the notes do not hold the answer. */
  isAnswered: v.boolean(),
  flags: v.array(FlagSchema),
});
export type ToughQuestion = v.InferOutput<typeof ToughQuestionSchema>;

export const ToughQuestionSetSchema = v.object({
  id: IdSchema,
  versionId: IdSchema,
  items: v.pipe(v.array(ToughQuestionSchema), v.length(TOUGH_QUESTION_COUNT)),
  /** Identifies the questions of this set and of those it replaced, so that the next set differs. */
  askedKeys: v.array(v.string()),
});
export type ToughQuestionSet = v.InferOutput<typeof ToughQuestionSetSchema>;
