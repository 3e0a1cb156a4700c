import type { AdviceTask } from '../model';
import type { TaskContext } from '../writer/taskContext';
import { writeCoachQuestions } from './coach/writeCoachQuestions';
import { writeToughQuestions } from './questions/writeToughQuestions';
import { replaceTarget } from './review/replacement';
import { writeReview } from './review/writeReview';

/** The part of `LanguageModel.generate` for the four advice tasks. Resolves to JSON text. */
export async function runAdviceTask(task: AdviceTask, context: TaskContext): Promise<string> {
  const { currentMemo, suggestion } = context.options;
  if (task === 'coach') return JSON.stringify(await writeCoachQuestions(context));
  if (!currentMemo) throw new Error(`Task "${task}" requires options.currentMemo.`);
  if (task === 'review') return JSON.stringify(await writeReview(context, currentMemo));
  if (task === 'questions') return JSON.stringify(await writeToughQuestions(context, currentMemo));
  if (!suggestion) throw new Error('Task "apply" requires options.suggestion.');
  return JSON.stringify(replaceTarget(currentMemo, suggestion));
}
