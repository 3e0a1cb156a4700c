import { guardFigures, type Figure, type FigureResult } from '../figures';
import { isUncoveredSection } from '../formats';
import { findCues, getKeywords, type CueKind, type NoteLine, type NotesAnalysis } from '../notes';
import type { CheckedMemo, Flag, MemoContent, TextLocation } from '../records';
import { splitSentences, type TextSpan } from '../text';
import { getLineClauses, type NoteClause } from './clauses';
import { mapPassages } from './passages';
import { traceSentence } from './sources';

/** Memo text and the author's earlier input, before flags are computed. */
export type Draft = Omit<CheckedMemo, 'flags' | 'wordCount'>;

export interface MemoSentence extends TextSpan, TextLocation {
  isAuthored: boolean;
  figures: FigureResult[];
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

/** Runs the number guard over `draft`, and traces each sentence of the result to the notes. */
export function readMemo(
  draft: Draft,
  analysis: NotesAnalysis,
  { canRewrite }: { canRewrite: boolean },
): { content: MemoContent; sentences: MemoSentence[] } {
  const authoredSentences = new Set(draft.authoredSentences);
  const sentences: MemoSentence[] = [];
  const content = mapPassages(draft, ({ sectionIndex, text }) => {
    if (isUncoveredSection(text)) return text;
    const lockedSpans = splitSentences(text).filter(
      (span) => !canRewrite || authoredSentences.has(span.text),
    );
    const guarded = guardFigures(text, analysis.figureIndex, draft.language, { lockedSpans });
    for (const span of splitSentences(guarded.text)) {
      const figures = guarded.results.filter(
        (result) => span.start <= result.span.start && result.span.start < span.end,
      );
      sentences.push({
        ...span,
        sectionIndex,
        isAuthored: authoredSentences.has(span.text),
        figures,
        cues: findCues(span.text, analysis.languages),
        stems: [...new Set(getKeywords(span.text, analysis.languages))],
        sources: traceSentence(span.text, figures, analysis),
      });
    }
    return guarded.text;
  });
  return { content, sentences };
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
