import { useCallback, useEffect, useState } from 'react';
import { useAppStore } from '@/hooks';
import { selectCanUseModel, type TaskOutcome } from '@/stores';

export type AdviceStatus = TaskOutcome<void>['status'] | 'running' | 'noModel';

/** Runs the screen's task on opening, and again when Pro or the model becomes available. */
export function useAdviceTask(
  memoId: string,
  runTask: (memoId: string) => Promise<TaskOutcome<void>>,
  { requiresPro }: { requiresPro: boolean },
) {
  const canUseModel = useAppStore('model', (state) => selectCanUseModel(state, memoId));
  const needsPro = useAppStore('entitlement', (state) => requiresPro && !state.isPro);
  const isRunning = useAppStore('generation', (state) => state.activeTask !== null);
  const [outcome, setOutcome] = useState<TaskOutcome<void>>();
  const startTask = useCallback(() => void runTask(memoId).then(setOutcome), [runTask, memoId]);

  useEffect(() => {
    if (canUseModel && !needsPro) startTask();
  }, [canUseModel, needsPro, startTask]);

  function getStatus(): AdviceStatus {
    if (needsPro) return 'needsPro';
    if (!canUseModel) return 'noModel';
    return isRunning || !outcome ? 'running' : outcome.status;
  }
  return { status: getStatus(), startTask };
}
