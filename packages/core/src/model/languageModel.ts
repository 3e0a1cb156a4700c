import type { CheckedMemo, Heading, Language, Suggestion } from '../records';
import type { ModelStatus } from './engine';

export type RefinementTask = 'tighten' | 'raise' | 'risks' | 'halve' | 'regenerate';
export type MemoTask = 'memo' | RefinementTask;
export type AdviceTask = 'coach' | 'review' | 'questions' | 'apply';
export type ModelTask = MemoTask | AdviceTask;

export interface GenerationProgress {
  stage: 'reading' | 'writing' | 'checking';
  /** From 0 to 1 over the whole task. */
  fraction: number;
  /** The readable text so far, without markup. */
  previewText: string;
}

export interface GenerateOptions {
  /** A built-in format's key, or a custom template's id. */
  formatKey?: string;
  /** The version on screen, for refinements, review, questions and apply. */
  currentMemo?: CheckedMemo;
  /** For `apply`. */
  suggestion?: Suggestion;
  /** For `coach`, facts that the author answered or skipped; for `questions`, those asked before. */
  excludedFactKeys?: readonly string[];
  /** True on the one retry after invalid output. */
  isRetry?: boolean;
  onProgress?: (progress: GenerationProgress) => void;
}

export interface LanguageModel {
  isAvailable(): Promise<'available' | 'unavailable' | 'disabled'>;
  /** The cause behind `isAvailable`. */
  getStatus(): Promise<ModelStatus>;
  downloadModel(): Promise<void>;
  /** Resolves to JSON text, which the caller validates. Rejects with `ModelError`. */
  generate(
    task: ModelTask,
    notes: string,
    headings: readonly Heading[],
    language: Language,
    options?: GenerateOptions,
  ): Promise<string>;
  cancel(): void;
}
