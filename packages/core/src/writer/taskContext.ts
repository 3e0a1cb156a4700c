import type { GenerateOptions } from '../model';
import type { Heading, Language } from '../records';

/** One line of the author's text. The prompt builder escapes it. */
export interface PromptLine {
  text: string;
  /** The line's position in its source. The prompt marks a gap where positions jump. */
  index?: number;
  /** Consecutive lines with the same heading are grouped under it. */
  heading?: string | null;
  /** When the window is full, the lowest priority is omitted first. Absent: never omitted. */
  priority?: number;
}

export interface PromptBlock {
  /** In the memo's language. */
  label: string;
  lines: readonly PromptLine[];
}

/** One text that the model writes. `label` and `hint` are in the memo's language. */
export interface Slot {
  label: string;
  hint?: string;
  maxWords?: number;
  /** An optional slot may be missing from a valid reply. */
  isOptional?: boolean;
}

export interface SlotRequest {
  /** A constant in English, never the author's text. The format and language rules are appended. */
  instructions: string;
  blocks: readonly PromptBlock[];
  slots: readonly Slot[];
  /** The longest expected reply over all slots. Its tokens are reserved before any line's. */
  maxWords: number;
}

/** The arguments of one `LanguageModel.generate` call, and its access to the engine. */
export interface TaskContext {
  notes: string;
  headings: readonly Heading[];
  language: Language;
  options: GenerateOptions;
  /**
   * Makes one engine call that fits the window. Resolves to one text per slot, in order, with an
   * empty string where the model had nothing to write. Rejects with `invalidOutput` when the reply
   * is malformed, truncated or in another language. Let every rejection propagate: after
   * `contextOverflow` the writer runs the task again with a smaller window.
   */
  fillSlots(request: SlotRequest): Promise<string[]>;
}
