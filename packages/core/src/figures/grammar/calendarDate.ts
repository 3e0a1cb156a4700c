import { endsBareNumber } from './amountSuffix';
import { isYear, readOrdinal, readSmallInteger } from './number';
import { readNumberWords } from './numberWords';
import type { Match, TokenStream } from './tokenStream';

export interface CalendarDate {
  /** "3-14" for 14 March, "3-" for March, "10-6..7" for 6-7 October. */
  monthAndDay: string;
  year?: string;
  next: number;
  /** The character offset at which the date ends if its year is dropped. */
  endWithoutYear?: number;
  doubt?: Match['doubt'];
}

/** Reads "2027" or "'27", and "27" if `allowsTwoDigits` is set. */
export function readYear(
  stream: TokenStream,
  index: number,
  allowsTwoDigits = false,
): Match | null {
  const isElided = stream.getToken(index).text === "'" && stream.isAttached(index + 1);
  const next = isElided ? index + 2 : index + 1;
  const digits = stream.getToken(next - 1).text;
  const value = (isElided || allowsTwoDigits) && digits.length === 2 ? `20${digits}` : digits;
  return isYear(value) && endsBareNumber(stream, next) ? { value, next } : null;
}

function readDay(stream: TokenStream, index: number): Match | null {
  const day =
    readOrdinal(stream, index) ??
    readSmallInteger(stream, index, 1, 31) ??
    readNumberWords(stream, index);
  const value = Number(day?.value);
  return day?.doubt !== 'article' && Number.isInteger(value) && value >= 1 && value <= 31
    ? day
    : null;
}

/** Reads one day, or two as in "6-7", "6/7", "6 to 7" and "6 and 7". */
function readDays(stream: TokenStream, index: number): Match[] {
  const day = readDay(stream, index);
  if (!day) return [];
  const isSymbol = ['-', '/'].includes(stream.getToken(day.next).text);
  const word = stream.matchTerm(day.next, 'rangeTo') ?? stream.matchTerm(day.next, 'conjunction');
  const lastDay = (isSymbol || word) && readDay(stream, word?.next ?? day.next + 1);
  return lastDay && Number(lastDay.value) > Number(day.value) ? [day, lastDay] : [day];
}

function buildDate(stream: TokenStream, month: Match, days: Match[], next: number): CalendarDate {
  const monthAndDay = `${month.value}-${days.map((day) => day.value).join('..')}`;
  const separator = next > month.next ? ',' : '-';
  const yearIndex = stream.isAttached(next, separator) ? next + 1 : stream.skipTerm(next, 'linker');
  const isHyphenated =
    separator === '-' && yearIndex > next && stream.getToken(next - 1).gap === 'hyphen';
  const year = readYear(stream, yearIndex, isHyphenated);
  if (!year) return { monthAndDay, next };
  return {
    monthAndDay,
    year: year.value,
    next: year.next,
    endWithoutYear: stream.getToken(next - 1).end,
  };
}

function readDayFirstDate(stream: TokenStream, first: number): CalendarDate | null {
  const days = readDays(stream, first);
  const lastDay = days.at(-1);
  if (!lastDay) return null;
  const monthIndex = stream.skipTerm(lastDay.next, 'linker');
  const month = stream.matchTerm(monthIndex, 'month');
  if (!month) return null;

  const date = buildDate(stream, month, days, month.next);
  if (date.year || stream.getToken(month.next).type !== 'word') return date;
  // "Headcount is 12. April was strong" and "two may leave" hold no date.
  const followsFullStop =
    !stream.vocabulary.lexicon.hasDotOrdinals && stream.getToken(monthIndex - 1).text === '.';
  if (stream.isCapitalized(monthIndex)) return followsFullStop ? null : date;
  return monthIndex === lastDay.next ? { ...date, doubt: month.doubt } : date;
}

/** Reads the day of "March 14". "March 14%" and "in March 14 people left" have none. */
function readDaysAfterMonth(stream: TokenStream, monthIndex: number, month: Match): Match[] {
  const article = stream.matchTerm(month.next, 'ordinalArticle');
  const dayIndex = article && readOrdinal(stream, article.next) ? article.next : month.next;
  const expectsDay =
    stream.vocabulary.lexicon.allowsMonthFirst &&
    stream.getToken(dayIndex).type === 'number' &&
    !stream.matchTerm(monthIndex - 1, 'wholeMonthLeader');
  const isDay = ({ next }: Match, allowsNextWord: boolean) =>
    (allowsNextWord || stream.getToken(next).type !== 'word') &&
    !(stream.isAttached(next, ':') && stream.isAttached(next + 1)) &&
    stream.getToken(next).text !== '000' &&
    endsBareNumber(stream, next);

  const [day, lastDay] = readDays(stream, dayIndex);
  if (!day || !isDay(day, expectsDay)) return [];
  return lastDay && isDay(lastDay, expectsDay && stream.isAttached(day.next))
    ? [day, lastDay]
    : [day];
}

function readMonthFirstDate(stream: TokenStream, first: number): CalendarDate | null {
  const month = stream.matchTerm(first, 'month');
  if (!month) return null;
  const { allowsMonthFirst } = stream.vocabulary.lexicon;
  const days = readDaysAfterMonth(stream, first, month);
  const date = buildDate(stream, month, days, days.at(-1)?.next ?? month.next);
  // French "sept" and Portuguese "dez" are numbers unless a year follows.
  if (!date.year && stream.matchTerm(first, 'cardinal')?.isNative) return null;
  if (date.next > month.next) return date;

  const isProperNoun =
    allowsMonthFirst && stream.isCapitalized(first) && !month.isAbbreviation && month.isNative;
  const followsLeader =
    stream.matchTerm(first - 1, 'monthLeader') &&
    (allowsMonthFirst || !stream.isCapitalized(first));
  return isProperNoun || followsLeader ? date : { ...date, doubt: month.doubt };
}

/** Reads a date with a named month: "14 March 2027", "Dec 15", "3 de agosto" or "April". */
export function readNamedDate(stream: TokenStream, first: number): CalendarDate | null {
  return readDayFirstDate(stream, first) ?? readMonthFirstDate(stream, first);
}
