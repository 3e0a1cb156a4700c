import type { Library } from '@preread/core/backup';
import { sortOldestFirst } from '@preread/core/records';
import { Collection } from './collection';
import type { Tables } from './tables';

/** Reads every page of every collection. */
export async function loadLibrary(tables: Tables): Promise<void> {
  const collections = Object.values(tables).filter((table) => table instanceof Collection);
  await Promise.all(collections.map((collection) => collection.loadAll()));
}

export function getLoadedLibrary(tables: Tables): Library {
  return {
    memos: tables.memos.getRecords(),
    versions: tables.versions.getRecords(),
    templates: tables.templates.getRecords(),
    coachQuestions: tables.coachQuestions.getRecords(),
    reviews: tables.reviews.getRecords(),
    questionSets: tables.questionSets.getRecords(),
  };
}

/** Adds or replaces the records of `library`. Call `loadLibrary` first. */
export function putLibrary(tables: Tables, library: Library): void {
  tables.versions.putRecords(library.versions);
  tables.templates.putRecords(library.templates);
  tables.coachQuestions.putRecords(library.coachQuestions);
  tables.reviews.putRecords(library.reviews);
  tables.questionSets.putRecords(library.questionSets);
  if (library.memos.length === 0) return;
  tables.memos.putRecords(library.memos);
  // Launch reads only the last pages, so they must hold the newest memos.
  tables.memos.putRecordsLast(sortOldestFirst(tables.memos.getRecords()));
}
