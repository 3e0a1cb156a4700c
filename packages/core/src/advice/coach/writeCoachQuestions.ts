import { LANGUAGE_PACKS } from '../../languages';
import type { TaskContext } from '../../writer/taskContext';
import { ADVICE_INSTRUCTIONS } from '../instructions';
import { draftQuestion } from '../quoteSubject';
import { wordDrafts } from '../wording';
import type { CoachReply } from './askCoach';
import { findGaps } from './findGaps';

/** The `coach` task. A question with no subject needs no rewording, so it costs no tokens. */
export async function writeCoachQuestions(context: TaskContext): Promise<CoachReply> {
  const { facts } = LANGUAGE_PACKS[context.language].advice;
  const gaps = findGaps(context).map(({ factName, factKey, subject }) => {
    const [question, reason] = facts[factName];
    return { factKey, reason, draft: draftQuestion(question, subject, context.language) };
  });
  const getWording = await wordDrafts(
    context,
    ADVICE_INSTRUCTIONS.coach,
    gaps.map(({ draft }) => draft),
  );
  return { questions: gaps.map(({ draft, ...gap }) => ({ ...gap, question: getWording(draft) })) };
}
