import * as v from 'valibot';
import { getLocalMonth } from '../account';
import type { Settings } from '../records';
import { validateTemplate } from '../templates';
import { hasValidReferences, removeDanglingReferences } from './references';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  BackupHeaderSchema,
  BackupSchema,
  PreferencesSchema,
  type Backup,
  type Library,
} from './schema';

/** The file is read into one string, and Hermes limits a string to 256 million characters. */
export const MAX_BACKUP_BYTES = 250_000_000;

export type BackupErrorCode = 'foreign' | 'truncated' | 'newerFormat' | 'invalid';

export function getBackupFileName(now: Date): string {
  return `Preread backup ${getLocalMonth(now)}-${String(now.getDate()).padStart(2, '0')}.json`;
}

export function serializeBackup(library: Library, settings: Settings, now: Date): string {
  const backup: Backup = {
    // First, so that a truncated file can be told from a foreign one.
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: now.toISOString(),
    preferences: v.parse(PreferencesSchema, settings),
    ...removeDanglingReferences(library),
  };
  return JSON.stringify(backup);
}

/** A name in use is no error here, because the merge renames the template. */
function hasValidTemplates({ templates }: Library): boolean {
  return templates
    .flatMap((template) => validateTemplate(template, []))
    .every(({ code }) => code === 'nameInUse');
}

/** Validates the whole file, references included. */
export function parseBackup(text: string): { backup: Backup } | { errorCode: BackupErrorCode } {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return {
      errorCode: text.slice(0, 100).includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign',
    };
  }
  if (!v.is(BackupHeaderSchema, json)) return { errorCode: 'foreign' };
  if (json.formatVersion > BACKUP_FORMAT_VERSION) return { errorCode: 'newerFormat' };
  const { success, output } = v.safeParse(BackupSchema, json, { abortEarly: true });
  const isValid = success && hasValidReferences(output) && hasValidTemplates(output);
  return isValid ? { backup: output } : { errorCode: 'invalid' };
}
