import type { TextSpan } from '../text';

export type FigureKind =
  | 'money'
  | 'percent'
  | 'quantity'
  | 'duration'
  | 'date'
  | 'time'
  | 'period'
  | 'ordinal'
  | 'fraction'
  | 'magnitude'
  | 'identifier';

export interface Figure extends TextSpan {
  kind: FigureKind;
  /** Equal for equal values, whatever their spelling or language. */
  key: string;
}

/** A value that a figure in the notes supports. `text` is null when no spelling of it exists. */
export interface FigureForm {
  key: string;
  text: string | null;
}

export interface Bound {
  /** `about`, `above` or `below`. */
  direction: string;
  /** The symbol, such as "~". Null when the bound is in words. */
  symbol: string | null;
}

/** A figure with everything that the guard needs to compare it with another. */
export interface ParsedFigure extends Figure {
  /** The index of the first token after the figure. */
  next: number;
  /** The number alone, without sign, currency, scale or unit. */
  numeral?: TextSpan;
  /** The canonical unit or currency. */
  unit?: string;
  /** Further readings of an ambiguous spelling: "19.30" is a number or a time. */
  otherKeys?: string[];
  /** What a memo may write in place of this figure, such as a date without its year. */
  shortForms?: FigureForm[];
  /** Figures that a memo may have combined into this one, such as the ends of "from 3 to 5". */
  parts?: ParsedFigure[];
  /** The key of "from 5 to 3" for "from 3 to 5". */
  reversedKey?: string;
  /** Set when the text is probably not a figure, as with "one", "may" or "1." */
  doubt?: 'lookalike' | 'article' | 'listNumber';
  /** The stem of the unit or next word. It connects "one engineer" with "1 engineer". */
  noun?: string;
  /** The offset of the article in "the third quarter". */
  articleStart?: number;
  bound?: Bound;
  /** The unit of time in "/mo" or "per month". */
  rate?: string;
}
