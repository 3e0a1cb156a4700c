import type { ParsedFigure } from '../figure';
import { formatQuantity, readAmount, type Amount } from './amount';
import { isYear } from './number';
import type { TokenStream } from './tokenStream';

/** Beyond this factor, "Room 3 - 500 kr" is two unrelated numbers. */
const MAX_END_FACTOR = 10;

type Connector = 'hyphen' | 'dash' | 'between' | 'to' | 'change';

function readConnector(
  stream: TokenStream,
  index: number,
  lowIndex: number,
  isBetween: boolean,
): { type: Connector; next: number } | null {
  const arrow = stream.matchTerm(index, 'arrow');
  if (arrow) return { type: 'change', next: arrow.next };
  if (['-', '−'].includes(stream.getToken(index).text)) {
    const { gap } = stream.getToken(index);
    if (gap === 'none') return { type: 'hyphen', next: index + 1 };
    return gap === 'lineBreak' || stream.isAttached(index + 1)
      ? null
      : { type: 'dash', next: index + 1 };
  }
  const word =
    stream.matchTerm(index, 'rangeTo') ?? (isBetween && stream.matchTerm(index, 'conjunction'));
  if (!word) return null;
  if (isBetween) return { type: 'between', next: word.next };
  return { type: stream.matchTerm(lowIndex - 1, 'rangeFrom') ? 'change' : 'to', next: word.next };
}

function haveSimilarSize(left: number, right: number): boolean {
  return left === 0 || Math.max(left / right, right / left) <= MAX_END_FACTOR;
}

function canFormRange(low: Amount, high: Amount): boolean {
  if (low.doubt === 'article' || high.doubt === 'article') return false;
  if (low.unit && high.unit && low.unit !== high.unit) return false;
  if (isYear(low.text) !== isYear(high.text)) return false;
  if (low.numeral.end === low.end) return true;
  // "4.2M - 3%" and "5% to 40 customers" are two figures each.
  return high.numeral.text !== high.text && (high.kind === 'money' || high.kind === low.kind);
}

/** Gives `end` the scale and unit that it shares with `otherEnd`, as in "$4-5M". */
function completeEnd(end: Amount, otherEnd: Amount, sharesScale: boolean): Amount {
  const quantity = {
    ...end.quantity,
    unit: end.quantity.unit || otherEnd.quantity.unit,
    exponent: sharesScale ? otherEnd.quantity.exponent : end.quantity.exponent,
  };
  const key = formatQuantity(quantity);
  if (key === end.key) return { ...end, doubt: undefined };
  const kind = end.quantity.unit ? end.kind : otherEnd.kind;
  return { ...end, kind, key, quantity, unit: quantity.unit, otherKeys: [], doubt: undefined };
}

/**
 * Reads two connected amounts. An interval ("5-7%") is one figure, so neither end stands alone.
 * A change ("from 5 to 7%") supports each of its ends.
 */
export function readRange(
  stream: TokenStream,
  first: number,
  low: Amount,
  lowIndex: number,
): ParsedFigure | null {
  const connector = readConnector(stream, low.next, lowIndex, lowIndex > first);
  const high = connector && readAmount(stream, connector.next);
  if (!high || stream.continuesWord(high.next) || stream.matchTerm(high.next, 'month')) return null;
  if (!canFormRange(low, high)) return null;

  const isLowOpen = low.numeral.end === low.end;
  const isSimilar = haveSimilarSize(Number(low.quantity.decimal), Number(high.quantity.decimal));
  const isLoose = connector.type === 'dash' || connector.type === 'to';
  if (isLoose && isLowOpen && !isSimilar) return null;

  const lowEnd = completeEnd(low, high, isLowOpen && isSimilar && low.quantity.exponent === 0);
  const highEnd = completeEnd(high, low, isLowOpen && high.quantity.exponent === 0);
  const isAscending = parseFloat(lowEnd.key) < parseFloat(highEnd.key);
  const hasCompleteEnds = lowEnd.key === low.key && low.numeral.text !== low.text;
  const isInterval =
    connector.type !== 'change' && isAscending && !(connector.type === 'to' && hasCompleteEnds);
  const isSymbol = connector.type === 'hyphen' || connector.type === 'dash';

  const range = stream.createFigure(
    highEnd.kind,
    `${lowEnd.key}..${highEnd.key}`,
    first,
    high.next,
  );
  range.unit = highEnd.unit;
  if (connector.type === 'change') range.reversedKey = `${highEnd.key}..${lowEnd.key}`;
  if (!isInterval || !isSymbol) range.parts = [lowEnd, highEnd];
  if (!isInterval) {
    range.shortForms = [
      { key: lowEnd.key, text: lowEnd.key === low.key ? low.text : null },
      { key: highEnd.key, text: highEnd.key === high.key ? high.text : null },
    ];
  }
  return range;
}

/** Reads "3 out of 5", which has the same value as "3/5". */
export function readRatio(stream: TokenStream, first: number, part: Amount): ParsedFigure | null {
  const connector = stream.matchTerm(part.next, 'ratioConnector');
  const whole = connector && !part.doubt && readAmount(stream, connector.next);
  if (!whole || whole.doubt || stream.continuesWord(whole.next)) return null;
  const parts = [part, whole];
  if (parts.some(({ numeral, text }) => numeral.text !== text || isYear(text))) return null;
  const ratio = stream.createFigure('quantity', `${part.key}/${whole.key}`, first, whole.next);
  return { ...ratio, parts, shortForms: parts };
}
