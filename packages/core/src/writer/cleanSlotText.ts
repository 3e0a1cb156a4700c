import { LANGUAGE_PACKS } from '../languages';
import { ModelError } from '../model';
import { splitSentences } from '../text';
import { getSourceText } from './planPrompt';
import { buildInstructions, getSlotColumns, MARKER_PATTERN, type PromptSpec } from './promptFormat';
import { normalizeWords } from './replyFaults';
import type { Slot } from './taskContext';

const CODE_FENCE_PATTERN = /`{3,}\w*/g;
const ROW_PREFIX_PATTERN = /^\s*(?:#+(?: s\d+)?|>) +/;
const LABEL_PREFIX_PATTERN = /^([^:|]{1,70})[:|][*_\s]*/;

function hasContent(text: string): boolean {
  return !['', 'n a'].includes(normalizeWords(text).trim());
}

/** The normalized sentences that the prompt holds around the author's text. */
function getScaffoldSentences(spec: PromptSpec): Set<string> {
  const { answerLabel, languageRule } = LANGUAGE_PACKS[spec.language].prompts;
  const scaffold = [
    buildInstructions(spec, true),
    buildInstructions(spec, false),
    ...spec.blocks.map(({ label }) => label),
    ...spec.slots.flatMap((slot) => getSlotColumns(slot, spec.language)),
    answerLabel,
    languageRule,
  ];
  return new Set(splitSentences(scaffold.join('\n')).map(({ text }) => normalizeWords(text)));
}

/** Builds a function that removes markers, code fences and echoes of the prompt from a slot. */
export function createSlotCleaner(spec: PromptSpec): (text: string, slot: Slot) => string {
  const scaffoldSentences = getScaffoldSentences(spec);
  for (const { text } of splitSentences(getSourceText(spec))) {
    scaffoldSentences.delete(normalizeWords(text));
  }

  function removeEchoedSentences(text: string): string {
    return splitSentences(text)
      .filter((sentence) => scaffoldSentences.has(normalizeWords(sentence.text)))
      .reduce((remainder, echo) => remainder.replace(echo.text, ''), text)
      .replace(/ {2,}/g, ' ')
      .trim();
  }

  function cleanRow(row: string, label: string): string {
    return row
      .replace(ROW_PREFIX_PATTERN, '')
      .replace(LABEL_PREFIX_PATTERN, (prefix, prefixLabel: string) =>
        normalizeWords(prefixLabel) === normalizeWords(label) ? '' : prefix,
      )
      .split(' | ')
      .map(removeEchoedSentences)
      .filter(hasContent)
      .join(' | ');
  }

  return (text, { label, isOptional }) => {
    const unwrappedText = text.replace(CODE_FENCE_PATTERN, '').replace(MARKER_PATTERN, '');
    const rows = unwrappedText.split('\n').map((row) => cleanRow(row, label));
    const cleanText = rows.filter((row) => row !== '').join('\n');
    const isOnlyEcho = cleanText === '' && hasContent(unwrappedText);
    const isOnlyLabel = normalizeWords(unwrappedText) === normalizeWords(label);
    if (isOnlyEcho && !isOnlyLabel && !isOptional) throw new ModelError('invalidOutput');
    return cleanText;
  };
}
