import type { Figure } from '../figures';
import type { Language } from '../records';
import { findCues, type CueKind } from './cues';
import { groupBy } from './groupBy';
import { isAmount, type NoteLine } from './noteLine';

const CUE_WEIGHTS: Partial<Record<CueKind, number>> = {
  ask: 4,
  risk: 3,
  decision: 2.5,
  deadline: 1.5,
  metric: 1,
  missingOwner: 1,
  action: 0.5,
  owner: 0.5,
  qualifier: 0.5,
};
const FIGURE_WEIGHTS = { money: 3, measure: 2.5, countOrDate: 1.5, other: 0.5 };
/** Each cue after the strongest counts for less, so that a wordy line cannot win by length. */
const FURTHER_CUE_FACTOR = 0.5;
const FULL_STATEMENT_KEYWORD_COUNT = 3;
/** A line under "Risks" is a risk without saying so. */
const HEADING_CUE_FACTOR = 0.6;
const COACH_ANSWER_WEIGHT = 4;
/** Speech is full of "problem" and "we need" that no board should hear of. */
const SPEECH_FACTOR = 0.6;
const CHATTER_FACTOR = 0.5;
/** A keyword on more lines than this starts to count as routine. */
const MAX_RARE_LINE_COUNT = 6;
const MIN_NOVELTY = 0.15;

function getCueWeight(cues: ReadonlySet<CueKind>): number {
  let sum = 0;
  let strongest = 0;
  for (const kind of cues) {
    const weight = CUE_WEIGHTS[kind] ?? 0;
    sum += weight;
    strongest = Math.max(strongest, weight);
  }
  return strongest + (sum - strongest) * FURTHER_CUE_FACTOR;
}

function getFigureWeight(figure: Figure): number {
  if (figure.kind === 'money') return FIGURE_WEIGHTS.money;
  // A decimal or a scale, as in "0.3x" or "380k", marks a measure and not a count.
  const isMeasure = figure.kind === 'quantity' && /\d\D/.test(figure.text);
  if (figure.kind === 'percent' || isMeasure) return FIGURE_WEIGHTS.measure;
  return isAmount(figure) || figure.kind === 'date'
    ? FIGURE_WEIGHTS.countOrDate
    : FIGURE_WEIGHTS.other;
}

/** 1 when the line's keywords are rare, and near `MIN_NOVELTY` for one of many look-alike lines. */
function getNovelty(line: NoteLine, linesByKeyword: ReadonlyMap<string, NoteLine[]>): number {
  if (line.keywords.size === 0) return 1;
  let raritySum = 0;
  for (const keyword of line.keywords) {
    raritySum += Math.min(1, MAX_RARE_LINE_COUNT / (linesByKeyword.get(keyword)?.length ?? 1));
  }
  return MIN_NOVELTY + (1 - MIN_NOVELTY) * (raritySum / line.keywords.size);
}

function getSubstance(line: NoteLine, headingCues: ReadonlySet<CueKind>): number {
  if (line.isCoachQuestion || line.isMetadata) return 0;

  const figureWeight = Math.max(0, ...line.figures.map(getFigureWeight));
  const hasMeasure = figureWeight >= FIGURE_WEIGHTS.measure;
  if (line.isHeading && !hasMeasure && !(line.cues.has('metric') && line.figures.some(isAmount)))
    return 0;
  const cueWeight = getCueWeight(line.cues);
  if (line.isCoachAnswer) return COACH_ANSWER_WEIGHT + figureWeight + cueWeight;

  const isAttendance =
    line.cues.has('attendance') || (headingCues.has('attendance') && !line.content.endsWith('.'));
  const isNoise = isAttendance || line.keywords.size === 0;
  if (isNoise && cueWeight === 0 && !hasMeasure) return 0;

  const wordWeight = Math.min(1, line.keywords.size / FULL_STATEMENT_KEYWORD_COUNT);
  const textWeight =
    wordWeight + Math.max(cueWeight, getCueWeight(headingCues) * HEADING_CUE_FACTOR);
  const speechFactor = line.speaker !== null && !hasMeasure ? SPEECH_FACTOR : 1;
  const chatterFactor = line.cues.has('chatter') && !hasMeasure ? CHATTER_FACTOR : 1;
  return (textWeight + figureWeight) * speechFactor * chatterFactor;
}

/** Sets `importance` on each of `lines`. */
export function rankLines(
  lines: readonly NoteLine[],
  linesByKeyword: ReadonlyMap<string, NoteLine[]>,
  language: Language,
): void {
  for (const [heading, group] of groupBy(lines, (line) => [line.heading ?? ''])) {
    const headingCues = findCues(heading, [language]);
    for (const line of group) {
      line.importance = getSubstance(line, headingCues) * getNovelty(line, linesByKeyword);
    }
  }
}
