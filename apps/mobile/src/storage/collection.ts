import * as v from 'valibot';
import type { KeyValueStore } from '@/services';
import { assertValidRecord, parseJson, type Entry } from './format';
import {
  encodePage,
  getIdSuffix,
  getPageChunkKeys,
  MAX_PAGE_BYTES,
  PageHeaderSchema,
  splitIntoPages,
  type PageHeader,
  type SerializedPage,
} from './paging';
import { Table, type TableChanges } from './table';

interface Page<T> {
  /** Null when the page has changed since it was stored, or is stored inside the root. */
  header: PageHeader | null;
  /** Null until the page is read. */
  records: readonly T[] | null;
  hasReadFailed?: boolean;
}

interface CollectionOptions<T> {
  name: string;
  schema: v.GenericSchema<unknown, T>;
  /** Enables `loadByParentIds`. */
  getParentId?: (record: T) => string;
}

function countPageRecords(pages: readonly Page<unknown>[]): number {
  return pages.reduce(
    (total, page) => total + (page.records?.length ?? page.header?.recordCount ?? 0),
    0,
  );
}

/**
 * An ordered list of records whose pages are read on demand. Changes apply in memory at once and
 * see loaded records only, so load a record before replacing or removing it.
 */
export class Collection<T extends { id: string }> extends Table {
  private pages: Page<T>[] = [];
  private nextPageId = 0;
  private readonly keyValueStore: KeyValueStore;
  private readonly options: CollectionOptions<T>;

  constructor(keyValueStore: KeyValueStore, options: CollectionOptions<T>) {
    super(options.name);
    this.keyValueStore = keyValueStore;
    this.options = options;
  }

  /** The loaded records, in the order of their addition. */
  getRecords(): T[] {
    return this.pages.flatMap((page) => page.records ?? []);
  }

  /** Includes records that are not loaded. */
  countRecords(): number {
    return countPageRecords(this.pages);
  }

  /** Replaces loaded records that have the same id, and appends the others. */
  putRecords(records: readonly T[]): void {
    for (const record of records) assertValidRecord(this.options.schema, record, this.rootKey);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    const loadedIds = new Set(this.getRecords().map((record) => record.id));
    this.rewritePages(recordsById, (pageRecords) =>
      pageRecords.map((record) => recordsById.get(record.id) ?? record),
    );
    this.appendToLastPage(records.filter((record) => !loadedIds.has(record.id)));
    this.markDirty();
  }

  /** As `putRecords`, but moves the records to the end, where `loadLatest` finds them. */
  putRecordsLast(records: readonly T[]): void {
    for (const record of records) assertValidRecord(this.options.schema, record, this.rootKey);
    this.removeFromPages(records.map((record) => record.id));
    this.appendToLastPage(records);
    this.markDirty();
  }

  removeRecords(shouldRemove: (record: T) => boolean): void {
    const removedRecords = this.getRecords().filter(shouldRemove);
    if (removedRecords.length === 0) return;
    this.removeFromPages(removedRecords.map((record) => record.id));
    this.markDirty();
  }

  /** Reads pages from the end until they hold `recordCount` records. */
  loadLatest(recordCount: number): Promise<void> {
    let startIndex = this.pages.length;
    while (startIndex > 0 && countPageRecords(this.pages.slice(startIndex)) < recordCount) {
      startIndex -= 1;
    }
    return this.loadPages(this.pages.slice(startIndex));
  }

  loadByParentIds(parentIds: readonly string[]): Promise<void> {
    const suffixes = new Set(parentIds.map(getIdSuffix));
    return this.loadPages(
      this.pages.filter(({ header }) => header?.parentIdSuffixes?.some((id) => suffixes.has(id))),
    );
  }

  loadAll(): Promise<void> {
    return this.loadPages(this.pages);
  }

  reloadFailedPages(): Promise<void> {
    return this.loadPages(this.pages.filter((page) => page.hasReadFailed));
  }

  override isReadable(): boolean {
    return this.isOpen && !this.pages.some((page) => page.hasReadFailed && !page.records);
  }

  override getChunkKeys(): string[] {
    return this.pages.flatMap((page) =>
      page.header ? getPageChunkKeys(this.rootKey, page.header) : [],
    );
  }

  open(rootJson: string | null): void {
    const root = parseJson(
      v.union([v.array(this.options.schema), v.object({ pages: v.array(PageHeaderSchema) })]),
      rootJson ?? '[]',
    );
    const storedPages: Page<T>[] = Array.isArray(root)
      ? [{ header: null, records: root }]
      : root.pages.map((header) => ({ header, records: null }));
    // Records added while the root was unreadable stay, after the stored ones.
    this.pages = [...storedPages, ...this.pages];
    this.nextPageId = storedPages.reduce((id, page) => Math.max(id, page.header?.id ?? 0), 0) + 1;
    this.isOpen = true;
    this.notifyListeners();
  }

  clear(): void {
    this.pages = [];
    this.isOpen = true;
    this.markDirty();
  }

  /** Gives each changed page a new id. A collection that fits one page goes into its root. */
  serializeChanges(): TableChanges {
    const pages = this.pages.flatMap<Page<T> | SerializedPage<T>>((page) =>
      page.header ? page : splitIntoPages(page.records ?? []),
    );
    const [firstPage = { records: [], json: '[]' }] = pages;
    if (pages.length <= 1 && 'json' in firstPage && firstPage.json.length <= MAX_PAGE_BYTES) {
      this.pages = [{ header: null, records: firstPage.records }];
      return { rootJson: firstPage.json, chunks: [] };
    }

    const chunks: Entry[] = [];
    this.pages = pages.map((page) => {
      if (!('json' in page)) return page;
      const encodedPage = encodePage(
        this.rootKey,
        this.nextPageId++,
        page,
        this.options.getParentId,
      );
      chunks.push(...encodedPage.chunks);
      return { header: encodedPage.header, records: page.records };
    });
    return { rootJson: JSON.stringify({ pages: this.pages.map((page) => page.header) }), chunks };
  }

  /** Reads one page at a time, last page first, so the UI thread is free between pages. */
  private async loadPages(pages: readonly Page<T>[]): Promise<void> {
    const unloadedPages = pages.filter((page) => !page.records).reverse();
    for (const page of unloadedPages) await this.loadPage(page);
    if (unloadedPages.length > 0) this.notifyListeners();
  }

  private async loadPage(page: Page<T>): Promise<void> {
    if (page.records || !page.header) return;
    try {
      const chunkKeys = getPageChunkKeys(this.rootKey, page.header);
      const chunks = await Promise.all(chunkKeys.map((key) => this.keyValueStore.getItem(key)));
      if (chunks.includes(null)) throw new Error(`A chunk of "${this.rootKey}" is missing.`);
      // A concurrent load may have finished first, and its records may have changed since.
      page.records ??= parseJson(v.array(this.options.schema), chunks.join(''));
    } catch {
      page.hasReadFailed = true;
      this.notifyListeners();
    }
  }

  private rewritePages(
    ids: Pick<ReadonlySet<string>, 'has'>,
    rewriteRecords: (records: readonly T[]) => T[],
  ): void {
    for (const page of this.pages) {
      if (!page.records?.some((record) => ids.has(record.id))) continue;
      page.records = rewriteRecords(page.records);
      page.header = null;
    }
  }

  private removeFromPages(recordIds: readonly string[]): void {
    const ids = new Set(recordIds);
    this.rewritePages(ids, (records) => records.filter((record) => !ids.has(record.id)));
  }

  private appendToLastPage(records: readonly T[]): void {
    const [firstRecord] = records;
    if (!firstRecord) return;
    const lastPage = this.pages.at(-1);
    // A stored page is rewritten only if it has room.
    if (
      lastPage?.records &&
      (!lastPage.header || splitIntoPages([...lastPage.records, firstRecord]).length === 1)
    ) {
      lastPage.records = [...lastPage.records, ...records];
      lastPage.header = null;
    } else {
      this.pages.push({ header: null, records });
    }
  }
}
