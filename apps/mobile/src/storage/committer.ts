import type { KeyValueStore } from '@/services';
import { FORMAT_KEY, isChunkKey, JOURNAL_KEY, STORAGE_FORMAT_VERSION, type Entry } from './format';
import { countBytes } from './paging';
import type { Table } from './table';

/** iOS deletes a value's file before its manifest when the value shrinks to 1,024 characters. */
const MIN_VALUE_LENGTH = 1025;
/** Android saves a value over about 2 MB and then cannot read it. */
const MAX_VALUE_BYTES = 1_900_000;

/**
 * Writes the changes of all tables as one atomic commit. What a failed commit did not finish stays
 * pending and becomes part of the next one. Calls to `commit` must not overlap.
 */
export class Committer {
  private readonly pendingChunks = new Map<string, string>();
  private readonly pendingRoots = new Map<string, string>();
  /** Chunk keys that may exist, and may be removed once no stored root references them. */
  private readonly knownChunkKeys = new Set<string>();
  private needsFormat = false;
  private needsOrphanScan = true;
  private readonly keyValueStore: KeyValueStore;
  private readonly isWritable: () => boolean;

  constructor(keyValueStore: KeyValueStore, isWritable: () => boolean) {
    this.keyValueStore = keyValueStore;
    this.isWritable = isWritable;
  }

  /** Makes the next commit finish the one that `journal` belongs to. */
  resumeJournal(journal: readonly Entry[]): void {
    for (const [key, json] of journal) this.pendingRoots.set(key, json);
  }

  trackChunkKeys(keys: readonly string[]): void {
    for (const key of keys) this.knownChunkKeys.add(key);
  }

  /** Makes the next commit write the format version and remove every unreferenced chunk. */
  requestInitialization(): void {
    this.needsFormat = true;
  }

  async commit(tables: readonly Table[]): Promise<void> {
    // Everything up to the first await is one snapshot of all tables.
    const isInitializing = this.needsFormat;
    tables.filter((table) => table.isDirty).forEach((table) => this.stageChanges(table));
    const referencedKeys = new Set(tables.flatMap((table) => table.getChunkKeys()));

    await this.writeChunks(referencedKeys);
    await this.writeRoots();
    if (isInitializing) await this.writeFormat();
    await this.removeOrphans(referencedKeys);
  }

  private stageChanges(table: Table): void {
    const { rootJson, chunks } = table.serializeChanges();
    this.pendingRoots.set(table.rootKey, rootJson);
    for (const [key, chunk] of chunks) this.pendingChunks.set(key, chunk);
    table.isDirty = false;
  }

  private async writeChunks(referencedKeys: ReadonlySet<string>): Promise<void> {
    for (const [key, chunk] of this.pendingChunks) {
      if (referencedKeys.has(key)) {
        this.knownChunkKeys.add(key);
        await this.writeValue(key, chunk);
      }
      this.pendingChunks.delete(key);
    }
  }

  /** One write is the commit point: the only root, or else the journal that holds them all. */
  private async writeRoots(): Promise<void> {
    const roots = [...this.pendingRoots];
    const entries: Entry[] =
      roots.length > 1
        ? [[JOURNAL_KEY, JSON.stringify(roots)], ...roots, [JOURNAL_KEY, '[]']]
        : roots;
    for (const [key, json] of entries) await this.writeValue(key, json.padEnd(MIN_VALUE_LENGTH));
    this.pendingRoots.clear();
  }

  private async writeFormat(): Promise<void> {
    // Unpadded, so iOS keeps it in the manifest, where a failed file read cannot drop it.
    await this.writeValue(FORMAT_KEY, JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION }));
    this.needsFormat = false;
    this.needsOrphanScan = true;
  }

  private async removeOrphans(referencedKeys: ReadonlySet<string>): Promise<void> {
    if (this.needsOrphanScan) {
      const storedKeys = new Set((await this.keyValueStore.getAllKeys()).filter(isChunkKey));
      // A root that references a missing chunk is damaged, so it proves nothing about the others.
      const areRootsIntact = [...referencedKeys].every((key) => storedKeys.has(key));
      if (areRootsIntact) this.trackChunkKeys([...storedKeys]);
      this.needsOrphanScan = false;
    }
    for (const key of this.knownChunkKeys) {
      if (referencedKeys.has(key)) continue;
      this.assertWritable(key);
      await this.keyValueStore.removeItem(key);
      this.knownChunkKeys.delete(key);
    }
  }

  private writeValue(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    if (countBytes(value) > MAX_VALUE_BYTES) {
      throw new Error(`The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes.`);
    }
    return this.keyValueStore.setItem(key, value);
  }

  private assertWritable(key: string): void {
    if (!this.isWritable()) throw new Error(`Cannot change "${key}": storage is read-only.`);
  }
}
