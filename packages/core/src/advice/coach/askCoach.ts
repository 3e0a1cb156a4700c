import * as v from 'valibot';
import type { LanguageModel } from '../../model';
import { CoachQuestionSchema } from '../../records';
import { generateValidated, type ModelCall } from '../../tasks';
import { type AdviceRequest, findInventions } from '../request';
import { isSameFact, MAX_COACH_QUESTION_COUNT } from './findGaps';

const CoachReplySchema = v.object({
  questions: v.pipe(
    v.array(v.pick(CoachQuestionSchema, ['factKey', 'question', 'reason'])),
    v.maxLength(MAX_COACH_QUESTION_COUNT),
  ),
});
export type CoachReply = v.InferOutput<typeof CoachReplySchema>;

/** Asks for the critical facts that the notes lack, other than those in `excludedFactKeys`. */
export function askCoach(
  model: LanguageModel,
  request: AdviceRequest,
  excludedFactKeys: readonly string[] = [],
): Promise<CoachReply['questions']> {
  const { notes, headings, language, formatKey, onProgress, signal } = request;
  const options = { formatKey, excludedFactKeys, onProgress };
  const call: ModelCall = { task: 'coach', notes, headings, language, options };
  // A question about a custom section quotes its heading, which is the author's text too.
  const isInHeadings = (invention: string) => headings.some(({ text }) => text.includes(invention));

  function parseReply(json: unknown) {
    return v
      .parse(CoachReplySchema, json)
      .questions.filter(
        ({ factKey, question }) =>
          !excludedFactKeys.some((key) => isSameFact(key, factKey)) &&
          findInventions(question, call).every(isInHeadings),
      );
  }
  return generateValidated(model, call, parseReply, signal);
}
