import { countWords } from '../text';
import { collapseSpaces } from '../text/foldText';
import { removeInlineMarkup } from './markup';
import type { Row } from './rows';

export interface RowContext {
  heading: string | null;
  isHeading: boolean;
}

const MAX_LABEL_LENGTH = 120;
const MAX_LABEL_WORD_COUNT = 4;
const MAX_COLON_LABEL_WORD_COUNT = 8;

/** Whether `row` is nested under `parent`: indented further, or a list item after plain text. */
function isNested(row: Row, parent: Row): boolean {
  return row.indent > parent.indent || (row.kind === 'item' && parent.kind === 'text');
}

/** Whether a plain row or list item names the rows after it, as in "Risks:". */
function isLabel(row: Row, content: string, next: Row | undefined): boolean {
  if (!next || content.length > MAX_LABEL_LENGTH) return false;
  if (row.kind !== 'text' && row.kind !== 'item') return false;
  if (content.endsWith(':')) return countWords(content) <= MAX_COLON_LABEL_WORD_COUNT;
  return (
    isNested(next, row) && countWords(content) <= MAX_LABEL_WORD_COUNT && !/[.?]$/.test(content)
  );
}

function isUnderLabel(row: Row, label: Row, previous: Row | undefined): boolean {
  const continuesParagraph = row.followsDirectly && previous?.kind === 'text';
  return isNested(row, label) || (label.kind === 'text' && continuesParagraph);
}

function formatHeading(content: string): string {
  return collapseSpaces(content).replace(/ ?:$/, '');
}

/** The nearest heading or label above each row, parallel to `rows`. */
export function findRowContexts(
  notes: string,
  rows: readonly Row[],
  turnRows: ReadonlySet<Row>,
): RowContext[] {
  let sectionHeading: string | null = null;
  let labels: { row: Row; name: string }[] = [];
  return rows.map((row, index) => {
    const content = removeInlineMarkup(notes.slice(row.contentStart, row.end));
    if (row.kind === 'heading') {
      sectionHeading = formatHeading(content);
      labels = [];
      return { heading: null, isHeading: true };
    }
    labels = labels.filter((label) => isUnderLabel(row, label.row, rows[index - 1]));
    const heading = labels.at(-1)?.name ?? sectionHeading;
    const isHeading = !turnRows.has(row) && isLabel(row, content, rows[index + 1]);
    if (isHeading && row.kind === 'text' && row.indent === 0) {
      labels = [{ row, name: formatHeading(content) }];
      return { heading: sectionHeading, isHeading };
    }
    if (isHeading) labels.push({ row, name: formatHeading(content) });
    return { heading, isHeading };
  });
}
