import { endsBareNumber } from './amountSuffix';
import { readYear, type CalendarDate } from './calendarDate';
import type { TokenStream } from './tokenStream';

const MAX_CHAIN_LENGTH = 3;
const YEAR_FIRST = /^((?:19|20)\d\d)([-/.])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)(?:[-/.]((?:19|20)?\d\d))?$/;

/** Returns the index after numbers joined by one of `separators`, as in "6/4-25". */
export function skipDigitChain(
  stream: TokenStream,
  first: number,
  separators: string,
  maxLength = Infinity,
): number {
  let next = first + 1;
  for (let length = 1; length < maxLength; length += 1) {
    const isJoined =
      stream.isAttached(next) &&
      separators.includes(stream.getToken(next).text) &&
      stream.isAttached(next + 1) &&
      stream.getToken(next + 1).type === 'number';
    if (!isJoined) break;
    next += 2;
  }
  return next;
}

function formatMonthAndDay(month: number, day: number): string | null {
  return month >= 1 && month <= 12 && day >= 1 && day <= 31 ? `${month}-${day}` : null;
}

/** English "01/02" has two readings, so it equals only the same numbers in the same order. */
function resolveOrder(left: number, right: number, allowsMonthFirst: boolean): string | null {
  const dayFirst = formatMonthAndDay(right, left);
  const monthFirst = allowsMonthFirst ? formatMonthAndDay(left, right) : null;
  if (dayFirst && monthFirst && left !== right) return `${left}/${right}`;
  return dayFirst ?? monthFirst;
}

/** Reads "2026-11-03", "31.12.2018", "19/02/25", "6/4 2025", "30/6" or "31.12.". */
export function readNumericDate(stream: TokenStream, first: number): CalendarDate | null {
  const { type, text, start } = stream.getToken(first);
  if (type !== 'number') return null;
  const { allowsMonthFirst, hasDotOrdinals } = stream.vocabulary.lexicon;
  const chainSeparator = stream.isAttached(first + 1, '-') ? '-' : '/';
  const next = text.includes('.')
    ? first + 1
    : skipDigitChain(stream, first, chainSeparator, MAX_CHAIN_LENGTH);
  if (next === first + 1 && !text.includes('.')) return null;
  const digits = stream.getSpan(first, next).text.replace(/[‐‑]/g, '-');

  const [, isoYear, , isoMonth, isoDay] = YEAR_FIRST.exec(digits) ?? [];
  const isoMonthAndDay = isoYear && formatMonthAndDay(Number(isoMonth), Number(isoDay));
  if (isoMonthAndDay) return { monthAndDay: isoMonthAndDay, year: isoYear, next };

  const [, left = '', separator, right = '', year] = YEAR_LAST.exec(digits) ?? [];
  const isDotted = separator === '.';
  const monthAndDay =
    separator && resolveOrder(Number(left), Number(right), allowsMonthFirst && !isDotted);
  if (!monthAndDay) return null;
  const endWithoutYear = start + left.length + right.length + (isDotted ? 2 : 1);
  if (year) return { monthAndDay, year: year.padStart(4, '20'), next, endWithoutYear };

  if (isDotted) {
    const hasFinalDot =
      stream.isAttached(next, '.') &&
      stream.getToken(next + 1).type !== 'none' &&
      !stream.isCapitalized(next + 1);
    return hasDotOrdinals && hasFinalDot ? { monthAndDay, next: next + 1 } : null;
  }
  if (separator !== '/' || !endsBareNumber(stream, next)) return null;
  const spacedYear = readYear(stream, next);
  return { monthAndDay, year: spacedYear?.value, next: spacedYear?.next ?? next, endWithoutYear };
}
