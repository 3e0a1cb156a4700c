import { ADVICE_INSTRUCTIONS } from '@preread/core/advice';
import { LANGUAGE_PACKS } from '@preread/core/languages';
import type { Language } from '@preread/core/records';
import { DRAFT_REWRITES } from '../memo/englishRewrites';
import type { ParsedPrompt } from '../parsePrompt';
import { applyRewrites, type Rewrite, tidySentence } from '../tidySentence';

/** After the label "Request:", the sentence need not say that it is one. */
const REQUEST_REWRITES: readonly Rewrite[] = [
  [/^Request: (?:We ask you to|We need|Please|Decision needed:) /, 'Request: '],
];

function wordSentence(text: string, language: Language): string {
  const rewrites = language === 'en' ? [...DRAFT_REWRITES, ...REQUEST_REWRITES] : [];
  return applyRewrites(tidySentence(text, language), rewrites);
}

/** Keeps each question as drafted and tidies each fact. Null when `prompt` is for another task. */
export function answerAdvicePrompt({
  instructions,
  language,
  blocks,
}: ParsedPrompt): string[] | null {
  if (!Object.values(ADVICE_INSTRUCTIONS).some((text) => instructions.startsWith(text)))
    return null;
  const { slotLabels } = LANGUAGE_PACKS[language].advice;
  return blocks.map(({ label, lines }) =>
    label.startsWith(slotLabels.question)
      ? (lines[0]?.text ?? '')
      : lines.map(({ text }) => wordSentence(text, language)).join(' '),
  );
}
