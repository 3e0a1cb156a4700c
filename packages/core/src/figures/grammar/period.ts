import type { ParsedFigure } from '../figure';
import { endsBareNumber } from './amountSuffix';
import { readYear } from './calendarDate';
import { isYear, readOrdinal, readSmallInteger } from './number';
import type { Match, TokenStream } from './tokenStream';

const PERIOD_COUNTS: Record<string, number> = { Q: 4, H: 2, W: 53 };

function createPeriod(
  stream: TokenStream,
  value: string,
  first: number,
  next: number,
): ParsedFigure {
  return stream.createFigure('period', `period ${value}`, first, next);
}

function getFullYear(stream: TokenStream, index: number): string {
  return stream.getToken(index).text.replace(/^\d\d$/, '20$&');
}

/** Reads "2027" or "27", and "2026/27" or "2026-2027" as "2026/2027". */
function readYears(stream: TokenStream, index: number): Match | null {
  const year = getFullYear(stream, index);
  if (!isYear(year)) return null;
  const followingYear = String(Number(year) + 1);
  const isJoined = stream.isAttached(index + 1, '/') || stream.isAttached(index + 1, '-');
  const years =
    isJoined && getFullYear(stream, index + 2) === followingYear
      ? { value: `${year}/${followingYear}`, next: index + 3 }
      : { value: year, next: index + 1 };
  return endsBareNumber(stream, years.next) ? years : null;
}

function readFiscalYear(stream: TokenStream, index: number): Match | null {
  const name = stream.matchTerm(index, 'period');
  const years = name?.value === 'FY' && readYears(stream, stream.skipSymbol(name.next, "'"));
  return years ? { value: `FY${years.value}`, next: years.next } : null;
}

/** Reads "Q3", "KW 24" or "uke 43". */
function readNameFirstPeriod(stream: TokenStream, first: number): Match | null {
  const name = stream.matchTerm(first, 'period');
  const number = name && readSmallInteger(stream, name.next, 1, PERIOD_COUNTS[name.value] ?? 0);
  if (!number) return null;
  const isSeparateNumber =
    !stream.isAttached(name.next) &&
    (stream.getSpan(first, name.next).text.length === 1 ||
      stream.matchTerm(first - 1, 'periodBlocker') ||
      !endsBareNumber(stream, number.next));
  return isSeparateNumber ? null : { value: name.value + number.value, next: number.next };
}

/** Reads "3Q", "third quarter" or "1. Halbjahr". */
function readNumberFirstPeriod(stream: TokenStream, first: number): Match | null {
  const ordinal = readOrdinal(stream, first);
  const number = ordinal ?? readSmallInteger(stream, first, 1, 4);
  const name = number && stream.matchTerm(number.next, 'period');
  if (!name || name.value === 'W' || Number(number.value) > (PERIOD_COUNTS[name.value] ?? 0)) {
    return null;
  }
  const isLetter = stream.getToken(number.next).text.length === 1;
  const isValid = ordinal
    ? !isLetter
    : isLetter && stream.isAttached(number.next) && stream.isCapitalized(number.next);
  // "The first half" can be half of anything.
  return isValid ? { value: name.value + number.value, next: name.next, doubt: name.doubt } : null;
}

function readPeriodYear(stream: TokenStream, index: number): Match | null {
  const hasSeparator = stream.isAttached(index, '/') || stream.isAttached(index, '-');
  const yearIndex = hasSeparator ? index + 1 : stream.skipTerm(index, 'linker');
  const allowsTwoDigits =
    stream.isAttached(yearIndex) || stream.getToken(yearIndex).text.length === 4;
  return (
    readFiscalYear(stream, yearIndex) ??
    (allowsTwoDigits ? readYears(stream, yearIndex) : null) ??
    readYear(stream, yearIndex)
  );
}

/** Reads a quarter, half year or week with its optional year, a fiscal year, or "2026/27". */
export function readPeriod(stream: TokenStream, first: number): ParsedFigure | null {
  const fiscalYear = readFiscalYear(stream, first);
  const years = isYear(stream.getToken(first).text) ? readYears(stream, first) : null;
  const leadingYear = fiscalYear ?? years;
  const periodIndex = leadingYear?.next ?? first;
  const period =
    readNameFirstPeriod(stream, periodIndex) ?? readNumberFirstPeriod(stream, periodIndex);

  if (!period) {
    if (years?.value.includes('/')) return createPeriod(stream, years.value, first, years.next);
    return fiscalYear && createPeriod(stream, fiscalYear.value, first, fiscalYear.next);
  }
  const trailingYear = readPeriodYear(stream, period.next);
  if (leadingYear && trailingYear) {
    return fiscalYear && createPeriod(stream, fiscalYear.value, first, fiscalYear.next);
  }
  const year = leadingYear ?? trailingYear;
  const withoutYear = createPeriod(stream, period.value, periodIndex, period.next);
  if (!year) return { ...withoutYear, unit: period.value.charAt(0), doubt: period.doubt };
  return {
    ...createPeriod(stream, `${period.value} ${year.value}`, first, (trailingYear ?? period).next),
    shortForms: [withoutYear],
  };
}
