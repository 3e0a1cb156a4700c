import { DEFAULT_SETTINGS, type Memo, type Settings, type Template } from '../records';
import { createUniqueName } from '../templates';
import { indexById } from './references';
import type { Backup, Library } from './schema';

/** The restored records that match no local record, by id or by `getKey`. */
function selectAbsent<T extends { id: string }>(
  local: T[],
  restored: T[],
  getKey: (record: T) => string,
): T[] {
  const localById = indexById(local);
  const localKeys = new Set(local.map(getKey));
  return restored.filter((record) => !localById.has(record.id) && !localKeys.has(getKey(record)));
}

/** Null keeps the local memo. */
function mergeMemo(local: Memo | undefined, restored: Memo): Memo | null {
  // An unfinished hand edit is newer work that `updatedAt` does not show.
  if (local?.pendingEdit) return null;
  const isRestoredNewer = restored.updatedAt > (local?.updatedAt ?? '');
  const [older, newer] = !local || isRestoredNewer ? [local, restored] : [restored, local];
  // A newer draft contributes its notes, but must not detach the older copy's versions.
  if (older && older.status !== 'draft' && newer.status === 'draft') {
    return { ...older, notes: newer.notes, updatedAt: newer.updatedAt };
  }
  if (!isRestoredNewer) return null;
  return restored.status === 'draft' ? { ...restored, countedMonth: null } : restored;
}

function mergeTemplates(local: Template[], restored: Template[]): Template[] {
  const localById = indexById(local);
  const newerTemplates = restored.filter(
    ({ id, updatedAt }) => updatedAt > (localById.get(id)?.updatedAt ?? ''),
  );
  const newerById = indexById(newerTemplates);
  const usedNames = local.filter(({ id }) => !newerById.has(id)).map(({ name }) => name);
  return newerTemplates.map((template) => {
    const name = createUniqueName(template.name, usedNames);
    usedNames.push(name);
    return { ...template, name };
  });
}

/** The backup's versions whose advice was made from other notes than the merge keeps. */
function findStaleVersionIds(backup: Library, mergedMemos: Memo[]): Set<string> {
  const mergedMemosById = indexById(mergedMemos);
  const backupMemosById = indexById(backup.memos);
  const staleVersions = backup.versions.filter(
    ({ memoId }) => mergedMemosById.get(memoId)?.notes !== backupMemosById.get(memoId)?.notes,
  );
  return new Set(staleVersions.map(({ id }) => id));
}

/** Returns the records to add or replace. Nothing local is removed, and a tie keeps the local one. */
export function mergeLibrary(local: Library, backup: Library): Library {
  const localMemosById = indexById(local.memos);
  const getVersionId = ({ versionId }: { versionId: string }) => versionId;
  const memos = backup.memos.flatMap((memo) => mergeMemo(localMemosById.get(memo.id), memo) ?? []);
  const staleVersionIds = findStaleVersionIds(backup, [...local.memos, ...memos]);
  const isCurrent = (advice: { versionId: string }) => !staleVersionIds.has(advice.versionId);
  return {
    memos,
    versions: selectAbsent(local.versions, backup.versions, ({ id }) => id),
    templates: mergeTemplates(local.templates, backup.templates),
    coachQuestions: selectAbsent(
      local.coachQuestions,
      backup.coachQuestions,
      ({ memoId, factKey }) => `${memoId} ${factKey}`,
    ),
    reviews: selectAbsent(local.reviews, backup.reviews.filter(isCurrent), getVersionId),
    questionSets: selectAbsent(
      local.questionSets,
      backup.questionSets.filter(isCurrent),
      getVersionId,
    ),
  };
}

/** Takes each preference from the backup unless the author has changed it on this phone. */
export function mergeSettings(local: Settings, { preferences }: Backup): Settings {
  const defaults: Record<string, unknown> = DEFAULT_SETTINGS;
  const changedEntries = Object.entries(local).filter(([key, value]) => value !== defaults[key]);
  return { ...local, ...preferences, ...Object.fromEntries(changedEntries) };
}
