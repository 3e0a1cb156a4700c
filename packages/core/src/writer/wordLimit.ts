import { findFigures } from '../figures';
import { type CueKind, findCues } from '../notes';
import type { Language } from '../records';
import { countWords } from '../text';
import { splitIntoSegments } from './passages';

const CUE_WEIGHTS: Partial<Record<CueKind, number>> = {
  ask: 6,
  risk: 3,
  deadline: 3,
  decision: 3,
  qualifier: 3,
  metric: 1,
};
const FIGURE_WEIGHT = 2;
const MAX_FRAGMENT_WORDS = 3;

/** A sentence with those that depend on it, such as "Maria owns this." or "Not decided." */
function splitIntoPoints(body: string, languages: readonly Language[]): string[] {
  const points: string[] = [];
  for (const segment of splitIntoSegments(body)) {
    const cues = findCues(segment, languages);
    const isAddendum = cues.has('owner') || countWords(segment) <= MAX_FRAGMENT_WORDS;
    const isDependent = !segment.includes('\n') && (isAddendum || cues.has('reference'));
    points.push(isDependent ? (points.pop() ?? '') + segment : segment);
  }
  return points;
}

export function scorePoint(text: string, languages: readonly Language[]): number {
  const figureScore = findFigures(text, languages).length > 0 ? FIGURE_WEIGHT : 0;
  const cues = [...findCues(text, languages)];
  return cues.reduce((score, cue) => score + (CUE_WEIGHTS[cue] ?? 0), figureScore);
}

/**
 * Small models can't count, so this removes whole points, least important first, until `bodies`
 * hold at most `maxWords`. Each body keeps at least one, and `protectedSentences` always stay.
 */
export function trimToWordLimit(
  bodies: readonly string[],
  maxWords: number,
  languages: readonly Language[],
  protectedSentences: readonly string[] = [],
): string[] {
  let excessWords = countWords(bodies.join('\n')) - maxWords;
  if (excessWords <= 0) return [...bodies];

  const pointsByBody = bodies.map((body) => splitIntoPoints(body, languages));
  const candidates = pointsByBody
    .flatMap((points) =>
      points.map((text, index) => ({ points, index, text, score: scorePoint(text, languages) })),
    )
    .filter(({ text }) => !protectedSentences.some((sentence) => text.includes(sentence)))
    .sort((a, b) => a.score - b.score || b.index - a.index);
  for (const { points, index, text } of candidates) {
    if (excessWords <= 0) break;
    const isOnlyPoint = points.filter((point) => point.trim() !== '').length === 1;
    if (isOnlyPoint) continue;
    points[index] = text.includes('\n') ? '\n' : '';
    excessWords -= countWords(text);
  }
  return pointsByBody.map((points) => points.join('').replace(/\n\s+/g, '\n').trim());
}
