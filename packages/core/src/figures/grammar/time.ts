import type { ParsedFigure } from '../figure';
import { endsBareNumber } from './amountSuffix';
import { readSmallInteger } from './number';
import { readNumberWords } from './numberWords';
import { skipDigitChain } from './numericDate';
import type { TokenStream } from './tokenStream';

const CLOCK_DIGITS = /^([01]?\d|2[0-4])([:.])([0-5]\d(?::[0-5]\d(?:[.,]\d+)?)?)$/;

interface Clock {
  hour: number;
  minutes?: string;
  next: number;
  /** Whether the spelling alone proves a time, as "18:30" does and "18.30" does not. */
  isExplicit: boolean;
}

export function formatTimeKey(hour: number, minutes = '00'): string {
  return `time ${hour}:${minutes}`;
}

function readClock(stream: TokenStream, index: number): Clock | null {
  const next = skipDigitChain(stream, index, ':', 3);
  const digits = CLOCK_DIGITS.exec(stream.getSpan(index, next).text);
  if (digits) {
    return { hour: Number(digits[1]), minutes: digits[3], next, isExplicit: digits[2] === ':' };
  }

  const hour = readSmallInteger(stream, index, 0, 24) ?? readNumberWords(stream, index);
  if (!hour || hour.doubt === 'article' || !/^(?:1?\d|2[0-4])$/.test(hour.value)) return null;
  const minutes = stream.getToken(hour.next + 1).text;
  const hasMinutes =
    ['h', 'u'].includes(stream.getToken(hour.next).text) &&
    /^[0-5]\d$/.test(minutes) &&
    endsBareNumber(stream, hour.next + 2);
  return hasMinutes
    ? { hour: Number(hour.value), minutes, next: hour.next + 2, isExplicit: true }
    : { hour: Number(hour.value), next: hour.next, isExplicit: false };
}

/** Reads "04:45 UTC", "4:23PM", "17h30", "kl. 19", "17.30 uur" or "11 Uhr". */
export function readTime(stream: TokenStream, first: number): ParsedFigure | null {
  const clockIndex = stream.skipTerm(first, 'clockPrefix');
  const clock = readClock(stream, clockIndex);
  if (!clock) return null;
  const meridiem = clock.hour <= 12 ? stream.matchTerm(clock.next, 'meridiem') : null;
  const suffix = meridiem ?? stream.matchTerm(clock.next, 'clockSuffix');
  // "2 h" is read as a duration, with the time as its other reading.
  const hasTimeSuffix = suffix && (clock.minutes || !stream.matchTerm(clock.next, 'unit'));
  if (!clock.isExplicit && clockIndex === first && !hasTimeSuffix) return null;

  const hour = meridiem ? (clock.hour % 12) + Number(meridiem.value) : clock.hour;
  const time = stream.createFigure(
    'time',
    formatTimeKey(hour, clock.minutes),
    first,
    suffix?.next ?? clock.next,
  );
  time.numeral = stream.getSpan(clockIndex, meridiem?.next ?? clock.next);
  const zone = stream.matchTerm(time.next, 'timeZone');
  if (!zone) return time;
  const zonedTime = stream.createFigure('time', `${time.key} ${zone.value}`, first, zone.next);
  return { ...zonedTime, numeral: time.numeral, shortForms: [time] };
}
