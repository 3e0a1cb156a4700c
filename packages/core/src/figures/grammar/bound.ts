import type { Bound } from '../figure';
import type { TokenStream } from './tokenStream';

const NEGATION_DISTANCES = [1, 2, 3];

/** Whether the symbol at `index` belongs to an arrow, an HTML tag or a Markdown mark. */
function isMarkup(stream: TokenStream, index: number, next: number): boolean {
  const { text, gap } = stream.getToken(index);
  const previousText = stream.getToken(index - 1).text;
  if (gap === 'lineBreak') return text === '>' && !stream.isAttached(next);
  if (text === previousText) return true;
  const followsTagName = gap === 'none' && /^[</]$/.test(stream.getToken(index - 2).text);
  const endsTag = followsTagName || (gap === 'none' && /^["'/]$/.test(previousText));
  const endsArrow = /^[-=]$/.test(previousText) && (gap === 'none' || !stream.isAttached(next));
  return text === '>' && (endsTag || endsArrow);
}

/** Reads "about", "~" or "<". `symbol` is set only when it certainly belongs to the next figure. */
export function readBound(
  stream: TokenStream,
  index: number,
  followsFigure: boolean,
): (Bound & { next: number }) | null {
  const match = stream.matchTerm(index, 'bound');
  if (!match) return null;
  const { value, next } = match;
  const { type, text, gap } = stream.getToken(index);
  // "C4" is a name, although "c. 4" is an approximation.
  if (text.length === 1 && stream.continuesWord(index + 1)) return null;

  // The symbol relates two figures in "3M < 4M", and bounds the second in "Q3 <4M".
  const isInfix =
    followsFigure && gap !== 'lineBreak' && (gap === 'none') === stream.isAttached(next);
  const isUncertain =
    (type === 'symbol' && (isInfix || isMarkup(stream, index, next))) ||
    NEGATION_DISTANCES.some((distance) => stream.matchTerm(index - distance, 'negation'));
  if (isUncertain) return { direction: 'about', symbol: null, next };
  return {
    direction: value,
    symbol: type === 'symbol' ? stream.getSpan(index, next).text : null,
    next,
  };
}
