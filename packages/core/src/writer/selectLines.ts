import { LANGUAGE_PACKS } from '../languages';
import type { CueKind, NoteLine } from '../notes';
import { callEngine } from './callEngine';
import { INSTRUCTIONS } from './instructions';
import {
  estimateRowTokens,
  fitSlots,
  getLineBudget,
  MARKER_TOKENS_PER_SLOT,
  type PromptPlan,
} from './planPrompt';
import type { SourceLine } from './sourceLines';
import type { PromptLine } from './taskContext';
import { batchByTokens } from './tokenBudget';
import { reportProgress, type WriterRun } from './writerRun';

/** About one and a half times the lines that a one-page memo can use. */
const TARGET_LINE_COUNT = 45;
const MIN_LINES_PER_CHUNK = 8;
const TOKENS_PER_LINE_NUMBER = 5;
const READING_PROGRESS_SHARE = 0.4;
const TOP_RANKED_LINE_COUNT = 15;
/** The `NoteLine.importance` of what a board needs. */
const BOARD_IMPORTANCE = 3;

/** A line with one of these cues reaches the writing call even if the model skipped it. */
const CUE_PRIORITIES: readonly (readonly [CueKind, number])[] = [
  ['ask', 1.5],
  ['risk', 1],
  ['deadline', 1],
  ['decision', 0.5],
];

/** The progress of selection. It outlives an overflow and the retry, so no chunk is read twice. */
export interface Selection {
  notes: string;
  readLineCount: number;
  /** By line index: 1 for a slot's first choice, and less for each later one. */
  modelPriorities: Map<number, number>;
}

export function createSelection(notes: string): Selection {
  return { notes, readLineCount: 0, modelPriorities: new Map() };
}

function planSelection(run: WriterRun, lines: SourceLine[], maxLineCount: number): PromptPlan {
  const slots = run.headings.map(({ text, hint }) => ({ label: text, hint }));
  return {
    spec: {
      instructions: `${INSTRUCTIONS.select}\nChoose at most ${maxLineCount} lines in all.`,
      blocks: [{ label: LANGUAGE_PACKS[run.language].prompts.notesLabel, lines }],
      slots: fitSlots(slots, run.budget),
      slotType: 'integerArray',
      language: run.language,
    },
    maxOutputTokens: maxLineCount * TOKENS_PER_LINE_NUMBER + slots.length * MARKER_TOKENS_PER_SLOT,
  };
}

function splitIntoChunks(run: WriterRun, lines: SourceLine[]): SourceLine[][] {
  const lineBudget = getLineBudget(planSelection(run, [], TARGET_LINE_COUNT), run.budget);
  const getTokenCount = ({ text, heading }: SourceLine, index: number) => {
    const startsGroup = heading !== lines[index - 1]?.heading;
    const headingTokens = startsGroup ? estimateRowTokens(heading ?? '', run.budget) : 0;
    return headingTokens + estimateRowTokens(`${index}${text}`, run.budget);
  };
  return batchByTokens(lines, getTokenCount, lineBudget);
}

/** A malformed reply is not an error here: whatever it omits is still ranked by importance. */
async function readChunk(run: WriterRun, selection: Selection, chunk: SourceLine[], share: number) {
  const maxLineCount = Math.max(MIN_LINES_PER_CHUNK, Math.round(TARGET_LINE_COUNT * share));
  const slots = await callEngine(run, planSelection(run, chunk, maxLineCount), () => 'continue');
  for (const { text } of slots.values()) {
    const lineNumbers = (text.match(/\d+/g) ?? []).map(Number);
    lineNumbers.forEach((lineNumber, rank) => {
      if (lineNumber < 1 || lineNumber > chunk.length) return;
      const lineIndex = selection.readLineCount + lineNumber - 1;
      const earlierPriority = selection.modelPriorities.get(lineIndex) ?? 0;
      selection.modelPriorities.set(lineIndex, Math.max(earlierPriority, 0.5 + 0.5 / (rank + 1)));
    });
  }
  selection.readLineCount += chunk.length;
}

function getRulePriority({ cues, figures, isCoachAnswer }: NoteLine): number {
  const correctsFigure = cues.has('correction') && figures.length > 0;
  if (isCoachAnswer || correctsFigure) return 1;
  return CUE_PRIORITIES.find(([cue]) => cues.has(cue))?.[1] ?? 0;
}

function prioritizeLines(lines: SourceLine[], { modelPriorities }: Selection): PromptLine[] {
  const rankedLines = [...lines].sort((a, b) => b.importance - a.importance);
  const topRankedLines = new Set(rankedLines.slice(0, TOP_RANKED_LINE_COUNT));
  return lines.flatMap((line, index) => {
    const priority = getRulePriority(line.noteLine) + (modelPriorities.get(index) ?? 0);
    const isImportant = line.noteLine.importance >= BOARD_IMPORTANCE || topRankedLines.has(line);
    const isSelected = priority > 0 || isImportant;
    return isSelected ? { ...line, priority: priority + 2 * line.importance } : [];
  });
}

/** The model reads every line, a chunk at a time, and replies with line numbers only. */
export async function selectLines(
  run: WriterRun,
  selection: Selection,
  lines: SourceLine[],
): Promise<PromptLine[]> {
  const reportReading = () => {
    const fraction = (selection.readLineCount / lines.length) * READING_PROGRESS_SHARE;
    reportProgress(run, { stage: 'reading', fraction, previewText: '' });
  };
  reportReading();
  for (const chunk of splitIntoChunks(run, lines.slice(selection.readLineCount))) {
    await readChunk(run, selection, chunk, chunk.length / lines.length);
    reportReading();
  }
  return prioritizeLines(lines, selection);
}
