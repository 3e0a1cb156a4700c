import { buildTemplate } from '../../../../test/support/recordBuilders';
import {
  buildProEntitlement,
  flushPromises,
  NOTES,
  StoreHarness,
} from '../../../../test/support/storeHarness';
import { selectMemo, selectVersions } from './libraryState';

let app;

function expectUnchangedDraft(memoId) {
  expect(selectMemo(app.library, memoId)).toMatchObject({
    notes: NOTES,
    status: 'draft',
    countedMonth: null,
  });
  expect(app.quota.usedCount).toBe(0);
  expect(app.generation.activeTask).toBeNull();
  expect(app.wakeLockCount).toBe(0);
}

async function startDelayedGeneration() {
  const memoId = app.createDraft();
  const reply = app.languageModel.queueDelayedReply();
  const outcome = app.generation.generateMemo(memoId);
  await flushPromises();
  return { memoId, reply, outcome };
}

async function exhaustQuota() {
  const memoIds = [];
  for (let index = 0; index < 3; index += 1) memoIds.push(await app.createGeneratedMemo());
  return memoIds;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 31, 23, 30) });
  app = await new StoreHarness().launch();
});

describe('quota', () => {
  it('counts a memo once, whatever is done to it later', async () => {
    const memoId = await app.createGeneratedMemo();
    await app.generation.refineMemo(memoId, 'halve');
    await app.generation.generateMemo(memoId);
    const sources = selectVersions(app.library, memoId).map(({ source }) => source);
    expect(sources).toEqual(['generate', 'halve', 'regenerate']);
    expect(selectMemo(app.library, memoId).countedMonth).toBe('2026-03');
    expect(app.quota).toMatchObject({ usedCount: 1, remainingCount: 2 });
  });

  it('needs Pro for a fourth memo, without calling the model', async () => {
    await exhaustQuota();
    expect(await app.generation.generateMemo(app.createDraft())).toEqual({ status: 'needsPro' });
    expect(app.languageModel.calls).toHaveLength(3);
  });

  it('still refines a counted memo when the quota is used up', async () => {
    const [memoId] = await exhaustQuota();
    expect((await app.generation.refineMemo(memoId, 'tighten')).status).toBe('done');
  });

  it('has no limit with Pro', async () => {
    await exhaustQuota();
    await app.stores.entitlement.getState().purchaseProduct('monthly');
    expect((await app.generation.generateMemo(app.createDraft())).status).toBe('done');
  });

  it('refunds nothing when a memo is deleted', async () => {
    await app.library.deleteMemo(await app.createGeneratedMemo());
    expect(app.quota.usedCount).toBe(1);
  });

  it('resets at local midnight on the first of the month, while the app is open', async () => {
    await exhaustQuota();
    await jest.advanceTimersByTimeAsync(30 * 60 * 1000 - 1);
    expect(app.quota.remainingCount).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(app.quota.remainingCount).toBe(3);
  });

  it('resets on foreground when the month changed while the app was suspended', async () => {
    await exhaustQuota();
    jest.setSystemTime(new Date(2026, 3, 2));
    await app.lifecycle.emit('active');
    expect(app.quota.remainingCount).toBe(3);
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'matches the stored memos after a kill at write %i',
    async (writeCount) => {
      const memoId = app.createDraft();
      await app.lifecycle.emit('inactive');
      app.keyValueStore.remainingWriteCount = writeCount;
      await app.generation.generateMemo(memoId);
      await app.launch();
      const expectedCount = writeCount === 0 ? 0 : 1;
      expect(app.quota.usedCount).toBe(expectedCount);
      expect(app.data.counts.versionCount).toBe(expectedCount);
      expect(selectMemo(app.library, memoId).status).toBe(expectedCount ? 'generated' : 'draft');
    },
  );
});

describe('a running task', () => {
  it('reports progress and holds the wake lock', async () => {
    const { memoId } = await startDelayedGeneration();
    const progress = { stage: 'writing', fraction: 0.5, previewText: 'Revenue' };
    app.languageModel.calls[0].options.onProgress(progress);
    expect(app.generation.activeTask).toEqual({ memoId, task: 'memo', progress });
    expect(app.wakeLockCount).toBe(1);
  });

  it('ignores a double tap', async () => {
    const memoId = app.createDraft();
    const outcomes = await Promise.all([
      app.generation.generateMemo(memoId),
      app.generation.generateMemo(memoId),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['done', 'ignored']);
    expect(app.quota.usedCount).toBe(1);
  });

  it('drops a reply and progress that arrive after Cancel', async () => {
    const { memoId, reply, outcome } = await startDelayedGeneration();
    app.generation.cancelTask();
    expect((await outcome).status).toBe('cancelled');
    app.languageModel.calls[0].options.onProgress({
      stage: 'writing',
      fraction: 1,
      previewText: '',
    });
    reply.release();
    await flushPromises();
    expectUnchangedDraft(memoId);
  });

  it('is cancelled on background, with the cause', async () => {
    const { memoId } = await startDelayedGeneration();
    await app.lifecycle.emit('background');
    expect(app.generation.failure.message).toContain('went to the background');
    expect(app.languageModel.cancelCount).toBe(1);
    expectUnchangedDraft(memoId);
  });

  it('continues while the app is only inactive', async () => {
    const { reply, outcome } = await startDelayedGeneration();
    await app.lifecycle.emit('inactive');
    reply.release();
    expect((await outcome).status).toBe('done');
  });

  it('stores and counts nothing for a memo deleted meanwhile', async () => {
    const { memoId, reply, outcome } = await startDelayedGeneration();
    await app.library.deleteMemo(memoId);
    reply.release();
    expect(await outcome).toEqual({ status: 'ignored' });
    expect([app.data.counts.versionCount, app.quota.usedCount]).toEqual([0, 0]);
  });
});

describe('failures', () => {
  it('reports two invalid replies', async () => {
    const memoId = app.createDraft();
    app.languageModel.queueInvalidReply();
    app.languageModel.queueInvalidReply();
    await app.generation.generateMemo(memoId);
    expect(app.generation.failure.message).toBe("Couldn't produce a clean memo, try again.");
    expectUnchangedDraft(memoId);
  });

  it('keeps the draft and the quota after a refusal', async () => {
    const memoId = app.createDraft();
    app.languageModel.queueFailure('refused');
    expect((await app.generation.generateMemo(memoId)).status).toBe('failed');
    expectUnchangedDraft(memoId);
  });

  it('does not call the model while the usage counter is unreadable', async () => {
    app.keyValueStore.unreadableKeys.add('preread:usage');
    await app.launch();
    expect((await app.generation.generateMemo(app.createDraft())).status).toBe('failed');
    expect(app.languageModel.calls).toEqual([]);
  });
});

describe('templates', () => {
  let template;
  let memoId;

  beforeEach(() => {
    template = app.stores.templates.getState().createTemplate(buildTemplate());
    memoId = app.createDraft();
    app.library.setFormat(memoId, template.id);
  });

  it("writes a draft with its template's latest headings", async () => {
    const headings = [...template.headings].reverse();
    app.stores.templates.getState().updateTemplate(template.id, { ...template, headings });
    await app.generation.generateMemo(memoId);
    expect(app.languageModel.calls[0].headings).toEqual(headings);
  });

  it("regenerates with a deleted template's headings and hints after a relaunch", async () => {
    await app.generation.generateMemo(memoId);
    app.stores.templates.getState().deleteTemplate(template.id);
    await flushPromises();
    await app.launch();
    await app.generation.refineMemo(memoId, 'regenerate');
    expect(app.languageModel.calls[1].headings).toEqual(template.headings);
  });
});

describe('runTask', () => {
  const runTask = async (task) =>
    app.generation.runTask({
      memoId: app.createDraft(),
      task,
      execute: async () => 1,
      saveResult: (result) => result + 1,
    });

  it.each(['review', 'apply', 'questions'])('needs Pro for "%s"', async (task) => {
    expect(await runTask(task)).toEqual({ status: 'needsPro' });
  });

  it('resolves to the value of saveResult', async () => {
    app.storeEntitlement = buildProEntitlement();
    await app.launch();
    expect(await runTask('review')).toEqual({ status: 'done', value: 2 });
  });

  it('runs the coach when the quota is used up', async () => {
    await exhaustQuota();
    expect((await runTask('coach')).status).toBe('done');
  });
});
