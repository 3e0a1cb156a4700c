import * as v from 'valibot';
import { FlagResolutionSchema, FlagSchema } from './flag';
import { LanguageSchema } from './language';
import { CountSchema, IdSchema, TimestampSchema } from './primitives';

export const SectionSchema = v.object({ heading: v.string(), body: v.string() });
export type Section = v.InferOutput<typeof SectionSchema>;

export const MemoVersionSchema = v.object({
  id: IdSchema,
  memoId: IdSchema,
  /** The version that this one was made from. */
  parentVersionId: v.nullable(IdSchema),
  source: v.picklist([
    'generate',
    'tighten',
    'raise',
    'risks',
    'halve',
    'regenerate',
    'review_apply',
    'manual',
  ]),
  language: LanguageSchema,
  title: v.string(),
  sections: v.array(SectionSchema),
  /** Open flags only. */
  flags: v.array(FlagSchema),
  resolutions: v.array(FlagResolutionSchema),
  /** Sentences that the author typed. The checks never rewrite them. */
  authoredSentences: v.array(v.string()),
  wordCount: CountSchema,
  createdAt: TimestampSchema,
});
export type MemoVersion = v.InferOutput<typeof MemoVersionSchema>;
export type VersionSource = MemoVersion['source'];

export type MemoContent = Pick<MemoVersion, 'title' | 'sections'>;

/** Memo text that has passed the checks: a version without its identity. */
export type CheckedMemo = Omit<
  MemoVersion,
  'id' | 'memoId' | 'parentVersionId' | 'source' | 'createdAt'
>;
