import { MAX_BACKUP_BYTES, type Library } from '@preread/core/backup';
import { formatQuantity } from '@preread/core/text';

export const DATA_MESSAGES = {
  exported: 'Backup sent to the share sheet. Check that the file was saved, and keep it private.',
  exportedPartly:
    "Backup sent to the share sheet, without the data that couldn't be read. Check that the file was saved.",
  exportFailed: "The backup file couldn't be created. Free up space on this phone and try again.",
  deleted: 'All data deleted.',
  deleteFailed: "Some data couldn't be deleted. Try again.",
  updateRequired: 'Your data was saved by a newer version of Preread. Update the app first.',
  restoreNotSaved:
    "The backup was read but couldn't be saved yet. Keep the app open and free up space on this phone.",
};

const RESTORE_REFUSALS = {
  foreign: "This file isn't a Preread backup.",
  truncated: 'This backup is cut short or damaged.',
  invalid: 'This backup is damaged: some of its contents are missing or invalid.',
  newerFormat: 'This backup was made by a newer version of Preread. Update the app first.',
  tooLarge: `This file is over ${MAX_BACKUP_BYTES / 1_000_000} MB, which is too large to restore.`,
  unreadableFile: "This file couldn't be opened.",
  readOnly: "Some data on this phone can't be read, so a backup can't be merged with it.",
};
export type RestoreRefusal = keyof typeof RESTORE_REFUSALS;

export function describeRestoreRefusal(refusal: RestoreRefusal): string {
  return `${RESTORE_REFUSALS[refusal]} Nothing was changed.`;
}

export function describeRestoredRecords({ memos, versions, templates }: Library): string {
  const counts = { memo: memos.length, version: versions.length, template: templates.length };
  const phrases = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatQuantity(count, noun));
  const lastPhrase = phrases.pop();
  if (!lastPhrase) return 'Your library already has every memo in this backup.';
  return `Restored ${phrases.length > 0 ? `${phrases.join(', ')} and ` : ''}${lastPhrase}.`;
}
