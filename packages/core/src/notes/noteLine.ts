import type { Figure } from '../figures';
import type { TextSpan } from '../text';
import type { CueKind } from './cues';

/**
 * About one sentence of the notes. `text` and all offsets refer to the normalised notes: in NFC,
 * with plain spaces and no byte order mark.
 */
export interface NoteLine extends TextSpan {
  index: number;
  /** `text` on one line, without bullet, speaker label or markup. */
  content: string;
  heading: string | null;
  speaker: string | null;
  isCoachQuestion: boolean;
  isCoachAnswer: boolean;
  /** A heading, a list's label or a table's header row. */
  isHeading: boolean;
  /** Front matter or a code block. */
  isMetadata: boolean;
  /** False for the later sentences of a paragraph, list item or turn. */
  startsParagraph: boolean;
  /** With offsets in the whole notes. */
  figures: Figure[];
  cues: ReadonlySet<CueKind>;
  keywords: ReadonlySet<string>;
  /** 0 for noise, about 1 for a plain statement, and 3 or more for what a board needs. */
  importance: number;
}

/** "2000" is more often an amount than a year. */
const BARE_YEAR = /^20(?!00)[0-4]\d$/;

/** Whether `figure` measures something, unlike a date, time, period or year. */
export function isAmount({ kind, text }: Figure): boolean {
  if (kind === 'quantity') return !BARE_YEAR.test(text);
  return kind === 'money' || kind === 'percent' || kind === 'duration';
}
