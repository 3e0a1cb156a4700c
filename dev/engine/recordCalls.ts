import { type Engine, isModelError } from '@preread/core/model';
import { countTextTokens, getInputText } from './tokenizer';

interface RecordedCall {
  inputTokens: number;
  outputTokens: number;
}

/** Wraps `engine` so that `calls` lists the tokens of each call, including one that was stopped. */
export function recordCalls(engine: Engine): Engine & { calls: RecordedCall[] } {
  const calls: RecordedCall[] = [];
  const countTokens = async (text: string) =>
    (await engine.countTokens(text)) ?? countTextTokens(text);

  return {
    ...engine,
    calls,
    async generateResponse(request) {
      let streamedText = '';
      const onText = (text: string) => {
        streamedText = text;
        request.onText?.(text);
      };
      const recordCall = async (outputText: string) =>
        calls.push({
          inputTokens: await countTokens(getInputText(request)),
          outputTokens: await countTokens(outputText),
        });
      try {
        const response = await engine.generateResponse({ ...request, onText });
        await recordCall(response.text);
        return response;
      } catch (error) {
        // An engine rejects an oversized request without running it.
        if (!isModelError(error, 'contextOverflow')) await recordCall(streamedText);
        throw error;
      }
    },
  };
}
