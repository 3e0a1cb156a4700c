import type { TextSpan } from '../../text';
import type { ParsedFigure } from '../figure';
import { readCurrency, readMeasure, type Measure } from './amountSuffix';
import { shiftDecimal } from './decimal';
import { readNumber } from './number';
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
  if (minus) return minus.next;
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
  return isHyphenatedWord && Number(number.value) <= 2 ? 'lookalike' : number.doubt;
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

/** In "$5 day rate" and "EUR 5 USD 6", only a scale can follow the number. */
function readMeasureAfterPrefix(stream: TokenStream, index: number, prefix: Measure): Measure {
  const measure = readMeasure(stream, index);
  const exponent = measure.exponent + prefix.exponent;
  if (measure.kind === 'money' && stream.getToken(measure.next).type !== 'number') {
    return { ...measure, exponent };
  }
  return {
    ...prefix,
    exponent,
    next: measure.unit ? stream.skipTerm(index, 'scale') : measure.next,
  };
}

/** Reads [sign] [currency] [sign] number [scale] [currency or unit]. */
export function readAmount(stream: TokenStream, first: number): Amount | null {
  const afterSign = skipMinus(stream, first);
  const prefix = readCurrencyPrefix(stream, afterSign);
  const afterPrefix = prefix?.next ?? afterSign;
  const hasInnerSign =
    prefix !== null &&
    ['-', '−'].includes(stream.getToken(afterPrefix).text) &&
    stream.isAttached(afterPrefix + 1);
  const numberIndex = hasInnerSign ? afterPrefix + 1 : afterPrefix;
  const isInWords = stream.getToken(numberIndex).type === 'word';
  if (isInWords && (prefix || stream.getToken(first).text === '-')) return null;
  const number = readNumber(stream, numberIndex);
  if (!number) return null;

  const afterNumber = skipWholeMark(stream, number.next);
  const measure = prefix
    ? readMeasureAfterPrefix(stream, afterNumber, prefix)
    : readMeasure(stream, afterNumber);
  const { kind, unit, exponent, next } = measure;
  const isNegative = afterSign > first || hasInnerSign;
  const quantity = { isNegative, decimal: number.value, exponent, unit };
  const suffix = next > number.next ? stream.getSpan(number.next, next).text : '';
  const { text, start, end } = stream.getSpan(first, next);
  return {
    text,
    start,
    end,
    kind,
    key: formatQuantity(quantity),
    next,
    quantity,
    unit,
    numeral: stream.getSpan(numberIndex, number.next),
    doubt: getDoubt(stream, number, measure),
    otherKeys: listOtherKeys(stream, quantity, suffix),
  };
}
