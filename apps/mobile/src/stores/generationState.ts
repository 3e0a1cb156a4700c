import type { GenerationProgress, ModelTask, RefinementTask } from '@preread/core/model';
import type { Heading, Language, MemoVersion } from '@preread/core/records';

export type TaskOutcome<T> =
  | { status: 'done'; value: T }
  /** The free quota is used up, or the task is a Pro feature: open the paywall. */
  | { status: 'needsPro' }
  /** The author cancelled. */
  | { status: 'cancelled'; message: string }
  /** Another task is running, or the memo is gone: show nothing. */
  | { status: 'ignored' }
  /** `message` is also in the state: in `failure`, or in the model store after a refusal. */
  | { status: 'failed'; message: string };

/** The memo as it was when the task started. */
export interface TaskInput {
  notes: string;
  headings: Heading[];
  language: Language;
  formatKey: string;
  /** Undefined for a draft. */
  currentMemo: MemoVersion | undefined;
  signal: AbortSignal;
  onProgress(progress: GenerationProgress): void;
}

export interface TaskRequest<Result, Value> {
  memoId: string;
  task: ModelTask;
  /** Calls the model. Changes no state, because its result may be dropped. */
  execute(input: TaskInput): Promise<Result>;
  /** Runs only if the task was not cancelled. Its changes to tables are saved as one commit. */
  saveResult(result: Result, input: TaskInput): Value;
}

/** Runs one model task at a time. The actions never reject. */
export interface GenerationState {
  activeTask: { memoId: string; task: ModelTask; progress: GenerationProgress } | null;
  /** The last task's error, until `dismissFailure` or the next task. */
  failure: { memoId: string; task: ModelTask; message: string } | null;
  /** Writes from the notes: a draft's first version, or else a regeneration. */
  generateMemo(memoId: string): Promise<TaskOutcome<void>>;
  refineMemo(memoId: string, task: RefinementTask): Promise<TaskOutcome<void>>;
  runTask<Result, Value>(request: TaskRequest<Result, Value>): Promise<TaskOutcome<Value>>;
  cancelTask(): void;
  /** Cancels because the app went to the background, which ends as `failed` with that cause. */
  interruptTask(): void;
  dismissFailure(): void;
}
