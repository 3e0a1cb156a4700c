import type { EngineRequest } from '@preread/core/model';
import { countTokens, decodeGenerator, encode } from 'gpt-tokenizer/encoding/o200k_base';

/** The window of the phones' models. */
export const CONTEXT_SIZE = 4096;

// By default the tokenizer throws on text that looks like one of its control tokens.
const ENCODE_OPTIONS = { disallowedSpecial: new Set<string>() };

export function countTextTokens(text: string): number {
  return countTokens(text, ENCODE_OPTIONS);
}

/** The first `maxTokens` tokens of `text`, as the pieces that a stream delivers. */
export function splitIntoTokens(text: string, maxTokens: number): string[] {
  return [...decodeGenerator(encode(text, ENCODE_OPTIONS).slice(0, maxTokens))];
}

export function buildJsonSchema(fields: NonNullable<EngineRequest['fields']>) {
  const properties = fields.map(({ name, type }) => [
    name,
    type === 'string' ? { type } : { type: 'array', items: { type: 'integer' } },
  ]);
  return {
    type: 'object',
    properties: Object.fromEntries(properties) as Record<string, object>,
    required: fields.map(({ name }) => name),
    additionalProperties: false,
  };
}

/** Everything that a phone's model reads: the instructions, the schema and the prompt. */
export function getInputText({ instructions, fields, prompt }: EngineRequest): string {
  return [instructions, fields ? JSON.stringify(buildJsonSchema(fields)) : '', prompt].join('\n');
}
