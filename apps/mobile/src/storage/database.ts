import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services';
import { Collection } from './collection';
import { Committer } from './committer';
import {
  FORMAT_KEY,
  FormatSchema,
  JOURNAL_KEY,
  JournalSchema,
  parseJson,
  STORAGE_FORMAT_VERSION,
} from './format';
import type { Table } from './table';
import { createTables, loadLaunchRecords, type Tables } from './tables';
import { Timer } from './timer';

export const AUTOSAVE_IDLE_MS = 400;
export const AUTOSAVE_MAX_DELAY_MS = 2000;
export const WRITE_RETRY_MS = 5000;

/** `unreadable` and `newerFormat` are read-only: changes stay in memory. */
export type StorageStatus = 'opening' | 'ready' | 'writeFailed' | 'unreadable' | 'newerFormat';

interface Header {
  /** Null until the first commit has completed. */
  formatVersion: number | null;
  journal: ReadonlyMap<string, string>;
}

/** The app's tables over a key-value store. Change any of `tables`, then call `save`. */
export class Database {
  readonly tables: Tables;
  readonly status = createStore<StorageStatus>(() => 'opening');
  private readonly keyValueStore: KeyValueStore;
  private readonly tableList: Table[];
  private readonly committer: Committer;
  private readonly idleTimer = new Timer(() => void this.save());
  private readonly deadlineTimer = new Timer(() => void this.save());
  private queue: Promise<unknown> = Promise.resolve();
  private header: Header | null = null;
  private isOpen = false;
  private isClosed = false;
  private hasWriteFailed = false;

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
    this.tables = createTables(keyValueStore);
    this.tableList = Object.values(this.tables);
    this.committer = new Committer(keyValueStore, () => this.isWritable());
    for (const table of this.tableList) table.subscribe(() => this.publishStatus());
    this.status.subscribe((_status, previousStatus) => {
      if (previousStatus === 'unreadable') this.scheduleSave();
    });
  }

  /** Reads every root and the newest memos. A later call retries failed reads. Never rejects. */
  open(): Promise<void> {
    this.isClosed = false;
    return this.enqueue(async () => {
      const header = (this.header ??= await this.readHeader().catch(() => null));
      if (header && !this.hasNewerFormat()) {
        await Promise.allSettled(this.tableList.map((table) => this.openTable(table, header)));
        await loadLaunchRecords(this.tables);
      }
      this.isOpen = true;
      this.publishStatus();
    });
  }

  /** Stops before the next write, as a kill would, so that another instance can open the store. */
  close(): void {
    this.isClosed = true;
    this.cancelTimers();
  }

  isWritable(): boolean {
    const status = this.status.getState();
    return !this.isClosed && (status === 'ready' || status === 'writeFailed');
  }

  /**
   * Commits every change made up to the end of the current synchronous run, atomically.
   * Resolves to whether they are stored. A failure shows in `status` and is retried.
   */
  save(): Promise<boolean> {
    this.cancelTimers();
    return this.enqueue(async () => {
      if (!this.isWritable()) return false;
      try {
        await this.committer.commit(this.tableList);
        this.hasWriteFailed = false;
      } catch {
        this.hasWriteFailed = true;
        if (this.isWritable()) this.deadlineTimer.startIfIdle(WRITE_RETRY_MS);
      }
      this.publishStatus();
      return !this.hasWriteFailed;
    });
  }

  /** A debounced `save` for keystrokes, with a maximum delay. */
  scheduleSave(): void {
    if (!this.isWritable()) return;
    this.idleTimer.restart(AUTOSAVE_IDLE_MS);
    this.deadlineTimer.startIfIdle(AUTOSAVE_MAX_DELAY_MS);
  }

  /**
   * Empties every table but the readable ones of `keptTables`, unsaved changes included. This is
   * the only operation that replaces unreadable data. It refuses a newer format.
   */
  async clear(keptTables: readonly Table[]): Promise<boolean> {
    await this.enqueue(async () => {
      if (this.hasNewerFormat()) return;
      this.header ??= { formatVersion: null, journal: new Map() };
      for (const table of this.tableList) {
        if (!keptTables.includes(table) || !table.isReadable()) table.clear();
      }
      this.committer.requestInitialization();
    });
    return this.save();
  }

  private async readHeader(): Promise<Header> {
    const formatJson = await this.keyValueStore.getItem(FORMAT_KEY);
    const formatVersion =
      formatJson === null ? null : parseJson(FormatSchema, formatJson).formatVersion;
    if (formatVersion !== null && formatVersion > STORAGE_FORMAT_VERSION) {
      return { formatVersion, journal: new Map() };
    }
    const journalJson = await this.readValue(JOURNAL_KEY, formatVersion);
    const journal = parseJson(JournalSchema, journalJson ?? '[]');
    this.committer.resumeJournal(journal);
    if (formatVersion === null) this.committer.requestInitialization();
    return { formatVersion, journal: new Map(journal) };
  }

  private async openTable(table: Table, { formatVersion, journal }: Header): Promise<void> {
    if (!table.isOpen) {
      const { rootKey } = table;
      table.open(journal.get(rootKey) ?? (await this.readValue(rootKey, formatVersion)));
      if (formatVersion === null) table.isDirty = true;
      this.committer.trackChunkKeys(table.getChunkKeys());
    } else if (table instanceof Collection) {
      await table.reloadFailedPages();
    }
  }

  /** The first commit writes every key, so after it null means a lost value, not an empty one. */
  private async readValue(key: string, formatVersion: number | null): Promise<string | null> {
    const value = await this.keyValueStore.getItem(key);
    if (value === null && formatVersion !== null) throw new Error(`Key "${key}" is missing.`);
    return value;
  }

  private hasNewerFormat(): boolean {
    return (this.header?.formatVersion ?? 0) > STORAGE_FORMAT_VERSION;
  }

  private computeStatus(): StorageStatus {
    if (!this.isOpen) return 'opening';
    if (this.hasNewerFormat()) return 'newerFormat';
    // On iOS a write to any key makes the loss of a key that failed to read permanent.
    if (!this.tableList.every((table) => table.isReadable())) return 'unreadable';
    return this.hasWriteFailed ? 'writeFailed' : 'ready';
  }

  private publishStatus(): void {
    this.status.setState(this.computeStatus());
  }

  private cancelTimers(): void {
    this.idleTimer.cancel();
    this.deadlineTimer.cancel();
  }

  private enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.queue.then(operation, operation);
    this.queue = result;
    return result;
  }
}
