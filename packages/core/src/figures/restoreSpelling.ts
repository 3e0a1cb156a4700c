import type { Language } from '../records';
import { foldText, type TextSpan } from '../text';
import type { FigureKind, ParsedFigure } from './figure';
import type { Source } from './figureIndex';
import { isNativeSpelling } from './grammar/vocabulary';
import type { FigureMatch } from './matchFigure';

const MAX_INFLECTION_LENGTH = 2;
/** These kinds include words that an equal plain number lacks: "SOC2" and the "2" of "SOC 2". */
const WIDER_KINDS = new Set<FigureKind>(['identifier', 'percent', 'ordinal']);
const DIGIT = /\d/;
const HYPHENATED_UNIT = /-\p{L}+$/u;
/** Matches "Q3", "14 March" and "March 14", but not "third quarter" or "14th March". */
const TAKES_NO_ARTICLE = /^(?:\p{L}+ ?\d|\d+(?![\d\p{Ll}]))/u;

/** Letter case, the kind of space and an abbreviation's final dot make no difference. */
export function isSameSpelling(left: string, right: string): boolean {
  const normalizeSpelling = (text: string) => foldText(text).replace(/\.$/, '');
  return left === right || normalizeSpelling(left) === normalizeSpelling(right);
}

/** "9 Monate", "9 Monaten" and "9 weitere Monate" differ only as grammar requires. */
function haveSameUnitWord(...texts: [string, string]): boolean {
  const [shorter = '', longer = ''] = texts.map((text) => foldText(text).split(' ').at(-1)).sort();
  return (
    shorter.length > 1 &&
    longer.startsWith(shorter) &&
    longer.length - shorter.length <= MAX_INFLECTION_LENGTH
  );
}

function replaceNumeral({ text, start, numeral }: ParsedFigure, replacement: string): string {
  if (!numeral) return text;
  return text.slice(0, numeral.start - start) + replacement + text.slice(numeral.end - start);
}

/** Returns the author's spelling, or as much of it as leaves the memo's grammar intact. */
function adaptSpelling(figure: ParsedFigure, source: Source, language: Language): string {
  const { kind, numeral } = source.figure;
  const coversOtherWords =
    kind !== figure.kind && [kind, figure.kind].some((item) => WIDER_KINDS.has(item));
  if (source.text === null || coversOtherWords) return figure.text;
  // A magnitude is often a verb, whose form the memo's sentence decides.
  if (kind === 'magnitude') return figure.text;
  if (!numeral || !figure.numeral) {
    const isForeignPhrase =
      (kind === 'duration' || kind === 'period' || !DIGIT.test(source.text)) &&
      !isNativeSpelling(source.text, language);
    return isForeignPhrase ? figure.text : source.text;
  }
  if (!isNativeSpelling(numeral.text, language)) return figure.text;
  // "11:00 Uhr" and "11:00" are the same spelling of the time.
  if (
    [kind, figure.kind].includes('time') &&
    figure.numeral.text.length > 2 &&
    isSameSpelling(numeral.text, figure.numeral.text)
  ) {
    return figure.text;
  }
  const keepsUnit =
    kind === 'duration' &&
    (haveSameUnitWord(figure.text, source.text) ||
      HYPHENATED_UNIT.test(figure.text) !== HYPHENATED_UNIT.test(source.text) ||
      !isNativeSpelling(source.text, language));
  return keepsUnit ? replaceNumeral(figure, numeral.text) : source.text;
}

function chooseSpelling(
  { figure, sources }: FigureMatch,
  sentence: TextSpan,
  language: Language,
): string {
  const source = sources.find((candidate) => candidate.figure.key === figure.key) ?? sources[0];
  const isVerbatim = sources.some(({ text }) => text !== null && isSameSpelling(text, figure.text));
  if (!source || isVerbatim) return figure.text;
  const spelling = adaptSpelling(figure, source, language).replace(/\s*[\n\r]\s*/g, ' ');
  if (isSameSpelling(spelling, figure.text)) return figure.text;
  if (figure.start === sentence.start) return spelling.charAt(0).toUpperCase() + spelling.slice(1);
  const isInWords = figure.kind !== 'date' && !DIGIT.test(spelling);
  return isInWords ? spelling.replace(/^\p{L}+/u, (word) => word.toLowerCase()) : spelling;
}

/** Returns the "~", "<" or ">" that the figure always has in the notes and the memo dropped. */
function findDroppedSymbol({ figure, sources }: FigureMatch): string {
  const symbols = sources.map(
    ({ key, figure: source }) => key === source.key && source.bound?.symbol,
  );
  return (!figure.bound && symbols.every(Boolean) && symbols[0]) || '';
}

/** Returns the author's spelling as `text`, with the range of the memo that it replaces. */
export function restoreSpelling(
  match: FigureMatch,
  sentence: TextSpan,
  language: Language,
): TextSpan {
  const { start, end, articleStart } = match.figure;
  const spelling = findDroppedSymbol(match) + chooseSpelling(match, sentence, language);
  if (spelling === match.figure.text) return match.figure;
  const precedesDot = sentence.text.charAt(end - sentence.start) === '.';
  return {
    text: precedesDot ? spelling.replace(/\.$/, '') : spelling,
    start: TAKES_NO_ARTICLE.test(spelling) ? (articleStart ?? start) : start,
    end,
  };
}
