import type { KeyValueStore } from '@/services';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** An in-memory store with Android's read limit, UTF-8 values, and switchable faults. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly entries: Map<string, string>;
  /** Reads of these keys reject. */
  readonly unreadableKeys = new Set<string>();
  /** Writes and removals reject once this reaches zero, as on a full disk or after a kill. */
  remainingWriteCount = Infinity;
  readByteCount = 0;
  writtenByteCount = 0;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.entries = new Map(entries);
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.entries.get(key) ?? null;
    const byteCount = Buffer.byteLength(value ?? '');
    if (this.unreadableKeys.has(key) || byteCount > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`Cannot read key "${key}".`);
    }
    this.readByteCount += byteCount;
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.consumeWrite(key);
    const bytes = Buffer.from(value);
    this.writtenByteCount += bytes.length;
    this.entries.set(key, bytes.toString());
  }

  async removeItem(key: string): Promise<void> {
    this.consumeWrite(key);
    this.entries.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  private consumeWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`Cannot write key "${key}".`);
    this.remainingWriteCount -= 1;
  }
}
