import {
  buildDraft,
  buildFullLibrary,
  buildTemplate,
  buildVersion,
  seedStorage,
} from '../../../../test/support/recordBuilders';
import { flushPromises, NOTES, StoreHarness } from '../../../../test/support/storeHarness';
import { AUTOSAVE_IDLE_MS, AUTOSAVE_MAX_DELAY_MS } from '../storage/database';
import { selectCurrentVersion, selectMemo, selectVersions } from './libraryState';

let app;
const getMemo = (memoId) => selectMemo(app.library, memoId);
const getListedIds = () => app.library.memos.map(({ id }) => id);

beforeEach(async () => {
  jest.useFakeTimers();
  app = await new StoreHarness().launch();
});

describe('drafts', () => {
  it('does not list a draft without notes', () => {
    const memoId = app.library.createDraft();
    app.library.setLanguage(memoId, 'de');
    app.library.updateNotes(memoId, ' \n');
    expect(getMemo(memoId)).toMatchObject({ language: 'de', notes: ' \n' });
    expect(app.library.memos).toEqual([]);
  });

  it('removes a stored draft whose notes are cleared', async () => {
    const memoId = app.createDraft();
    await app.lifecycle.emit('background');
    app.library.updateNotes(memoId, '');
    await app.lifecycle.emit('background');
    await app.launch();
    expect(app.library.memos).toEqual([]);
  });

  it('starts with the default format and language', () => {
    app.stores.settings
      .getState()
      .updateSettings({ defaultFormatKey: 'investor-memo', defaultLanguage: 'no' });
    expect(getMemo(app.library.createDraft())).toMatchObject({
      formatName: 'Investor memo',
      language: 'no',
    });
  });

  it('takes its title from the first line of the notes', () => {
    const memoId = app.createDraft('\r\n# Q1 board call\r\n- revenue 4.2M\r\n- cash 11.8M');
    expect(getMemo(memoId)).toMatchObject({
      title: 'Q1 board call',
      excerpt: 'revenue 4.2M cash 11.8M',
    });
  });

  it('lists the memo that was changed last first', () => {
    const [firstId, secondId] = [app.createDraft(), app.createDraft()];
    app.library.updateNotes(firstId, 'Changed notes');
    expect(getListedIds()).toEqual([firstId, secondId]);
  });

  it('reuses notes as a new, uncounted draft', async () => {
    const memoId = await app.createGeneratedMemo();
    const copyId = app.library.reuseNotes(memoId, { formatKey: 'decision-brief' });
    expect(getListedIds()).toEqual([copyId, memoId]);
    expect(getMemo(copyId)).toMatchObject({
      notes: NOTES,
      formatKey: 'decision-brief',
      status: 'draft',
      countedMonth: null,
    });
  });
});

describe('autosave', () => {
  it('saves after a pause', async () => {
    const memoId = app.createDraft();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_IDLE_MS);
    await app.launch();
    expect(getMemo(memoId).notes).toBe(NOTES);
  });

  it('saves during continuous typing, once per maximum delay', async () => {
    const setItem = jest.spyOn(app.keyValueStore, 'setItem');
    const memoId = app.library.createDraft();
    for (let elapsedMs = 0; elapsedMs < 2 * AUTOSAVE_MAX_DELAY_MS; elapsedMs += 100) {
      app.library.updateNotes(memoId, `Typed for ${elapsedMs} ms`);
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(setItem).toHaveBeenCalledTimes(2);
  });

  it.each(['inactive', 'background'])('saves at once on "%s"', async (state) => {
    const memoId = app.createDraft();
    await app.lifecycle.emit(state);
    await app.launch();
    expect(getMemo(memoId).notes).toBe(NOTES);
  });

  it('shows a failed save until a retry succeeds', async () => {
    app.keyValueStore.remainingWriteCount = 0;
    app.createDraft();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_IDLE_MS);
    expect(app.stores.storageHealth.getState().message).toContain("couldn't be saved");

    app.keyValueStore.remainingWriteCount = Infinity;
    await app.stores.storageHealth.getState().retryStorage();
    await flushPromises();
    expect(app.stores.storageHealth.getState().message).toBeNull();
  });
});

describe('formats', () => {
  it('translates built-in headings when the language changes', () => {
    const memoId = app.createDraft();
    app.library.setLanguage(memoId, 'de');
    expect(getMemo(memoId).headingsSnapshot[0]).toBe('Zusammenfassung');
  });

  it("keeps a deleted template's name, headings and hints", () => {
    const template = app.stores.templates.getState().createTemplate(buildTemplate());
    const memoId = app.createDraft();
    app.library.setFormat(memoId, template.id);
    app.stores.templates.getState().deleteTemplate(template.id);
    app.library.setLanguage(memoId, 'fr');
    expect(getMemo(memoId)).toMatchObject({
      formatName: 'Gate review',
      headingsSnapshot: ['Verdict', 'Evidence'],
      hintsSnapshot: ['Pass or fail, and why.', ''],
    });
  });

  it('resets the default format when its template is deleted', () => {
    const template = app.stores.templates.getState().createTemplate(buildTemplate());
    app.stores.settings.getState().updateSettings({ defaultFormatKey: template.id });
    app.stores.templates.getState().deleteTemplate(template.id);
    expect(app.stores.settings.getState().settings.defaultFormatKey).toBe('board-update');
  });
});

describe('versions', () => {
  it('makes a hand edit current and marks the memo as edited', async () => {
    const memoId = await app.createGeneratedMemo();
    const parentVersionId = getMemo(memoId).currentVersionId;
    app.library.addVersion(memoId, buildVersion({ title: 'My title' }), 'manual');
    expect(getMemo(memoId)).toMatchObject({ title: 'My title', status: 'edited' });
    expect(selectCurrentVersion(app.library, memoId)).toMatchObject({
      memoId,
      parentVersionId,
      source: 'manual',
    });
  });

  it('keeps an unfinished hand edit after a kill', async () => {
    const memoId = await app.createGeneratedMemo();
    const pendingEdit = { title: 'Half-typed tit', sections: [] };
    app.library.setPendingEdit(memoId, pendingEdit);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_IDLE_MS);
    await app.launch();
    expect(getMemo(memoId).pendingEdit).toEqual(pendingEdit);
  });

  it('restores the title and status of the version switched to', async () => {
    const memoId = await app.createGeneratedMemo();
    const generatedMemo = getMemo(memoId);
    app.library.addVersion(memoId, buildVersion(), 'manual');
    app.library.switchVersion(memoId, generatedMemo.currentVersionId);
    expect(getMemo(memoId)).toEqual(generatedMemo);
  });

  it('reads the versions of a paged library when the memo is opened', async () => {
    const library = buildFullLibrary(300, 5);
    await seedStorage(app.keyValueStore, library);
    await app.launch();
    await app.library.openMemo(library.memos[0].id);
    expect(selectVersions(app.library, library.memos[0].id)).toEqual(library.versions.slice(0, 5));
  });

  it('keeps a memo whose versions cannot be read for deletion', async () => {
    const memoId = await app.createGeneratedMemo();
    app.keyValueStore.unreadableKeys.add('preread:versions');
    await app.launch();
    await app.library.deleteMemo(memoId);
    expect(getListedIds()).toEqual([memoId]);
  });

  it('deletes an unopened memo with its versions and advice', async () => {
    const library = buildFullLibrary(1000, 2);
    await seedStorage(app.keyValueStore, library);
    await app.launch();
    const { id, currentVersionId } = library.memos[0];
    await app.library.deleteMemo(id);
    const storedText = [...app.keyValueStore.entries.values()].join();
    expect([id, currentVersionId].filter((storedId) => storedText.includes(storedId))).toEqual([]);
    expect(app.data.counts).toMatchObject({ memoCount: 999, versionCount: 1998 });
  });
});

describe('search', () => {
  const searchIds = (query) => app.library.searchMemos(query).map(({ id }) => id);

  it.each(['TROMSO', 'société', 'societe  tromsø '])('finds notes by "%s"', (query) => {
    const memoId = app.createDraft('Kick-off\nSociété Générale visits Tromsø');
    app.createDraft();
    expect(searchIds(query)).toEqual([memoId]);
  });

  it('covers the text of the current version only', async () => {
    const memoId = await app.createGeneratedMemo();
    const firstVersionId = getMemo(memoId).currentVersionId;
    const sections = [{ heading: 'Summary', body: 'Covenant headroom is thin.' }];
    app.library.addVersion(memoId, buildVersion({ sections }), 'manual');
    expect(searchIds('covenant')).toEqual([memoId]);
    app.library.switchVersion(memoId, firstVersionId);
    expect(searchIds('covenant')).toEqual([]);
  });

  it('covers the older memos that are read after launch', async () => {
    const oldestMemo = buildDraft({ notes: 'Lisbon lease' });
    await seedStorage(app.keyValueStore, {
      memos: [oldestMemo, ...Array.from({ length: 600 }, () => buildDraft())],
    });
    await app.launch();
    expect(searchIds('lisbon')).toEqual([oldestMemo.id]);
  });
});
