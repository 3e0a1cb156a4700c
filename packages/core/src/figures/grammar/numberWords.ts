import type { Match, TokenStream } from './tokenStream';

const MIN_COMPOUND_LENGTH = 6;
const MAX_COMPOUND_LENGTH = 80;
const HALF = 0.5;
const AND = -1;

/** A number in words as read so far: `total` is its completed thousands, `group` the rest. */
interface Sum {
  total: number;
  group: number;
  lastScale: number;
}

/** The values in one word or phrase, with `AND` for a conjunction. */
interface NumberWord extends Pick<Match, 'next' | 'doubt'> {
  values: number[];
}

/** The conjunction before a value: a word in "treinta y dos", an infix in "vierundzwanzig". */
type Joint = 'none' | 'word' | 'infix';

/** The values in a compound number word such as "vierundzwanzig", or null for any other word. */
export function splitCompound(stream: TokenStream, word: string): number[] | null {
  if (word.length < MIN_COMPOUND_LENGTH || word.length > MAX_COMPOUND_LENGTH) return null;
  const { compoundPatterns, terms } = stream.vocabulary;
  for (const pattern of compoundPatterns) {
    const values = word.match(pattern)?.map((morpheme) => {
      const cardinal = terms
        .get(morpheme)
        ?.get('cardinal')
        ?.find(({ tokens }) => tokens.length === 1);
      return cardinal ? Number(cardinal.value) : AND;
    });
    if (values) return values;
  }
  return null;
}

function readNumberWord(stream: TokenStream, index: number, isFirst: boolean): NumberWord | null {
  const { type, text } = stream.getToken(index);
  if (type !== 'word') return null;
  const cardinal = stream.matchTerm(index, 'cardinal');
  // The "a" of "twenty a day" adds nothing to the number.
  if (cardinal && !isFirst && cardinal.doubt && text.length === 1) return null;
  if (cardinal)
    return { values: [Number(cardinal.value)], next: cardinal.next, doubt: cardinal.doubt };
  const values = splitCompound(stream, text);
  if (values) return { values, next: index + 1 };
  if (isFirst) return null;
  const scale = text.length > 2 && stream.matchTerm(index, 'scale');
  if (scale) return { values: [10 ** Number(scale.value)], next: scale.next };
  return stream.matchTerm(index, 'conjunction') && { values: [AND], next: index + 1 };
}

function multiplySum({ total, group, lastScale }: Sum, scale: number): Sum | null {
  if (scale === 100) return group < 100 ? { total, group: (group || 1) * 100, lastScale } : null;
  if (scale === lastScale) return null;
  // A larger scale multiplies all that precedes it, as in "dos mil millones".
  const product =
    scale > lastScale
      ? { total: (total + group) * scale, group: 0, lastScale: lastScale * scale }
      : { total: total + (group || 1) * scale, group: 0, lastScale: scale };
  return Number.isSafeInteger(product.total) ? product : null;
}

/** Returns null when `value` cannot continue the number, as the "three" of "two three" cannot. */
function addValue(sum: Sum, value: number, joint: Joint): Sum | null {
  const { total, group, lastScale } = sum;
  if (value >= 100 && Number.isInteger(Math.log10(value))) return multiplySum(sum, value);
  if (value === HALF && total > 0 && group === 0) return { ...sum, total: total + lastScale / 2 };
  // "Twenty twenty-seven" is a year, and "twenty and thirty" is two numbers.
  const isYear = total === 0 && group === 20 && value >= 10 && value <= 30 && joint === 'none';
  if (isYear) return { ...sum, group: 2000 + value };

  const tens = group % 100;
  // French counts on from 60 and 80, as in "soixante-quinze".
  const unitsLimit = tens === 60 || tens === 80 ? 20 : 10;
  const isValid =
    group === 0 ||
    (value === HALF && Number.isInteger(group)) ||
    (tens === 0 && value < 100) ||
    (tens >= 20 && tens % 10 === 0 && value < unitsLimit) ||
    (joint === 'infix' && tens < 10 && value >= 20 && value < 100);
  return isValid ? { ...sum, group: group + value } : null;
}

function readInteger(stream: TokenStream, first: number): Match | null {
  let match: Match | null = null;
  let matchBeforeConjunction: Match | null = null;
  let sum: Sum | null = { total: 0, group: 0, lastScale: Infinity };
  let joint: Joint = 'none';

  let word = readNumberWord(stream, first, true);
  for (; word && match?.value !== '0'; word = readNumberWord(stream, word.next, false)) {
    for (const value of word.values) {
      if (value === AND) {
        if (joint !== 'none' || sum.total + sum.group === 0) return match;
        joint = word.values.length > 1 ? 'infix' : 'word';
        matchBeforeConjunction = match;
        continue;
      }
      sum = match && value === 0 ? null : addValue(sum, value, joint);
      // In "two million and three million", "three" begins the second number.
      if (!sum) return value >= 100 ? (matchBeforeConjunction ?? match) : match;
      joint = 'none';
    }
    if (joint !== 'none') continue;
    const value: number = sum.total + sum.group;
    const doubt: Match['doubt'] = match ? undefined : word.doubt;
    match = { value: String(value), next: word.next, doubt: value === HALF ? 'article' : doubt };
  }
  return match;
}

/** Reads "twenty-five", "vierundzwanzig" or "four point two" as a decimal string. */
export function readNumberWords(stream: TokenStream, first: number): Match | null {
  const integer = readInteger(stream, first);
  const point =
    integer && integer.doubt !== 'article' && stream.matchTerm(integer.next, 'decimalPoint');
  if (!point) return integer;

  let fraction = '';
  let next = point.next;
  let digits = stream.matchTerm(next, 'cardinal');
  for (; digits && /^1?\d$/.test(digits.value); digits = stream.matchTerm(next, 'cardinal')) {
    fraction += digits.value;
    next = digits.next;
  }
  return fraction ? { value: `${integer.value}.${fraction}`, next } : integer;
}
