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
  negation: 1,
};
const FIGURE_WEIGHT = 2;

function scoreSentence(sentence: string, languages: readonly Language[]): number {
  const figureScore = findFigures(sentence, languages).length > 0 ? FIGURE_WEIGHT : 0;
  const cues = [...findCues(sentence, languages)];
  return cues.reduce((score, cue) => score + (CUE_WEIGHTS[cue] ?? 0), figureScore);
}

/**
 * Small models can't count, so this removes whole sentences, least important first, until `bodies`
 * hold at most `maxWords`. A body's first sentence and `protectedSentences` always stay.
 */
export function trimToWordLimit(
  bodies: readonly string[],
  maxWords: number,
  languages: readonly Language[],
  protectedSentences: readonly string[] = [],
): string[] {
  let excessWords = countWords(bodies.join('\n')) - maxWords;
  if (excessWords <= 0) return [...bodies];

  const segmentsByBody = bodies.map((body) =>
    splitIntoSegments(body).map((text) => ({ text, isKept: true })),
  );
  const removableSegments = segmentsByBody
    .flatMap((segments) => segments.slice(1).map((segment, index) => ({ segment, index })))
    .filter(({ segment }) => !protectedSentences.includes(segment.text.trim()))
    .map((entry) => ({ ...entry, score: scoreSentence(entry.segment.text, languages) }))
    .sort((a, b) => a.score - b.score || b.index - a.index);
  for (const { segment } of removableSegments) {
    if (excessWords <= 0) break;
    segment.isKept = false;
    excessWords -= countWords(segment.text);
  }
  return segmentsByBody.map((segments) =>
    segments.map(({ text, isKept }) => (isKept ? text : '')).join(''),
  );
}
