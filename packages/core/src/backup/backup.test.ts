import {
  buildDraft,
  buildFullLibrary,
  buildLibrary,
  buildReview,
  buildTemplate,
} from '../../../../test/support/recordBuilders';
import { DEFAULT_SETTINGS } from '../records';
import { mergeLibrary, mergeSettings, parseBackup, serializeBackup } from '.';

const LATER = '2030-01-01T00:00:00.000Z';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const buildBackup = (library, settings = DEFAULT_SETTINGS) =>
  JSON.parse(serializeBackup(library, settings, new Date()));

describe('parseBackup', () => {
  it('refuses a newer format before validating it', () => {
    expect(parseBackup('{"format":"preread-backup","formatVersion":2}')).toEqual({
      errorCode: 'newerFormat',
    });
  });

  it.each([
    ['a duplicate id', ({ memos }) => memos.push(memos[0])],
    ['a missing current version', ({ memos }) => (memos[0].currentVersionId = UNKNOWN_ID)],
    [
      "another memo's version",
      ({ memos }) => (memos[0].currentVersionId = memos[1].currentVersionId),
    ],
    ['a generated memo without a version', ({ memos }) => (memos[0].currentVersionId = null)],
    ['a memo without headings', ({ memos }) => (memos[0].headingsSnapshot = [])],
    ['a template without headings', ({ templates }) => (templates[0].headings = [])],
    ['an overlong template name', ({ templates }) => (templates[0].name = 'x'.repeat(41))],
    ['a missing parent version', ({ versions }) => (versions[0].parentVersionId = UNKNOWN_ID)],
    ['a version without a memo', ({ memos }) => memos.pop()],
    [
      'a coach question without a memo',
      ({ coachQuestions }) => (coachQuestions[0].memoId = UNKNOWN_ID),
    ],
    ['a review without a version', ({ reviews }) => (reviews[0].versionId = UNKNOWN_ID)],
  ])('refuses a file with %s', (_, damageBackup) => {
    const backup = buildBackup(buildFullLibrary(2));
    damageBackup(backup);
    expect(parseBackup(JSON.stringify(backup))).toEqual({ errorCode: 'invalid' });
  });
});

describe('serializeBackup', () => {
  it('falls back to an earlier version when the current one could not be read', () => {
    const library = buildFullLibrary(1, 2);
    const [firstVersion] = library.versions;
    const { backup } = parseBackup(
      JSON.stringify(buildBackup({ ...library, versions: [firstVersion] })),
    );
    expect(backup.memos[0].currentVersionId).toBe(firstVersion.id);
  });
});

describe('mergeLibrary', () => {
  const mergeRecords = (local, restored) =>
    mergeLibrary(buildLibrary(local), buildLibrary(restored));
  const olderMemo = buildDraft();
  const newerMemo = { ...olderMemo, notes: 'Newer notes', updatedAt: LATER };

  it('changes nothing when the library equals the backup', () => {
    const library = buildFullLibrary(2, 2);
    expect(mergeLibrary(library, library)).toEqual(buildLibrary());
  });

  it('keeps a newer local memo', () => {
    expect(mergeRecords({ memos: [newerMemo] }, { memos: [olderMemo] }).memos).toEqual([]);
  });

  it('replaces an older local memo', () => {
    expect(mergeRecords({ memos: [olderMemo] }, { memos: [newerMemo] }).memos).toEqual([newerMemo]);
  });

  it('keeps a local memo that has an unfinished hand edit', () => {
    const memos = [{ ...olderMemo, pendingEdit: { title: 'My title', sections: [] } }];
    expect(mergeRecords({ memos }, { memos: [newerMemo] }).memos).toEqual([]);
  });

  it('adds the versions that a newer local memo lacks', () => {
    const backup = buildFullLibrary(1, 2);
    const local = {
      memos: [{ ...backup.memos[0], updatedAt: LATER }],
      versions: [backup.versions[0]],
    };
    expect(mergeRecords(local, backup).versions).toEqual([backup.versions[1]]);
  });

  describe('when the newer copy is a draft and the older one has versions', () => {
    const generated = buildFullLibrary();
    const draft = { memos: [{ ...newerMemo, id: generated.memos[0].id }] };
    const expectedMemos = [{ ...generated.memos[0], notes: 'Newer notes', updatedAt: LATER }];

    it('joins restored notes to local versions', () => {
      expect(mergeRecords(generated, draft).memos).toEqual(expectedMemos);
    });

    it('joins local notes to restored versions', () => {
      expect(mergeRecords(draft, generated).memos).toEqual(expectedMemos);
    });
  });

  it('does not let a draft pass as already counted', () => {
    const memos = [buildDraft({ countedMonth: '2026-03' })];
    expect(mergeRecords({}, { memos }).memos[0].countedMonth).toBeNull();
  });

  it("keeps a version's local review", () => {
    const backup = buildFullLibrary();
    const local = { ...backup, reviews: [buildReview(backup.versions[0].id)] };
    expect(mergeRecords(local, backup).reviews).toEqual([]);
  });

  it.each([
    [['gate REVIEW'], 'Gate review', 'Gate review 2'],
    [['Gate review', 'Gate review 2'], 'Gate review', 'Gate review 3'],
    [['x'.repeat(40)], 'x'.repeat(40), `${'x'.repeat(38)} 2`],
  ])('keeps template names unique beside %j', (localNames, name, expectedName) => {
    const local = { templates: localNames.map((localName) => buildTemplate({ name: localName })) };
    const { templates } = mergeRecords(local, { templates: [buildTemplate({ name })] });
    expect(templates[0].name).toBe(expectedName);
  });
});

describe('mergeSettings', () => {
  it('restores only the preferences that are still at their defaults', () => {
    const local = { ...DEFAULT_SETTINGS, defaultLanguage: 'de', isAppLockEnabled: true };
    const restored = { ...DEFAULT_SETTINGS, defaultLanguage: 'no', ownEmail: 'cfo@example.com' };
    expect(mergeSettings(local, buildBackup(buildLibrary(), restored))).toEqual({
      ...local,
      ownEmail: 'cfo@example.com',
    });
  });
});
