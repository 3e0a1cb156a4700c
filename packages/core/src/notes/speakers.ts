import type { Language } from '../records';
import { collapseSpaces, foldText } from '../text';
import { findCues, type CueKind } from './cues';
import { groupBy } from './groupBy';
import type { Row } from './rows';

export interface Turn {
  speaker: string;
  /** The offset in the notes after the speaker's label. */
  contentStart: number;
}

const LABEL =
  /^(\p{L}[\p{L}\p{M}.'’-]{0,30}(?:\s+[\p{L}\p{M}\d.'’-]{1,30}){0,2})(?:\s+\([^()]{1,30}\))?\s*:\s+/u;
const TOPIC_CUES: readonly CueKind[] = ['ask', 'decision', 'risk', 'deadline', 'metric', 'owner'];
const SAMPLE_SIZE = 30;
const SAMPLE_LENGTH = 200;
const MIN_TURN_COUNT = 3;
const MIN_SPEECH_RATIO = 0.4;

/**
 * The rows that are a speaker's turn. "Leeds: …" and "Risk: …" have the same form as "Maria: …",
 * so labels are speakers only when they repeat and the text after them reads as speech.
 */
export function findTurns(rows: readonly Row[], languages: readonly Language[]): Map<Row, Turn> {
  const labelledRows = rows.flatMap((row) => {
    if (row.kind !== 'text' || !row.text.includes(':')) return [];
    const [prefix, label] = LABEL.exec(row.text) ?? [];
    if (!prefix || !label) return [];
    return { row, speaker: collapseSpaces(label), contentStart: row.start + prefix.length };
  });
  const turnsBySpeaker = [...groupBy(labelledRows, ({ speaker }) => [foldText(speaker)])]
    .filter(([label]) => {
      const cues = findCues(label, languages);
      return !TOPIC_CUES.some((kind) => cues.has(kind));
    })
    .map(([, turns]) => turns);
  const turns = turnsBySpeaker.flat();
  const sample = turns.filter((_, index) => index % Math.ceil(turns.length / SAMPLE_SIZE) === 0);
  const speechCount = sample.filter(({ row }) => {
    const cues = findCues(row.text.slice(0, SAMPLE_LENGTH), languages);
    return cues.has('person') || cues.has('chatter');
  }).length;
  const isTranscript =
    turnsBySpeaker.length > 1 &&
    turns.length >= Math.max(MIN_TURN_COUNT, turnsBySpeaker.length + 1) &&
    speechCount >= sample.length * MIN_SPEECH_RATIO;
  return new Map(isTranscript ? turns.map((turn) => [turn.row, turn]) : []);
}
