import { guardFigures, type Figure, type FigureResult } from '../figures';
import { isUncoveredSection } from '../formats';
import type { CueKind, NoteLine, NotesAnalysis } from '../notes';
import { memoizeByObject } from '../notes/memoize';
import type { CheckedMemo, Flag, Language, TextLocation } from '../records';
import { splitSentences, type TextSpan } from '../text';
import { getLineClauses, splitClauses, type Clause, type NoteClause } from './clauses';
import { getPassages } from './passages';
import { traceSentence, type SentenceTrace } from './sources';

/** New memo text. Its `flags` are the earlier version's and the model's, not yet located. */
export type Draft = Omit<CheckedMemo, 'wordCount'>;

export interface MemoSentence extends TextSpan, TextLocation, SentenceTrace {
  isAuthored: boolean;
  figures: FigureResult[];
}

/** Where a figure of the memo stands in the notes. */
export interface FigureOrigin {
  figure: Figure;
  clause: NoteClause;
  line: NoteLine;
}

type TracedSentence = Omit<MemoSentence, 'sectionIndex' | 'isAuthored'>;

/** By passage text. Flagging, inspecting and editing a memo all read the same passages. */
const getTracedPassages = memoizeByObject(() => new Map<string, TracedSentence[]>());

/** Guards `text`, with the spelling in `lockedSpans` left as it is, and traces the result. */
export function guardPassage(
  text: string,
  lockedSpans: readonly TextSpan[],
  language: Language,
  analysis: NotesAnalysis,
): { text: string; sentences: TracedSentence[] } {
  const guarded = guardFigures(text, analysis.figureIndex, language, { lockedSpans });
  const sentences = splitSentences(guarded.text).map((span) => {
    const figures = guarded.results.filter(
      ({ span: { start } }) => span.start <= start && start < span.end,
    );
    return { figures, ...span, ...traceSentence(span.text, figures, analysis) };
  });
  // A rewritten passage is guarded again, so that its flags equal those after a relaunch.
  if (guarded.text === text) getTracedPassages(analysis).set(text, sentences);
  return { text: guarded.text, sentences };
}

/** Traces each sentence of `draft`, and each figure in it, to the notes. */
export function readMemo(draft: Draft, analysis: NotesAnalysis): MemoSentence[] {
  const tracedPassages = getTracedPassages(analysis);
  return getPassages(draft).flatMap(({ sectionIndex, text }) => {
    if (isUncoveredSection(text)) return [];
    const sentences =
      tracedPassages.get(text) ??
      guardPassage(text, splitSentences(text), draft.language, analysis).sentences;
    return sentences.map((sentence) => ({
      sectionIndex,
      isAuthored: draft.authoredSentences.includes(sentence.text),
      ...sentence,
    }));
  });
}

export function getSentenceClauses(sentence: MemoSentence, analysis: NotesAnalysis): Clause[] {
  const figureSpans = sentence.figures.map(({ span }) => span);
  return splitClauses(sentence, figureSpans, analysis.languages);
}

export function getLineOrigins(line: NoteLine, analysis: NotesAnalysis): FigureOrigin[] {
  return getLineClauses(line, analysis).flatMap((clause) =>
    clause.figures.map((figure) => ({ figure, clause, line })),
  );
}

/** The occurrences of `result` in the best source line that holds it. */
export function findFigureOrigins(
  result: FigureResult,
  sentence: MemoSentence,
  analysis: NotesAnalysis,
): FigureOrigin[] {
  const isSource = (figure: Figure) => result.sources.some(({ start }) => start === figure.start);
  const line = sentence.sources.find(({ figures }) => figures.some(isSource));
  return line ? getLineOrigins(line, analysis).filter(({ figure }) => isSource(figure)) : [];
}

/** Whether `sentence` holds a figure that stands within `range` of the notes. */
export function statesFigureIn(sentence: MemoSentence, range: TextSpan): boolean {
  return sentence.figures.some(({ sources }) =>
    sources.some(({ start }) => range.start <= start && start < range.end),
  );
}

export function hasAnyCue(cues: ReadonlySet<CueKind>, kinds: readonly CueKind[]): boolean {
  return kinds.some((kind) => cues.has(kind));
}

/** A flag on `span`, which defaults to the whole sentence. */
export function createFlag(
  sentence: MemoSentence,
  reason: string,
  span: TextSpan = sentence,
): Flag {
  const { text, start, end } = span;
  return { text, reason, location: { sectionIndex: sentence.sectionIndex, start, end } };
}

export function isInSentence({ location }: Flag, sentence: TextLocation): boolean {
  return (
    location?.sectionIndex === sentence.sectionIndex &&
    location.start < sentence.end &&
    sentence.start < location.end
  );
}
