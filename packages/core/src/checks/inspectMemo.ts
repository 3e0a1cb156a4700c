import type { Figure } from '../figures';
import { getSectionRoles, type SectionRole } from '../formats';
import { analyzeNotes, findCues, type NoteLine, type NotesAnalysis } from '../notes';
import { groupBy } from '../notes/groupBy';
import { isAmount } from '../notes/noteLine';
import { findSpanAt } from '../notes/spans';
import type { CheckedMemo, TextLocation } from '../records';
import { foldText } from '../text';
import { isCorrected } from './corrections';
import { getCoverage, MIN_RESTATED_COVERAGE } from './overlap';
import { readMemo, type MemoSentence } from './readMemo';

export interface LeftOutItem {
  line: NoteLine;
  kind: 'figure' | 'ask' | 'risk';
  suggestedSectionIndex: number;
}

export interface MemoInspection {
  matchedFigureCount: number;
  /** The figures that match the notes and have no open flag of their own. */
  figureLocations: TextLocation[];
  /** Most important first. */
  leftOut: LeftOutItem[];
}

const MIN_IMPORTANCE = { ask: 3, risk: 2.5, figure: 1.8 };

const ROLES_BY_KIND: Record<LeftOutItem['kind'] | 'action', SectionRole[]> = {
  ask: ['ask', 'recommendation', 'nextSteps'],
  risk: ['risk', 'context', 'ask'],
  figure: ['figures', 'context', 'progress'],
  action: ['nextSteps', 'progress'],
};

function getLineKind(line: NoteLine, analysis: NotesAnalysis): LeftOutItem['kind'] {
  for (const cues of [line.cues, findCues(line.heading ?? '', [analysis.language])]) {
    if (cues.has('ask')) return 'ask';
    if (cues.has('risk')) return 'risk';
  }
  return 'figure';
}

function suggestSection(line: NoteLine, kind: LeftOutItem['kind'], roles: SectionRole[]): number {
  const isAction = kind === 'figure' && !line.figures.some(isAmount);
  const role = ROLES_BY_KIND[isAction ? 'action' : kind].find((other) => roles.includes(other));
  return role ? roles.indexOf(role) : 0;
}

/** The sentences that state each figure of the notes. */
function groupByStatedFigure(
  sentences: readonly MemoSentence[],
  { figureIndex }: NotesAnalysis,
): Map<Figure, MemoSentence[]> {
  return groupBy(sentences, ({ figures }) =>
    figures
      .flatMap(({ sources }) => sources)
      .flatMap(({ start }) => findSpanAt(figureIndex.figures, start) ?? []),
  );
}

/** Whether the memo omits an amount or date of `line` that the notes do not later correct. */
function hasMissingFigure(
  line: NoteLine,
  sentencesByFigure: ReadonlyMap<Figure, MemoSentence[]>,
  analysis: NotesAnalysis,
): boolean {
  return line.figures.some((figure) => {
    if (!isAmount(figure) && figure.kind !== 'date') return false;
    const isStated = (sentencesByFigure.get(figure) ?? []).some(
      ({ sources, stems }) => sources.includes(line) || getCoverage(stems, [...line.keywords]) > 0,
    );
    return !isStated && !isCorrected(figure, line, analysis);
  });
}

function findLeftOut(
  memo: CheckedMemo,
  sentences: readonly MemoSentence[],
  analysis: NotesAnalysis,
): LeftOutItem[] {
  const bodySentences = sentences.filter(({ sectionIndex }) => sectionIndex !== null);
  const sourceLines = new Set(bodySentences.flatMap(({ sources }) => sources));
  // Words cannot trace a translation, so an untraced sentence of the same kind counts.
  const isTranslation = analysis.languages.length > 1;
  const isStated = (line: NoteLine, kind: 'ask' | 'risk') => {
    if (sourceLines.has(line)) return true;
    const keywords = [...line.keywords];
    return bodySentences.some(
      ({ stems, sources, cues }) =>
        getCoverage(keywords, stems) >= MIN_RESTATED_COVERAGE ||
        (isTranslation && sources.length === 0 && cues.has(kind)),
    );
  };

  const sentencesByFigure = groupByStatedFigure(sentences, analysis);
  const roles = getSectionRoles(memo.sections.map(({ heading }) => ({ text: heading })));
  const itemsByContent = new Map<string, LeftOutItem>();
  for (const line of analysis.lines) {
    if (line.importance < MIN_IMPORTANCE.figure) continue;
    const kind = getLineKind(line, analysis);
    const isLeftOut =
      hasMissingFigure(line, sentencesByFigure, analysis) ||
      (kind !== 'figure' && line.importance >= MIN_IMPORTANCE[kind] && !isStated(line, kind));
    if (!isLeftOut) continue;
    const suggestedSectionIndex = suggestSection(line, kind, roles);
    itemsByContent.set(foldText(line.content), { line, kind, suggestedSectionIndex });
  }
  return [...itemsByContent.values()].sort(
    (left, right) => right.line.importance - left.line.importance,
  );
}

/** Reports which figures of `memo` match `notes`, and what it leaves out. */
export function inspectMemo(memo: CheckedMemo, notes: string): MemoInspection {
  const analysis = analyzeNotes(notes, memo.language);
  const sentences = readMemo(memo, analysis);
  const isFlagged = ({ sectionIndex, start, end }: TextLocation) =>
    memo.flags.some(
      ({ location }) =>
        location?.sectionIndex === sectionIndex && location.start === start && location.end === end,
    );
  const figureLocations = sentences
    .flatMap(({ sectionIndex, figures }) =>
      figures
        .filter(({ verdict }) => verdict === 'found')
        .map(({ span }) => ({ sectionIndex, start: span.start, end: span.end })),
    )
    .filter((location) => !isFlagged(location));
  return {
    matchedFigureCount: figureLocations.length,
    figureLocations,
    leftOut: findLeftOut(memo, sentences, analysis),
  };
}
