import type { Language } from '../records';
import { foldText, type TextSpan } from '../text';

export type FigureKind =
  | 'money'
  | 'percent'
  | 'quantity'
  | 'duration'
  | 'date'
  | 'time'
  | 'period'
  | 'ordinal'
  | 'identifier';
export interface Figure extends TextSpan {
  kind: FigureKind;
  key: string;
}
export interface FigureIndex {
  figures: Figure[];
}
export interface FigureResult {
  span: TextSpan;
  verdict: 'found' | 'notFound' | 'misplaced';
  sources: Figure[];
}
export const FIGURE_REASONS = {
  notFound: 'Not found in notes',
  misplaced: 'Your notes give this figure for something else',
} as const;

export function findFigures(text: string, _languages: readonly Language[]): Figure[] {
  return [...text.matchAll(/[$€£]?\d+(?:[.,]\d+)*[%kMB]?/g)].map(({ 0: match, index }) => ({
    text: match,
    start: index,
    end: index + match.length,
    kind: 'quantity',
    key: foldText(match),
  }));
}
export function buildFigureIndex(sourceText: string, languages: readonly Language[]): FigureIndex {
  return { figures: findFigures(sourceText, languages) };
}
export function guardFigures(
  text: string,
  index: FigureIndex,
  language: Language,
  _options: { lockedSpans?: readonly { start: number; end: number }[] } = {},
): { text: string; results: FigureResult[] } {
  const results = findFigures(text, [language]).map((span): FigureResult => {
    const sources = index.figures.filter(({ key }) => key === span.key);
    return { span, sources, verdict: sources.length > 0 ? 'found' : 'notFound' };
  });
  return { text, results };
}
