import * as v from 'valibot';
import type { LanguageModel } from '../../model';
import { ReviewSchema, type Suggestion } from '../../records';
import { generateValidated } from '../../tasks';
import { buildVersionCall, findInventions, type VersionRequest } from '../request';
import { replaceTarget } from './replacement';

const ReviewContentSchema = v.omit(ReviewSchema, ['id', 'versionId']);
export type ReviewContent = v.InferOutput<typeof ReviewContentSchema>;

/** Scores the version. Keeps only suggestions whose target stands in it and that invent nothing. */
export function reviewMemo(model: LanguageModel, request: VersionRequest): Promise<ReviewContent> {
  const call = buildVersionCall('review', request);
  const isApplicable = (suggestion: Suggestion) =>
    replaceTarget(request.currentMemo, suggestion) !== null &&
    findInventions(suggestion.replacement, call).every((text) => suggestion.target.includes(text));

  function parseReply(json: unknown): ReviewContent {
    const review = v.parse(ReviewContentSchema, json);
    return { ...review, suggestions: review.suggestions.filter(isApplicable) };
  }
  return generateValidated(model, call, parseReply, request.signal);
}
