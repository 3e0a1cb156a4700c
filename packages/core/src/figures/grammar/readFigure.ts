import type { ParsedFigure } from '../figure';
import { readAccountingAmount } from './accountingAmount';
import { readAmount, type Amount } from './amount';
import { formatDateKey, readDate } from './date';
import { formatIdentifierKey, readDigitChain, readIdentifier } from './identifier';
import { readOrdinal, readSmallInteger } from './number';
import { splitCompound } from './numberWords';
import { readPeriod } from './period';
import { readRange, readRatio } from './range';
import { formatTimeKey, readTime } from './time';
import type { TokenStream } from './tokenStream';

const LINE_MARKS = new Set('#*->•');
const MAX_LINE_MARK_COUNT = 8;

function beginsLine(stream: TokenStream, index: number): boolean {
  for (let first = index; first > index - MAX_LINE_MARK_COUNT; first -= 1) {
    if (stream.getToken(first).gap === 'lineBreak') return true;
    if (!LINE_MARKS.has(stream.getToken(first - 1).text)) break;
  }
  return false;
}

function readListNumber(stream: TokenStream, first: number): ParsedFigure | null {
  const hasMark = stream.isAttached(first + 1, '.') || stream.isAttached(first + 1, ')');
  if (!hasMark) return null;
  const hasItem = ['space', 'wideSpace'].includes(stream.getToken(first + 2).gap);
  const number = hasItem && beginsLine(stream, first) && readSmallInteger(stream, first, 0, 99);
  if (!number) return null;
  return {
    ...stream.createFigure('quantity', number.value, first, number.next),
    doubt: 'listNumber',
  };
}

function readOrdinalFigure(stream: TokenStream, first: number): ParsedFigure | null {
  const ordinal = readOrdinal(stream, first);
  // "2." is read as a number, because in lower-case notes its dot may end a sentence.
  if (!ordinal || stream.getToken(ordinal.next - 1).text === '.') return null;
  return {
    ...stream.createFigure('ordinal', `ordinal ${ordinal.value}`, first, ordinal.next),
    doubt: ordinal.doubt,
  };
}

/** Reads "a third" or "half", but not in "a third option" or "half a million". */
function readFraction(stream: TokenStream, first: number): ParsedFigure | null {
  const fraction = stream.matchTerm(first, 'fraction');
  if (!fraction || (readAmount(stream, first)?.next ?? first) > fraction.next) return null;
  const { value, next, doubt } = fraction;
  const precedesNoun =
    stream.getToken(next).type === 'word' && !stream.matchTerm(next, 'ratioConnector');
  return {
    ...stream.createFigure('fraction', value, first, next),
    otherKeys: value === '1/2' ? ['50 %'] : [],
    doubt: precedesNoun ? doubt : undefined,
  };
}

function readMagnitude(stream: TokenStream, first: number): ParsedFigure | null {
  const magnitude = stream.matchTerm(first, 'magnitude');
  if (!magnitude) return null;
  const { value, next, doubt } = magnitude;
  return { ...stream.createFigure('magnitude', `magnitude ${value}`, first, next), doubt };
}

/** Lists what else an amount can be: "19.30" a time, "2." an ordinal, "SOC 2" the name "SOC2". */
function listOtherReadings(stream: TokenStream, first: number, amount: Amount): string[] {
  const { text, next } = amount;
  if (
    amount.unit === 'hour' &&
    stream.matchTerm(next - 1, 'clockSuffix') &&
    !amount.quantity.isNegative
  ) {
    return [formatTimeKey(Number(amount.quantity.decimal))];
  }
  if (next > first + 1 || stream.getToken(first).type !== 'number') return [];

  const keys: string[] = [];
  const [previous, following] = [stream.getToken(first - 1), stream.getToken(next)];
  if (previous.type === 'word') keys.push(formatIdentifierKey(previous.text + text));
  if (following.type === 'word') keys.push(formatIdentifierKey(text + following.text));
  if (stream.matchTerm(next, 'pointWord')) keys.push(`${amount.key} pp`);
  if (readOrdinal(stream, first)) keys.push(`ordinal ${text}`);
  const dotted = stream.vocabulary.lexicon.decimalMark === ',' && /^(\d\d?)\.(\d\d)$/.exec(text);
  if (dotted) {
    keys.push(
      formatTimeKey(Number(dotted[1]), dotted[2]),
      formatDateKey(`${Number(dotted[2])}-${Number(dotted[1])}`),
    );
  }
  return keys;
}

function readAmounts(stream: TokenStream, first: number): ParsedFigure | null {
  const amountIndex = stream.skipTerm(first, 'rangeBetween');
  const amount = readAmount(stream, amountIndex);
  if (!amount) return null;
  const range = readRange(stream, first, amount, amountIndex);
  if (range || amountIndex > first) return range;
  amount.otherKeys?.push(...listOtherReadings(stream, first, amount));
  return readRatio(stream, first, amount) ?? amount;
}

/** The grammar, most specific reader first. `readIdentifier` takes every digit that is left. */
const READERS = [
  readDate,
  readPeriod,
  readTime,
  readListNumber,
  readDigitChain,
  readAccountingAmount,
  readFraction,
  readMagnitude,
  readAmounts,
  readOrdinalFigure,
  readIdentifier,
];

/** Whether the token is a free-standing word that the grammar does not know, as most tokens are. */
export function isOrdinaryWord(stream: TokenStream, index: number): boolean {
  const token = stream.tokens[index];
  return (
    token?.type === 'word' &&
    !stream.termsByToken[index] &&
    stream.tokens[index + 1]?.gap !== 'none' &&
    !splitCompound(stream, token.text)
  );
}

/** Reads the figure that begins at token `first`. A figure never ends inside a word. */
export function readFigure(stream: TokenStream, first: number): ParsedFigure | null {
  if (isOrdinaryWord(stream, first)) return null;
  for (const reader of READERS) {
    const figure = reader(stream, first);
    if (
      figure &&
      (!stream.continuesWord(figure.next) || stream.matchTerm(figure.next, 'countSuffix'))
    ) {
      return figure;
    }
  }
  return null;
}
