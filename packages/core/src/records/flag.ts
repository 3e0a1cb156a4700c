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
  /** The checks cannot recompute a flag that the model raised, so they carry it forward. */
  isFromModel: v.optional(v.boolean()),
});
export type Flag = v.InferOutput<typeof FlagSchema>;

/** The author's answer to a flag. Later versions inherit it. */
export const FlagResolutionSchema = v.object({
  action: v.picklist(['correct', 'remove', 'confirm']),
  text: v.string(),
  reason: v.string(),
  /** The sentence that held the flag. */
  sentence: v.string(),
  /** The offset of `text` in `sentence`, which can hold the same text twice. */
  textOffset: v.optional(CountSchema),
  /** The author's replacement for `text` when `action` is `correct`. */
  correction: v.nullable(v.string()),
});
export type FlagResolution = v.InferOutput<typeof FlagResolutionSchema>;
