import { LANGUAGE_PACKS } from '../languages';
import { type EngineRequest, type EngineResponse, isModelError, ModelError } from '../model';
import { parseReply, type ReplySlots } from './parseReply';
import { getOverheadTokens, type PromptPlan } from './planPrompt';
import { buildInstructions, buildPrompt, END_MARKER, getSlotName } from './promptFormat';
import { endsInRepetitionLoop, isRefusal } from './replyFaults';
import { throwIfCancelled, type WriterRun } from './writerRun';

/** Characters streamed between two inspections of the partial reply. */
const INSPECTION_INTERVAL = 16;
const MAX_PREAMBLE_LENGTH = 240;

/** Receives the slots streamed so far, and decides whether the reply is worth finishing. */
type StreamInspector = (slots: ReplySlots) => 'continue' | 'stop';

function buildEngineRequest(run: WriterRun, { spec, maxOutputTokens }: PromptPlan): EngineRequest {
  const fields = spec.slots.map((_, index) => ({ name: getSlotName(index), type: spec.slotType }));
  return {
    instructions: buildInstructions(spec, run.isGuided),
    prompt: buildPrompt(spec),
    locale: LANGUAGE_PACKS[run.language].locale,
    maxOutputTokens,
    temperature: run.temperature,
    fields: run.isGuided ? fields : undefined,
  };
}

/** Catches an underestimate before the engine spends time on the request. */
async function assertRequestFits(run: WriterRun, request: EngineRequest, slotCount: number) {
  const inputTokens = await run.engine.countTokens(`${request.instructions}\n${request.prompt}`);
  const tokenCount = (inputTokens ?? 0) + getOverheadTokens(slotCount) + request.maxOutputTokens;
  if (tokenCount > run.contextSize) throw new ModelError('contextOverflow');
}

function isWastingTokens(reply: string, slots: ReplySlots): boolean {
  const hasBadStart = slots.size === 0 && reply.length > MAX_PREAMBLE_LENGTH;
  const continuesAfterEnd = reply.slice(0, -INSPECTION_INTERVAL).includes(END_MARKER);
  return hasBadStart || continuesAfterEnd || endsInRepetitionLoop(reply);
}

/** A reply that is stopped early resolves to the text so far, and is validated like any other. */
async function streamResponse(
  run: WriterRun,
  request: EngineRequest,
  inspectStream: StreamInspector,
): Promise<EngineResponse> {
  let inspectedText = '';
  let isListening = true;
  const onText = (text: string) => {
    const hasGrown = text.length - inspectedText.length >= INSPECTION_INTERVAL;
    if (!isListening || run.signal.aborted || !hasGrown) return;
    inspectedText = text;
    const slots = parseReply(text, run.isGuided);
    if (isWastingTokens(text, slots) || inspectStream(slots) === 'stop') {
      isListening = false;
      run.engine.cancel();
    }
  };
  try {
    return await run.engine.generateResponse({ ...request, onText });
  } catch (error) {
    if (isListening) throw error;
    return { text: inspectedText, isTruncated: true };
  } finally {
    isListening = false;
  }
}

async function requestSlots(run: WriterRun, plan: PromptPlan, inspectStream: StreamInspector) {
  const request = buildEngineRequest(run, plan);
  await assertRequestFits(run, request, plan.spec.slots.length);
  throwIfCancelled(run.signal);
  const { text, isTruncated } = await streamResponse(run, request, inspectStream);
  throwIfCancelled(run.signal);

  const slots = parseReply(text, run.isGuided);
  if (isRefusal(text, slots, plan.spec)) throw new ModelError('refused');
  // An engine can close truncated JSON itself, so there the last quote proves nothing.
  const lastSlot = slots.get(Math.max(...slots.keys()));
  if (lastSlot && isTruncated && run.isGuided) lastSlot.isClosed = false;
  return slots;
}

/** One streamed call. Guardrails are stricter for guided output, so it falls back to plain text. */
export async function callEngine(
  run: WriterRun,
  plan: PromptPlan,
  inspectStream: StreamInspector,
): Promise<ReplySlots> {
  try {
    return await requestSlots(run, plan, inspectStream);
  } catch (error) {
    const canFallBack = isModelError(error, 'refused', 'guidedOutputFailed', 'failed');
    if (!run.isGuided || !canFallBack) throw error;
    run.isGuided = false;
    return requestSlots(run, plan, inspectStream);
  }
}
