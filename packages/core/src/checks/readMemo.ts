import { guardFigures, type Figure, type FigureResult } from '../figures';
import { isUncoveredSection } from '../formats';
import { findCues, getKeywords, type CueKind, type NoteLine, type NotesAnalysis } from '../notes';
import type { CheckedMemo, Flag, TextLocation } from '../records';
import { splitSentences, type TextSpan } from '../text';
import { getLineClauses, splitClauses, type Clause, type NoteClause } from './clauses';
import { getPassages } from './passages';
import { traceSentence } from './sources';

/** New memo text. Its `flags` are the earlier version's and the model's, not yet located. */
export type Draft = Omit<CheckedMemo, 'wordCount'>;

export interface MemoSentence extends TextSpan, TextLocation {
  isAuthored: boolean;
  figures: FigureResult[];
  clauses: Clause[];
  cues: ReadonlySet<CueKind>;
  stems: string[];
  /** Best match first. */
  sources: NoteLine[];
}

/** Where a figure of the memo stands in the notes. */
export interface FigureOrigin {
  figure: Figure;
  clause: NoteClause;
  line: NoteLine;
}

/** Traces each sentence of `draft`, and each figure in it, to the notes. */
export function readMemo(draft: Draft, analysis: NotesAnalysis): MemoSentence[] {
  return getPassages(draft).flatMap(({ sectionIndex, text }) => {
    if (isUncoveredSection(text)) return [];
    const lockedSpans = [{ start: 0, end: text.length }];
    const { results } = guardFigures(text, analysis.figureIndex, draft.language, { lockedSpans });
    return splitSentences(text).map((span) => {
      const figures = results.filter(
        ({ span: { start } }) => span.start <= start && start < span.end,
      );
      return {
        ...span,
        sectionIndex,
        isAuthored: draft.authoredSentences.includes(span.text),
        figures,
        clauses: splitClauses(
          span,
          figures.map((figure) => figure.span),
          analysis.languages,
        ),
        cues: findCues(span.text, analysis.languages),
        stems: [...new Set(getKeywords(span.text, analysis.languages))],
        sources: traceSentence(span.text, figures, analysis),
      };
    });
  });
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
