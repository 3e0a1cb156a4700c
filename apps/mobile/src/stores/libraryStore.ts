import { getLocalMonth, incrementUsage } from '@preread/core/account';
import {
  DEFAULT_SETTINGS,
  getUpdateTimestamp,
  sortOldestFirst,
  type Language,
  type Memo,
  type MemoVersion,
} from '@preread/core/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreContext } from './context';
import { selectMemo, selectVersions, type LibraryState } from './libraryState';
import {
  getLoadedVersions,
  loadMemoChildren,
  removeMemoChildren,
  removeVersionAdvice,
} from './memoChildren';
import {
  createBlankDraft,
  findFormatFields,
  findVersionFormat,
  getBuiltinFormatFields,
  getCurrentVersionFields,
  getDraftPreview,
  isVersionInFormat,
} from './memoFields';
import { createMemoSearch } from './memoSearch';

function replaceNotes(memo: Memo, notes: string): Memo {
  return { ...memo, notes, ...(memo.status === 'draft' && getDraftPreview(notes)) };
}

export function createLibraryStore(context: StoreContext): StoreApi<LibraryState> {
  const { services, database } = context;
  const { tables } = database;
  const search = createMemoSearch(context);

  function findMemo(memoId: string): Memo | undefined {
    return selectMemo(store.getState(), memoId);
  }

  /** Keeps the memo's snapshots when `formatKey` names a deleted template. */
  function replaceFormat(memo: Memo, formatKey: string, language: Language): Memo {
    const formatFields = findFormatFields(formatKey, language, tables.templates.getRecords());
    return { ...memo, ...formatFields, language };
  }

  function setBlankDraft(memoId: string, draft: Memo | undefined): void {
    const { blankDraftsById } = store.getState();
    if (blankDraftsById[memoId] === draft) return;
    store.setState({ blankDraftsById: { ...blankDraftsById, [memoId]: draft } });
  }

  function putMemo(changedMemo: Memo): void {
    const memo = { ...changedMemo, updatedAt: getUpdateTimestamp(changedMemo) };
    if (memo.status === 'draft' && !/\S/.test(memo.notes)) {
      setBlankDraft(memo.id, memo);
      tables.memos.removeRecords(({ id }) => id === memo.id);
      void removeCoachQuestions(memo.id);
    } else {
      tables.memos.putRecordsLast([memo]);
      setBlankDraft(memo.id, undefined);
    }
  }

  function saveMemo(memo: Memo): void {
    putMemo(memo);
    void database.save();
  }

  async function removeCoachQuestions(memoId: string): Promise<void> {
    await tables.coachQuestions.loadByParentIds([memoId]);
    tables.coachQuestions.removeRecords((question) => question.memoId === memoId);
    database.scheduleSave();
  }

  function publishVersions(memoIds: readonly string[]): void {
    const versionsByMemoId = { ...store.getState().versionsByMemoId };
    for (const memoId of memoIds) versionsByMemoId[memoId] = getLoadedVersions(tables, memoId);
    store.setState({ versionsByMemoId });
  }

  const store = createStore<LibraryState>((set, get) => ({
    memos: [],
    isFullyLoaded: false,
    blankDraftsById: {},
    versionsByMemoId: {},

    createDraft() {
      const { defaultFormatKey, defaultLanguage } = tables.settings.getRecord() ?? DEFAULT_SETTINGS;
      const format = getBuiltinFormatFields(DEFAULT_SETTINGS.defaultFormatKey, defaultLanguage);
      const draft = createBlankDraft(services.system.generateUuid(), format, defaultLanguage);
      setBlankDraft(draft.id, replaceFormat(draft, defaultFormatKey, defaultLanguage));
      return draft.id;
    },
    reuseNotes(memoId, changes = {}) {
      const memo = findMemo(memoId);
      if (!memo) return null;
      const { formatKey = memo.formatKey, language = memo.language } = changes;
      const draft = createBlankDraft(services.system.generateUuid(), memo, language);
      saveMemo(replaceNotes(replaceFormat(draft, formatKey, language), memo.notes));
      return draft.id;
    },
    async openMemo(memoId) {
      await loadMemoChildren(tables, memoId);
      if (!get().versionsByMemoId[memoId]) publishVersions([memoId]);
    },
    updateNotes(memoId, notes) {
      const memo = findMemo(memoId);
      if (!memo || memo.notes === notes) return;
      putMemo(replaceNotes(memo, notes));
      removeVersionAdvice(tables, memoId);
      database.scheduleSave();
    },
    setFormat(memoId, formatKey) {
      const memo = findMemo(memoId);
      if (memo) saveMemo(replaceFormat(memo, formatKey, memo.language));
    },
    setLanguage(memoId, language) {
      const memo = findMemo(memoId);
      if (memo) saveMemo(replaceFormat(memo, memo.formatKey, language));
    },
    addVersion(memoId, content, source) {
      const memo = findMemo(memoId);
      if (!memo) return null;
      const now = new Date();
      const version: MemoVersion = {
        ...content,
        id: services.system.generateUuid(),
        memoId,
        parentVersionId: memo.currentVersionId,
        source,
        createdAt: now.toISOString(),
      };
      tables.versions.putRecords([version]);
      if (memo.countedMonth === null) {
        tables.usage.setRecord(incrementUsage(tables.usage.getRecord(), now));
      }
      const countedMonth = memo.countedMonth ?? getLocalMonth(now);
      saveMemo({ ...memo, ...getCurrentVersionFields(version), countedMonth });
      return version;
    },
    setPendingEdit(memoId, pendingEdit) {
      const memo = findMemo(memoId);
      if (!memo) return;
      tables.memos.putRecords([{ ...memo, pendingEdit }]);
      database.scheduleSave();
    },
    switchVersion(memoId, versionId) {
      const memo = findMemo(memoId);
      const version = selectVersions(get(), memoId).find(({ id }) => id === versionId);
      if (!memo || !version) return;
      const format = isVersionInFormat(version, memo)
        ? undefined
        : findVersionFormat(version, tables.templates.getRecords());
      // Viewing another version is not an update, so the memo keeps its position in the library.
      tables.memos.putRecords([
        { ...memo, ...format, language: version.language, ...getCurrentVersionFields(version) },
      ]);
      void database.save();
    },
    async deleteMemo(memoId) {
      await loadMemoChildren(tables, memoId);
      // Versions that could not be read would outlive the memo, with no way to delete them.
      if (!database.isWritable()) return;
      tables.memos.removeRecords(({ id }) => id === memoId);
      removeMemoChildren(tables, memoId);
      await database.save();
    },
    searchMemos: (query) => search.searchMemos(get().memos, query),
    async loadOlderMemos() {
      await tables.memos.loadAll();
      set({ isFullyLoaded: true });
      search.indexMemos(get().memos);
    },
  }));

  tables.memos.subscribe(() =>
    store.setState({ memos: sortOldestFirst(tables.memos.getRecords()).reverse() }),
  );
  tables.versions.subscribe(() => publishVersions(Object.keys(store.getState().versionsByMemoId)));
  return store;
}
