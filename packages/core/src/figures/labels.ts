import { LANGUAGE_PACKS } from '../languages';
import type { FigureLists } from '../languages/schema/figures';
import { getKeywords } from '../notes/keywords';
import { findSpansIn } from '../notes/spans';
import type { Language } from '../records';
import type { TextSpan } from '../text';
import { parseWordList } from '../text/wordLists';
import type { ParsedFigure } from './figure';
import { isYear } from './grammar/number';

/** The keywords that say what a figure measures. */
export interface Label {
  /** The words before the figure and the noun that it counts, or what follows an opening figure. */
  subject: string[];
  /** The words of `subject` that stand next to the figure. */
  nearest: string[];
  /** The words on both sides of the figure. */
  context: string[];
  /** Whether the figure is a difference or an earlier value, as in "grew by 3". */
  isChange: boolean;
}

const MAX_CONTEXT_LENGTH = 80;
const MAX_SUBJECT_LENGTH = 4;
const LETTER = /\p{L}/u;
const BENCHMARK_KEYWORD = '#benchmark';

/** Figures of one dimension can be mistaken for each other. */
export function getDimension({ kind, text, unit = '' }: ParsedFigure): string {
  if (isYear(text)) return 'year';
  return kind === 'period' ? kind : `${kind} ${unit}`;
}

function buildLabelRules(languages: readonly Language[]) {
  const listWords = (name: keyof FigureLists) =>
    languages.flatMap((language) => parseWordList(LANGUAGE_PACKS[language].figures.lists[name]));
  const listStems = (name: keyof FigureLists) =>
    new Set(getKeywords(listWords(name).join(' '), languages));
  const breakWords = [...listWords('clauseBreak'), ...listWords('conjunction')]
    .join('|')
    .replaceAll('.', '\\.?');
  return {
    clauseBreak: new RegExp(`[,;] |\\s(?:${breakWords})\\s`, 'i'),
    changeLeader: new RegExp(`\\s(?:${listWords('changeLeader').join('|')})\\s$`, 'i'),
    benchmarks: listStems('benchmark'),
    reportingWords: listStems('reportingWord'),
  };
}

/** Returns a function that labels one of the sorted `figures` of a sentence. */
export function createLabeler(languages: readonly Language[]) {
  const { clauseBreak, changeLeader, benchmarks, reportingWords } = buildLabelRules(languages);
  const listKeywords = (text: string) =>
    [...(text.match(/\d+/g) ?? []).filter(isYear), ...getKeywords(text, languages)]
      .filter((keyword) => !reportingWords.has(keyword))
      .map((keyword) => (benchmarks.has(keyword) ? BENCHMARK_KEYWORD : keyword));

  return (figure: ParsedFigure, figures: ParsedFigure[], sentence: TextSpan): Label => {
    const windowStart = Math.max(sentence.start, figure.start - MAX_CONTEXT_LENGTH);
    const windowEnd = Math.min(sentence.end, figure.end + MAX_CONTEXT_LENGTH);
    const isPeer = (other: ParsedFigure) => getDimension(other) === getDimension(figure);
    const previous = findSpansIn(figures, windowStart, figure.start).findLast(isPeer);
    const next = findSpansIn(figures, figure.end, windowEnd).find(isPeer);
    const listClauses = (start: number, end: number) =>
      sentence.text.slice(start - sentence.start, end - sentence.start).split(clauseBreak);

    const clausesBefore = listClauses(previous?.end ?? windowStart, figure.start);
    // The first clause after another figure describes that figure.
    if (previous && clausesBefore.length > 1) clausesBefore.shift();
    const before = listKeywords(clausesBefore.join(' ')).slice(-MAX_SUBJECT_LENGTH);
    const clausesAfter = listClauses(figure.end, next?.start ?? windowEnd);
    const describesNext = next && clausesAfter.length === 1 && before.length > 0;
    const after = describesNext
      ? []
      : listKeywords(clausesAfter[0] ?? '').slice(0, MAX_SUBJECT_LENGTH);
    const ownClause = clausesBefore.at(-1) ?? '';
    const opensClause = !LETTER.test(ownClause);
    const countedNoun =
      figure.kind === 'quantity' && figure.numeral?.text === figure.text ? after.slice(0, 1) : [];
    return {
      subject: opensClause ? after : [...before, ...countedNoun],
      nearest: opensClause ? after.slice(0, 1) : [...before.slice(-1), ...countedNoun],
      context: [...before, ...after],
      isChange: changeLeader.test(ownClause),
    };
  };
}
