import { type Engine, type EngineRequest, ModelError } from '@preread/core/model';
import { createParser } from 'eventsource-parser';
import { buildJsonSchema, CONTEXT_SIZE, getInputText } from './tokenizer';

const LOOPBACK_HOST_PATTERN = /^(?:localhost|127(?:\.\d{1,3}){3}|\[::1\])$/;

interface CompletionChunk {
  choices?: { delta?: { content?: string | null }; finish_reason?: string | null }[];
}

function parseLoopbackOrigin(url: string): string {
  const parsedUrl = URL.canParse(url) ? new URL(url) : null;
  const isHttp = parsedUrl?.protocol === 'http:' || parsedUrl?.protocol === 'https:';
  if (!isHttp || !LOOPBACK_HOST_PATTERN.test(parsedUrl.hostname)) {
    throw new Error(
      `MODEL_URL must be a loopback URL such as http://127.0.0.1:8080, not "${url}".`,
    );
  }
  return parsedUrl.origin;
}

function buildCompletionBody(request: EngineRequest) {
  return {
    messages: [
      { role: 'system', content: request.instructions },
      { role: 'user', content: request.prompt },
    ],
    max_tokens: request.maxOutputTokens,
    temperature: request.temperature,
    stream: true,
    chat_template_kwargs: { enable_thinking: false },
    response_format: request.fields && {
      type: 'json_schema',
      json_schema: { name: 'slots', strict: true, schema: buildJsonSchema(request.fields) },
    },
  };
}

async function readCompletion(response: Response, onText: EngineRequest['onText']) {
  if (!response.ok || !response.body) {
    const isOverflow = (await response.text()).includes('exceed_context_size_error');
    throw new ModelError(isOverflow ? 'contextOverflow' : 'failed');
  }
  const completion = { text: '', finishReason: '' };
  const parser = createParser({
    onEvent({ data }) {
      if (data === '[DONE]') return;
      const choice = (JSON.parse(data) as CompletionChunk).choices?.[0];
      completion.finishReason = choice?.finish_reason ?? completion.finishReason;
      if (!choice?.delta?.content) return;
      completion.text += choice.delta.content;
      onText?.(completion.text);
    },
  });
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(chunk.value);
  }
  if (completion.finishReason === '') throw new ModelError('failed');
  if (completion.finishReason === 'content_filter') throw new ModelError('refused');
  return { text: completion.text, isTruncated: completion.finishReason === 'length' };
}

/** A client for llama.cpp's OpenAI-compatible server, limited to the phones' window. */
export function createServerEngine(url: string): Engine {
  const origin = parseLoopbackOrigin(url);
  let controller = new AbortController();

  function sendRequest(path: string, body?: object, signal?: AbortSignal): Promise<Response> {
    const post = body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    };
    // A redirect could send the notes to another host.
    return fetch(origin + path, { ...post, signal, redirect: 'error' });
  }

  async function countTokens(content: string): Promise<number | null> {
    try {
      const response = await sendRequest('/tokenize', { content });
      return ((await response.json()) as { tokens: number[] }).tokens.length;
    } catch {
      // `/tokenize` is an extension that other OpenAI-compatible servers lack.
      return null;
    }
  }

  return {
    async getStatus() {
      const response = await sendRequest('/health').catch(() => null);
      // 503 means that the model is loading. A server without this path answers 404.
      return response && response.status !== 503 ? 'available' : 'notReady';
    },
    downloadModel: async () => {},
    getCapabilities: async () => ({
      contextSize: CONTEXT_SIZE,
      supportsGuidedOutput: true,
      supportsTranslation: true,
    }),
    countTokens,
    async generateResponse(request) {
      controller = new AbortController();
      const { signal } = controller;
      const inputTokens = (await countTokens(getInputText(request))) ?? 0;
      if (inputTokens + request.maxOutputTokens > CONTEXT_SIZE) {
        throw new ModelError('contextOverflow');
      }
      try {
        const body = buildCompletionBody(request);
        const response = await sendRequest('/v1/chat/completions', body, signal);
        return await readCompletion(response, request.onText);
      } catch (error) {
        if (signal.aborted) throw new ModelError('cancelled');
        throw error instanceof ModelError ? error : new ModelError('failed');
      }
    },
    cancel: () => controller.abort(),
  };
}
