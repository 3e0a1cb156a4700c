import {
  isModelError,
  ModelError,
  type GenerationProgress,
  type MemoTask,
  type ModelTask,
} from '@preread/core/model';
import { validateNotes } from '@preread/core/notes';
import type { Memo } from '@preread/core/records';
import { describeModelError, writeMemo } from '@preread/core/tasks';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreContext } from './context';
import type { EntitlementState } from './entitlementStore';
import type { GenerationState, TaskInput, TaskOutcome, TaskRequest } from './generationState';
import { selectCurrentVersion, selectMemo, type LibraryState } from './libraryState';
import { getMemoHeadings } from './memoFields';
import type { ModelState } from './modelStore';
import type { QuotaState } from './quotaStore';

const PRO_TASKS: readonly ModelTask[] = ['review', 'apply', 'questions'];
const INITIAL_PROGRESS: GenerationProgress = { stage: 'reading', fraction: 0, previewText: '' };
const INTERRUPTED_MESSAGE =
  'Writing stopped when the app went to the background. Your notes are kept.';
const READ_ONLY_MESSAGE = "Writing is paused because your saved data couldn't be read.";
const INVALID_NOTES_MESSAGES = {
  tooShort: 'Your notes are too short to write from. Add to them first.',
  tooLong: 'Your notes are too long to write from. Shorten them first.',
};

interface Dependencies {
  library: StoreApi<LibraryState>;
  model: StoreApi<ModelState>;
  entitlement: StoreApi<EntitlementState>;
  quota: StoreApi<QuotaState>;
}

export function createGenerationStore(
  { services, database }: StoreContext,
  { library, model, entitlement, quota }: Dependencies,
): StoreApi<GenerationState> {
  let activeRun: { controller: AbortController; wasInterrupted: boolean } | null = null;

  function isProRequired(memo: Memo, task: ModelTask): boolean {
    if (task === 'coach' || entitlement.getState().isPro) return false;
    if (PRO_TASKS.includes(task)) return true;
    quota.getState().refreshQuota();
    return memo.countedMonth === null && quota.getState().remainingCount === 0;
  }

  function reportFailure(memo: Memo, task: ModelTask, message: string): TaskOutcome<never> {
    store.setState({ failure: { memoId: memo.id, task, message } });
    return { status: 'failed', message };
  }

  function reportModelError(memo: Memo, task: ModelTask, error: unknown): TaskOutcome<never> {
    const message = describeModelError(error);
    if (isModelError(error, 'refused')) {
      model.getState().recordRefusal(memo.id, { message, notes: memo.notes });
      return { status: 'failed', message };
    }
    if (isModelError(error, 'unavailable')) void model.getState().refreshStatus();
    return reportFailure(memo, task, message);
  }

  async function executeRequest<Result, Value>(
    request: TaskRequest<Result, Value>,
    memo: Memo,
    signal: AbortSignal,
  ): Promise<TaskOutcome<Value>> {
    const { memoId, task } = request;
    const onProgress = (progress: GenerationProgress) => {
      if (!signal.aborted) store.setState({ activeTask: { memoId, task, progress } });
    };
    onProgress(INITIAL_PROGRESS);
    await library.getState().openMemo(memoId);
    // The quota is unknown in read-only storage, and the result could not be stored.
    if (!database.isWritable()) return reportFailure(memo, task, READ_ONLY_MESSAGE);

    const input: TaskInput = {
      notes: memo.notes,
      headings: getMemoHeadings(memo),
      language: memo.language,
      formatKey: memo.formatKey,
      currentMemo: selectCurrentVersion(library.getState(), memoId),
      signal,
      onProgress,
    };
    const result = await request.execute(input);
    if (signal.aborted) throw new ModelError('cancelled');
    if (!selectMemo(library.getState(), memoId)) return { status: 'ignored' };
    const value = request.saveResult(result, input);
    await database.save();
    return { status: 'done', value };
  }

  async function runTask<Result, Value>(
    request: TaskRequest<Result, Value>,
  ): Promise<TaskOutcome<Value>> {
    const memo = selectMemo(library.getState(), request.memoId);
    if (activeRun || !memo) return { status: 'ignored' };
    if (isProRequired(memo, request.task)) return { status: 'needsPro' };
    const notesProblem = request.task === 'regenerate' && validateNotes(memo.notes);
    if (notesProblem)
      return reportFailure(memo, request.task, INVALID_NOTES_MESSAGES[notesProblem]);

    const releaseWakeLock = services.system.acquireWakeLock();
    const run = { controller: new AbortController(), wasInterrupted: false };
    activeRun = run;
    store.setState({ failure: null });
    model.getState().clearRefusal(memo.id);
    try {
      return await executeRequest(request, memo, run.controller.signal);
    } catch (error) {
      if (run.wasInterrupted) return reportFailure(memo, request.task, INTERRUPTED_MESSAGE);
      if (!run.controller.signal.aborted) return reportModelError(memo, request.task, error);
      return { status: 'cancelled', message: describeModelError(new ModelError('cancelled')) };
    } finally {
      // Silences any progress that arrives after the end.
      run.controller.abort();
      activeRun = null;
      store.setState({ activeTask: null });
      releaseWakeLock();
    }
  }

  function runMemoTask(memoId: string, task: MemoTask): Promise<TaskOutcome<void>> {
    return runTask({
      memoId,
      task,
      execute: (input) => writeMemo(services.languageModel, { ...input, task }),
      saveResult(content) {
        library.getState().addVersion(memoId, content, task === 'memo' ? 'generate' : task);
      },
    });
  }

  const store = createStore<GenerationState>((set) => ({
    activeTask: null,
    failure: null,
    generateMemo(memoId) {
      const memo = selectMemo(library.getState(), memoId);
      if (memo?.status !== 'draft') return runMemoTask(memoId, 'regenerate');
      // A draft follows edits to its template until it is first written.
      if (memo.formatKind === 'custom') library.getState().setFormat(memoId, memo.formatKey);
      return runMemoTask(memoId, 'memo');
    },
    refineMemo: runMemoTask,
    runTask,
    cancelTask: () => activeRun?.controller.abort(),
    interruptTask() {
      if (!activeRun || activeRun.controller.signal.aborted) return;
      activeRun.wasInterrupted = true;
      activeRun.controller.abort();
    },
    dismissFailure: () => set({ failure: null }),
  }));
  return store;
}
