import {
  ModelError,
  type Engine,
  type EngineRequest,
  type EngineResponse,
} from '@preread/core/model';
import type { System } from '@/services';
import type { OnDeviceModelModule } from '../../modules/on-device-model';
import { resolveWithin } from '../timing';
import { streamResponse } from './streamResponse';

const QUERY_TIMEOUT_MS = 10_000;
const DEFAULT_CONTEXT_SIZE = 4096;
/** Gemini Nano accepts under 4,000 input tokens, even when it reports a larger total. */
const MAX_CONTEXT_SIZES = { ios: Infinity, android: 4096 };

export function createEngine(model: OnDeviceModelModule, platform: System['platform']): Engine {
  let abortController = new AbortController();

  async function generateResponse(request: EngineRequest): Promise<EngineResponse> {
    if (!model.supportsLocale(request.locale)) throw new ModelError('unsupportedLanguage');
    abortController.abort();
    abortController = new AbortController();
    return streamResponse(model, request, abortController.signal);
  }

  return {
    generateResponse,
    cancel: () => abortController.abort(),
    countTokens: (text) => resolveWithin(model.countTokens(text), QUERY_TIMEOUT_MS),

    async getStatus() {
      // A failed check does not prove that the phone can never run the model.
      return (await resolveWithin(model.getStatus(), QUERY_TIMEOUT_MS)) ?? 'notReady';
    },

    async downloadModel() {
      try {
        await model.downloadModel();
      } catch {
        throw new ModelError('failed');
      }
    },

    async getCapabilities() {
      const reportedSize = await resolveWithin(model.getContextSize(), QUERY_TIMEOUT_MS);
      return {
        // Both platforms can report 0.
        contextSize: Math.min(reportedSize || DEFAULT_CONTEXT_SIZE, MAX_CONTEXT_SIZES[platform]),
        supportsGuidedOutput: platform === 'ios',
        supportsTranslation: true,
      };
    },
  };
}
