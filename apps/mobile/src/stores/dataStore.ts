import {
  getBackupFileName,
  MAX_BACKUP_BYTES,
  mergeLibrary,
  mergeSettings,
  parseBackup,
  serializeBackup,
  type Backup,
} from '@preread/core/backup';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Files } from '@/services';
import { getLoadedLibrary, loadLibrary, putLibrary } from '@/storage';
import type { StoreContext } from './context';
import {
  DATA_MESSAGES,
  describeRestoredRecords,
  describeRestoreRefusal,
  type RestoreRefusal,
} from './dataMessages';
import type { EntitlementState } from './entitlementStore';
import type { GenerationState } from './generationState';
import { removeVersionAdvice } from './memoChildren';
import type { SettingsState } from './settingsStore';

/** `cancelled`: the author closed the file picker, or another operation is running. */
export type DataOutcome = { status: 'done' | 'failed'; message: string } | { status: 'cancelled' };

type DataOperation = 'export' | 'restore' | 'delete';

/** The actions never reject. */
export interface DataState {
  counts: { memoCount: number; versionCount: number; templateCount: number };
  activeOperation: DataOperation | null;
  /** Writes the backup file and opens the share sheet. */
  exportBackup(): Promise<DataOutcome>;
  /** Opens the file picker, then merges the file. A file that is refused changes nothing. */
  restoreBackup(): Promise<DataOutcome>;
  /** Keeps only the entitlement, and a free user's count for the month. */
  deleteAllData(): Promise<DataOutcome>;
}

interface Dependencies {
  settings: StoreApi<SettingsState>;
  entitlement: StoreApi<EntitlementState>;
  generation: StoreApi<GenerationState>;
}

async function pickBackup(
  files: Files,
): Promise<{ backup: Backup } | { errorCode: RestoreRefusal } | null> {
  const file = await files.pickFile();
  if (!file) return null;
  if (file.byteCount > MAX_BACKUP_BYTES) return { errorCode: 'tooLarge' };
  return parseBackup(new TextDecoder().decode(await file.readBytes()));
}

function createFailure(message: string): DataOutcome {
  return { status: 'failed', message };
}

export function createDataStore(
  { services: { files }, database }: StoreContext,
  { settings, entitlement, generation }: Dependencies,
): StoreApi<DataState> {
  const { tables } = database;

  async function exportBackup(): Promise<DataOutcome> {
    await loadLibrary(tables);
    const now = new Date();
    const json = serializeBackup(getLoadedLibrary(tables), settings.getState().settings, now);
    const message = database.isWritable() ? DATA_MESSAGES.exported : DATA_MESSAGES.exportedPartly;
    await files.shareJsonFile(getBackupFileName(now), json);
    return { status: 'done', message };
  }

  async function restoreBackup(): Promise<DataOutcome> {
    const result = await pickBackup(files);
    if (!result) return { status: 'cancelled' };
    if ('errorCode' in result) return createFailure(describeRestoreRefusal(result.errorCode));
    await loadLibrary(tables);
    if (!database.isWritable()) return createFailure(describeRestoreRefusal('readOnly'));

    const localLibrary = getLoadedLibrary(tables);
    const changes = mergeLibrary(localLibrary, result.backup);
    const restoredNotesById = new Map(changes.memos.map(({ id, notes }) => [id, notes]));
    for (const { id, notes } of localLibrary.memos) {
      if ((restoredNotesById.get(id) ?? notes) !== notes) removeVersionAdvice(tables, id);
    }
    putLibrary(tables, changes);
    tables.settings.setRecord(mergeSettings(settings.getState().settings, result.backup));
    if (!(await database.save())) return createFailure(DATA_MESSAGES.restoreNotSaved);
    return { status: 'done', message: describeRestoredRecords(changes) };
  }

  async function deleteAllData(): Promise<DataOutcome> {
    generation.getState().cancelTask();
    generation.getState().dismissFailure();
    const { isPro } = entitlement.getState();
    const isCleared = await database.clear(
      isPro ? [tables.entitlement] : [tables.entitlement, tables.usage],
    );
    await files.deleteCachedFiles();
    if (!isCleared) return createFailure(DATA_MESSAGES.deleteFailed);
    return { status: 'done', message: DATA_MESSAGES.deleted };
  }

  async function runOperation(
    activeOperation: DataOperation,
    execute: () => Promise<DataOutcome>,
    errorMessage: string,
  ): Promise<DataOutcome> {
    if (store.getState().activeOperation) return { status: 'cancelled' };
    if (database.status.getState() === 'newerFormat')
      return createFailure(DATA_MESSAGES.updateRequired);
    store.setState({ activeOperation });
    const outcome = await execute().catch(() => createFailure(errorMessage));
    store.setState({ activeOperation: null });
    return outcome;
  }

  function getCounts(): DataState['counts'] {
    return {
      memoCount: tables.memos.countRecords(),
      versionCount: tables.versions.countRecords(),
      templateCount: tables.templates.countRecords(),
    };
  }

  const store = createStore<DataState>(() => ({
    counts: getCounts(),
    activeOperation: null,
    exportBackup: () => runOperation('export', exportBackup, DATA_MESSAGES.exportFailed),
    restoreBackup: () =>
      runOperation('restore', restoreBackup, describeRestoreRefusal('unreadableFile')),
    deleteAllData: () => runOperation('delete', deleteAllData, DATA_MESSAGES.deleteFailed),
  }));
  for (const table of [tables.memos, tables.versions, tables.templates]) {
    table.subscribe(() => store.setState({ counts: getCounts() }));
  }
  return store;
}
