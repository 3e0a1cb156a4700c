/** Parsers for the compact word lists and tables that `FigureLexicon` describes. */

export interface WordEntry {
  spelling: string;
  value: string;
}

export function parseWordList(list: string | undefined, separator = ' '): string[] {
  return list ? list.split(separator).map((spelling) => spelling.replaceAll('_', ' ')) : [];
}

export function parseWordTable(table: string): WordEntry[] {
  let value = '';
  return table.split(' ').flatMap((entry) => {
    const valueEnd = entry.indexOf('=');
    value = valueEnd === -1 ? String(Number(value) + 1) : entry.slice(0, valueEnd);
    return parseWordList(entry.slice(valueEnd + 1), '|').map((spelling) => ({ spelling, value }));
  });
}
