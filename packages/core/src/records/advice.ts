import * as v from 'valibot';
import { CountSchema, IdSchema } from './primitives';

export const CoachQuestionSchema = v.object({
  id: IdSchema,
  memoId: IdSchema,
  /** The critical fact asked for, so that a reworded question is not asked twice. */
  factKey: v.string(),
  question: v.string(),
  reason: v.string(),
  answer: v.nullable(v.string()),
  state: v.picklist(['open', 'answered', 'skipped']),
});
export type CoachQuestion = v.InferOutput<typeof CoachQuestionSchema>;

const SuggestionSchema = v.object({
  id: v.string(),
  text: v.string(),
  target: v.string(),
  replacement: v.string(),
  applied: v.boolean(),
});
export type Suggestion = v.InferOutput<typeof SuggestionSchema>;

const SubScoreSchema = v.pipe(CountSchema, v.maxValue(10));

export const ReviewSchema = v.object({
  id: IdSchema,
  versionId: IdSchema,
  overall: v.pipe(CountSchema, v.maxValue(100)),
  ask: SubScoreSchema,
  evidence: SubScoreSchema,
  risks: SubScoreSchema,
  suggestions: v.array(SuggestionSchema),
});
export type Review = v.InferOutput<typeof ReviewSchema>;

export const TOUGH_QUESTION_COUNT = 5;

export const ToughQuestionSetSchema = v.object({
  id: IdSchema,
  versionId: IdSchema,
  items: v.pipe(
    v.array(v.object({ question: v.string(), answer: v.string() })),
    v.length(TOUGH_QUESTION_COUNT),
  ),
});
export type ToughQuestionSet = v.InferOutput<typeof ToughQuestionSetSchema>;
