import * as v from 'valibot';
import { LanguageSchema } from './language';

export const SettingsSchema = v.object({
  ownEmail: v.nullable(v.string()),
  /** Prefills "From" on a PDF. */
  ownName: v.nullable(v.string()),
  defaultLanguage: LanguageSchema,
  defaultFormatKey: v.string(),
  appearance: v.picklist(['system', 'light', 'dark']),
  isAppLockEnabled: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS = {
  ownEmail: null,
  ownName: null,
  defaultLanguage: 'en',
  defaultFormatKey: 'board-update',
  appearance: 'system',
  isAppLockEnabled: false,
} as const satisfies Settings;
