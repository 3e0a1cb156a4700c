import type { ModelStatus } from '@preread/core/model';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreContext } from './context';
import { selectMemo, type LibraryState } from './libraryState';

const STATUS_POLL_INTERVAL_MS = 3000;

interface Refusal {
  /** Names the cause, for the model gate. */
  message: string;
  /** The notes that the model refused. */
  notes: string;
}

export interface ModelState {
  /** `checking` until the first answer after launch, and `notReady` during a download. */
  status: ModelStatus | 'checking';
  hasDownloadFailed: boolean;
  /** A refusal lasts until the memo's notes change, or until `clearRefusal`. */
  refusalsByMemoId: Readonly<Record<string, Refusal>>;
  refreshStatus(): Promise<void>;
  downloadModel(): Promise<void>;
  recordRefusal(memoId: string, refusal: Refusal): void;
  /** For "Try again". Starting a task for the memo also calls it. */
  clearRefusal(memoId: string): void;
}

/** Whether the memo's model actions are enabled. */
export function selectCanUseModel(state: ModelState, memoId: string): boolean {
  return state.status === 'available' && !(memoId in state.refusalsByMemoId);
}

export function createModelStore(
  { services: { languageModel }, createTimer }: StoreContext,
  library: StoreApi<LibraryState>,
): StoreApi<ModelState> {
  const pollTimer = createTimer(() => void refreshStatus());
  let isDownloading = false;
  let latestRequestId = 0;

  async function refreshStatus(): Promise<void> {
    const requestId = ++latestRequestId;
    // Android's status call can throw while the system service starts, so poll again.
    let status = await languageModel.getStatus().catch((): ModelStatus => 'notReady');
    if (requestId !== latestRequestId) return;
    if (isDownloading && status === 'downloadable') status = 'notReady';
    store.setState({ status });
    if (status === 'notReady') pollTimer.restart(STATUS_POLL_INTERVAL_MS);
  }

  async function downloadModel(): Promise<void> {
    if (isDownloading) return;
    isDownloading = true;
    store.setState({ status: 'notReady', hasDownloadFailed: false });
    pollTimer.restart(STATUS_POLL_INTERVAL_MS);
    await languageModel.downloadModel().catch(() => store.setState({ hasDownloadFailed: true }));
    isDownloading = false;
    await refreshStatus();
  }

  function removeRefusals(shouldRemove: (memoId: string, refusal: Refusal) => boolean): void {
    const entries = Object.entries(store.getState().refusalsByMemoId);
    const keptEntries = entries.filter(([memoId, refusal]) => !shouldRemove(memoId, refusal));
    if (keptEntries.length === entries.length) return;
    store.setState({ refusalsByMemoId: Object.fromEntries(keptEntries) });
  }

  const store = createStore<ModelState>((set, get) => ({
    status: 'checking',
    hasDownloadFailed: false,
    refusalsByMemoId: {},
    refreshStatus,
    downloadModel,
    recordRefusal(memoId, refusal) {
      set({ refusalsByMemoId: { ...get().refusalsByMemoId, [memoId]: refusal } });
    },
    clearRefusal: (memoId) => removeRefusals((refusedMemoId) => refusedMemoId === memoId),
  }));
  library.subscribe((state) =>
    removeRefusals((memoId, { notes }) => selectMemo(state, memoId)?.notes !== notes),
  );
  return store;
}
