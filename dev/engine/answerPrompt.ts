import { ModelError } from '@preread/core/model';
import { INSTRUCTIONS } from '@preread/core/writer';
import { answerAdvicePrompt } from './advice';
import { mergeCoachAnswers } from './advice/mergeCoachAnswers';
import { chooseLineNumbers } from './memo/chooseLineNumbers';
import { halveSections, raiseRegister, sharpenRisks, tightenSections } from './memo/refineSections';
import { writeDraft } from './memo/writeDraft';
import type { ParsedPrompt } from './parsePrompt';

type Responder = (prompt: ParsedPrompt, variant: number) => string[];

const RESPONDERS: readonly (readonly [instructions: string, respond: Responder])[] = [
  [INSTRUCTIONS.select, chooseLineNumbers],
  [INSTRUCTIONS.write, (prompt, variant) => writeDraft(mergeCoachAnswers(prompt), variant)],
  [INSTRUCTIONS.tighten, tightenSections],
  [INSTRUCTIONS.raise, raiseRegister],
  [INSTRUCTIONS.risks, sharpenRisks],
  [INSTRUCTIONS.halve, halveSections],
];

/** One text per slot. Like a model, the rules learn the task from the instructions alone. */
export function answerPrompt(prompt: ParsedPrompt, variant: number): string[] {
  const respond = RESPONDERS.find(([text]) => prompt.instructions.startsWith(text))?.[1];
  const slotTexts = respond?.(prompt, variant) ?? answerAdvicePrompt(prompt);
  if (!slotTexts) throw new ModelError('failed');
  return slotTexts;
}
