import { basename } from 'node:path';
import type { BuiltinFormatKey } from '@preread/core/formats';
import { type Language, LANGUAGES } from '@preread/core/records';
import { padNotes, SAMPLE_NOTES } from '../../samples';
import { readNotesFile } from '../write';

export interface EvalCase {
  file: string;
  notes: string;
  language: Language;
  formatKey: BuiltinFormatKey;
  /** Each planted fact is recognised in a memo by its digits, whatever the spelling of the unit. */
  plantedFigures: readonly string[];
}

const LONG_SAMPLE_LENGTHS = [16_000, 20_000, 24_000, 28_000, 33_000, 38_000];

/** Asks, risks and results in turn. Some name their kind, and some only imply it. */
const PLANTED_FACTS: readonly (readonly [figure: string, sentence: string])[] = [
  ['2.35', 'ask: approve 2.35M for the cold store by 19 February'],
  ['0.37', 'covenant headroom is down to 0.37x'],
  ['17.4', 'Operating margin came in at 17.4%, well short of budget.'],
  ['615', 'Would be good to get a yes from the directors on 615k for the second shift.'],
  ['1.85', 'If the ferry strike goes ahead we stand to lose 1.85M of orders.'],
  ['9.62', 'ended the period with 9.62M in the bank'],
  ['742', 'We need sign-off on the 742k roof repair before the winter.'],
  ['3.15', 'Legal thinks the patent claim could cost us 3.15M, Sofia is on it.'],
  ['28.9', 'Order intake is up 28.9% on last year.'],
];

/** Inserts three facts each at the start, the middle and the end of English notes. */
export function plantFacts(evalCase: EvalCase): EvalCase {
  if (evalCase.language !== 'en') return evalCase;
  const lines = evalCase.notes.split('\n');
  const middleIndex = Math.floor(lines.length / 2);
  const sentences = PLANTED_FACTS.map(([, sentence]) => sentence);
  const notes = [
    ...sentences.slice(0, 3),
    lines.slice(0, middleIndex).join('\n'),
    ...sentences.slice(3, 6),
    lines.slice(middleIndex).join('\n'),
    ...sentences.slice(6),
  ].join('\n\n');
  return { ...evalCase, notes, plantedFigures: PLANTED_FACTS.map(([figure]) => figure) };
}

/** Every sample as it is, and one long sample for each format. */
export function buildSampleCases(): EvalCase[] {
  return SAMPLE_NOTES.flatMap(({ name, ...sample }, index) => {
    const shortCase = { ...sample, file: name, plantedFigures: [] };
    const length = LONG_SAMPLE_LENGTHS[index];
    if (!length) return [shortCase];
    return [
      shortCase,
      { ...shortCase, file: `${name}, long`, notes: padNotes(sample.notes, length, index) },
    ];
  });
}

export async function readFileCase(path: string): Promise<EvalCase> {
  const language = LANGUAGES.find((code) => basename(path).toLowerCase().startsWith(code));
  if (!language)
    throw new Error(`The name of "${path}" must start with one of: ${LANGUAGES.join(', ')}.`);
  return {
    file: path,
    notes: await readNotesFile(path),
    language,
    formatKey: 'board-update',
    plantedFigures: [],
  };
}
