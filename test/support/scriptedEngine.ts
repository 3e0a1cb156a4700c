import {
  type Engine,
  type EngineCapabilities,
  type EngineRequest,
  type EngineResponse,
  ModelError,
} from '@preread/core/model';
import { createRuleEngine } from '../../dev/engine';

/** A reply to stream, an error to reject with, or `'rules'` for the rule engine's own reply. */
export type ScriptStep = string | EngineResponse | ModelError;

export interface ScriptedEngine extends Engine {
  readonly requests: EngineRequest[];
  /** The text that each scripted call streamed before it ended or was cancelled. */
  readonly streamedTexts: string[];
}

const STREAM_CHUNK_LENGTH = 8;

/**
 * An engine that misbehaves as scripted. `script` lists one step per call, or chooses a step from
 * the request. Calls without a step go to the rule engine. Plain text and translation are default.
 */
export function createScriptedEngine(
  script: readonly ScriptStep[] | ((request: EngineRequest) => ScriptStep) = [],
  capabilities: Partial<EngineCapabilities> = {},
): ScriptedEngine {
  const ruleEngine = createRuleEngine();
  const requests: EngineRequest[] = [];
  const streamedTexts: string[] = [];
  let isCancelled = false;

  async function streamText(text: string, request: EngineRequest): Promise<void> {
    const callIndex = streamedTexts.push('') - 1;
    for (let length = 0; length < text.length; length += STREAM_CHUNK_LENGTH) {
      const partialText = text.slice(0, length + STREAM_CHUNK_LENGTH);
      streamedTexts[callIndex] = partialText;
      request.onText?.(partialText);
      await Promise.resolve();
      if (isCancelled) throw new ModelError('cancelled');
    }
  }

  return {
    ...ruleEngine,
    requests,
    streamedTexts,
    getCapabilities: async () => ({
      contextSize: 4096,
      supportsGuidedOutput: false,
      supportsTranslation: true,
      ...capabilities,
    }),
    async generateResponse(request) {
      const step = typeof script === 'function' ? script(request) : script[requests.length];
      requests.push(request);
      isCancelled = false;
      if (step === undefined || step === 'rules') return ruleEngine.generateResponse(request);
      if (step instanceof ModelError) throw step;
      const response = typeof step === 'string' ? { text: step, isTruncated: false } : step;
      await streamText(response.text, request);
      return response;
    },
    cancel() {
      isCancelled = true;
      ruleEngine.cancel();
    },
  };
}
