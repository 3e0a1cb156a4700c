import * as v from 'valibot';
import {
  CoachQuestionSchema,
  MemoSchema,
  MemoVersionSchema,
  ReviewSchema,
  SettingsSchema,
  TemplateSchema,
  TimestampSchema,
  ToughQuestionSetSchema,
} from '../records';

export const BACKUP_FORMAT = 'preread-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const BackupHeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  formatVersion: v.number(),
});

const LibrarySchema = v.object({
  memos: v.array(MemoSchema),
  versions: v.array(MemoVersionSchema),
  templates: v.array(TemplateSchema),
  coachQuestions: v.array(CoachQuestionSchema),
  reviews: v.array(ReviewSchema),
  questionSets: v.array(ToughQuestionSetSchema),
});
export type Library = v.InferOutput<typeof LibrarySchema>;

/** Parsing drops every other key, so no file can carry an entitlement, a counter or the lock. */
export const PreferencesSchema = v.omit(SettingsSchema, ['isAppLockEnabled']);

export const BackupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  createdAt: TimestampSchema,
  preferences: PreferencesSchema,
  ...LibrarySchema.entries,
});
export type Backup = v.InferOutput<typeof BackupSchema>;
