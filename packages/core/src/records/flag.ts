import * as v from 'valibot';
import { CountSchema } from './primitives';

/** A character range in one section's body, or in the title when `sectionIndex` is null. */
const TextLocationSchema = v.object({
  sectionIndex: v.nullable(CountSchema),
  start: CountSchema,
  end: CountSchema,
});
export type TextLocation = v.InferOutput<typeof TextLocationSchema>;

export const FlagSchema = v.object({
  text: v.string(),
  reason: v.string(),
  /** Absent when the flag quotes the notes and not the memo. */
  location: v.optional(TextLocationSchema),
});
export type Flag = v.InferOutput<typeof FlagSchema>;

/** The author's answer to a flag. Later versions inherit it. */
export const FlagResolutionSchema = v.object({
  action: v.picklist(['correct', 'remove', 'confirm']),
  text: v.string(),
  reason: v.string(),
  /** The sentence that held the flag. */
  sentence: v.string(),
  /** The author's replacement for `text` when `action` is `correct`. */
  correction: v.nullable(v.string()),
});
export type FlagResolution = v.InferOutput<typeof FlagResolutionSchema>;
