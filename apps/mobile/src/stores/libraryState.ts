import type {
  CheckedMemo,
  Language,
  Memo,
  MemoContent,
  MemoVersion,
  VersionSource,
} from '@preread/core/records';

/** Changes apply to the state at once and are saved in the background. Unknown ids are ignored. */
export interface LibraryState {
  /** Newest first. Changes on each keystroke, so a hidden list should not subscribe to it. */
  memos: readonly Memo[];
  /** False while older memos are still being read after launch. */
  isFullyLoaded: boolean;
  /** Drafts without notes. They are neither listed nor stored; `selectMemo` finds them. */
  blankDraftsById: Readonly<Record<string, Memo | undefined>>;
  /** Oldest first. A memo has an entry once `openMemo` has resolved for it. */
  versionsByMemoId: Readonly<Record<string, readonly MemoVersion[]>>;

  /** Returns the id of a blank draft with the default format and language. */
  createDraft(): string;
  /** Returns the id of a new, uncounted draft with the memo's notes. */
  reuseNotes(memoId: string, changes?: { formatKey?: string; language?: Language }): string | null;
  /** Reads the memo's versions and advice. Call it before showing either. */
  openMemo(memoId: string): Promise<void>;
  /**
   * For each keystroke. Saves after a pause, and at intervals during continuous input. Removes the
   * memo's reviews and tough questions, which quote the old notes.
   */
  updateNotes(memoId: string, notes: string): void;
  /** `formatKey` is a built-in format's key or a template's id. */
  setFormat(memoId: string, formatKey: string): void;
  setLanguage(memoId: string, language: Language): void;
  /**
   * Adds a child of the current version and makes it current. Use `manual` for hand edits, flag
   * resolutions and added lines. A memo's first version counts toward the quota, in one commit.
   */
  addVersion(memoId: string, content: CheckedMemo, source: VersionSource): MemoVersion | null;
  /** For each keystroke of a hand edit, so that it survives a kill. `undefined` discards it. */
  setPendingEdit(memoId: string, pendingEdit: MemoContent | undefined): void;
  /** The memo takes the version's format and language. */
  switchVersion(memoId: string, versionId: string): void;
  /** Also deletes its versions and advice. Refunds no quota. Does nothing in read-only storage. */
  deleteMemo(memoId: string): Promise<void>;
  /** The memos whose title, notes or current text hold every word, ignoring case and accents. */
  searchMemos(query: string): readonly Memo[];
  /** Reads the memos that launch left out. `createStores` calls it. */
  loadOlderMemos(): Promise<void>;
}

const NO_VERSIONS: readonly MemoVersion[] = [];

export function selectMemo(state: LibraryState, memoId: string): Memo | undefined {
  return state.memos.find(({ id }) => id === memoId) ?? state.blankDraftsById[memoId];
}

export function selectVersions(state: LibraryState, memoId: string): readonly MemoVersion[] {
  return state.versionsByMemoId[memoId] ?? NO_VERSIONS;
}

/** Undefined for a draft, and until `openMemo` has resolved. */
export function selectCurrentVersion(state: LibraryState, memoId: string): MemoVersion | undefined {
  const currentVersionId = selectMemo(state, memoId)?.currentVersionId;
  return selectVersions(state, memoId).find(({ id }) => id === currentVersionId);
}
