import { CountSchema } from '@preread/core/records';
import * as v from 'valibot';

export const STORAGE_FORMAT_VERSION = 1;

export const FORMAT_KEY = 'preread:format';
export const FormatSchema = v.object({ formatVersion: v.pipe(CountSchema, v.minValue(1)) });

export const JOURNAL_KEY = 'preread:journal';
/** The `[rootKey, rootJson]` entries of a commit whose roots may not all be written yet. */
export const JournalSchema = v.array(v.tuple([v.string(), v.string()]));

export type Entry = readonly [key: string, value: string];

export function getRootKey(collectionName: string): string {
  return `preread:${collectionName}`;
}

export function getChunkKey(rootKey: string, pageId: number, chunkIndex: number): string {
  return `${rootKey}:${pageId}:${chunkIndex}`;
}

export function isChunkKey(key: string): boolean {
  return /^preread:\w+:\d+:\d+$/.test(key);
}

/** Throws when `json` is malformed or does not match `schema`. */
export function parseJson<T>(schema: v.GenericSchema<unknown, T>, json: string): T {
  return v.parse(schema, JSON.parse(json));
}

/** An invalid record would be saved, and then make its whole page unreadable. */
export function assertValidRecord(schema: v.GenericSchema, record: unknown, rootKey: string): void {
  const { issues } = v.safeParse(schema, record, { abortEarly: true });
  // The issue's own message is left out because it quotes the value.
  if (issues) throw new Error(`Invalid field "${v.getDotPath(issues[0])}" for "${rootKey}".`);
}
