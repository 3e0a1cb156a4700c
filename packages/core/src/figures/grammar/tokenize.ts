import { memoizeByWord } from '../../notes/memoize';
import { matchSpans } from '../../text/textSpan';

export interface Token {
  type: 'number' | 'word' | 'symbol' | 'url' | 'none';
  /** In lower case, with one kind of apostrophe and one kind of dash. */
  text: string;
  start: number;
  end: number;
  /** What separates this token from the previous one. */
  gap: 'none' | 'hyphen' | 'space' | 'wideSpace' | 'lineBreak';
  line: number;
}

const TOKEN =
  /https?:\/\/[^\s)\]>*]*[^\s)\]>.,;:!?*]|[\p{L}\p{M}]+|\d+(?:[.,]\d+|['’]\d{3}(?!\d)){0,8}|\.(?<![^\s$€£(+~-]\.)\d+|[^\s\u200b\u2060]/gu;
const NUMBER_START = /^\.?\p{N}/u;
const WORD_START = /^[\p{L}\p{M}]/u;
const DASH = /[‐‑‒–—]/;
const COMMA_LIST = /^\d+(?:,\d+){2,}$/;
const COMMA_GROUPS = /^\d{1,3}(?:,\d{3})+$/;
const COMMA_LIST_ITEM = /\d+|,/g;
const ISO_TIME_SEPARATOR = /^-\d\dT\d\d:$/;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/g;

const classifyToken = memoizeByWord((raw): Pick<Token, 'type' | 'text'> => {
  if (raw.includes('://')) return { type: 'url', text: raw };
  if (WORD_START.test(raw)) return { type: 'word', text: raw.normalize().toLowerCase() };
  if (NUMBER_START.test(raw)) return { type: 'number', text: raw };
  return { type: 'symbol', text: raw.replace('’', "'").replace(DASH, '-') };
});

/** Splits `text` into tokens. The hyphen of "9-month" or "twenty-five" is a gap, not a token. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let line = 0;
  let previousEnd = 0;

  const readGap = (start: number): Token['gap'] => {
    if (tokens.length === 0) return 'lineBreak';
    if (start === previousEnd) return 'none';
    if (start === previousEnd + 1 && text[previousEnd] === ' ') return 'space';
    const whitespace = text.slice(previousEnd, start);
    const lineBreakCount = whitespace.match(LINE_BREAK)?.length ?? 0;
    line += lineBreakCount;
    if (lineBreakCount > 0) return 'lineBreak';
    return whitespace.length > 1 || whitespace === '\t' ? 'wideSpace' : 'space';
  };

  const addToken = (type: Token['type'], tokenText: string, start: number, end: number) => {
    let gap = readGap(start);
    if (type === 'word' && gap === 'none' && endsWithJoiningHyphen(tokens)) {
      tokens.pop();
      gap = 'hyphen';
    }
    tokens.push({ type, text: tokenText, start, end, gap, line });
    previousEnd = end;
  };

  let end = 0;
  for (const raw of text.match(TOKEN) ?? []) {
    const start = text.indexOf(raw, end);
    end = start + raw.length;
    if (raw === 'T' && ISO_TIME_SEPARATOR.test(text.slice(start - 3, start + 4))) continue;
    const { type, text: tokenText } = classifyToken(raw);
    if (type === 'number' && COMMA_LIST.test(raw) && !COMMA_GROUPS.test(raw)) {
      for (const item of matchSpans({ text: raw, start, end }, COMMA_LIST_ITEM)) {
        addToken(item.text === ',' ? 'symbol' : 'number', item.text, item.start, item.end);
      }
    } else {
      addToken(type, tokenText, start, end);
    }
  }
  return tokens;
}

function endsWithJoiningHyphen(tokens: Token[]): boolean {
  const hyphen = tokens.at(-1);
  return hyphen?.text === '-' && hyphen.gap === 'none' && !/[-:*(]/.test(tokens.at(-2)?.text ?? '');
}
