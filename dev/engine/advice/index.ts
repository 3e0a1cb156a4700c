import { ADVICE_INSTRUCTIONS } from '@preread/core/advice';
import { LANGUAGE_PACKS } from '@preread/core/languages';
import type { Language } from '@preread/core/records';
import { countWords } from '@preread/core/text';
import { DRAFT_REWRITES } from '../memo/englishRewrites';
import type { ParsedPrompt } from '../parsePrompt';
import { applyRewrites, type Rewrite, tidySentence } from '../tidySentence';

const MIN_ANSWER_WORD_COUNT = 3;
/** After the label "Request:", the sentence need not say that it is one. */
const REQUEST_REWRITE: Rewrite = [
  /^Request: (?:We ask you to|We need(?: to)?|Ask \w+ for|Please|Decision needed:) /,
  'Request: ',
];

function wordSentence(text: string, language: Language): string {
  const rewrites = language === 'en' ? [...DRAFT_REWRITES, REQUEST_REWRITE] : [];
  return applyRewrites(tidySentence(text, language), rewrites);
}

/** An answer does not repeat the words that its question quotes. */
function removeQuotedOpening(text: string, question: string, language: Language): string {
  const [openingMark, closingMark] = LANGUAGE_PACKS[language].advice.quoteMarks;
  const quote = question.slice(openingMark.length, question.lastIndexOf(closingMark));
  const remainder = text.slice(quote.length);
  return text.startsWith(quote) && countWords(remainder) >= MIN_ANSWER_WORD_COUNT
    ? remainder
    : text;
}

/** Keeps each question as drafted and tidies each fact. Null when the prompt is for another task. */
export function answerAdvicePrompt({
  instructions,
  language,
  blocks,
}: ParsedPrompt): string[] | null {
  if (!Object.values(ADVICE_INSTRUCTIONS).some((text) => instructions.startsWith(text)))
    return null;
  const { advice, prompts } = LANGUAGE_PACKS[language];
  const getFirstLine = (blockIndex: number) => blocks[blockIndex]?.lines[0]?.text ?? '';
  return blocks.map(({ label, lines }, index) => {
    if (label.startsWith(advice.slotLabels.question)) return getFirstLine(index);
    const question = label.startsWith(prompts.answerLabel) ? getFirstLine(index - 1) : '';
    return lines
      .map(({ text }) => wordSentence(removeQuotedOpening(text, question, language), language))
      .join(' ');
  });
}
