import { isFullStop } from '../../text/splitSentences';
import { sliceSpan, type TextSpan } from '../../text/textSpan';
import type { FigureKind, ParsedFigure } from '../figure';
import { tokenize, type Token } from './tokenize';
import type { Role, Term, TermsByRole, Vocabulary } from './vocabulary';

/** A value read from the stream, and the index of the first token after it. */
export interface Match extends Partial<Pick<Term, 'doubt' | 'isAbbreviation' | 'isNative'>> {
  value: string;
  next: number;
}

const NO_TOKEN: Token = { type: 'none', text: '', start: 0, end: 0, gap: 'lineBreak', line: -1 };

/** Random access to the tokens of one text. Each reader of the grammar takes a token index. */
export class TokenStream {
  readonly tokens: Token[];
  /** For each token, the terms that begin with it. */
  readonly termsByToken: (TermsByRole | undefined)[];
  /** Tokens after this line are hidden, so that a reader cannot cross a line break unnoticed. */
  lastVisibleLine = 0;

  constructor(
    readonly text: string,
    readonly vocabulary: Vocabulary,
  ) {
    this.tokens = tokenize(text);
    this.termsByToken = this.tokens.map((token) => vocabulary.terms.get(token.text));
  }

  getToken(index: number): Token {
    const token = index < 0 ? undefined : this.tokens[index];
    return token && token.line <= this.lastVisibleLine ? token : NO_TOKEN;
  }

  /** The original text of the tokens from `first` up to, but not including, `next`. */
  getSpan(first: number, next = first + 1): TextSpan {
    return sliceSpan(this.text, this.getToken(first).start, this.getToken(next - 1).end);
  }

  /** Whether the token touches the previous one and, if `text` is given, has that text. */
  isAttached(index: number, text?: string): boolean {
    const token = this.getToken(index);
    return token.gap === 'none' && (text === undefined || token.text === text);
  }

  /** Whether the token continues a run of letters and digits, as each token of "B2B" does. */
  continuesWord(index: number): boolean {
    return (
      this.isAttached(index) &&
      this.getToken(index).type !== 'symbol' &&
      this.getToken(index - 1).type !== 'symbol'
    );
  }

  isCapitalized(index: number): boolean {
    const initial = this.text.charAt(this.getToken(index).start);
    return initial !== initial.toLowerCase();
  }

  /** Returns the index after the token if it is `symbol`, else `index`. */
  skipSymbol(index: number, symbol: string): number {
    return this.getToken(index).text === symbol ? index + 1 : index;
  }

  /** Returns the index after the term with `role`, or `index` if there is none. */
  skipTerm(index: number, role: Role): number {
    return this.matchTerm(index, role)?.next ?? index;
  }

  /** Matches the longest term with `role`, and its dot unless that dot ends the sentence. */
  matchTerm(index: number, role: Role): Match | null {
    const terms = index < 0 ? undefined : this.termsByToken[index]?.get(role);
    const term = terms && this.findTerm(index, terms);
    if (!term) return null;
    const next = index + term.tokens.length;
    const hasDot =
      term.isAbbreviation &&
      this.isAttached(next, '.') &&
      (this.getToken(next + 1).line > this.getToken(next).line ||
        !isFullStop(this.text, this.getToken(next).start));
    const { value, doubt, isAbbreviation, isNative } = term;
    return { value, next: hasDot ? next + 1 : next, doubt, isAbbreviation, isNative };
  }

  createFigure(kind: FigureKind, key: string, first: number, next: number): ParsedFigure {
    const { text, start, end } = this.getSpan(first, next);
    return { text, start, end, kind, key, next };
  }

  private findTerm(index: number, terms: Term[]): Term | undefined {
    return terms.find(({ tokens }) =>
      tokens.every((expected, offset) => {
        const token = this.getToken(index + offset);
        return token.text === expected.text && (expected.gap !== 'none' || token.gap === 'none');
      }),
    );
  }
}
