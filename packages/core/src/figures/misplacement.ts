import { groupBy } from '../notes/groupBy';
import { memoizeByObject } from '../notes/memoize';
import { findSpanAt } from '../notes/spans';
import { foldText, splitSentences, type TextSpan } from '../text';
import type { ParsedFigure } from './figure';
import type { FigureIndex } from './figureIndex';
import { getDimension, labelFigure, type Label } from './labels';
import type { FigureMatch } from './matchFigure';

const MIN_PREFIX_LENGTH = 3;
/** A word that labels more figures than this identifies none of them. */
const MAX_RIVAL_COUNT = 12;
const MAX_UNEXPLAINED_WORD_COUNT = 2;

/** Another figure of the notes, which the memo may be describing. */
interface Rival {
  noun?: string;
  label: Label;
}

/** Prefixes count, so that "rev" matches "revenue". */
function includesWord(words: string[], word: string): boolean {
  return words.some(
    (other) =>
      other === word ||
      (Math.min(other.length, word.length) >= MIN_PREFIX_LENGTH &&
        (other.startsWith(word) || word.startsWith(other))),
  );
}

function subtractWords(words: string[], excluded: string[]): string[] {
  return words.filter((word) => !includesWord(excluded, word));
}

/** Whether the memo uses what sets `rival` apart from `own`, and nothing that sets `own` apart. */
function describesRival(memo: Label, own: Label, rival: Label): boolean {
  const isUsed = (word: string) => includesWord(memo.context, word);
  const rivalWords = subtractWords(rival.subject, own.context);
  const usedCount = rivalWords.filter((word) => includesWord(memo.subject, word)).length;
  return (
    usedCount > 0 &&
    memo.nearest.some((word) => includesWord(rival.context, word)) &&
    usedCount * 2 >= rivalWords.length &&
    subtractWords(own.subject, rival.context).length > 0 &&
    !subtractWords(own.context, rival.context).some(isUsed) &&
    subtractWords(memo.context, rival.context).length <= MAX_UNEXPLAINED_WORD_COUNT
  );
}

function listPrefixes(words: string[]): Set<string> {
  return new Set(words.map((word) => word.slice(0, MIN_PREFIX_LENGTH)));
}

const getFoldedNotes = memoizeByObject(({ text }: FigureIndex) => foldText(text));
const getRivalCache = memoizeByObject((): Record<string, Map<string, Rival[]>> => ({}));

/** Returns a function that labels a figure of the notes. */
const getSourceLabeler = memoizeByObject(({ text, figures, languages }: FigureIndex) => {
  const sentences = splitSentences(text);
  return memoizeByObject((figure: ParsedFigure) =>
    labelFigure(figure, figures, findSpanAt(sentences, figure.start) ?? figure, languages),
  );
});

/** Lists the notes' figures of `dimension` whose subject shares a prefix with `words`. */
function listRivals(dimension: string, words: string[], index: FigureIndex): Rival[] {
  const labelSource = getSourceLabeler(index);
  const rivalsByPrefix = (getRivalCache(index)[dimension] ??= groupBy(
    index.figures
      .filter((figure) => getDimension(figure) === dimension)
      .map((figure) => ({ noun: figure.noun, label: labelSource(figure) })),
    ({ label }) => listPrefixes(label.subject),
  ));
  return [...listPrefixes(words)]
    .map((prefix) => rivalsByPrefix.get(prefix) ?? [])
    .filter((rivals) => rivals.length <= MAX_RIVAL_COUNT)
    .flat();
}

/** Whether `sentence` says of a true figure what the notes say of another figure. */
export function isMisplaced(
  { figure, sources }: FigureMatch,
  memoFigures: ParsedFigure[],
  sentence: TextSpan,
  index: FigureIndex,
): boolean {
  const memoLabel = labelFigure(figure, memoFigures, sentence, index.languages);
  if (memoLabel.subject.length === 0) return false;
  // A limit or a change shares its subject with the level, as in "leverage must stay below 3.5x".
  if (memoLabel.isChange || (figure.bound && figure.bound.direction !== 'about')) return false;

  const labelSource = getSourceLabeler(index);
  const ownLabels: Label[] = [];
  for (const source of sources) {
    const label = labelSource(source.figure);
    if (subtractWords(label.subject, memoLabel.context).length === 0) return false;
    ownLabels.push(label);
  }

  const { noun, unit } = figure;
  const keepsNoun = !unit && noun && sources.some((source) => source.figure.noun === noun);
  const hasRival = listRivals(getDimension(figure), memoLabel.subject, index)
    .filter((rival) => !keepsNoun || rival.noun === noun)
    .some((rival) => ownLabels.every((own) => describesRival(memoLabel, own, rival.label)));
  return hasRival && !getFoldedNotes(index).includes(foldText(sentence.text).replace(/\.$/, ''));
}
