import { getFormatHeadings } from '@preread/core/formats';
import type { Engine } from '@preread/core/model';
import type { CheckedMemo, MemoContent } from '@preread/core/records';
import { type MemoRequest, writeMemo } from '@preread/core/tasks';
import { createWriter } from '@preread/core/writer';

export const BOARD_NOTES = `revenue 4.2M vs plan 4.6M
cash 11.8M, unaudited
ask: approve 1.5M for the warehouse by 21 January
risk: the largest customer renews in June. Maria owns the renewal
Priya sends the budget by 5 February`;

/** A title and the five sections of a board update, true to `BOARD_NOTES`. */
export const BOARD_SLOTS = [
  'Revenue is behind plan',
  'Revenue was 4.2M against a plan of 4.6M.',
  'The board is asked to approve 1.5M for the warehouse by 21 January.',
  'Cash is 11.8M, unaudited.',
  'The largest customer renews in June. Maria owns the renewal.',
  'Priya sends the budget by 5 February.',
] as const;

export function buildPlainReply(slotTexts: readonly string[]): string {
  return [...slotTexts.map((text, index) => `[s${index + 1}] ${text}`), '[END]'].join('\n');
}

/** `BOARD_SLOTS` as a plain-text reply, with `overrides` by slot index. */
export function buildBoardReply(overrides: Record<number, string> = {}): string {
  return buildPlainReply(Object.assign([...BOARD_SLOTS], overrides));
}

/** Runs the real writer and checks over `engine`: by default, a board update of `BOARD_NOTES`. */
export function writeTestMemo(
  engine: Engine,
  request: Partial<MemoRequest> = {},
): Promise<CheckedMemo> {
  const language = request.language ?? 'en';
  return writeMemo(createWriter(engine), {
    task: 'memo',
    notes: BOARD_NOTES,
    headings: getFormatHeadings('board-update', language),
    language,
    formatKey: 'board-update',
    ...request,
  });
}

export function getMemoText({ title, sections }: MemoContent): string {
  return [title, ...sections.map(({ body }) => body)].join('\n');
}
