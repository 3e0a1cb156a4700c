import { CountSchema } from '@preread/core/records';
import * as v from 'valibot';
import { getChunkKey, type Entry } from './format';

/** An autosave rewrites at most two pages and a root, which must stay under 300 KB. */
export const MAX_PAGE_BYTES = 128_000;

export const PageHeaderSchema = v.object({
  id: CountSchema,
  recordCount: CountSchema,
  /** Absent for one chunk, which keeps the root small. */
  chunkCount: v.optional(CountSchema),
  /** Tells which pages to read for one parent. A collision only costs an extra read. */
  parentIdSuffixes: v.optional(v.array(v.string())),
});
export type PageHeader = v.InferOutput<typeof PageHeaderSchema>;

export function getIdSuffix(id: string): string {
  return id.slice(-8);
}

export function getPageChunkKeys(rootKey: string, { id, chunkCount = 1 }: PageHeader): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(rootKey, id, index));
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export interface SerializedPage<T> {
  records: T[];
  json: string;
}

/** Keeps the order. A record over `MAX_PAGE_BYTES` gets a page of its own. */
export function splitIntoPages<T>(records: readonly T[]): SerializedPage<T>[] {
  const pages: { records: T[]; recordJsons: string[]; byteCount: number }[] = [];
  for (const record of records) {
    const recordJson = JSON.stringify(record);
    const byteCount = countBytes(recordJson) + ','.length;
    let page = pages.at(-1);
    if (!page || page.byteCount + byteCount > MAX_PAGE_BYTES) {
      page = { records: [], recordJsons: [], byteCount: '[]'.length };
      pages.push(page);
    }
    page.records.push(record);
    page.recordJsons.push(recordJson);
    page.byteCount += byteCount;
  }
  return pages.map((page) => ({ records: page.records, json: `[${page.recordJsons.join(',')}]` }));
}

/** Gives one chunk, unless the page holds an oversized record. */
function splitIntoChunks(json: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < json.length) {
    let end = start + MAX_PAGE_BYTES;
    // The native stores encode UTF-8, which cannot hold half of a surrogate pair.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(json.slice(start, end));
    start = end;
  }
  return chunks;
}

export function encodePage<T>(
  rootKey: string,
  id: number,
  { records, json }: SerializedPage<T>,
  getParentId?: (record: T) => string,
): { header: PageHeader; chunks: Entry[] } {
  const chunks = splitIntoChunks(json).map((chunk, index): Entry => [
    getChunkKey(rootKey, id, index),
    chunk,
  ]);
  const header = {
    id,
    recordCount: records.length,
    chunkCount: chunks.length > 1 ? chunks.length : undefined,
    parentIdSuffixes: getParentId && [...new Set(records.map(getParentId).map(getIdSuffix))],
  };
  return { header, chunks };
}
