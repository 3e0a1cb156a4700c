import { validateNotes } from '@preread/core/notes';
import * as fc from 'fast-check';
import { buildVersion } from '../../../../test/support/recordBuilders';
import { flushPromises, NOTES, StoreHarness } from '../../../../test/support/storeHarness';
import { selectCurrentVersion, selectVersions } from './libraryState';

const PAST_EVERY_SAVE_TIMER_MS = 10_000;

/** Drives the real stores beside a plain model of what the author should see. */
class Simulation {
  app = new StoreHarness();
  expected = { memosById: {}, usedCount: 0 };
  /** The last state known to be saved, and every state since. A kill may leave any of them. */
  recoverableStates = [structuredClone(this.expected)];
  /** Replies that the model has not sent yet. Only that of `activeRequest` may be stored. */
  pendingRequests = [];
  activeRequest = null;
  textCount = 0;

  /** White space makes the collections page without slowing the checks. */
  createText(paddingLength) {
    this.textCount += 1;
    return `${NOTES}${' '.repeat(paddingLength)}${'a'.repeat(this.textCount)}`;
  }

  addExpectedVersion(memoId) {
    const memo = this.expected.memosById[memoId];
    if (memo.versionCount === 0) this.expected.usedCount += 1;
    memo.versionCount += 1;
  }

  async readActualState() {
    const memosById = {};
    for (const { id, notes } of this.app.library.memos) {
      await this.app.library.openMemo(id);
      const versions = selectVersions(this.app.library, id);
      expect(selectCurrentVersion(this.app.library, id)).toBe(versions.at(-1));
      memosById[id] = { notes, versionCount: versions.length };
    }
    return { memosById, usedCount: this.app.quota.usedCount };
  }

  /** Call after a save was due. Unless the app shows a failure, it has promised this state. */
  acknowledgeSave() {
    if (this.app.stores.storageHealth.getState().message === null) this.recoverableStates = [];
  }

  async runStep({ action, memoIndex, ...parameters }) {
    const memoIds = Object.keys(this.expected.memosById);
    await ACTIONS[action](this, { ...parameters, memoId: memoIds[memoIndex % memoIds.length] });
    await flushPromises();
    expect(this.app.quota.usedCount).toBe(this.expected.usedCount);
    this.recoverableStates.push(structuredClone(this.expected));
  }
}

const ACTIONS = {
  createDraft(simulation, { paddingLength }) {
    const notes = simulation.createText(paddingLength);
    simulation.expected.memosById[simulation.app.createDraft(notes)] = { notes, versionCount: 0 };
  },
  typeNotes(simulation, { memoId, paddingLength }) {
    if (!memoId) return;
    const notes = simulation.createText(paddingLength);
    simulation.app.library.updateNotes(memoId, notes);
    simulation.expected.memosById[memoId].notes = notes;
  },
  async tapGenerate(simulation, { memoId }) {
    if (!memoId) return;
    const { app, expected } = simulation;
    // Generate is disabled for notes outside the limits.
    if (validateNotes(expected.memosById[memoId].notes)) return;
    const isOverQuota = expected.usedCount >= 3 && expected.memosById[memoId].versionCount === 0;
    if (simulation.activeRequest || isOverQuota) {
      const status = simulation.activeRequest ? 'ignored' : 'needsPro';
      expect(await app.generation.generateMemo(memoId)).toEqual({ status });
      return;
    }
    simulation.activeRequest = { memoId, reply: app.languageModel.queueDelayedReply() };
    simulation.pendingRequests.push(simulation.activeRequest);
    void app.generation.generateMemo(memoId);
  },
  async sendReplies(simulation) {
    simulation.pendingRequests.splice(0).forEach(({ reply }) => reply.release());
    await flushPromises();
    const memoId = simulation.activeRequest?.memoId;
    simulation.activeRequest = null;
    if (!(memoId in simulation.expected.memosById)) return;
    simulation.addExpectedVersion(memoId);
    simulation.acknowledgeSave();
  },
  async generateMemo(simulation, parameters) {
    await ACTIONS.tapGenerate(simulation, parameters);
    await ACTIONS.sendReplies(simulation);
  },
  editMemo(simulation, { memoId, paddingLength }) {
    if (!simulation.expected.memosById[memoId]?.versionCount) return;
    const sections = [{ heading: 'Summary', body: simulation.createText(paddingLength) }];
    simulation.app.library.addVersion(memoId, buildVersion({ sections }), 'manual');
    simulation.addExpectedVersion(memoId);
  },
  async deleteMemo(simulation, { memoId }) {
    if (!memoId) return;
    await simulation.app.library.deleteMemo(memoId);
    delete simulation.expected.memosById[memoId];
    simulation.acknowledgeSave();
  },
  cancelTask(simulation) {
    simulation.app.generation.cancelTask();
    simulation.activeRequest = null;
  },
  async enterBackground(simulation) {
    await simulation.app.lifecycle.emit('background');
    simulation.activeRequest = null;
    simulation.acknowledgeSave();
    await simulation.app.lifecycle.emit('active');
  },
  async advanceTime(simulation) {
    await jest.advanceTimersByTimeAsync(PAST_EVERY_SAVE_TIMER_MS);
    simulation.acknowledgeSave();
  },
  failWrites(simulation, { writeCount }) {
    simulation.app.keyValueStore.remainingWriteCount = writeCount;
  },
  allowWrites(simulation) {
    simulation.app.keyValueStore.remainingWriteCount = Infinity;
  },
  async killApp(simulation) {
    await simulation.app.launch();
    simulation.activeRequest = null;
    const actualState = await simulation.readActualState();
    expect(simulation.recoverableStates).toContainEqual(actualState);
    expect(simulation.app.stores.storageHealth.getState().status).not.toBe('unreadable');
    simulation.expected = actualState;
    simulation.recoverableStates = [];
    // Reading the state loaded every page, which a real launch does not.
    await simulation.app.launch();
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'createDraft', 'generateMemo'),
  memoIndex: fc.nat({ max: 20 }),
  paddingLength: fc.constantFrom(1, 39_000, 150_000),
  writeCount: fc.nat({ max: 8 }),
});

it('loses no saved note or version and keeps the quota right, whatever fails', async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 2) });
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.array(stepArbitrary, { minLength: 60 })), async (steps) => {
      const simulation = new Simulation();
      await simulation.app.launch();
      for (const step of steps) await simulation.runStep(step);
      expect(await simulation.readActualState()).toEqual(simulation.expected);
      await ACTIONS.killApp(simulation);
      simulation.app.stores.dispose();
    }),
    { seed: 7, numRuns: 30 },
  );
});
