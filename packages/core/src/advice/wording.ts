import { checkText } from '../checks';
import { getCoverage } from '../checks/overlap';
import { capitalizeSentence } from '../checks/passages';
import { buildFigureIndex, guardFigures } from '../figures';
import { LANGUAGE_PACKS } from '../languages';
import { analyzeNotes, getKeywords } from '../notes';
import { countWords } from '../text';
import type { TaskContext } from '../writer/taskContext';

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

/** Returns `wording` after the guard, or null when it says more than the draft's sources. */
function guardWording(
  wording: string,
  draft: Draft,
  { notes, language, options }: TaskContext,
): string | null {
  const checkWithNotes = (text: string) => checkText(text, notes, language, options.currentMemo);
  const { text, flags } = checkWithNotes(wording.replace(/\s+/g, ' '));
  const sourceText = draft.sourceTexts.join('\n');
  const sourceFlags = checkWithNotes(sourceText).flags;
  const { languages } = analyzeNotes(notes, language);

  // The model was shown no other figure, so one from elsewhere in the notes is a coincidence.
  const { results } = guardFigures(
    text,
    buildFigureIndex(sourceText, [...languages, 'en']),
    language,
  );
  const hasNewFigure = results.some(({ verdict }) => verdict === 'notFound');
  const hasNewFlag = flags.some(
    (flag) => !sourceFlags.some(({ reason }) => reason === flag.reason),
  );
  const isTooLong = countWords(text) > MAX_WORDS[draft.kind] * WORD_LIMIT_TOLERANCE;
  if (text === '' || hasNewFigure || hasNewFlag || isTooLong) return null;
  if (draft.kind === 'question') return text.endsWith('?') ? text : null;

  // Words cannot trace a translation.
  const isTranslation = languages.length > 1;
  const coverage = getCoverage(getKeywords(text, languages), getKeywords(sourceText, languages));
  return isTranslation || coverage >= MIN_SOURCE_COVERAGE ? toSentence(text) : null;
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
    return (wording && guardWording(wording, draft, context)) || draft.fallback;
  };
}
