import { getSectionRoles, isUncoveredSection } from '../formats';
import { LANGUAGE_PACKS } from '../languages';
import { ModelError, type RefinementTask } from '../model';
import { analyzeNotes } from '../notes';
import type { CheckedMemo } from '../records';
import { countWords } from '../text';
import type { MemoReply } from './draftMemo';
import { fillSlots } from './fillSlots';
import { fitToHalf } from './fitToHalf';
import { removeHalfSentences } from './halfSentences';
import { INSTRUCTIONS } from './instructions';
import { splitIntoPassages } from './passages';
import { getSourceText, shortenLabel } from './planPrompt';
import { getSlotName } from './promptFormat';
import { buildRiskNotesBlock, findRiskSectionIndexes } from './riskSources';
import type { SlotRequest } from './taskContext';
import { batchByTokens, estimateTokens } from './tokenBudget';
import type { WriterRun } from './writerRun';

type RewriteTask = Exclude<RefinementTask, 'regenerate'>;

/** A section's body, or a part of one that is too long for a single call. */
interface Passage {
  sectionIndex: number;
  label: string;
  text: string;
  maxWords: number;
}

/** Leaves room for a reply half as long again as the passages. */
const BATCH_WINDOW_SHARE = 0.28;
const MIN_PASSAGE_WORDS = 6;

function hasText(body: string): boolean {
  return countWords(body) > 0 && !isUncoveredSection(body);
}

function getWordLimit(task: RewriteTask, wordCount: number, memo: CheckedMemo): number {
  switch (task) {
    case 'tighten':
      return wordCount * 0.85;
    case 'raise':
      return wordCount * 1.1 + 5;
    case 'risks':
      return wordCount + 50;
    case 'halve': {
      // The title and the uncovered sections stay, so the other sections must lose their half too.
      const bodies = memo.sections.map(({ body }) => body).filter(hasText);
      return wordCount * (1 - memo.wordCount / 2 / countWords(bodies.join('\n')));
    }
  }
}

function getPassages(task: RewriteTask, run: WriterRun, memo: CheckedMemo, maxTokens: number) {
  const riskIndexes = task === 'risks' ? findRiskSectionIndexes(run, memo) : null;
  return memo.sections.flatMap(({ heading, body }, sectionIndex): Passage[] => {
    const isRewritten = riskIndexes ? riskIndexes.includes(sectionIndex) : hasText(body);
    if (!isRewritten) return [];
    const texts = hasText(body) ? splitIntoPassages(body, maxTokens) : [''];
    return texts.map((text) => ({
      sectionIndex,
      label: shortenLabel(heading),
      text,
      maxWords: Math.max(MIN_PASSAGE_WORDS, Math.floor(getWordLimit(task, countWords(text), memo))),
    }));
  });
}

function buildRewriteRequest(task: RewriteTask, run: WriterRun, batch: Passage[]): SlotRequest {
  const lines = batch.flatMap(({ label, text }, index) => {
    const rows = text.split('\n').filter((row) => row.trim() !== '');
    return rows.map((row) => ({ text: row, heading: `${getSlotName(index)} ${label}` }));
  });
  // A model that ignores a lower limit must still have room to finish.
  const getWordReserve = (passage: Passage) =>
    Math.max(passage.maxWords, countWords(passage.text)) * 1.2;
  return {
    instructions: INSTRUCTIONS[task],
    blocks: [{ label: LANGUAGE_PACKS[run.language].prompts.memoLabel, lines }],
    slots: batch.map(({ label, maxWords }) => ({ label, maxWords })),
    maxWords: batch.reduce((wordCount, passage) => wordCount + getWordReserve(passage), 0),
  };
}

async function rewritePassages(task: RewriteTask, run: WriterRun, memo: CheckedMemo) {
  const maxTokens = (run.budget.windowSize * BATCH_WINDOW_SHARE) / run.budget.calibration;
  const batches = batchByTokens(
    getPassages(task, run, memo, maxTokens),
    ({ label, text }) => estimateTokens(label + text),
    maxTokens,
  );
  const rewrittenPassages: Passage[] = [];
  for (const [batchIndex, batch] of batches.entries()) {
    const request = buildRewriteRequest(task, run, batch);
    // Only the first batch sees the notes, or each batch would add the same risks.
    const notesBlocks =
      task === 'risks' && batchIndex === 0 ? [buildRiskNotesBlock(run, memo)] : [];
    const blocks = [...request.blocks, ...notesBlocks];
    // With no risk in the memo or the notes, a model could only invent one.
    if (blocks.every(({ lines }) => lines.length === 0)) continue;
    const range = { start: batchIndex / batches.length, end: (batchIndex + 1) / batches.length };
    const slotTexts = await fillSlots(run, { ...request, blocks }, range);
    const isReplyEmpty = slotTexts.every((text) => text === '');
    if (isReplyEmpty && batch.some(({ text }) => text !== '')) {
      throw new ModelError('invalidOutput');
    }
    const texts = removeHalfSentences(slotTexts, getSourceText({ blocks }), run.language);
    // An empty slot keeps its passage, so that no text is lost.
    rewrittenPassages.push(
      ...batch.map((passage, index) => ({ ...passage, text: texts[index] || passage.text.trim() })),
    );
  }
  return rewrittenPassages;
}

/** Rewrites only the sections that `task` concerns. The title and the rest cost no output. */
export async function refineMemo(task: RewriteTask, run: WriterRun): Promise<MemoReply> {
  const memo = run.options.currentMemo;
  if (!memo) throw new Error(`Task "${task}" requires options.currentMemo.`);

  const passages = await rewritePassages(task, run, memo);
  let bodies = memo.sections.map(({ body }, index) => {
    const sectionPassages = passages.filter(({ sectionIndex }) => sectionIndex === index);
    return sectionPassages.map(({ text }) => text).join('\n') || body;
  });
  if (task === 'halve') {
    const roles = getSectionRoles(run.headings, run.options.formatKey);
    bodies = fitToHalf(bodies, memo, roles, analyzeNotes(run.notes, run.language).languages);
  }
  const sections = memo.sections.map((section, index) => ({
    ...section,
    body: bodies[index] ?? section.body,
  }));
  return { title: memo.title, sections, flags: [] };
}
