import { guardFigures } from '../figures';
import { analyzeNotes, maskCoachQuestions } from '../notes';
import { removeInlineMarkup } from '../notes/markup';
import type { Flag } from '../records';
import { foldText } from '../text';
import { findQuote, getPassages } from './passages';
import type { Draft } from './readMemo';

const SURROUNDING_PUNCTUATION = /^["“”«„\s]+|["“”».\s]+$/g;

/**
 * Locates the model's flags in `draft`. Drops those that repeat an earlier flag's text, quote
 * neither the memo nor the notes, or hold an invented figure.
 */
export function locateModelFlags(draft: Draft, ruleFlags: readonly Flag[], notes: string): Flag[] {
  const { figureIndex } = analyzeNotes(notes, draft.language);
  const guardText = (text: string) =>
    guardFigures(removeInlineMarkup(text).trim(), figureIndex, draft.language);
  const getQuote = (text: string) => text.replace(SURROUNDING_PUNCTUATION, '');
  const seenQuotes = new Set(ruleFlags.map(({ text }) => foldText(getQuote(text))));
  // The title goes last, because a flag is easier to judge and to resolve in its sentence.
  const passages = getPassages(draft);
  passages.push(...passages.splice(0, 1));

  return draft.flags.flatMap((flag): Flag | [] => {
    if (!flag.isFromModel) return [];
    const [guardedText, guardedReason] = [guardText(flag.text), guardText(flag.reason)];
    const quote = getQuote(guardedText.text);
    const reason = guardedReason.text;
    const hasInventedFigure = [...guardedText.results, ...guardedReason.results].some(
      ({ verdict }) => verdict === 'notFound',
    );
    if (hasInventedFigure || reason === '' || seenQuotes.has(foldText(quote))) return [];
    seenQuotes.add(foldText(quote));

    for (const { sectionIndex, text } of passages) {
      const span = findQuote(text, quote);
      if (!span) continue;
      const location = { sectionIndex, start: span.start, end: span.end };
      return { text: span.text, reason, location, isFromModel: true };
    }
    const quotesNotes = findQuote(maskCoachQuestions(notes).normalize('NFC'), quote);
    return quotesNotes ? { text: quote, reason, isFromModel: true } : [];
  });
}
