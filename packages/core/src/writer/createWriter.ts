import { runAdviceTask } from '../advice/runAdviceTask';
import { type Engine, isModelError, type LanguageModel, ModelError } from '../model';
import { draftMemo } from './draftMemo';
import { fillSlots } from './fillSlots';
import { refineMemo } from './refineMemo';
import { createSelection, type Selection } from './selectLines';
import { estimateTokens, truncateToTokens } from './tokenBudget';
import { type TaskInput, throwIfCancelled, type WriterRun } from './writerRun';

export const TEMPERATURE = 0.2;
/** For a retry or a regeneration, where the same reply again would be useless. */
const VARIED_TEMPERATURE = 0.5;
const CALIBRATION_SAMPLE_TOKENS = 2500;
const CALIBRATION_MARGIN = 1.05;
const MIN_CALIBRATION = 0.7;
const OVERFLOW_SHRINK_FACTOR = 0.85;
const MIN_WINDOW_SHARE = 0.35;

async function measureCalibration(engine: Engine, notes: string): Promise<number> {
  const sample = truncateToTokens(notes, CALIBRATION_SAMPLE_TOKENS);
  const tokenCount = await engine.countTokens(sample);
  if (!tokenCount || sample === '') return 1;
  return Math.max(MIN_CALIBRATION, (tokenCount / estimateTokens(sample)) * CALIBRATION_MARGIN);
}

async function createRun(
  engine: Engine,
  input: TaskInput,
  signal: AbortSignal,
): Promise<WriterRun> {
  const { contextSize, supportsGuidedOutput, supportsTranslation } = await engine.getCapabilities();
  const calibration = await measureCalibration(engine, input.notes);
  const needsVariation = input.options.isRetry || input.task === 'regenerate';
  return {
    ...input,
    engine,
    signal,
    temperature: needsVariation ? VARIED_TEMPERATURE : TEMPERATURE,
    contextSize,
    supportsTranslation,
    budget: { windowSize: contextSize, calibration },
    // The retry takes the other path, so that it does not repeat the same fault.
    isGuided: supportsGuidedOutput && !input.options.isRetry,
    progressFraction: 0,
  };
}

async function runTask(run: WriterRun, selection: Selection): Promise<string> {
  switch (run.task) {
    case 'memo':
    case 'regenerate':
      return JSON.stringify(await draftMemo(run, selection));
    case 'tighten':
    case 'raise':
    case 'risks':
    case 'halve':
      return JSON.stringify(await refineMemo(run.task, run));
    default:
      return runAdviceTask(run.task, { ...run, fillSlots: (request) => fillSlots(run, request) });
  }
}

/** An overflow makes a smaller plan here, so it never uses up the caller's one retry. */
async function runWithinWindow(run: WriterRun, selection: Selection) {
  for (;;) {
    try {
      return await runTask(run, selection);
    } catch (error) {
      throwIfCancelled(run.signal);
      run.budget.windowSize *= OVERFLOW_SHRINK_FACTOR;
      const canShrink = run.budget.windowSize >= run.contextSize * MIN_WINDOW_SHARE;
      if (!isModelError(error, 'contextOverflow') || !canShrink) throw error;
    }
  }
}

/** The app's one `LanguageModel`: it plans, prompts and parses, and `engine` only generates text. */
export function createWriter(engine: Engine): LanguageModel {
  let activeController: AbortController | null = null;
  let selection = createSelection('');

  return {
    async isAvailable() {
      const status = await engine.getStatus();
      return status === 'available' || status === 'disabled' ? status : 'unavailable';
    },
    getStatus: () => engine.getStatus(),
    downloadModel: () => engine.downloadModel(),

    async generate(task, notes, headings, language, options = {}) {
      if (activeController) throw new ModelError('busy');
      const controller = new AbortController();
      activeController = controller;
      if (!options.isRetry || selection.notes !== notes) selection = createSelection(notes);
      const runSelection = selection;
      try {
        const input = { task, notes, headings, language, options };
        const run = await createRun(engine, input, controller.signal);
        return await runWithinWindow(run, runSelection);
      } finally {
        if (activeController === controller) activeController = null;
      }
    },

    cancel() {
      if (!activeController) return;
      activeController.abort();
      activeController = null;
      engine.cancel();
    },
  };
}
