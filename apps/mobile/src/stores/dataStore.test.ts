import { MAX_BACKUP_BYTES } from '@preread/core/backup';
import { DEFAULT_SETTINGS } from '@preread/core/records';
import * as fc from 'fast-check';
import { buildFullLibrary, seedStorage } from '../../../../test/support/recordBuilders';
import {
  buildProEntitlement,
  flushPromises,
  StoreHarness,
} from '../../../../test/support/storeHarness';

async function launchWithLibrary(library = {}) {
  const app = new StoreHarness();
  await seedStorage(app.keyValueStore, library);
  return app.launch();
}

async function exportBackup(app) {
  await app.data.exportBackup();
  return app.cachedFiles.at(-1);
}

function restoreBackup(app, content) {
  app.setPickedFile(content);
  return app.data.restoreBackup();
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date'] }));

describe('Delete all data', () => {
  it("keeps a free user's count", async () => {
    const app = await launchWithLibrary();
    await app.createGeneratedMemo();
    await app.data.deleteAllData();
    await app.launch();
    expect([app.library.memos, app.quota.usedCount]).toEqual([[], 1]);
  });

  it("resets a Pro user's count and keeps Pro, also offline", async () => {
    const app = await launchWithLibrary();
    await app.createGeneratedMemo();
    await app.stores.entitlement.getState().purchaseProduct('monthly');
    app.storeEntitlement = null;
    await app.data.deleteAllData();
    await app.launch();
    expect([app.stores.entitlement.getState().isPro, app.quota.usedCount]).toEqual([true, 0]);
  });

  it('leaves no text in storage, in a queued save or in an exported file', async () => {
    const app = await launchWithLibrary(buildFullLibrary(500, 2));
    app.stores.settings.getState().updateSettings({ ownEmail: 'cfo@example.com' });
    await exportBackup(app);
    app.createDraft('Revenue that is not saved yet');
    await app.data.deleteAllData();
    await jest.advanceTimersByTimeAsync(10_000);
    expect([...app.keyValueStore.entries.values()].join()).not.toMatch(/Revenue|Gate|cash|cfo@/);
    expect(app.cachedFiles).toEqual([]);
  });

  it('drops the reply of a running generation', async () => {
    const app = await launchWithLibrary();
    const reply = app.languageModel.queueDelayedReply();
    void app.generation.generateMemo(app.createDraft());
    await flushPromises();
    await app.data.deleteAllData();
    reply.release();
    await flushPromises();
    expect(app.data.counts).toEqual({ memoCount: 0, versionCount: 0, templateCount: 0 });
  });

  it('reports a failed write', async () => {
    const app = await launchWithLibrary(buildFullLibrary());
    app.keyValueStore.remainingWriteCount = 0;
    expect((await app.data.deleteAllData()).status).toBe('failed');
  });
});

describe('backup and restore', () => {
  it('gives back a library of 2,000 memos after Delete all data', async () => {
    const library = buildFullLibrary(2000, 5);
    const app = await launchWithLibrary(library);
    const backup = await exportBackup(app);
    await app.data.deleteAllData();
    expect(await restoreBackup(app, backup)).toEqual({
      status: 'done',
      message: 'Restored 2,000 memos, 10,000 versions and 1 template.',
    });
    await app.launch();
    expect(JSON.parse(await exportBackup(app))).toEqual(expect.objectContaining(library));
  });

  it('cannot grant Pro, reset the quota or switch the app lock', async () => {
    const app = await launchWithLibrary();
    const backup = JSON.parse(await exportBackup(app));
    await app.createGeneratedMemo();
    backup.entitlement = { ...buildProEntitlement(), lastVerifiedAt: backup.createdAt };
    backup.usage = { month: '2020-01', count: 0 };
    backup.preferences.isAppLockEnabled = true;
    expect((await restoreBackup(app, JSON.stringify(backup))).status).toBe('done');
    expect(app.stores.entitlement.getState().isPro).toBe(false);
    expect(app.quota.usedCount).toBe(1);
    expect(app.stores.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('restores a file that an editor saved with a byte-order mark and CRLF', async () => {
    const backup = await exportBackup(await launchWithLibrary(buildFullLibrary()));
    const app = await launchWithLibrary();
    await restoreBackup(
      app,
      `\ufeff${JSON.stringify(JSON.parse(backup), null, 2).replaceAll('\n', '\r\n')}`,
    );
    expect(app.library.memos).toHaveLength(1);
  });

  it('refuses an oversized file without reading it', async () => {
    const app = await launchWithLibrary();
    app.pickedFile = { name: 'film.mov', byteCount: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
    expect((await app.data.restoreBackup()).message).toContain('too large');
    expect(app.pickedFile.readBytes).not.toHaveBeenCalled();
  });

  it('recovers the notes of a library whose versions are unreadable', async () => {
    const library = buildFullLibrary();
    const app = await launchWithLibrary(library);
    app.keyValueStore.entries.set('preread:versions', '[{');
    await app.launch();
    expect((await app.data.exportBackup()).message).toContain("couldn't be read");
    const [backup] = app.cachedFiles;
    await app.data.deleteAllData();
    await restoreBackup(app, backup);
    await app.launch();
    expect(app.library.memos).toMatchObject([{ notes: library.memos[0].notes, status: 'draft' }]);
  });
});

describe('fuzzed restore', () => {
  const FUZZ_OPTIONS = { seed: 6, numRuns: 150 };
  let backup;

  beforeEach(async () => {
    backup = await exportBackup(await launchWithLibrary(buildFullLibrary(2, 2)));
  });

  /** A refused file changes nothing. An accepted one leaves a library that opens whole. */
  async function expectSafeRestore(content) {
    const localLibrary = buildFullLibrary();
    const app = await launchWithLibrary(localLibrary);
    const entriesBefore = new Map(app.keyValueStore.entries);
    const outcome = await restoreBackup(app, content);
    await app.lifecycle.emit('background');
    if (outcome.status === 'failed') expect(app.keyValueStore.entries).toEqual(entriesBefore);
    await app.launch();
    const { memos, versions } = JSON.parse(await exportBackup(app));
    expect(app.stores.storageHealth.getState().status).toBe('ready');
    expect(memos).toContainEqual(localLibrary.memos[0]);
    expect(versions).toHaveLength(app.data.counts.versionCount);
    return outcome;
  }

  it('refuses the file cut at any point', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 30, max: backup.length - 1 }), async (length) => {
        expect((await expectSafeRestore(backup.slice(0, length))).message).toContain('cut short');
      }),
      FUZZ_OPTIONS,
    ));

  it('refuses arbitrary bytes and JSON as foreign', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async (content) => {
        expect((await expectSafeRestore(content)).message).toContain("isn't a Preread backup");
      }),
      FUZZ_OPTIONS,
    ));

  it('is safe when any value is replaced or removed', () =>
    fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat({ max: 260 })),
        fc.oneof(fc.jsonValue(), fc.uuid(), fc.constant(undefined)),
        async (targetIndex, replacement) => {
          let valueIndex = -1;
          const replaceValue = (_key, value) =>
            valueIndex++ === targetIndex ? replacement : value;
          await expectSafeRestore(JSON.stringify(JSON.parse(backup), replaceValue));
        },
      ),
      FUZZ_OPTIONS,
    ));
});

describe('advice made from notes that have since changed', () => {
  let outdatedApp, editedApp;
  beforeEach(async () => {
    const library = buildFullLibrary();
    outdatedApp = await launchWithLibrary(library);
    editedApp = await launchWithLibrary(library);
    await editedApp.library.openMemo(library.memos[0].id);
    editedApp.library.updateNotes(library.memos[0].id, 'Revenue was actually 4.4M.');
  });

  it('does not return with an older backup', async () => {
    await restoreBackup(editedApp, await exportBackup(outdatedApp));
    expect(JSON.parse(await exportBackup(editedApp))).toMatchObject({
      reviews: [],
      questionSets: [],
    });
  });

  it('is removed when a backup brings newer notes', async () => {
    await restoreBackup(outdatedApp, await exportBackup(editedApp));
    expect(JSON.parse(await exportBackup(outdatedApp))).toMatchObject({
      reviews: [],
      questionSets: [],
    });
  });
});
