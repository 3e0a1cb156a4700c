import { findSpanAt, type Range } from '../notes/spans';
import type { Language } from '../records';
import { splitSentences, type TextSpan } from '../text';
import type { Figure, ParsedFigure } from './figure';
import { statesValue, type FigureIndex } from './figureIndex';
import { scanFigures } from './grammar/scanFigures';
import { matchFigure } from './matchFigure';
import { isMisplaced } from './misplacement';
import { isSameSpelling, restoreSpelling } from './restoreSpelling';

export const FIGURE_REASONS = {
  notFound: 'Not found in notes',
  misplaced: 'Your notes give this figure for something else',
} as const;

export interface FigureResult {
  /** The figure's position in the returned text. */
  span: TextSpan;
  verdict: 'found' | 'notFound' | 'misplaced';
  sources: Figure[];
}

/**
 * Reads `text` in the memo's language. A figure copied from notes in another language keeps the
 * reading that it has there, because "1.234" and "kr" change their value with the language.
 */
function readMemoFigures(text: string, index: FigureIndex, language: Language): ParsedFigure[] {
  const { figures } = scanFigures(text, [language, ...index.languages]);
  if (index.languages[0] === language) return figures;
  const copiedFigures = scanFigures(text, index.languages).figures.filter((figure) =>
    index.sourcesByKey
      .get(figure.key)
      ?.some((source) => isSameSpelling(source.text ?? '', figure.text)),
  );
  const readings = figures.map((figure) => {
    const copied = findSpanAt(copiedFigures, figure.start);
    return copied && !copied.doubt && copied.end >= figure.end ? copied : figure;
  });
  return [...new Set(readings)];
}

/**
 * Checks each figure of `text` against the notes, and restores the author's spelling of those
 * that are outside `lockedSpans`.
 */
export function guardFigures(
  text: string,
  index: FigureIndex,
  language: Language,
  { lockedSpans = [] }: { lockedSpans?: readonly Range[] } = {},
): { text: string; results: FigureResult[] } {
  const sentences = splitSentences(text);
  const findSentence = (figure: Figure) => findSpanAt(sentences, figure.start) ?? figure;
  const matches = readMemoFigures(text, index, language)
    .flatMap((figure) => matchFigure(figure, findSentence(figure).text, index))
    .filter(({ figure, sources }) => figure.kind !== 'identifier' || sources.length === 0);
  const memoFigures = matches.map(({ figure }) => figure).filter(statesValue);

  let guardedText = '';
  let copiedLength = 0;
  const results = matches.map((match): FigureResult => {
    const { figure } = match;
    const sentence = findSentence(figure);
    const isLocked = lockedSpans.some(({ start, end }) => start < figure.end && figure.start < end);
    const replacement = isLocked ? figure : restoreSpelling(match, sentence, language);
    guardedText += text.slice(copiedLength, replacement.start) + replacement.text;
    copiedLength = replacement.end;

    const end = guardedText.length;
    const span = { text: replacement.text, start: end - replacement.text.length, end };
    const sources = [...new Set(match.sources.map((source) => source.figure))];
    if (sources.length === 0) return { span, sources, verdict: 'notFound' };
    return {
      span,
      sources,
      verdict: isMisplaced(match, memoFigures, sentence, index) ? 'misplaced' : 'found',
    };
  });
  return { text: guardedText + text.slice(copiedLength), results };
}
