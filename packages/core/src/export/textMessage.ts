import type { CheckedMemo } from '../records';
import { getExportedSections } from './exportedSections';

/** The memo as plain text, for the clipboard, the share sheet and email. */
export function buildTextMessage(memo: CheckedMemo): { subject: string; body: string } {
  const blocks = getExportedSections(memo).map(({ heading, body }) => `${heading}\n${body}`);
  return { subject: `${memo.title} – memo`, body: [memo.title, ...blocks].join('\n\n') };
}
