import type { ParsedFigure } from '../figure';
import { endsBareNumber } from './amountSuffix';
import { skipDigitChain } from './numericDate';
import type { TokenStream } from './tokenStream';

const MULTIPLIER = /^x\d+$/;
const ACRONYM = /^\p{Lu}+$/u;

export function formatIdentifierKey(text: string): string {
  return `id ${text}`;
}

/** Reads "60/40", "3:1" or "555-0100-22", in which the order of the numbers matters. */
export function readDigitChain(stream: TokenStream, first: number): ParsedFigure | null {
  if (stream.getToken(first).type !== 'number') return null;
  const next = skipDigitChain(stream, first, '/:-', 12);
  const isRange = next === first + 3 && stream.isAttached(first + 1, '-');
  if (next === first + 1 || isRange || !endsBareNumber(stream, next)) return null;
  return stream.createFigure('quantity', stream.getSpan(first, next).text, first, next);
}

/** Reads any other run with digits, such as "S3", "INC-4412", "v2.10.1" or a link, literally. */
export function readIdentifier(stream: TokenStream, first: number): ParsedFigure | null {
  const token = stream.getToken(first);
  if (token.type === 'symbol') return null;
  const isHyphenated =
    stream.isAttached(first + 1, '-') &&
    stream.isAttached(first + 2) &&
    /^\d+$/.test(stream.getToken(first + 2).text) &&
    endsBareNumber(stream, first + 3) &&
    ACRONYM.test(stream.getSpan(first).text);

  let text = isHyphenated ? token.text + stream.getToken(first + 2).text : token.text;
  let next = isHyphenated ? first + 3 : first + 1;
  for (; stream.continuesWord(next); next += 1) text += stream.getToken(next).text;
  if (!/\p{N}/u.test(text)) return null;
  const identifier = stream.createFigure('identifier', formatIdentifierKey(text), first, next);
  return MULTIPLIER.test(text) ? { ...identifier, otherKeys: [text.slice(1)] } : identifier;
}
