/**
 * Space-separated spellings in lower case. `_` stands for a space inside a phrase, and a final dot
 * marks an abbreviation, which also matches without its dot.
 */
type WordList = string;

/**
 * Space-separated `value=spelling|spelling` entries. As in an enum, an entry without a value has
 * the previous value plus one.
 */
type WordTable = string;

export interface FigureTables {
  cardinal: WordTable;
  ordinal: WordTable;
  fraction: WordTable;
  /** Words that state a size without a number, such as "doubled" and "hundreds". */
  magnitude: WordTable;
  /** Values are powers of ten. */
  scale: WordTable;
  /** Values are ISO codes, followed by `:exponent` when the spelling includes a scale. */
  currency: WordTable;
  unit: WordTable;
  month: WordTable;
  weekday: WordTable;
  /** Abbreviations that name a weekday only before a date. */
  weekdayPrefix?: WordTable;
  /** Numbered periods: Q (quarter), H (half year), W (week) and FY (fiscal year). */
  period: WordTable;
  /** Values are `about`, `above` and `below`. */
  bound: WordTable;
  /** The beginnings of words that express a rate, such as "annu" for `year`. */
  rateStem: WordTable;
  /** Values are the hours to add. */
  meridiem?: WordTable;
}

export interface FigureLists {
  /** The "and" of "a hundred and five" and of "between 5 and 7". */
  conjunction: WordList;
  decimalPoint: WordList;
  minus: WordList;
  ordinalSuffix?: WordList;
  /** The "de" of "millones de euros" and of "3 de agosto". */
  linker?: WordList;
  /** Words that may separate a number from its unit, as in "9 more months". */
  unitModifier: WordList;
  /** Counted nouns that are written attached to their number, as in "12ppl". */
  countSuffix?: WordList;
  /** Words that may mean percentage points. */
  pointWord: WordList;
  rateMarker: WordList;
  rangeFrom: WordList;
  rangeTo: WordList;
  rangeBetween: WordList;
  /** The "out of" of "3 out of 5". */
  ratioConnector: WordList;
  /** Words that cancel a bound, as in "must not fall below". */
  negation: WordList;
  /** Words that may separate a weekday from its date. */
  dateArticle?: WordList;
  /** Words after which a lookalike month is a month. */
  monthLeader: WordList;
  /** Words after which a month has no day: "in March 14 people left". */
  wholeMonthLeader?: WordList;
  /** An article that "third quarter" takes and "Q3" does not. */
  ordinalArticle?: WordList;
  /** Words after which "week 3" is not a week number. */
  periodBlocker: WordList;
  clockPrefix?: WordList;
  clockSuffix?: WordList;
  /** Words after which an amount in parentheses is negative. */
  accountingLeader: WordList;
  /** Phrases that contain a number word and state no figure. */
  idiom: WordList;
  /** Words that all name a reference value, such as "plan" and "target". */
  benchmark: WordList;
  /** Words that connect a figure to its subject and name no subject themselves. */
  reportingWord: WordList;
  /** Words that may follow a subject without changing it, as in "cloud spending". */
  measureWord: WordList;
  /** Words after which a figure is a difference or an earlier value, as in "grew by". */
  changeLeader?: WordList;
  clauseBreak: WordList;
}

/** What `splitSentences` needs besides the abbreviations in the tables. */
interface SentenceLists {
  /** Abbreviations that never end a sentence. */
  abbreviations: WordList;
  /** The lists below are for languages that capitalise nouns, where a capital proves nothing. */
  ordinalLeaders?: WordList;
  /** Abbreviations that a noun may follow, in their exact letter case. */
  nounLeaders?: WordList;
  openers?: WordList;
}

export interface FigureLexicon {
  decimalMark: '.' | ',';
  /** Whether "March 14" and "3/14" are in common use. */
  allowsMonthFirst: boolean;
  /** Whether "5." means "5th". */
  hasDotOrdinals: boolean;
  /** Whether number words join into one word, as in "vierundzwanzig". */
  hasCompoundNumbers: boolean;
  /** The currency that ",-" stands for. */
  localCurrency?: string;
  /** Words that look like part of a figure, in any language, and are ordinary words in this one. */
  lookalikes: WordList;
  /** Cardinals that are also indefinite articles. */
  articles?: WordList;
  tables: FigureTables;
  lists: FigureLists;
  sentences: SentenceLists;
}
