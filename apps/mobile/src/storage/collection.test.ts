import { MemoryKeyValueStore } from '../../../../test/support/memoryKeyValueStore';
import { buildDraft, buildFullLibrary, seedStorage } from '../../../../test/support/recordBuilders';
import { Database } from './database';
import { MAX_PAGE_BYTES } from './paging';

const buildDrafts = (count, notes) => Array.from({ length: count }, () => buildDraft({ notes }));

async function openSeededDatabase(records) {
  const store = new MemoryKeyValueStore();
  await seedStorage(store, records);
  const database = new Database(store);
  await database.open();
  store.readByteCount = 0;
  store.writtenByteCount = 0;
  return { store, database, tables: database.tables };
}

it("reads back 200 memos of 40,000 characters under Android's read limit", async () => {
  const memos = buildDrafts(200, 'æ'.repeat(40_000));
  const { tables } = await openSeededDatabase({ memos });
  await tables.memos.loadAll();
  expect(tables.memos.getRecords()).toEqual(memos);
});

it.each([
  ['three-byte characters', '€'.repeat(3_000_000)],
  ['surrogate pairs at even offsets', '📈'.repeat(600_000)],
  ['surrogate pairs at odd offsets', `${'📈'.repeat(1000)}x${'📈'.repeat(600_000)}`],
  ['control characters and lone surrogates', '\0\ud83d"'.repeat(500_000)],
])('reads back megabytes of notes made of %s', async (_, notes) => {
  const { tables } = await openSeededDatabase({ memos: [buildDraft({ notes })] });
  expect(tables.memos.getRecords()[0]?.notes === notes).toBe(true);
});

it('loads only the newest memos at launch', async () => {
  const memos = buildDrafts(60, 'x'.repeat(40_000));
  const { tables } = await openSeededDatabase({ memos });
  expect(tables.memos.getRecords()).toEqual(memos.slice(-12));
});

it('counts records that are not loaded', async () => {
  const { tables } = await openSeededDatabase(buildFullLibrary(400, 5));
  expect(tables.versions.getRecords()).toEqual([]);
  expect(tables.versions.countRecords()).toBe(2000);
});

it("reads only the pages that hold a parent's records", async () => {
  const library = buildFullLibrary(400, 5);
  const { store, tables } = await openSeededDatabase(library);
  await tables.versions.loadByParentIds([library.memos[0].id]);
  expect(tables.versions.getRecords().slice(0, 5)).toEqual(library.versions.slice(0, 5));
  expect(store.readByteCount).toBeLessThanOrEqual(MAX_PAGE_BYTES);
});

it('keeps unloaded pages when a record is appended', async () => {
  const library = buildFullLibrary(400, 5);
  const { store, database, tables } = await openSeededDatabase(library);
  const addedVersions = buildFullLibrary().versions;
  tables.versions.putRecords(addedVersions);
  await database.save();

  const relaunched = new Database(store);
  await relaunched.open();
  await relaunched.tables.versions.loadAll();
  expect(relaunched.tables.versions.getRecords()).toEqual([...library.versions, ...addedVersions]);
});

it.each(['x', 'ø', '€'])('writes at most 300 KB to save 40,000 × "%s"', async (character) => {
  const memos = buildDrafts(50, character.repeat(39_999));
  const { store, database, tables } = await openSeededDatabase({ memos });
  await tables.memos.loadAll();
  tables.memos.putRecordsLast([{ ...memos[0], notes: character.repeat(40_000) }]);
  await database.save();
  expect(store.writtenByteCount).toBeGreaterThan(40_000);
  expect(store.writtenByteCount).toBeLessThanOrEqual(300_000);
});

it('writes at most 300 KB when a paste moves a memo from a full page past a full last page', async () => {
  const shortMemo = buildDraft();
  const memos = [shortMemo, ...buildDrafts(9, 'x'.repeat(40_000))];
  const { store, database, tables } = await openSeededDatabase({ memos });
  tables.memos.putRecordsLast([{ ...shortMemo, notes: '€'.repeat(40_000) }]);
  await database.save();
  expect(store.writtenByteCount).toBeLessThanOrEqual(300_000);
});

it('returns to one key when a collection is emptied', async () => {
  const memos = buildDrafts(9, 'x'.repeat(40_000));
  const { store, database, tables } = await openSeededDatabase({ memos });
  tables.memos.removeRecords(() => true);
  await database.save();
  const memoKeys = [...store.entries.keys()].filter((key) => key.startsWith('preread:memos'));
  expect(memoKeys).toEqual(['preread:memos']);
});

it('refuses a record that it could not read back, without quoting it', async () => {
  const { tables } = await openSeededDatabase({});
  expect(() => tables.memos.putRecords([buildDraft({ updatedAt: 'confidential' })])).toThrow(
    new Error('Invalid field "updatedAt" for "preread:memos".'),
  );
});
