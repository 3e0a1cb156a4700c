import type { Memo } from '../records';
import type { Library } from './schema';

export function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** True when ids are unique and every reference resolves inside `library`. */
export function hasValidReferences(library: Library): boolean {
  const { memos, versions, templates, coachQuestions, reviews, questionSets } = library;
  const collections: { id: string }[][] = [
    memos,
    versions,
    templates,
    coachQuestions,
    reviews,
    questionSets,
  ];
  const memosById = indexById(memos);
  const versionsById = indexById(versions);
  const isNullOrVersionOf = (versionId: string | null, memoId: string) =>
    versionId === null || versionsById.get(versionId)?.memoId === memoId;
  return (
    collections.every((records) => indexById(records).size === records.length) &&
    memos.every((memo) => (memo.status === 'draft') === (memo.currentVersionId === null)) &&
    memos.every((memo) => isNullOrVersionOf(memo.currentVersionId, memo.id)) &&
    versions.every((version) => isNullOrVersionOf(version.parentVersionId, version.memoId)) &&
    [...versions, ...coachQuestions].every(({ memoId }) => memosById.has(memoId)) &&
    [...reviews, ...questionSets].every(({ versionId }) => versionsById.has(versionId))
  );
}

/** Removes references to absent records, so that a partly unreadable library can be backed up. */
export function removeDanglingReferences(library: Library): Library {
  const memosById = indexById(library.memos);
  const versions = library.versions.filter(({ memoId }) => memosById.has(memoId));
  const versionsById = indexById(versions);
  const latestVersionIds = new Map(versions.map(({ memoId, id }) => [memoId, id]));
  const isDangling = (versionId: string | null) =>
    versionId !== null && !versionsById.has(versionId);

  function repairMemo(memo: Memo): Memo {
    if (!isDangling(memo.currentVersionId)) return memo;
    const currentVersionId = latestVersionIds.get(memo.id) ?? null;
    return { ...memo, currentVersionId, status: currentVersionId ? memo.status : 'draft' };
  }

  return {
    memos: library.memos.map(repairMemo),
    versions: versions.map((version) =>
      isDangling(version.parentVersionId) ? { ...version, parentVersionId: null } : version,
    ),
    templates: library.templates,
    coachQuestions: library.coachQuestions.filter(({ memoId }) => memosById.has(memoId)),
    reviews: library.reviews.filter(({ versionId }) => !isDangling(versionId)),
    questionSets: library.questionSets.filter(({ versionId }) => !isDangling(versionId)),
  };
}
