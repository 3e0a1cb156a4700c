import * as v from 'valibot';
import { checkText } from '../../checks';
import type { LanguageModel } from '../../model';
import { TOUGH_QUESTION_COUNT, type ToughQuestionSet } from '../../records';
import { generateValidated } from '../../tasks';
import { buildVersionCall, isInventionFlag, type VersionRequest } from '../request';

const TextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const QuestionsReplySchema = v.object({
  items: v.pipe(
    v.array(
      v.object({
        question: TextSchema,
        answer: TextSchema,
        isAnswered: v.optional(v.boolean(), true),
      }),
    ),
    v.length(TOUGH_QUESTION_COUNT),
  ),
  askedKeys: v.optional(v.array(v.string()), []),
});
export type QuestionsReply = v.InferOutput<typeof QuestionsReplySchema>;

/** Five questions with guarded answers. Pass the previous set's `askedKeys` to get other ones. */
export async function askToughQuestions(
  model: LanguageModel,
  request: VersionRequest,
  askedKeys: readonly string[] = [],
): Promise<Pick<ToughQuestionSet, 'items' | 'askedKeys'>> {
  const { notes, currentMemo, signal } = request;
  const call = buildVersionCall('questions', request, { excludedFactKeys: askedKeys });
  const reply = await generateValidated(
    model,
    call,
    (json) => v.parse(QuestionsReplySchema, json),
    signal,
  );
  const checkWithNotes = (text: string) =>
    checkText(text, notes, currentMemo.language, currentMemo);
  const items = reply.items.map(({ question, answer, isAnswered }) => {
    // A question asserts nothing, so only an invented figure or name counts against it.
    const questionFlags = checkWithNotes(question).flags.filter(isInventionFlag);
    const checked = checkWithNotes(answer);
    const flags = [...questionFlags, ...checked.flags].map(({ text, reason }) => ({
      text,
      reason,
    }));
    return { question, answer: checked.text, isAnswered, flags };
  });
  return { ...reply, items };
}
