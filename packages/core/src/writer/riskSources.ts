import { findSourceLines } from '../checks';
import { getSectionRoles, isUncoveredSection } from '../formats';
import { LANGUAGE_PACKS } from '../languages';
import { findCues } from '../notes';
import type { MemoContent } from '../records';
import { splitSentences } from '../text';
import { getSourceLines } from './sourceLines';
import type { PromptBlock } from './taskContext';
import type { TaskInput } from './writerRun';

/** The risk sections; in a format without one, the sections that mention a risk, or the last. */
export function findRiskSectionIndexes(input: TaskInput, { sections }: MemoContent): number[] {
  const roles = getSectionRoles(input.headings, input.options.formatKey);
  const riskIndexes = sections.flatMap(({ body }, index) => {
    const isRiskSection = roles.includes('risk')
      ? roles[index] === 'risk'
      : findCues(body, [input.language]).has('risk');
    return isRiskSection ? index : [];
  });
  return riskIndexes.length > 0 ? riskIndexes : [sections.length - 1];
}

/** The lines that other sections state. None while the risk sections are empty, so they can fill. */
function findLinesStatedElsewhere(input: TaskInput, memo: MemoContent) {
  const riskIndexes = findRiskSectionIndexes(input, memo);
  if (riskIndexes.every((index) => isUncoveredSection(memo.sections[index]?.body ?? ''))) return [];
  return memo.sections
    .filter((_, index) => !riskIndexes.includes(index))
    .flatMap(({ body }) => splitSentences(body))
    .flatMap(({ text }) => findSourceLines(text, input.notes, input.language));
}

/** Each risk in the notes, and the line after it, which often names the owner or the response. */
export function buildRiskNotesBlock(input: TaskInput, memo: MemoContent): PromptBlock {
  const statedLines = new Set(findLinesStatedElsewhere(input, memo));
  const lines = getSourceLines(input.notes, input.language).flatMap((line, index, allLines) => {
    if (statedLines.has(line.noteLine)) return [];
    if (line.noteLine.cues.has('risk')) return { ...line, priority: 1 + line.importance };
    const followsRisk = allLines[index - 1]?.noteLine.cues.has('risk');
    return followsRisk ? { ...line, priority: line.importance } : [];
  });
  return { label: LANGUAGE_PACKS[input.language].prompts.notesLabel, lines };
}
