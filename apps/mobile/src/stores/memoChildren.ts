import type { MemoVersion } from '@preread/core/records';
import type { Tables } from '@/storage';

export function getLoadedVersions(tables: Tables, memoId: string): MemoVersion[] {
  return tables.versions.getRecords().filter((version) => version.memoId === memoId);
}

/** Reads every record that belongs to the memo or to one of its versions. */
export async function loadMemoChildren(tables: Tables, memoId: string): Promise<void> {
  await tables.versions.loadByParentIds([memoId]);
  const versionIds = getLoadedVersions(tables, memoId).map(({ id }) => id);
  await Promise.all([
    tables.coachQuestions.loadByParentIds([memoId]),
    tables.reviews.loadByParentIds(versionIds),
    tables.questionSets.loadByParentIds(versionIds),
  ]);
}

/** Removes the reviews and tough questions of every version. Call `loadMemoChildren` first. */
export function removeVersionAdvice(tables: Tables, memoId: string): void {
  const versionIds = new Set(getLoadedVersions(tables, memoId).map(({ id }) => id));
  tables.reviews.removeRecords(({ versionId }) => versionIds.has(versionId));
  tables.questionSets.removeRecords(({ versionId }) => versionIds.has(versionId));
}

/** Call `loadMemoChildren` first. */
export function removeMemoChildren(tables: Tables, memoId: string): void {
  removeVersionAdvice(tables, memoId);
  tables.coachQuestions.removeRecords((question) => question.memoId === memoId);
  tables.versions.removeRecords((version) => version.memoId === memoId);
}
