import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageStatus } from '@/storage';
import type { StoreContext } from './context';

const MESSAGES: Record<StorageStatus, string | null> = {
  opening: null,
  ready: null,
  writeFailed:
    "Your latest changes couldn't be saved. Keep the app open and free up space on this phone.",
  unreadable:
    "Some of your saved data couldn't be read. Nothing was overwritten, and new changes aren't " +
    "being saved. Try again, or reopen the app. If that doesn't help, go to Settings: back up, " +
    'delete all data, then restore.',
  newerFormat:
    "Your memos were saved by a newer version of Preread. Update the app to open them. Until then, changes aren't being saved.",
};

export interface StorageHealthState {
  /** `opening` until the settings, the templates and the newest memos have been read. */
  status: StorageStatus;
  /** Set while changes are not being saved. Show it wherever the author can type. */
  message: string | null;
  /** Reads what could not be read, then saves what could not be saved. */
  retryStorage(): Promise<void>;
}

export function selectIsReadOnly({ status }: StorageHealthState): boolean {
  return status === 'unreadable' || status === 'newerFormat';
}

export function createStorageHealthStore(
  { database }: StoreContext,
  retryStorage: () => Promise<void>,
): StoreApi<StorageHealthState> {
  const store = createStore<StorageHealthState>(() => ({
    status: 'opening',
    message: null,
    retryStorage,
  }));
  database.status.subscribe((status) => store.setState({ status, message: MESSAGES[status] }));
  return store;
}
