import { findSpanAt, type Range } from '../notes/spans';
import type { Language } from '../records';
import { splitSentences, type TextSpan } from '../text';
import type { Figure } from './figure';
import { statesValue, type FigureIndex } from './figureIndex';
import { matchFigure } from './matchFigure';
import { isMisplaced } from './misplacement';
import { readMemoFigures } from './readMemoFigures';
import { restoreSpelling } from './restoreSpelling';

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
  const matches = readMemoFigures(text, sentences, index, language)
    .flatMap((figure) => matchFigure(figure, findSentence(figure).text, index))
    .filter(({ figure, sources }) => figure.kind !== 'identifier' || sources.length === 0);
  const memoFigures = matches.map(({ figure }) => figure).filter(statesValue);

  let guardedText = '';
  let copiedLength = 0;
  const results = matches.map((match): FigureResult => {
    const { figure } = match;
    const sentence = findSentence(figure);
    const isLocked = lockedSpans.some(({ start, end }) => start < figure.end && figure.start < end);
    const replacement =
      isLocked || match.isReversed ? figure : restoreSpelling(match, sentence, language);
    guardedText += text.slice(copiedLength, replacement.start) + replacement.text;
    copiedLength = replacement.end;

    const end = guardedText.length;
    const span = { text: replacement.text, start: end - replacement.text.length, end };
    const sources = [...new Set(match.sources.map((source) => source.figure))];
    if (sources.length === 0) return { span, sources, verdict: 'notFound' };
    return {
      span,
      sources,
      verdict:
        match.isReversed || isMisplaced(match, memoFigures, sentence, index)
          ? 'misplaced'
          : 'found',
    };
  });
  return { text: guardedText + text.slice(copiedLength), results };
}
