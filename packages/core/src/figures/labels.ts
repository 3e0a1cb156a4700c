import { LANGUAGE_PACKS } from '../languages';
import type { FigureLists } from '../languages/schema/figures';
import { selectKeywords } from '../notes/keywords';
import { memoizeByLanguages } from '../notes/memoize';
import { findSpansIn } from '../notes/spans';
import { splitWords } from '../notes/words';
import type { Language } from '../records';
import { foldText, type TextSpan } from '../text';
import { parseWordList, parseWordTable } from '../text/wordLists';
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
/** `selectKeywords` drops these, yet they tell "option A" from "option B" and "US" from "EU". */
const YEAR_OR_INITIALS = /\b(?:20\d\d|[A-Z]{2}|(?<=[a-z] )[A-Z])(?=[\s:]|$)/g;
const LETTER = /\p{L}/u;
const BENCHMARK_KEYWORD = '#benchmark';

/** Figures of one dimension can be mistaken for each other. */
export function getDimension({ kind, text, unit = '' }: ParsedFigure): string {
  if (isYear(text)) return 'year';
  return kind === 'period' ? kind : `${kind} ${unit}`;
}

const getLabelRules = memoizeByLanguages((_, languages) => {
  const listWords = (name: keyof FigureLists) =>
    languages.flatMap((language) => parseWordList(LANGUAGE_PACKS[language].figures.lists[name]));
  const units = languages
    .flatMap((language) => parseWordTable(LANGUAGE_PACKS[language].figures.tables.unit))
    .map(({ spelling }) => spelling);
  const toStems = (words: string[]) => new Set(selectKeywords(words.map(foldText), languages));
  const breakWords = [...listWords('clauseBreak'), ...listWords('conjunction')]
    .join('|')
    .replaceAll('.', '\\.?');
  return {
    clauseBreak: new RegExp(`[,;] |\\s(?:${breakWords})\\s`, 'i'),
    changeLeader: new RegExp(`\\s(?:${listWords('changeLeader').join('|')})\\s$`, 'i'),
    benchmarks: toStems(listWords('benchmark')),
    measureWords: toStems(listWords('measureWord')),
    // Whole words, because "receives" is neutral and "receivables" has the same stem.
    neutralWords: new Set([...listWords('reportingWord'), ...units].map(foldText)),
  };
});

function listKeywords(text: string, languages: readonly Language[]): string[] {
  const { neutralWords, benchmarks } = getLabelRules(languages);
  const words = splitWords(text).filter((word) => !neutralWords.has(word));
  const keywords = [...(text.match(YEAR_OR_INITIALS) ?? []), ...selectKeywords(words, languages)];
  return keywords.map((keyword) => (benchmarks.has(keyword) ? BENCHMARK_KEYWORD : keyword));
}

/** Labels `figure`, which stands in `sentence` among the sorted `figures` of the same text. */
export function labelFigure(
  figure: ParsedFigure,
  figures: ParsedFigure[],
  sentence: TextSpan,
  languages: readonly Language[],
): Label {
  const { clauseBreak, changeLeader, measureWords } = getLabelRules(languages);
  const windowStart = Math.max(sentence.start, figure.start - MAX_CONTEXT_LENGTH);
  const windowEnd = Math.min(sentence.end, figure.end + MAX_CONTEXT_LENGTH);
  const dimension = getDimension(figure);
  const peers = findSpansIn(figures, windowStart, windowEnd).filter(
    (other) => getDimension(other) === dimension,
  );
  const previous = peers.findLast(({ start }) => start < figure.start);
  const next = peers.find(({ start }) => start >= figure.end);
  const { text, start: offset } = sentence;

  const clausesBefore = text
    .slice((previous?.end ?? windowStart) - offset, figure.start - offset)
    .split(clauseBreak);
  // The first clause after another figure describes that figure.
  if (previous && clausesBefore.length > 1) clausesBefore.shift();
  const before = listKeywords(clausesBefore.join(' '), languages).slice(-MAX_SUBJECT_LENGTH);

  const clausesAfter = text
    .slice(figure.end - offset, (next?.start ?? windowEnd) - offset)
    .split(clauseBreak);
  const describesNext = next && clausesAfter.length === 1 && before.length > 0;
  const after = describesNext
    ? []
    : listKeywords(clausesAfter[0] ?? '', languages).slice(0, MAX_SUBJECT_LENGTH);

  const ownClause = clausesBefore.at(-1) ?? '';
  const context = [...before, ...after];
  const isChange = changeLeader.test(ownClause);
  if (!LETTER.test(ownClause)) {
    return { subject: after, nearest: after.slice(0, 1), context, isChange };
  }
  const isCount = figure.kind === 'quantity' && figure.numeral?.text === figure.text;
  const countedNoun = isCount ? after.slice(0, 1) : [];
  const nearestBefore = before.slice(measureWords.has(before.at(-1) ?? '') ? -2 : -1);
  return {
    subject: [...before, ...countedNoun],
    nearest: [...nearestBefore, ...countedNoun],
    context,
    isChange,
  };
}
