import { checkText } from '../checks';
import { isGivenName } from '../checks/nameFlags';
import { getCoverage } from '../checks/overlap';
import { capitalizeSentence } from '../checks/passages';
import { buildFigureIndex, guardFigures } from '../figures';
import { LANGUAGE_PACKS } from '../languages';
import { analyzeNotes, getKeywords } from '../notes';
import { splitWords } from '../notes/words';
import { countWords } from '../text';
import type { TaskContext } from '../writer/taskContext';
import { toSingleLine } from './appendAnswers';
import { splitQuote } from './quoteSubject';
import { isInventionFlag } from './request';

/** A text that code has decided on and the model rewords. */
export interface Draft {
  kind: 'question' | 'sentence' | 'answer';
  /** All that the model may use. Empty for a stock text, which is not sent to it. */
  sourceTexts: readonly string[];
  /** Stands when the model's wording fails a check. */
  fallback: string;
}

const MAX_WORDS: Record<Draft['kind'], number> = { question: 25, sentence: 30, answer: 45 };
/** Models overshoot a word limit, and a reply that is cut off is invalid as a whole. */
const WORD_LIMIT_TOLERANCE = 1.5;
/** The share of a statement's keywords that must come from its sources. */
const MIN_SOURCE_COVERAGE = 0.5;

export function toSentence(text: string): string {
  const sentence = capitalizeSentence(text.trim());
  return /[.!?]$/.test(sentence) ? sentence : `${sentence.replace(/[,;:]$/, '')}.`;
}

/** The model saw only `sourceText` for this slot, so any other figure or person is misplaced. */
function addsFigureOrPerson(
  text: string,
  sourceText: string,
  { notes, language }: TaskContext,
): boolean {
  const figureIndex = buildFigureIndex(sourceText, [
    ...analyzeNotes(notes, language).languages,
    'en',
  ]);
  const sourceWords = splitWords(sourceText);
  return (
    guardFigures(text, figureIndex, language).results.some(
      ({ verdict }) => verdict === 'notFound',
    ) || splitWords(text).some((word) => isGivenName(word) && !sourceWords.includes(word))
  );
}

/** Returns `wording` after the guard, or null when it says more than the draft's sources. */
function guardWording(
  wording: string,
  { kind, sourceTexts }: Draft,
  context: TaskContext,
): string | null {
  const { notes, language, options } = context;
  const sourceText = sourceTexts.join('\n');
  const { text, flags } = checkText(toSingleLine(wording), notes, language, options.currentMemo);
  const sourceFlags = checkText(sourceText, notes, language, options.currentMemo).flags;
  const isTooLong = countWords(text) > MAX_WORDS[kind] * WORD_LIMIT_TOLERANCE;
  const hasInvention = flags.some(
    (flag) => isInventionFlag(flag) && !sourceText.includes(flag.text),
  );
  if (text === '' || isTooLong || hasInvention || addsFigureOrPerson(text, sourceText, context))
    return null;
  if (kind === 'question') return text.endsWith('?') ? text : null;

  const hasNewFlag = flags.some(
    (flag) => !sourceFlags.some(({ reason }) => reason === flag.reason),
  );
  const { languages } = analyzeNotes(notes, language);
  const coverage = getCoverage(getKeywords(text, languages), getKeywords(sourceText, languages));
  // Words cannot trace a translation.
  const isGrounded = languages.length > 1 || coverage >= MIN_SOURCE_COVERAGE;
  return isGrounded && !hasNewFlag ? toSentence(text) : null;
}

/** Has the model reword `allDrafts` in one call. Resolves to a getter for each one's final text. */
export async function wordDrafts(
  context: TaskContext,
  instructions: string,
  allDrafts: readonly Draft[],
): Promise<(draft: Draft) => string> {
  const drafts = allDrafts.filter(({ sourceTexts }) => sourceTexts.length > 0);
  const { advice, prompts } = LANGUAGE_PACKS[context.language];
  const kindLabels = { ...advice.slotLabels, answer: prompts.answerLabel };
  const getLabel = ({ kind }: Draft, index: number) => `${kindLabels[kind]} ${index + 1}`;
  const request = {
    instructions,
    blocks: drafts.map((draft, index) => ({
      label: getLabel(draft, index),
      lines: draft.sourceTexts.map((text, lineIndex) => ({ text, priority: 1 / (lineIndex + 1) })),
    })),
    slots: drafts.map((draft, index) => ({
      label: getLabel(draft, index),
      maxWords: MAX_WORDS[draft.kind],
    })),
    maxWords: drafts.reduce((sum, { kind }) => sum + MAX_WORDS[kind], 0) * WORD_LIMIT_TOLERANCE,
  };
  const wordings = drafts.length > 0 ? await context.fillSlots(request) : [];
  return (draft) => {
    const wording = wordings[drafts.indexOf(draft)];
    // Quotation marks promise the author's exact words, which only the draft is sure to have.
    if (!wording || splitQuote(wording).quote !== null) return draft.fallback;
    return guardWording(wording, draft, context) ?? draft.fallback;
  };
}
