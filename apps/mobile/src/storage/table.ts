import type { Unsubscribe } from '@/services';
import { getRootKey, type Entry } from './format';

export interface TableChanges {
  rootJson: string;
  /** Chunks of new pages, under keys that no stored root references. */
  chunks: Entry[];
}

/** The in-memory state of one root key. `Database` reads and commits it. */
export abstract class Table {
  readonly rootKey: string;
  /** True once the root has been read, or replaced by `clear`. */
  isOpen = false;
  isDirty = false;
  private readonly listeners = new Set<() => void>();

  constructor(name: string) {
    this.rootKey = getRootKey(name);
  }

  /** `rootJson` is null on first launch. Throws when it is invalid. */
  abstract open(rootJson: string | null): void;

  abstract clear(): void;

  abstract serializeChanges(): TableChanges;

  /** The keys that the latest serialized or opened root references. */
  getChunkKeys(): string[] {
    return [];
  }

  isReadable(): boolean {
    return this.isOpen;
  }

  /** `listener` runs after each load and each change. */
  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  protected markDirty(): void {
    this.isDirty = true;
    this.notifyListeners();
  }
}
