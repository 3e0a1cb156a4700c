import type { TextSpan } from '../text';
import { maskCoachQuestions } from './coachQuestions';
import { CODE_FENCE, HEADING_MARK, LETTER_OR_DIGIT, removeBullet } from './markup';
import { parseTableRow } from './tables';

export type RowKind = 'text' | 'item' | 'heading' | 'table' | 'metadata' | 'question' | 'answer';

/** One physical line of the notes, trimmed. */
export interface Row extends TextSpan {
  kind: RowKind;
  /** The offset in the notes after the bullet, list number or heading mark. */
  contentStart: number;
  indent: number;
  /** False after a blank line or a rule. */
  followsDirectly: boolean;
}

const FRONT_MATTER = /^\s*---\s*[\r\n](?:[\w-]+:[^]{0,2000}?[\r\n])?---/;
const LIST_NUMBER = /^(?:\d{1,2}[.)]|[a-z]\))\s+(?:\|\s+)?/i;
const COACH_LABEL = /^[QA]\s*:\s*/i;
const UNDERLINE = /^(?:={3,}|-{3,}|~{3,})$/;
const BOLD_LINE = /^\*\*[^*\d.?!]{1,60}\*\*\s*:?$/;

function classifyRow(text: string, previous?: Row): { kind: RowKind; content: string } {
  if (COACH_LABEL.test(text)) {
    const content = text.replace(COACH_LABEL, '');
    if (maskCoachQuestions(text) !== text) return { kind: 'question', content };
    if (previous?.kind === 'question') return { kind: 'answer', content };
  }
  if (HEADING_MARK.test(text) || BOLD_LINE.test(text)) {
    return { kind: 'heading', content: text.replace(HEADING_MARK, '') };
  }
  if (parseTableRow(text)) return { kind: 'table', content: text };
  const content = removeBullet(text);
  return { kind: content === text ? 'text' : 'item', content };
}

/** Rows that hold a letter or digit. `figureStarts` tells the date "5. mars" from a list number. */
export function readRows(notes: string, figureStarts: ReadonlySet<number>): Row[] {
  const frontMatterEnd = FRONT_MATTER.exec(notes)?.[0].length ?? 0;
  const rows: Row[] = [];
  let isInCode = false;
  let followsDirectly = false;
  for (const { 1: untrimmed = '', index } of notes.matchAll(/(.*)(?:\r\n|[^]|$)/g)) {
    const text = untrimmed.trim();
    const previous = rows.at(-1);
    if (CODE_FENCE.test(text) || !LETTER_OR_DIGIT.test(text)) {
      // A fence on the first line wraps pasted notes, not code.
      if (text.startsWith('```') && previous) isInCode = !isInCode;
      const isTitle = followsDirectly && previous && !previous.followsDirectly;
      if (isTitle && UNDERLINE.test(text) && text !== '---') previous.kind = 'heading';
      followsDirectly &&= parseTableRow(text) !== null;
      continue;
    }
    const indent = untrimmed.length - untrimmed.trimStart().length;
    const start = index + indent;
    const end = start + text.length;
    const { kind, content } = classifyRow(text, previous);
    const contentStart = end - content.length;
    const row = { text, start, end, kind, contentStart, indent, followsDirectly };
    const listNumber = LIST_NUMBER.exec(content)?.[0];
    if (listNumber && !figureStarts.has(contentStart)) {
      row.contentStart += listNumber.length;
      if (kind === 'text') row.kind = 'item';
    }
    if (isInCode || start < frontMatterEnd) row.kind = 'metadata';
    rows.push(row);
    followsDirectly = true;
  }
  return rows;
}
