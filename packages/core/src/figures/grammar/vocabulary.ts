import { LANGUAGE_PACKS } from '../../languages';
import type { FigureLexicon, FigureLists, FigureTables } from '../../languages/schema/figures';
import { ARROWS, SHARED_FIGURES, TIME_ZONES } from '../../languages/sharedFigures';
import { groupBy } from '../../notes/groupBy';
import { LANGUAGES, type Language } from '../../records';
import { foldText } from '../../text';
import { parseWordList, parseWordTable } from '../../text/wordLists';
import { tokenize, type Token } from './tokenize';

export type Role = keyof FigureTables | keyof FigureLists | 'arrow' | 'timeZone';
type WordSource = Partial<Record<Role, string>>;

/** One spelling of a word or phrase that the grammar knows. */
export interface Term {
  role: Role;
  value: string;
  spelling: string;
  tokens: Token[];
  isAbbreviation: boolean;
  /** False for a term that comes from another language than the text's own. */
  isNative: boolean;
  doubt?: 'lookalike' | 'article';
}

/** Within a role, the longest term comes first, then the order is that of language priority. */
export type TermsByRole = ReadonlyMap<Role, Term[]>;

export interface Vocabulary {
  /** The conventions of the text's own language. */
  lexicon: FigureLexicon;
  /** Terms by the text of their first token. */
  terms: ReadonlyMap<string, TermsByRole>;
  /** One pattern a language. Each splits a compound number word into its morphemes. */
  compoundPatterns: RegExp[];
}

const MIN_UNLISTED_LENGTH = 4;

function buildTerms(tables: WordSource, lists: WordSource, lexicon?: FigureLexicon): Term[] {
  const articles = parseWordList(lexicon?.articles);
  const lookalikes = parseWordList(lexicon?.lookalikes);
  const entries = [
    ...Object.entries(tables).flatMap(([role, table]) =>
      parseWordTable(table).map((entry) => ({ ...entry, role })),
    ),
    ...Object.entries(lists).flatMap(([role, list]) =>
      parseWordList(list).map((spelling) => ({ spelling, value: spelling, role })),
    ),
  ];
  return entries.flatMap((entry) => {
    const isAbbreviation = entry.spelling.endsWith('.');
    const accented = isAbbreviation ? entry.spelling.slice(0, -1) : entry.spelling;
    return [...new Set([accented, foldText(accented)])].map((spelling) => {
      const term: Term = {
        role: entry.role as Role,
        value: entry.value,
        spelling,
        tokens: tokenize(spelling),
        isAbbreviation,
        isNative: true,
        doubt: lookalikes.includes(spelling) ? 'lookalike' : undefined,
      };
      if (articles.includes(spelling)) term.doubt = 'article';
      return term;
    });
  });
}

const termsByLanguage: Partial<Record<Language | 'shared', Term[]>> = {};

function getLanguageTerms(language: Language): Term[] {
  const lexicon = LANGUAGE_PACKS[language].figures;
  return (termsByLanguage[language] ??= buildTerms(lexicon.tables, lexicon.lists, lexicon));
}

function getSharedTerms(): Term[] {
  const lists = { ...SHARED_FIGURES.lists, arrow: ARROWS, timeZone: TIME_ZONES };
  return (termsByLanguage.shared ??= buildTerms(SHARED_FIGURES.tables, lists));
}

function buildCompoundPattern(language: Language): RegExp {
  const morphemes = getLanguageTerms(language)
    .filter(({ role, tokens }) => ['cardinal', 'conjunction'].includes(role) && tokens.length === 1)
    .map(({ spelling }) => spelling);
  const alternatives = [...new Set(morphemes)].sort((left, right) => right.length - left.length);
  const morpheme = `(?:${alternatives.join('|')})`;
  return new RegExp(`${morpheme}(?=${morpheme}*$)`, 'gy');
}

/** Short notes defeat language detection, so these terms are read in unlisted languages too. */
function buildUnlistedTerms(language: Language): Term[] {
  const lexicon = LANGUAGE_PACKS[language].figures;
  const { month, weekday, cardinal, scale, currency, unit } = lexicon.tables;
  return buildTerms({ month, weekday, cardinal, scale, currency, unit }, {}, lexicon).filter(
    ({ role, spelling }) => role === 'month' || spelling.length >= MIN_UNLISTED_LENGTH,
  );
}

const unlistedTermsByLanguage: Partial<Record<Language, Term[]>> = {};

function listForeignTerms(primary: Language, secondary: Language[]): Term[] {
  const ordinaryWords = new Set(parseWordList(LANGUAGE_PACKS[primary].figures.lookalikes));
  const isUsable = ({ role, spelling, doubt }: Term) =>
    !ordinaryWords.has(spelling) && (role === 'month' || !doubt);
  const secondaryTerms = secondary.flatMap(getLanguageTerms).filter(isUsable);
  const unlistedTerms = LANGUAGES.filter((code) => code !== primary && !secondary.includes(code))
    .flatMap((code) => (unlistedTermsByLanguage[code] ??= buildUnlistedTerms(code)))
    .filter(isUsable);
  return [
    ...secondaryTerms.map((term) => ({ ...term, isNative: false })),
    ...unlistedTerms.map((term): Term => ({ ...term, isNative: false, doubt: 'lookalike' })),
  ];
}

function buildVocabulary([primary = 'en', ...secondary]: Language[]): Vocabulary {
  const allTerms = [
    ...getLanguageTerms(primary),
    ...getSharedTerms(),
    ...listForeignTerms(primary, secondary),
  ].sort((left, right) => right.tokens.length - left.tokens.length);
  const terms = new Map<string, TermsByRole>();
  groupBy(allTerms, (term) => [term.tokens[0]?.text ?? '']).forEach((wordTerms, word) => {
    const termsByRole = groupBy(wordTerms, ({ role }) => [role]);
    terms.set(word, termsByRole);
  });
  return {
    lexicon: LANGUAGE_PACKS[primary].figures,
    terms,
    compoundPatterns: [primary, ...secondary]
      .filter((language) => LANGUAGE_PACKS[language].figures.hasCompoundNumbers)
      .map(buildCompoundPattern),
  };
}

const vocabularies: Record<string, Vocabulary> = {};

/** `languages[0]` is the text's own language. The others may be mixed into it. */
export function getVocabulary(languages: readonly Language[]): Vocabulary {
  const uniqueLanguages = [...new Set(languages)];
  return (vocabularies[uniqueLanguages.join()] ??= buildVocabulary(uniqueLanguages));
}

/** Whether each word of `text` is one that `language` itself uses in figures. */
export function isNativeSpelling(text: string, language: Language): boolean {
  const terms = [...getLanguageTerms(language), ...getSharedTerms()];
  const { compoundPatterns } = getVocabulary([language]);
  const isNativeWord = (word: string) =>
    terms.some(({ tokens }) => tokens.some((token) => token.text === word)) ||
    compoundPatterns.some((pattern) => word.match(pattern));
  return tokenize(text).every((token) => token.type !== 'word' || isNativeWord(token.text));
}
