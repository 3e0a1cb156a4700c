import { HALVE_RATIO, TARGET_WORD_COUNT } from '@preread/core/formats';
import type { Method, MethodResult } from './runMethod';

export const LONG_NOTES_LENGTH = 15_000;

type Results = readonly MethodResult[];

function sumBy(results: Results, getValue: (result: MethodResult) => number | undefined): number {
  return results.reduce((sum, result) => sum + (getValue(result) ?? 0), 0);
}

/** Preread's total time over the baseline's, on the notes where both wrote a memo. */
function formatTimeRatio(
  results: Results,
  baseline: Method,
  field: 'seconds' | 'phoneSeconds',
): string {
  const selectPaired = (method: Method, otherMethod: Method) =>
    results.filter(
      ({ ok, file, ...result }) =>
        ok &&
        result.method === method &&
        results.some((other) => other.ok && other.method === otherMethod && other.file === file),
    );
  const prereadResults = selectPaired('preread', baseline);
  if (prereadResults.length === 0) return 'no cases';
  const ratio =
    sumBy(prereadResults, (result) => result[field]) /
    sumBy(selectPaired(baseline, 'preread'), (result) => result[field]);
  return `${ratio.toFixed(2)} over ${prereadResults.length} cases`;
}

export function summarizeResults(results: Results): Record<string, string> {
  const selectMethod = (method: Method) => results.filter((result) => result.method === method);
  const prereadResults = selectMethod('preread');
  const longResults = results.filter(({ characterCount }) => characterCount > LONG_NOTES_LENGTH);
  const formatShare = (isPassing: (result: MethodResult) => boolean | undefined) =>
    `${prereadResults.filter(isPassing).length} of ${prereadResults.length}`;
  const formatMisses = (methodResults: Results) =>
    `${sumBy(methodResults, ({ missedFigures }) => missedFigures?.length)} of ${sumBy(methodResults, ({ plantedCount }) => plantedCount)}`;
  return {
    'Phone time against map-reduce, long notes': formatTimeRatio(
      longResults,
      'map-reduce',
      'phoneSeconds',
    ),
    'Wall time against map-reduce, long notes': formatTimeRatio(
      longResults,
      'map-reduce',
      'seconds',
    ),
    'Phone time against one call': formatTimeRatio(results, 'single', 'phoneSeconds'),
    'Wall time against one call': formatTimeRatio(results, 'single', 'seconds'),
    'Planted facts missed': formatMisses(prereadResults),
    'Planted facts missed by map-reduce': formatMisses(selectMethod('map-reduce')),
    'Invented figures left unflagged': String(
      sumBy(prereadResults, ({ unflaggedFigures }) => unflaggedFigures?.length),
    ),
    'Valid memos': formatShare(({ ok }) => ok),
    'In the chosen language': formatShare(({ isInLanguage }) => isInLanguage),
    'Within the word target': formatShare(
      ({ wordCount = Infinity }) => wordCount <= TARGET_WORD_COUNT,
    ),
    'Halve length within its target': formatShare(
      ({ halveRatio = 1 }) => halveRatio <= HALVE_RATIO,
    ),
  };
}
