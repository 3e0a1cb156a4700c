import { LANGUAGE_PACKS } from '../languages';
import type { FigureLexicon } from '../languages/schema/figures';
import { SHARED_FIGURES } from '../languages/sharedFigures';
import { parseWordList, parseWordTable } from './wordLists';

function listSpellings(tables: (string | undefined)[]): string[] {
  return tables
    .flatMap((table) => (table ? parseWordTable(table) : []))
    .map((entry) => entry.spelling);
}

function toSetWithoutDots(spellings: string[]): ReadonlySet<string> {
  return new Set(spellings.map((spelling) => spelling.replace(/\.$/, '')));
}

function buildSentenceWords() {
  const lexicons = Object.values(LANGUAGE_PACKS).map((pack) => pack.figures);
  const sources = [...lexicons, SHARED_FIGURES];
  const collectList = (name: keyof FigureLexicon['sentences']) =>
    new Set(lexicons.flatMap(({ sentences }) => parseWordList(sentences[name])));
  // One scan, because parsing every table would delay the first memo on screen.
  const abbreviatedSpellings = sources
    .flatMap(({ tables, lists }) => [...Object.values(tables), ...Object.values(lists)])
    .join(' ')
    .split(/[ |=]/)
    .filter((spelling) => spelling.endsWith('.'));
  const ordinalTables = lexicons
    .filter((lexicon) => lexicon.hasDotOrdinals)
    .flatMap(({ tables }) => [tables.month, tables.period]);

  return {
    abbreviations: collectList('abbreviations'),
    ordinalLeaders: collectList('ordinalLeaders'),
    nounLeaders: collectList('nounLeaders'),
    openers: collectList('openers'),
    figureAbbreviations: toSetWithoutDots(parseWordList(abbreviatedSpellings.join(' '))),
    currencies: toSetWithoutDots(listSpellings(sources.map(({ tables }) => tables.currency))),
    ordinalFollowers: toSetWithoutDots(listSpellings(ordinalTables)),
  };
}

let sentenceWords: ReturnType<typeof buildSentenceWords> | undefined;

/** Returns the words that decide whether a dot ends a sentence, merged over all languages. */
export function getSentenceWords() {
  return (sentenceWords ??= buildSentenceWords());
}
