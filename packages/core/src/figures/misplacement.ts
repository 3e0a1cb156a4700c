import { groupBy } from '../notes/groupBy';
import { findSpanAt } from '../notes/spans';
import { foldText, splitSentences, type TextSpan } from '../text';
import type { ParsedFigure } from './figure';
import { memoizeByIndex, type FigureIndex } from './figureIndex';
import { createLabeler, getDimension, type Label } from './labels';
import type { FigureMatch } from './matchFigure';

const MIN_PREFIX_LENGTH = 3;
/** A word that labels more figures than this identifies none of them. */
const MAX_RIVAL_COUNT = 12;
const MAX_UNEXPLAINED_WORD_COUNT = 2;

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

function listSubjectKeys(figure: ParsedFigure, words: string[]): Set<string> {
  return new Set(
    words.map((word) => `${getDimension(figure)} ${word.slice(0, MIN_PREFIX_LENGTH)}`),
  );
}

function labelNotes({ text, languages, figures }: FigureIndex) {
  const labelFigure = createLabeler(languages);
  const sentences = splitSentences(text);
  const labels = new Map<ParsedFigure, Label>();
  for (const figure of figures) {
    labels.set(figure, labelFigure(figure, figures, findSpanAt(sentences, figure.start) ?? figure));
  }
  const labelsBySubject = groupBy(labels, ([figure, { subject }]) =>
    listSubjectKeys(figure, subject),
  );
  return { labelFigure, labels, labelsBySubject };
}

const getLabeledNotes = memoizeByIndex(labelNotes);
const getFoldedNotes = memoizeByIndex(({ text }) => foldText(text));

/** Whether `sentence` says of a true figure what the notes say of another figure. */
export function isMisplaced(
  { figure, sources }: FigureMatch,
  memoFigures: ParsedFigure[],
  sentence: TextSpan,
  index: FigureIndex,
): boolean {
  const notes = getLabeledNotes(index);
  const memoLabel = notes.labelFigure(figure, memoFigures, sentence);
  // A limit or a change shares its subject with the level, as in "leverage must stay below 3.5x".
  if (memoLabel.isChange || (figure.bound && figure.bound.direction !== 'about')) return false;

  const countsSameNoun = (other: ParsedFigure) =>
    !figure.unit && Boolean(figure.noun) && other.noun === figure.noun;
  const keepsNoun = sources.some((source) => countsSameNoun(source.figure));
  const rivals = [...listSubjectKeys(figure, memoLabel.context)]
    .map((key) => notes.labelsBySubject.get(key) ?? [])
    .filter((group) => group.length <= MAX_RIVAL_COUNT)
    .flat()
    .filter(([rival]) => !keepsNoun || countsSameNoun(rival));
  const ownLabels = sources.map((source) => notes.labels.get(source.figure));
  const hasRival = rivals.some(([, rivalLabel]) =>
    ownLabels.every((ownLabel) => ownLabel && describesRival(memoLabel, ownLabel, rivalLabel)),
  );
  return hasRival && !getFoldedNotes(index).includes(foldText(sentence.text).replace(/\.$/, ''));
}
