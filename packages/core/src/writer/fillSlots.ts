import { ModelError } from '../model';
import { callEngine } from './callEngine';
import { createSlotCleaner } from './cleanSlotText';
import type { ReplySlots } from './parseReply';
import { planPrompt } from './planPrompt';
import { isInAnotherLanguage } from './replyFaults';
import type { Slot, SlotRequest } from './taskContext';
import { reportProgress, type WriterRun } from './writerRun';

const EARLY_LANGUAGE_CHECK_LENGTH = 400;
const CHARACTERS_PER_WORD = 6;
const PARTIAL_MARKUP_PATTERN = /[*#`]|\[\w{0,3}$/g;

/** One call's share of the task's progress. */
interface ProgressRange {
  start: number;
  end: number;
}

/** An optional slot can quote the notes, so only the required ones are judged. */
function hasLanguageFault(run: WriterRun, slots: readonly Slot[], texts: string[]): boolean {
  const requiredTexts = texts.filter((_, index) => !slots[index]?.isOptional);
  return run.supportsTranslation && isInAnotherLanguage(requiredTexts, run.language);
}

function createStreamInspector(run: WriterRun, request: SlotRequest, range: ProgressRange) {
  const { slots, maxWords } = request;
  let isLanguageChecked = false;
  return (replySlots: ReplySlots) => {
    const texts = slots.map(({ isOptional }, index) =>
      isOptional ? '' : (replySlots.get(index)?.text.trim() ?? ''),
    );
    const previewText = texts.filter(Boolean).join('\n').replace(PARTIAL_MARKUP_PATTERN, '').trim();
    const slotShare = (replySlots.size - 1) / slots.length;
    const lengthShare = previewText.length / (maxWords * CHARACTERS_PER_WORD);
    const share = Math.min(1, Math.max(slotShare, lengthShare));
    const fraction = range.start + share * (range.end - range.start);
    reportProgress(run, { stage: 'writing', fraction, previewText });

    if (isLanguageChecked || previewText.length < EARLY_LANGUAGE_CHECK_LENGTH) return 'continue';
    isLanguageChecked = true;
    return hasLanguageFault(run, slots, texts) ? 'stop' : 'continue';
  };
}

/** Implements `TaskContext.fillSlots`. */
export async function fillSlots(
  run: WriterRun,
  request: SlotRequest,
  range: ProgressRange = { start: run.progressFraction, end: 1 },
): Promise<string[]> {
  const plan = planPrompt(request, run.language, run.budget);
  reportProgress(run, { stage: 'writing', fraction: range.start, previewText: '' });
  const replySlots = await callEngine(run, plan, createStreamInspector(run, request, range));

  const cleanSlotText = createSlotCleaner(plan.spec);
  const texts = plan.spec.slots.map((slot, index) => {
    const replySlot = replySlots.get(index);
    if (replySlot?.isClosed) return cleanSlotText(replySlot.text, slot);
    if (slot.isOptional) return '';
    throw new ModelError('invalidOutput');
  });
  if (hasLanguageFault(run, request.slots, texts)) throw new ModelError('invalidOutput');
  return texts;
}
