import type { FigureForm, ParsedFigure } from '../figure';
import { readAmount } from './amount';
import { readNamedDate, type CalendarDate } from './calendarDate';
import { readNumericDate } from './numericDate';
import type { Match, TokenStream } from './tokenStream';

export function formatDateKey(monthAndDay: string, year = '', weekday = ''): string {
  return `date ${year}|${monthAndDay}|${weekday}`;
}

function readCalendarDate(stream: TokenStream, index: number): CalendarDate | null {
  return readNamedDate(stream, index) ?? readNumericDate(stream, index);
}

/** Finds the weekday in "14 March (Friday)" or "Friday (14 March)". */
function findAdjacentWeekday(stream: TokenStream, first: number, next: number): Match | null {
  const after = stream.matchTerm(stream.skipSymbol(next, '('), 'weekday');
  return (
    after ??
    (stream.getToken(first - 1).type === 'symbol' ? stream.matchTerm(first - 2, 'weekday') : null)
  );
}

/** A memo may drop a date's year, its weekday or both. */
function listShortForms(
  stream: TokenStream,
  date: CalendarDate,
  first: number,
  dateIndex: number,
  ownWeekday: Match | null,
): FigureForm[] {
  const { monthAndDay, year, next } = date;
  const end = stream.getToken(next - 1).end;
  const listForms = (index: number | null, weekday?: string): FigureForm[] => {
    const sliceText = (textEnd: number) =>
      index === null ? null : stream.text.slice(stream.getToken(index).start, textEnd);
    return [
      { key: formatDateKey(monthAndDay, year, weekday), text: sliceText(end) },
      { key: formatDateKey(monthAndDay, '', weekday), text: sliceText(date.endWithoutYear ?? end) },
    ];
  };

  const weekday = ownWeekday ?? findAdjacentWeekday(stream, first, next);
  return [
    ...listForms(dateIndex),
    ...(weekday ? listForms(ownWeekday && first, weekday.value) : []),
  ];
}

/** "6 and 7 October" and "from 6 to 7 October" support each of their days. "6-7 October" does not. */
function listSingleDays(date: CalendarDate, text: string): FigureForm[] {
  const [month, days = ''] = date.monthAndDay.split('-');
  if (!days.includes('..') || /\d\.? ?[-–/]/.test(text)) return [];
  return days
    .split('..')
    .flatMap((day) =>
      [date.year, ''].map((year) => ({ key: formatDateKey(`${month}-${day}`, year), text: null })),
    );
}

/** Reads a date, a month or a weekday, or a weekday with its date. */
export function readDate(stream: TokenStream, first: number): ParsedFigure | null {
  const name = stream.matchTerm(first, 'weekday');
  const weekday =
    name ?? (stream.matchTerm(first, 'month') ? null : stream.matchTerm(first, 'weekdayPrefix'));
  const dateIndex = weekday
    ? stream.skipTerm(stream.skipSymbol(weekday.next, ','), 'dateArticle')
    : first;
  const date = readCalendarDate(stream, dateIndex);
  if (weekday && (!date || date.monthAndDay.endsWith('-'))) {
    const key = formatDateKey('', '', weekday.value);
    return name && { ...stream.createFigure('date', key, first, name.next), doubt: name.doubt };
  }
  if (!date) return null;

  const key = formatDateKey(date.monthAndDay, date.year, weekday?.value);
  const figure = stream.createFigure('date', key, first, date.next);
  figure.shortForms = [
    ...listShortForms(stream, date, first, dateIndex, weekday),
    ...listSingleDays(date, figure.text),
  ];
  if (/^\d+\/\d+$/.test(figure.text)) figure.otherKeys = [figure.text];
  if (!date.doubt) return figure;

  // In "12 may leave", the number may stand alone.
  const count = readAmount(stream, first);
  if (!count || count.doubt) return { ...figure, doubt: weekday ? undefined : date.doubt };
  return { ...figure, parts: [count], shortForms: [count] };
}
