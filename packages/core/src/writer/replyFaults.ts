import { LANGUAGE_PACKS } from '../languages';
import { detectLanguage } from '../notes';
import type { Language } from '../records';
import { foldText } from '../text';
import type { ReplySlots } from './parseReply';
import { getSourceText } from './planPrompt';
import type { PromptSpec } from './promptFormat';

const LOOP_PROBE_LENGTH = 40;
const MIN_LOOP_LENGTH = 160;
const MIN_LOOP_REPETITIONS = 3;
/** Shorter text is mostly names and figures, which keep the spelling of the notes. */
const MIN_LANGUAGE_SAMPLE_LENGTH = 160;

/** Folded words between single spaces, so that `includes` matches whole words only. */
export function normalizeWords(text: string): string {
  return ` ${foldText(text)} `.replace(/[^\p{L}\p{N}]+/gu, ' ');
}

/** Detects a refusal in plain words, in place of the slots or at the start of the first one. */
export function isRefusal(reply: string, slots: ReplySlots, spec: PromptSpec): boolean {
  const [firstSlot] = slots.values();
  const words = normalizeWords(firstSlot?.text ?? reply);
  // Models often refuse in English, whatever the requested language.
  return [LANGUAGE_PACKS.en, LANGUAGE_PACKS[spec.language]]
    .flatMap(({ prompts }) => prompts.refusalPhrases.split(',').map(normalizeWords))
    .some((phrase) =>
      firstSlot
        ? words.startsWith(phrase) && !normalizeWords(getSourceText(spec)).includes(phrase)
        : words.includes(phrase),
    );
}

/** True when `text` ends with the same passage several times in a row. */
export function endsInRepetitionLoop(text: string): boolean {
  if (text.length < MIN_LOOP_LENGTH) return false;
  const probeIndex = text.length - LOOP_PROBE_LENGTH;
  const previousIndex = text.lastIndexOf(text.slice(probeIndex), probeIndex - 1);
  if (previousIndex < 0) return false;
  const period = probeIndex - previousIndex;
  const repetitionCount = Math.max(MIN_LOOP_REPETITIONS, Math.ceil(MIN_LOOP_LENGTH / period));
  return text.endsWith(text.slice(-period).repeat(repetitionCount));
}

/** Judges the reply as a whole, and each long slot alone, since a model can switch midway. */
export function isInAnotherLanguage(slotTexts: readonly string[], language: Language): boolean {
  const longTexts = slotTexts.filter((text) => text.length >= MIN_LANGUAGE_SAMPLE_LENGTH);
  return [slotTexts.join('\n'), ...longTexts].some(
    (text) => (detectLanguage(text) ?? language) !== language,
  );
}
