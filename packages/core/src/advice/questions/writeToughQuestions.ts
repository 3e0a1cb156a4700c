import { LANGUAGE_PACKS } from '../../languages';
import type { CheckedMemo } from '../../records';
import type { TaskContext } from '../../writer/taskContext';
import { ADVICE_INSTRUCTIONS } from '../instructions';
import { draftQuestion } from '../quoteSubject';
import { type Draft, toSentence, wordDrafts } from '../wording';
import type { QuestionsReply } from './askToughQuestions';
import { findChallenges } from './findChallenges';
import { selectChallenges } from './selectChallenges';

/** The `questions` task. Code, not the model, decides whether the notes hold an answer. */
export async function writeToughQuestions(
  context: TaskContext,
  memo: CheckedMemo,
): Promise<QuestionsReply> {
  const { notes, language, options } = context;
  const { challenges, noAnswer, partialAnswer } = LANGUAGE_PACKS[language].advice;
  const { excludedFactKeys: previousKeys = [] } = options;
  const selected = selectChallenges(findChallenges(memo, notes), previousKeys);

  const drafts = selected.map(({ name, subject, facts, isAnswered }) => {
    const answer: Draft = {
      kind: 'answer',
      sourceTexts: facts,
      fallback: facts.map(toSentence).join(' '),
    };
    return { question: draftQuestion(challenges[name], subject, language), answer, isAnswered };
  });
  const getWording = await wordDrafts(
    context,
    ADVICE_INSTRUCTIONS.questions,
    drafts.flatMap(({ question, answer }) => [question, answer]),
  );
  const items = drafts.map(({ question, answer, isAnswered }) => {
    const facts = getWording(answer);
    const disclaimer = facts === '' ? noAnswer : `${partialAnswer} ${facts}`;
    return { question: getWording(question), answer: isAnswered ? facts : disclaimer, isAnswered };
  });

  const keys = selected.map(({ key }) => key);
  const hasRunOut = keys.some((key) => previousKeys.includes(key));
  return { items, askedKeys: hasRunOut ? keys : [...previousKeys, ...keys] };
}
