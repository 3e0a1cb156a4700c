import type { Language } from '../records';
import { collapseSpaces } from '../text/foldText';
import { isFullStop } from '../text/splitSentences';
import type { Row } from './rows';
import { isInsideSpan, type Range } from './spans';
import { endsWithLinkWord } from './words';

const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 130;
/** Proportional fonts wrap at varying character counts. */
const FULL_WIDTH_RATIO = 0.85;
const WIDTH_PERCENTILE = 0.85;
const MIN_UNFINISHED_RATIO = 0.2;
/** A comma, or an unclosed Markdown link. */
const OPEN_END = /(?:,|\[[^\]]*)$/;
const SENTENCE_END = /[.!?:;>]["'”»)*]*$/;
const LEADING_LABEL = /^[\p{L}\p{M} ]{1,25}:\s/u;

function measureWidth(text: string): number {
  return collapseSpaces(text).length;
}

/** The dot of "kr." before an amount on the next row is not a full stop. */
function endsSentence(row: Row, next: Row): boolean {
  if (!SENTENCE_END.test(row.text.slice(-4))) return false;
  const canBeAbbreviation = row.text.endsWith('.') && /^\d/.test(next.text);
  return !canBeAbbreviation || isFullStop(`${row.text} ${next.text}`, row.text.length - 1);
}

function canContinue(row: Row, next: Row): boolean {
  const isProse = row.kind === 'text' || row.kind === 'item';
  return (
    isProse &&
    next.kind === 'text' &&
    next.followsDirectly &&
    !endsSentence(row, next) &&
    !LEADING_LABEL.test(next.text)
  );
}

/**
 * The rows that continue the previous row's sentence. Rough notes also lack full stops, so a full
 * row counts as wrapped only when many full rows end in a link word or a comma.
 */
function findContinuations(rows: readonly Row[], languages: readonly Language[]): Set<Row> {
  const breaks = rows.flatMap((row, index) => {
    const next = rows[index + 1];
    if (!next || !canContinue(row, next)) return [];
    const width = measureWidth(row.text);
    if (width < MIN_WRAP_WIDTH || width > MAX_WRAP_WIDTH) return [];
    const isUnfinished = OPEN_END.test(row.text) || endsWithLinkWord(row.text, languages);
    return { next, width, isUnfinished };
  });
  const widths = breaks.map(({ width }) => width).sort((left, right) => left - right);
  const fullWidth = (widths[Math.floor(widths.length * WIDTH_PERCENTILE)] ?? 0) * FULL_WIDTH_RATIO;
  const fullBreaks = breaks.filter(
    ({ next, width }) => width + measureWidth(next.text.split(/\s/, 1)[0] ?? '') >= fullWidth,
  );
  const unfinishedBreaks = fullBreaks.filter(({ isUnfinished }) => isUnfinished);
  const isHardWrapped =
    unfinishedBreaks.length >= Math.max(2, fullBreaks.length * MIN_UNFINISHED_RATIO);
  return new Set((isHardWrapped ? fullBreaks : unfinishedBreaks).map(({ next }) => next));
}

/** Joins hard-wrapped rows. The text of a joined row keeps its line breaks. */
export function joinWrappedRows(
  notes: string,
  rows: readonly Row[],
  languages: readonly Language[],
  figures: readonly Range[],
): Row[] {
  const continuations = findContinuations(rows, languages);
  const joinedRows: Row[] = [];
  for (const row of rows) {
    const previous = joinedRows.at(-1);
    if (previous && (continuations.has(row) || isInsideSpan(figures, row.start))) {
      previous.end = row.end;
      previous.text = notes.slice(previous.start, row.end);
    } else {
      joinedRows.push({ ...row });
    }
  }
  return joinedRows;
}
