import backupFile from '../../../../test/fixtures/backup-v1.json';
import storedEntries from '../../../../test/fixtures/storage-v1.json';
import { MemoryKeyValueStore } from '../../../../test/support/memoryKeyValueStore';
import { StoreHarness } from '../../../../test/support/storeHarness';

// Both fixtures hold the same library.
const { formatVersion, createdAt, ...expectedContents } = backupFile;

async function exportContents(app) {
  await app.data.exportBackup();
  return JSON.parse(app.cachedFiles[0]);
}

function launchOnStoredFixture() {
  const app = new StoreHarness(new MemoryKeyValueStore(Object.entries(storedEntries)));
  app.storeEntitlement = null;
  return app.launch();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(createdAt) }));

it('opens every record of a stored library of format version 1', async () => {
  const app = await launchOnStoredFixture();
  expect(await exportContents(app)).toMatchObject(expectedContents);
  expect(app.stores.storageHealth.getState().status).toBe('ready');
});

it('opens the usage counter and the entitlement of format version 1', async () => {
  const app = await launchOnStoredFixture();
  expect(app.quota.usedCount).toBe(3);
  expect(app.stores.entitlement.getState().isPro).toBe(true);
});

it('restores every record of a backup file of format version 1', async () => {
  const app = await new StoreHarness().launch();
  app.setPickedFile(JSON.stringify(backupFile));
  expect((await app.data.restoreBackup()).message).toBe(
    'Restored 4 memos, 5 versions and 1 template.',
  );
  await app.launch();
  expect(await exportContents(app)).toMatchObject(expectedContents);
});
