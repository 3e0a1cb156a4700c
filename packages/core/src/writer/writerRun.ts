import { type Engine, type GenerationProgress, ModelError, type ModelTask } from '../model';
import type { TaskContext } from './taskContext';
import type { TokenBudget } from './tokenBudget';

export type TaskInput = Omit<TaskContext, 'fillSlots'> & { task: ModelTask };

/** The state of one `generate` call. */
export interface WriterRun extends TaskInput {
  engine: Engine;
  signal: AbortSignal;
  temperature: number;
  contextSize: number;
  supportsTranslation: boolean;
  /** Shrinks after each overflow. */
  budget: TokenBudget;
  /** Turns false after a guided call is refused or fails. */
  isGuided: boolean;
  progressFraction: number;
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new ModelError('cancelled');
}

/** The reported fraction never decreases, even when a call is repeated. */
export function reportProgress(run: WriterRun, progress: GenerationProgress): void {
  if (run.signal.aborted) return;
  run.progressFraction = Math.max(run.progressFraction, progress.fraction);
  run.options.onProgress?.({ ...progress, fraction: run.progressFraction });
}
