import {
  ModelError,
  type EngineRequest,
  type EngineResponse,
  type ModelErrorCode,
} from '@preread/core/model';
import type { OnDeviceModelModule, ResponseEvent } from '../../modules/on-device-model';

/** Includes loading the model into memory and reading the prompt. */
const FIRST_TOKEN_TIMEOUT_MS = 60_000;
const NEXT_TOKEN_TIMEOUT_MS = 20_000;
const BUSY_RETRY_DELAYS_MS = [500, 2000, 6000];

let lastRequestId = 0;

/** Runs one native response. Events that arrive after it settles are ignored. */
export function streamResponse(
  model: OnDeviceModelModule,
  request: EngineRequest,
  signal: AbortSignal,
): Promise<EngineResponse> {
  const { instructions, prompt, maxOutputTokens, temperature, fields = [] } = request;

  return new Promise((resolve, reject) => {
    let requestId = 0;
    let retryCount = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const subscription = model.addListener('onResponse', handleEvent);

    function setTimer(callback: () => void, delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs);
    }

    function releaseResources(): void {
      clearTimeout(timer);
      subscription.remove();
      signal.removeEventListener('abort', handleAbort);
    }

    function failResponse(errorCode: ModelErrorCode): void {
      releaseResources();
      model.cancelResponse();
      reject(new ModelError(errorCode));
    }

    function handleAbort(): void {
      failResponse('cancelled');
    }

    function startAttempt(): void {
      requestId = ++lastRequestId;
      setTimer(() => failResponse('timeout'), FIRST_TOKEN_TIMEOUT_MS);
      model.startResponse({
        requestId,
        instructions,
        prompt,
        maxOutputTokens,
        temperature,
        fields,
      });
    }

    function handleError(errorCode: ModelErrorCode): void {
      const retryDelayMs = errorCode === 'busy' ? BUSY_RETRY_DELAYS_MS[retryCount++] : undefined;
      if (retryDelayMs === undefined) failResponse(errorCode);
      else setTimer(startAttempt, retryDelayMs);
    }

    function handleEvent(event: ResponseEvent): void {
      if (event.requestId !== requestId) return;
      if (event.state === 'failed') {
        handleError(event.errorCode);
      } else if (event.state === 'streaming') {
        setTimer(() => failResponse('timeout'), NEXT_TOKEN_TIMEOUT_MS);
        request.onText?.(event.text);
      } else {
        releaseResources();
        resolve({ text: event.text, isTruncated: event.state === 'truncated' });
      }
    }

    signal.addEventListener('abort', handleAbort);
    startAttempt();
  });
}
