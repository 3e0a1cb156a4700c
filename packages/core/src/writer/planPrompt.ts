import { ModelError } from '../model';
import type { Language } from '../records';
import { countWords } from '../text';
import { buildInstructions, buildPrompt, type PromptSpec } from './promptFormat';
import type { PromptLine, Slot, SlotRequest } from './taskContext';
import { estimateTokens, type TokenBudget, truncateToTokens } from './tokenBudget';

const MAX_OUTPUT_SHARE = 0.45;
const MAX_HINT_SHARE = 0.12;
const MAX_LABEL_TOKENS = 35;
const CHAT_TEMPLATE_TOKENS = 40;
const SCHEMA_TOKENS_PER_SLOT = 16;
const LINE_PREFIX_TOKENS = 2;
export const MARKER_TOKENS_PER_SLOT = 8;

export interface PromptPlan {
  spec: PromptSpec;
  maxOutputTokens: number;
}

/** Tokens that an engine adds around the instructions and the prompt. */
export function getOverheadTokens(slotCount: number): number {
  return CHAT_TEMPLATE_TOKENS + slotCount * SCHEMA_TOKENS_PER_SLOT;
}

export function shortenLabel(label: string): string {
  return truncateToTokens(label, MAX_LABEL_TOKENS);
}

/** Shortens the longest hints until all of them fit their share of the window. */
export function fitSlots(slots: readonly Slot[], { windowSize }: TokenBudget): Slot[] {
  const hintSizes = slots.map(({ hint = '' }) => estimateTokens(hint)).sort((a, b) => a - b);
  let freeTokens = windowSize * MAX_HINT_SHARE;
  let maxHintTokens = freeTokens;
  for (const [index, hintSize] of hintSizes.entries()) {
    maxHintTokens = freeTokens / (hintSizes.length - index);
    if (hintSize > maxHintTokens) break;
    freeTokens -= hintSize;
  }
  return slots.map((slot) => ({
    ...slot,
    label: shortenLabel(slot.label),
    hint: truncateToTokens(slot.hint ?? '', maxHintTokens),
  }));
}

/** The tokens left for lines, after the reply and everything else in the request. */
export function getLineBudget({ spec, maxOutputTokens }: PromptPlan, budget: TokenBudget): number {
  const blocks = spec.blocks.map(({ label }) => ({ label, lines: [] }));
  const scaffold = buildInstructions(spec, false) + buildPrompt({ ...spec, blocks });
  const scaffoldTokens = estimateTokens(scaffold, budget.calibration);
  return (
    budget.windowSize - maxOutputTokens - scaffoldTokens - getOverheadTokens(spec.slots.length)
  );
}

export function estimateRowTokens(text: string, { calibration }: TokenBudget): number {
  return estimateTokens(text, calibration) + LINE_PREFIX_TOKENS;
}

/** Figure-heavy source text gives a figure-heavy reply, so its density can raise the reserve. */
function getOutputReserve(request: SlotRequest, language: Language, budget: TokenBudget): number {
  const lines = request.blocks.flatMap((block) => block.lines);
  // Priority 0 marks noise, such as a pasted log, which the reply will not repeat.
  const sourceText = lines.map(({ text, priority }) => (priority === 0 ? '' : text)).join(' ');
  const sourceDensity =
    estimateTokens(sourceText, budget.calibration) / (countWords(sourceText) || 1);
  const tokensPerWord = Math.max(language === 'en' ? 1.7 : 2.3, sourceDensity);
  const tokenCount =
    request.maxWords * tokensPerWord + request.slots.length * MARKER_TOKENS_PER_SLOT;
  return Math.floor(Math.min(tokenCount, budget.windowSize * MAX_OUTPUT_SHARE));
}

export function getSourceText({ blocks }: Pick<SlotRequest, 'blocks'>): string {
  return blocks.flatMap(({ lines }) => lines.map(({ text }) => text)).join('\n');
}

function fitLines(lines: readonly PromptLine[], lineBudget: number, budget: TokenBudget) {
  const getPriority = (line: PromptLine) => line.priority ?? Number.MAX_SAFE_INTEGER;
  const includedLines = new Set<PromptLine>();
  const includedHeadings = new Set<string>();
  let freeTokens = lineBudget;
  for (const line of [...lines].sort((a, b) => getPriority(b) - getPriority(a))) {
    const heading = line.heading ?? '';
    const headingTokens = includedHeadings.has(heading) ? 0 : estimateRowTokens(heading, budget);
    const tokenCount = estimateRowTokens(line.text, budget) + headingTokens;
    if (tokenCount <= freeTokens) {
      freeTokens -= tokenCount;
      includedLines.add(line);
      includedHeadings.add(heading);
    } else if (line.priority === undefined) {
      throw new ModelError('contextOverflow');
    }
  }
  return includedLines;
}

/** Reserves the reply first, then includes lines in order of priority until the window is full. */
export function planPrompt(
  request: SlotRequest,
  language: Language,
  budget: TokenBudget,
): PromptPlan & { omittedLineCount: number } {
  const slots = fitSlots(request.slots, budget);
  const spec: PromptSpec = { ...request, slots, slotType: 'string', language };
  const maxOutputTokens = getOutputReserve(request, language, budget);
  const lineBudget = getLineBudget({ spec, maxOutputTokens }, budget);
  const allLines = request.blocks.flatMap(({ lines }) => lines);
  const includedLines = fitLines(allLines, lineBudget, budget);
  if (allLines.length > 0 && includedLines.size === 0) throw new ModelError('contextOverflow');

  const blocks = request.blocks.map(({ label, lines }) => ({
    label,
    lines: lines.filter((line) => includedLines.has(line)),
  }));
  const omittedLineCount = allLines.length - includedLines.size;
  return { spec: { ...spec, blocks }, maxOutputTokens, omittedLineCount };
}
