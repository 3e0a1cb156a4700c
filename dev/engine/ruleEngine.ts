import { type Engine, type EngineRequest, ModelError, type ModelStatus } from '@preread/core/model';
import { END_MARKER, getSlotName } from '@preread/core/writer';
import { answerPrompt } from './answerPrompt';
import { parsePrompt } from './parsePrompt';
import { CONTEXT_SIZE, countTextTokens, getInputText, splitIntoTokens } from './tokenizer';

export interface RuleEngineOptions {
  status: ModelStatus;
  fault: 'none' | 'refusal' | 'failure' | 'invalidReply';
  tokenDelayMs: number;
  supportsGuidedOutput: boolean;
  onDownload(): void;
}

const DEFAULT_OPTIONS: RuleEngineOptions = {
  status: 'available',
  fault: 'none',
  tokenDelayMs: 0,
  supportsGuidedOutput: true,
  onDownload: () => {},
};

/** Above this temperature, the same request gives a different reply each time. */
const MAX_DETERMINISTIC_TEMPERATURE = 0.3;

/** Formats one text per slot as the request asks: as JSON, or as plain text with markers. */
function formatReply(slotTexts: readonly string[], { fields }: EngineRequest): string {
  if (!fields) {
    const rows = slotTexts.map((text, index) => `[${getSlotName(index)}] ${text}`);
    return [...rows, END_MARKER].join('\n');
  }
  const properties = fields.map(({ name, type }, index) => {
    const text = slotTexts[index] ?? '';
    return [name, type === 'string' ? text : (text.match(/\d+/g) ?? []).map(Number)];
  });
  return JSON.stringify(Object.fromEntries(properties));
}

function buildReply(request: EngineRequest, fault: RuleEngineOptions['fault'], variant: number) {
  switch (fault) {
    case 'failure':
      throw new ModelError('failed');
    case 'refusal':
      // As on an iPhone: an error for guided output, and ordinary text otherwise.
      if (request.fields) throw new ModelError('refused');
      return "I'm sorry, but I can't help with that request.";
    case 'invalidReply':
      return 'Certainly! Here is a memo about your meeting.';
    case 'none':
      return formatReply(answerPrompt(parsePrompt(request), variant), request);
  }
}

/** A stand-in for the phone's model. `getOptions` is read at each use, so options can change live. */
export function createRuleEngine(getOptions?: () => Partial<RuleEngineOptions>): Engine {
  const readOptions = () => ({ ...DEFAULT_OPTIONS, ...getOptions?.() });
  let controller = new AbortController();
  let variantCount = 0;

  return {
    getStatus: async () => readOptions().status,
    downloadModel: async () => readOptions().onDownload(),
    getCapabilities: async () => ({
      contextSize: CONTEXT_SIZE,
      supportsGuidedOutput: readOptions().supportsGuidedOutput,
      supportsTranslation: false,
    }),
    countTokens: async (text) => countTextTokens(text),
    async generateResponse(request) {
      controller = new AbortController();
      const { signal } = controller;
      const { status, fault } = readOptions();
      if (status !== 'available') throw new ModelError('unavailable');
      if (countTextTokens(getInputText(request)) + request.maxOutputTokens > CONTEXT_SIZE) {
        throw new ModelError('contextOverflow');
      }

      const isVaried = request.temperature > MAX_DETERMINISTIC_TEMPERATURE;
      if (isVaried) variantCount += 1;
      const reply = buildReply(request, fault, isVaried ? variantCount : 0);
      let text = '';
      for (const token of splitIntoTokens(reply, request.maxOutputTokens)) {
        const { tokenDelayMs } = readOptions();
        if (tokenDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, tokenDelayMs));
        if (signal.aborted) throw new ModelError('cancelled');
        text += token;
        request.onText?.(text);
      }
      return { text, isTruncated: text.length < reply.length };
    },
    cancel: () => controller.abort(),
  };
}
