import type { Row } from './rows';

/** The cells of a Markdown table row, or null for any other line. */
export function parseTableRow(text: string): string[] | null {
  if (!text.startsWith('|') || !text.endsWith('|')) return null;
  return text
    .slice(1, -1)
    .split('|')
    .map((cell) => cell.trim());
}

/** Writes a table row as a sentence, with each cell after its column name. */
export function formatTableRow(cells: readonly string[], columnNames: readonly string[]): string {
  const values = cells
    .map((cell, index) => (cell === '' ? '' : `${columnNames[index] ?? ''} ${cell}`.trim()))
    .slice(1)
    .filter(Boolean);
  return [cells[0], values.join(', ')].filter(Boolean).join(': ');
}

/** The sentence for each table row. The first row of a table is its header. */
export function readTableRows(rows: readonly Row[]): Map<Row, { text: string; isHeader: boolean }> {
  const tableRows = new Map<Row, { text: string; isHeader: boolean }>();
  let columnNames: string[] = [];
  for (const row of rows) {
    const cells = row.kind === 'table' ? parseTableRow(row.text) : null;
    if (!cells || !row.followsDirectly) columnNames = [];
    if (!cells) continue;
    const isHeader = columnNames.length === 0;
    tableRows.set(row, { text: formatTableRow(cells, columnNames), isHeader });
    if (isHeader) columnNames = cells;
  }
  return tableRows;
}
