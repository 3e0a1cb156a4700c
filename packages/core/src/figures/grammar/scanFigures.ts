import type { Language } from '../../records';
import type { ParsedFigure } from '../figure';
import { readRate } from './amountSuffix';
import { readBound } from './bound';
import { readOrdinal } from './number';
import { readNumberWords, splitCompound } from './numberWords';
import { isOrdinaryWord, readFigure } from './readFigure';
import type { Token } from './tokenize';
import { TokenStream } from './tokenStream';
import { getVocabulary, type Role } from './vocabulary';

const NOUN_STEM_LENGTH = 5;
const OPENING_ROLES = new Set<Role>([
  'cardinal',
  'ordinal',
  'fraction',
  'magnitude',
  'currency',
  'month',
  'weekday',
  'period',
  'bound',
  'minus',
  'rangeBetween',
  'clockPrefix',
]);

interface ScanResult {
  /** In text order, without overlaps. None crosses a line break. */
  figures: ParsedFigure[];
  /** Figures that appear when a line break is read as a space, as hard-wrapped notes require. */
  wrappedFigures: ParsedFigure[];
}

function beginsOpeningTerm(stream: TokenStream, index: number): boolean {
  const termsByRole = stream.termsByToken[index];
  if (!termsByRole) return false;
  // The readers decide on a partial term that touches the next token ("-5") or ends its line.
  const { gap } = stream.getToken(index + 1);
  const allowsPartialTerm = gap === 'none' || gap === 'lineBreak';
  for (const role of termsByRole.keys()) {
    if (OPENING_ROLES.has(role) && (allowsPartialTerm || stream.matchTerm(index, role)))
      return true;
  }
  return false;
}

/** A fast filter that keeps the readers off most words. */
function canBeginFigure(stream: TokenStream, index: number): boolean {
  const { type, text } = stream.getToken(index);
  if (type === 'number' || type === 'url' || text === '(') return true;
  // "A week" and "a dozen" are figures, and "a plan" is not.
  const isLetterBeforeUnknownWord =
    text.length === 1 &&
    stream.getToken(index + 1).type === 'word' &&
    !stream.termsByToken[index + 1];
  if (isLetterBeforeUnknownWord) return stream.skipTerm(index, 'cardinal') > index + 1;
  if (beginsOpeningTerm(stream, index) || stream.continuesWord(index + 1)) return true;
  return splitCompound(stream, text) !== null && readNumberWords(stream, index) !== null;
}

function isLineHyphen(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return token?.text === '-' && token.gap === 'lineBreak' && tokens[index + 1]?.gap === 'none';
}

/** "-12 open" is a bullet, not a negative number, when the next or previous line begins alike. */
function isBullet({ tokens }: TokenStream, index: number): boolean {
  if (!isLineHyphen(tokens, index)) return false;
  return [-1, 1].some((step) => {
    let lineStart = index + step;
    while (tokens[lineStart] && tokens[lineStart]?.gap !== 'lineBreak') lineStart += step;
    return isLineHyphen(tokens, lineStart);
  });
}

function addContext(stream: TokenStream, first: number, figure: ParsedFigure): void {
  const noun = stream.getToken(
    stream.skipTerm(stream.skipSymbol(figure.next, '.'), 'unitModifier'),
  );
  figure.noun = figure.unit || (noun.type === 'word' ? noun.text.slice(0, NOUN_STEM_LENGTH) : '');
  figure.rate = readRate(stream, figure.next);
  if (
    figure.kind !== 'ordinal' &&
    stream.matchTerm(first - 1, 'ordinalArticle') &&
    readOrdinal(stream, first)
  ) {
    figure.articleStart = stream.getToken(first - 1).start;
  }
  const unsigned = isBullet(stream, first) && readFigure(stream, first + 1);
  if (unsigned) figure.shortForms = [unsigned];
}

/** Finds all figures in one pass, doubtful ones and identifiers included. */
export function scanFigures(text: string, languages: readonly Language[]): ScanResult {
  const stream = new TokenStream(text, getVocabulary(languages));
  const result: ScanResult = { figures: [], wrappedFigures: [] };

  let index = 0;
  for (let token = stream.tokens[0]; token; token = stream.tokens[index]) {
    if (isOrdinaryWord(stream, index)) {
      index += 1;
      continue;
    }
    stream.lastVisibleLine = token.line;
    const idiom = stream.matchTerm(index, 'idiom');
    if (idiom && !stream.continuesWord(idiom.next)) {
      index = idiom.next;
      continue;
    }
    if (!canBeginFigure(stream, index)) {
      index += 1;
      continue;
    }
    const bound = readBound(stream, index, result.figures.at(-1)?.next === index);
    const first = bound?.next ?? index;
    const figure = readFigure(stream, first);
    if (figure) {
      if (bound) figure.bound = bound;
      addContext(stream, first, figure);
      result.figures.push(figure);
    }
    index = figure?.next ?? Math.max(first, index + 1);

    // Up to two tokens, as in "3 de\nagosto", can stand between a partial figure and the break.
    if (stream.tokens[index + 2]?.line === token.line) continue;
    stream.lastVisibleLine += 1;
    const wrapped = readFigure(stream, first);
    if (wrapped && stream.getToken(wrapped.next - 1).line > token.line) {
      result.wrappedFigures.push(wrapped);
    }
  }
  return result;
}
