import { memoizeByObject } from '../notes/memoize';
import { findSpanAt, findSpansIn } from '../notes/spans';
import { splitWords } from '../notes/words';
import type { Language } from '../records';
import type { TextSpan } from '../text';
import type { ParsedFigure } from './figure';
import type { FigureIndex } from './figureIndex';
import { scanFigures } from './grammar/scanFigures';
import { isSameSpelling } from './restoreSpelling';

const MIN_UNTRANSLATED_WORD_SHARE = 0.7;

const getNotesWords = memoizeByObject(({ text }: FigureIndex) => new Set(splitWords(text)));

function isUntranslated(sentence: TextSpan, index: FigureIndex): boolean {
  const notesWords = getNotesWords(index);
  const words = splitWords(sentence.text).filter((word) => !/\d/.test(word));
  return (
    words.filter((word) => notesWords.has(word)).length > words.length * MIN_UNTRANSLATED_WORD_SHARE
  );
}

function isCopied({ key, text, doubt }: ParsedFigure, index: FigureIndex): boolean {
  const sources = index.sourcesByKey.get(key) ?? [];
  return !doubt && sources.some((source) => isSameSpelling(source.text ?? '', text));
}

/**
 * Reads `text` in the memo's language. What was copied from notes in another language keeps the
 * reading that it has there, because "1.234", "kr" and "to" change meaning with the language.
 */
export function readMemoFigures(
  text: string,
  sentences: TextSpan[],
  index: FigureIndex,
  language: Language,
): ParsedFigure[] {
  const memoReadings = scanFigures(text, [language, ...index.languages]).figures;
  if (index.languages[0] === language) return memoReadings;

  const notesReadings = scanFigures(text, index.languages).figures;
  const readings = sentences.flatMap((sentence) => {
    const { start, end } = sentence;
    if (isUntranslated(sentence, index)) return findSpansIn(notesReadings, start, end);
    return findSpansIn(memoReadings, start, end).map((figure) => {
      const notesReading = findSpanAt(notesReadings, figure.start);
      return notesReading && notesReading.end >= figure.end && isCopied(notesReading, index)
        ? notesReading
        : figure;
    });
  });
  return readings.filter((figure, position) => figure.start >= (readings[position - 1]?.end ?? 0));
}
