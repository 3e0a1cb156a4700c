import * as v from 'valibot';
import { LanguageSchema } from './language';
import { IdSchema, MonthSchema, TimestampSchema } from './primitives';
import { SectionSchema } from './version';

export const MemoSchema = v.object({
  id: IdSchema,
  title: v.string(),
  /** The library card's preview, stored so that Home needs no versions. */
  excerpt: v.string(),
  /** The current version's section bodies, stored so that search needs no versions. */
  currentText: v.string(),
  formatKind: v.picklist(['builtin', 'custom']),
  /** A built-in format's key, or a custom template's id. */
  formatKey: v.string(),
  /** The name, headings and hints are snapshots, so a memo outlives its template. */
  formatName: v.string(),
  headingsSnapshot: v.pipe(v.array(v.string()), v.nonEmpty()),
  /** Parallel to `headingsSnapshot`; an empty string where a heading has no hint. */
  hintsSnapshot: v.array(v.string()),
  language: LanguageSchema,
  notes: v.string(),
  status: v.picklist(['draft', 'generated', 'edited']),
  currentVersionId: v.nullable(IdSchema),
  /** Hand-edited text that is not yet a version. */
  pendingEdit: v.optional(v.object({ title: v.string(), sections: v.array(SectionSchema) })),
  countedMonth: v.nullable(MonthSchema),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});
export type Memo = v.InferOutput<typeof MemoSchema>;
