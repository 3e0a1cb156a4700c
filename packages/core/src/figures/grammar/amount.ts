import type { TextSpan } from '../../text';
import type { ParsedFigure } from '../figure';
import { readCurrency, readMeasure, type Measure } from './amountSuffix';
import { shiftDecimal } from './decimal';
import { isYear, readNumber } from './number';
import type { Match, TokenStream } from './tokenStream';

export interface Quantity {
  isNegative: boolean;
  /** The unsigned number before scaling, as a decimal string. */
  decimal: string;
  exponent: number;
  unit: string;
}

export interface Amount extends ParsedFigure {
  numeral: TextSpan;
  quantity: Quantity;
}

const SIGN_LEADERS = new Set('([:=*_~≈|,;"“/<>');

export function formatQuantity({ isNegative, decimal, exponent, unit }: Quantity): string {
  return `${isNegative ? '-' : ''}${shiftDecimal(decimal, exponent)}${unit && ` ${unit}`}`;
}

/** A hyphen is a sign only when it touches what follows and not a word or number before it. */
function skipMinus(stream: TokenStream, index: number): number {
  const previous = stream.getToken(index - 1);
  const { text, gap } = stream.getToken(index);
  const minus = stream.matchTerm(index, 'minus');
  const isSubtraction = previous.type === 'number' && gap !== 'lineBreak' && !isYear(previous.text);
  if (minus) return isSubtraction && !stream.isAttached(minus.next) ? index : minus.next;
  const isSign =
    text === '-' &&
    stream.isAttached(index + 1) &&
    (gap !== 'none' || SIGN_LEADERS.has(previous.text));
  return isSign ? index + 1 : index;
}

function readCurrencyPrefix(stream: TokenStream, index: number): Measure | null {
  const currency = readCurrency(stream, index);
  if (!currency) return null;
  const { type, text } = stream.getToken(index);
  // A code in lower case can be a word: "nok" is Norwegian for "enough".
  const isLowerCaseCode = text === 'nok' && !stream.isCapitalized(index);
  if (type === 'word' && (text.length > 4 || isLowerCaseCode)) return null;
  const symbol = type === 'word' && readCurrency(stream, currency.next);
  return symbol ? { ...currency, next: symbol.next } : currency;
}

/** Skips the ",-" that marks a whole amount of money. */
function skipWholeMark(stream: TokenStream, index: number): number {
  const hasMark =
    stream.isAttached(index + 1, '-') &&
    [',', '.', ':'].includes(stream.getToken(index).text) &&
    !(stream.isAttached(index + 2) && stream.getToken(index + 2).type === 'number');
  return hasMark ? index + 2 : index;
}

/** "One million" and "one week" are figures. "One day", "un an" and "two-factor" may not be. */
function getDoubt(stream: TokenStream, number: Match, measure: Measure): Match['doubt'] {
  // "A B grade" and "a % of sales" count nothing.
  if (stream.getToken(number.next).text.length === 1) return number.doubt;
  if (measure.exponent > 0 || measure.kind === 'percent') return undefined;
  if (number.doubt === 'article') return 'article';
  if (measure.unit) return measure.unit === 'day' ? number.doubt : undefined;
  const isHyphenatedWord =
    stream.getToken(number.next).gap === 'hyphen' &&
    stream.getToken(number.next - 1).type === 'word';
  return isHyphenatedWord ? 'lookalike' : number.doubt;
}

function listOtherKeys(stream: TokenStream, quantity: Quantity, suffix: string): string[] {
  const { localCurrency } = stream.vocabulary.lexicon;
  if (quantity.unit) return [];
  if (suffix === 'm') {
    return ['minute', 'm'].map((unit) => formatQuantity({ ...quantity, exponent: 0, unit }));
  }
  const hasWholeMark = suffix.endsWith('-') && localCurrency;
  return hasWholeMark ? [formatQuantity({ ...quantity, unit: localCurrency })] : [];
}

/** Reads [sign] [currency] [sign] number [scale] [currency or unit], and "$(0.8)M" or "(3)%". */
export function readAmount(stream: TokenStream, first: number): Amount | null {
  const afterSign = skipMinus(stream, first);
  const prefix = readCurrencyPrefix(stream, afterSign);
  const afterPrefix = prefix?.next ?? afterSign;
  const opener = stream.isAttached(afterPrefix + 1) ? stream.getToken(afterPrefix).text : '';
  const hasOpener = opener === '(' || (prefix !== null && (opener === '-' || opener === '−'));
  const numberIndex = hasOpener ? afterPrefix + 1 : afterPrefix;
  const isInWords = stream.getToken(numberIndex).type === 'word';
  if (isInWords && (prefix || hasOpener || stream.getToken(first).text === '-')) return null;
  const number = readNumber(stream, numberIndex);
  if (!number) return null;

  const afterNumber =
    opener === '(' ? stream.skipSymbol(number.next, ')') : skipWholeMark(stream, number.next);
  const measure = readMeasure(stream, afterNumber);
  // In "$5 day rate" and "EUR 5 USD 6", what follows the number is not its unit.
  const isForeignUnit =
    prefix &&
    measure.unit &&
    (measure.kind !== 'money' || stream.getToken(measure.next).type === 'number');
  let next = isForeignUnit ? stream.skipTerm(afterNumber, 'scale') : measure.next;
  if (opener === '(') {
    const isClosed = afterNumber > number.next;
    if (!isClosed && stream.isAttached(next, ')') && stream.isAttached(afterPrefix) && prefix)
      next += 1;
    else if (!isClosed || !(prefix || (next > afterNumber && stream.isAttached(afterNumber))))
      return null;
  }

  const quantity = {
    isNegative: afterSign > first || hasOpener,
    decimal: number.value,
    exponent: measure.exponent + (prefix?.exponent ?? 0),
    unit: prefix && (isForeignUnit || !measure.unit) ? prefix.unit : measure.unit,
  };
  const kind = prefix ? 'money' : measure.kind;
  const suffix = next > number.next ? stream.getSpan(number.next, next).text : '';
  return Object.assign(stream.createFigure(kind, formatQuantity(quantity), first, next), {
    quantity,
    unit: quantity.unit,
    numeral: stream.getSpan(numberIndex, number.next),
    doubt: getDoubt(stream, number, measure),
    otherKeys: listOtherKeys(stream, quantity, suffix),
  });
}

/** Reads "EBITDA (0.8M)" as negative. After other words, parentheses only enclose an aside. */
export function readAccountingAmount(stream: TokenStream, first: number): ParsedFigure | null {
  if (stream.getToken(first).text !== '(') return null;
  const leader =
    stream.matchTerm(first - 1, 'accountingLeader') ?? stream.matchTerm(first - 1, 'reportingWord');
  const amount = leader && readAmount(stream, first + 1);
  if (!amount || !stream.isAttached(amount.next, ')')) return null;
  if (
    amount.quantity.isNegative ||
    amount.kind === 'duration' ||
    amount.doubt ||
    isYear(amount.text)
  )
    return null;
  const key = formatQuantity({ ...amount.quantity, isNegative: true });
  return {
    ...stream.createFigure(amount.kind, key, first, amount.next + 1),
    unit: amount.unit,
    parts: [amount],
  };
}
