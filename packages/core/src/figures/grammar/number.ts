import { isFullStop } from '../../text/splitSentences';
import { parseDecimal } from './decimal';
import { readNumberWords } from './numberWords';
import type { Match, TokenStream } from './tokenStream';

const FIRST_GROUP = /^[1-9]\d{0,2}$/;
const LATER_GROUP = /^\d{3}(?:[.,]\d+)?$/;
const MAX_GROUP_COUNT = 6;

/** Reads a number in digits, with its space-separated groups, or in words. */
export function readNumber(stream: TokenStream, first: number): Match | null {
  const { type, text } = stream.getToken(first);
  if (type !== 'number') return readNumberWords(stream, first);

  let numeral = text;
  let next = first + 1;
  let acceptsGroup = FIRST_GROUP.test(text);
  while (acceptsGroup && next - first < MAX_GROUP_COUNT) {
    const group = stream.getToken(next);
    const isSpaced = group.gap === 'space' || group.gap === 'lineBreak';
    if (!isSpaced || !LATER_GROUP.test(group.text)) break;
    numeral += ` ${group.text}`;
    acceptsGroup = group.text.length === 3;
    next += 1;
  }
  const value = parseDecimal(numeral, stream.vocabulary.lexicon.decimalMark);
  return value === null ? null : { value, next };
}

/** Reads one or two digits with a value from `min` to `max`. */
export function readSmallInteger(
  stream: TokenStream,
  index: number,
  min: number,
  max: number,
): Match | null {
  const { type, text } = stream.getToken(index);
  if (type !== 'number' || text.length > 2) return null;
  const value = Number(text);
  const isValid = Number.isInteger(value) && value >= min && value <= max;
  return isValid ? { value: String(value), next: index + 1 } : null;
}

function readOrdinalWords(stream: TokenStream, first: number): Match | null {
  const tens = stream.matchTerm(first, 'cardinal');
  if (!tens) return stream.matchTerm(first, 'ordinal');
  const units = /^[23]0$/.test(tens.value) && stream.matchTerm(tens.next, 'ordinal');
  if (!units || units.value.length > 1) return null;
  return { value: String(Number(tens.value) + Number(units.value)), next: units.next };
}

/** Reads "3rd", "1er", "3.", "third" or "twenty-first". */
export function readOrdinal(stream: TokenStream, first: number): Match | null {
  const { type, text } = stream.getToken(first);
  if (type === 'word') return readOrdinalWords(stream, first);
  if (!stream.isAttached(first + 1) || !/^\d{1,3}$/.test(text)) return null;

  const value = String(Number(text));
  const suffix = stream.matchTerm(first + 1, 'ordinalSuffix');
  if (suffix) return { value, next: suffix.next };
  const dot = stream.getToken(first + 1);
  if (dot.text !== '.') return null;
  const isOrdinal =
    stream.isAttached(first + 2) && stream.getToken(first + 2).text !== '*'
      ? stream.vocabulary.lexicon.hasDotOrdinals
      : !isFullStop(stream.text, dot.start);
  return isOrdinal ? { value, next: first + 2 } : null;
}

/** Round values such as 2000 are amounts far more often than years. */
export function isYear(digits: string): boolean {
  return digits.length === 4 && /^(?:19|20)\d\d$/.test(digits) && Number(digits) % 50 !== 0;
}
