import { MemoryKeyValueStore } from '../../../../test/support/memoryKeyValueStore';
import { buildDraft, buildFullLibrary, seedStorage } from '../../../../test/support/recordBuilders';
import { AUTOSAVE_IDLE_MS, Database, WRITE_RETRY_MS } from './database';
import { isChunkKey } from './format';
import { getLoadedLibrary, loadLibrary, putLibrary } from './library';

const buildLongDrafts = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildDraft({ notes: `${index} `.padEnd(40_000, 'x') }),
  );
const getChunkKeys = (store) => [...store.entries.keys()].filter(isChunkKey);

async function openDatabase(store) {
  const database = new Database(store);
  await database.open();
  await loadLibrary(database.tables);
  return database;
}

function getContents({ tables }) {
  return { ...getLoadedLibrary(tables), usage: tables.usage.getRecord() };
}

async function createPagedStore() {
  const store = new MemoryKeyValueStore();
  await seedStorage(store, { memos: buildLongDrafts(7) });
  return store;
}

beforeEach(() => jest.useFakeTimers());

describe('layout', () => {
  it('keeps a small collection as JSON under one key', async () => {
    const store = new MemoryKeyValueStore();
    const memos = [buildDraft()];
    await seedStorage(store, { memos });
    expect(JSON.parse(store.entries.get('preread:memos'))).toEqual(memos);
    expect(getChunkKeys(store)).toEqual([]);
  });

  it("pads each value that is rewritten past iOS's inline limit", async () => {
    const store = new MemoryKeyValueStore();
    await seedStorage(store, {});
    const shortEntries = [...store.entries].filter(([, value]) => value.length <= 1024);
    expect(shortEntries).toEqual([['preread:format', '{"formatVersion":1}']]);
  });
});

describe('atomic commits', () => {
  const changeOneCollection = async (database) => {
    const [oldestMemo = buildDraft()] = database.tables.memos.getRecords();
    database.tables.memos.putRecordsLast([{ ...oldestMemo, notes: 'y'.repeat(300_000) }]);
    return database.save();
  };
  const changeEveryCollection = async (database) => {
    putLibrary(database.tables, buildFullLibrary(2));
    database.tables.usage.setRecord({ month: '2026-03', count: 2 });
    return database.save();
  };
  const clearDatabase = (database) => database.clear([]);

  it.each([
    ['the first commit', async () => new MemoryKeyValueStore(), changeEveryCollection],
    ['a commit of one collection', createPagedStore, changeOneCollection],
    ['a commit of every collection', createPagedStore, changeEveryCollection],
    ['clear', createPagedStore, clearDatabase],
  ])(
    'a kill at any write of %s leaves the old or the new state',
    async (_, createStore, change) => {
      let isSaved = false;
      for (let writeCount = 0; !isSaved; writeCount += 1) {
        const store = await createStore();
        const database = await openDatabase(store);
        const oldContents = getContents(database);
        store.remainingWriteCount = writeCount;
        isSaved = await change(database);
        database.close();

        store.remainingWriteCount = Infinity;
        const relaunched = await openDatabase(store);
        const allowedContents = [getContents(database), ...(isSaved ? [] : [oldContents])];
        expect(allowedContents).toContainEqual(getContents(relaunched));
        expect(await relaunched.save()).toBe(true);
        expect(getContents(await openDatabase(store))).toEqual(getContents(relaunched));
      }
    },
  );

  it('saves a change that is made while a commit is being written', async () => {
    const store = await createPagedStore();
    const database = await openDatabase(store);
    const setItem = store.setItem.bind(store);
    jest.spyOn(store, 'setItem').mockImplementationOnce((key, value) => {
      database.tables.memos.putRecordsLast(buildLongDrafts(2));
      return setItem(key, value);
    });
    await changeOneCollection(database);
    await database.save();
    expect(getContents(await openDatabase(store))).toEqual(getContents(database));
  });

  it('keeps the pages of a root whose write took effect but reported a failure', async () => {
    const store = await createPagedStore();
    const database = await openDatabase(store);
    jest.spyOn(store, 'setItem').mockImplementation(async (key, value) => {
      store.entries.set(key, value);
      if (key === 'preread:memos') throw new Error('Write failed.');
    });
    await changeOneCollection(database);
    await changeOneCollection(database);
    expect(getContents(await openDatabase(store))).toEqual(getContents(database));
  });

  it('reports a failed write, then retries it', async () => {
    const store = await createPagedStore();
    const database = await openDatabase(store);
    store.remainingWriteCount = 3;
    await changeEveryCollection(database);
    expect(database.status.getState()).toBe('writeFailed');

    store.remainingWriteCount = Infinity;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_MS);
    expect(database.status.getState()).toBe('ready');
    expect(getContents(await openDatabase(store))).toEqual(getContents(database));
  });
});

describe('unreadable data', () => {
  const DAMAGES = [
    ['a root that fails to read', (store) => store.unreadableKeys.add('preread:memos')],
    ['a truncated root', (store) => store.entries.set('preread:memos', '{"pages":[')],
    ['a root of the wrong shape', (store) => store.entries.set('preread:versions', '[{"id":1}]')],
    ['a missing root', (store) => store.entries.delete('preread:usage')],
    ['a page that fails to read', (store) => store.unreadableKeys.add(getChunkKeys(store)[0])],
    ['a truncated page', (store) => store.entries.set(getChunkKeys(store)[0], '[{')],
    ['a missing page', (store) => store.entries.delete(getChunkKeys(store)[0])],
    ['a missing journal', (store) => store.entries.delete('preread:journal')],
    ['a corrupt format version', (store) => store.entries.set('preread:format', '?')],
  ];

  it.each(DAMAGES)('reports %s and writes nothing', async (_, damageStore) => {
    const store = await createPagedStore();
    damageStore(store);
    const expectedEntries = new Map(store.entries);
    const database = await openDatabase(store);
    database.tables.memos.putRecordsLast([buildDraft()]);
    expect(await database.save()).toBe(false);
    expect(database.status.getState()).toBe('unreadable');
    expect(store.entries).toEqual(expectedEntries);
  });

  it.each(DAMAGES)('recovers from %s through clear', async (_, damageStore) => {
    const store = await createPagedStore();
    damageStore(store);
    expect(await (await openDatabase(store)).clear([])).toBe(true);
    store.unreadableKeys.clear();
    expect((await openDatabase(store)).status.getState()).toBe('ready');
    expect(getChunkKeys(store)).toEqual([]);
  });

  it('still loads the pages beside an unreadable one', async () => {
    const store = await createPagedStore();
    store.unreadableKeys.add(getChunkKeys(store)[0]);
    expect(getContents(await openDatabase(store)).memos).toHaveLength(4);
  });

  it.each(['preread:memos', 'preread:memos:1:0'])(
    'saves old and new records once a retry can read "%s"',
    async (key) => {
      const store = await createPagedStore();
      store.unreadableKeys.add(key);
      const database = await openDatabase(store);
      database.tables.memos.putRecordsLast([buildDraft()]);
      store.unreadableKeys.clear();
      await database.open();
      await jest.advanceTimersByTimeAsync(AUTOSAVE_IDLE_MS);
      expect(getContents(await openDatabase(store)).memos).toHaveLength(8);
    },
  );

  it('never changes a newer format, even through clear', async () => {
    const entries = new Map([['preread:format', '{"formatVersion":2}']]);
    const store = new MemoryKeyValueStore(entries);
    const database = await openDatabase(store);
    expect(await database.clear([])).toBe(false);
    expect(database.status.getState()).toBe('newerFormat');
    expect(store.entries).toEqual(entries);
  });
});

describe('orphan pages', () => {
  const ORPHAN_KEY = 'preread:memos:99:0';

  async function saveAfterLaunch(store) {
    store.entries.set(ORPHAN_KEY, '[]');
    const database = new Database(store);
    await database.open();
    return database.save();
  }

  it('removes them at launch', async () => {
    const store = await createPagedStore();
    const expectedKeys = getChunkKeys(store);
    await saveAfterLaunch(store);
    expect(getChunkKeys(store)).toEqual(expectedKeys);
  });

  it('keeps them while a root references a missing page', async () => {
    const store = new MemoryKeyValueStore();
    await seedStorage(store, { memos: buildLongDrafts(30) });
    store.entries.delete(getChunkKeys(store)[0]);
    expect(await saveAfterLaunch(store)).toBe(true);
    expect(store.entries.has(ORPHAN_KEY)).toBe(true);
  });
});
