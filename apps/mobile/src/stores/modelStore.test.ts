import { flushPromises, NOTES, StoreHarness } from '../../../../test/support/storeHarness';
import { selectCanUseModel } from './modelStore';

let app;
const getModel = () => app.stores.model.getState();

beforeEach(async () => {
  jest.useFakeTimers();
  app = await new StoreHarness().launch();
});

describe('status', () => {
  it('is checked again on foreground', async () => {
    app.languageModel.status = 'disabled';
    await app.lifecycle.emit('active');
    expect(getModel().status).toBe('disabled');
  });

  it('is checked again when a call fails as unavailable', async () => {
    app.languageModel.status = 'disabled';
    app.languageModel.queueFailure('unavailable');
    await app.generation.generateMemo(app.createDraft());
    await flushPromises();
    expect(getModel().status).toBe('disabled');
  });

  it('is polled until the model is ready', async () => {
    app.languageModel.status = 'notReady';
    await app.launch();
    await jest.advanceTimersByTimeAsync(10_000);
    app.languageModel.status = 'available';
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getModel().status).toBe('available');
  });
});

describe('download', () => {
  beforeEach(async () => {
    app.languageModel.status = 'downloadable';
    await app.launch();
  });

  it('makes the model available', async () => {
    const download = getModel().downloadModel();
    expect(getModel().status).toBe('notReady');
    await download;
    expect(getModel().status).toBe('available');
  });

  it('can be started again after a failure', async () => {
    jest.spyOn(app.languageModel, 'downloadModel').mockRejectedValue(new Error('Download failed.'));
    await getModel().downloadModel();
    expect(getModel()).toMatchObject({ status: 'downloadable', hasDownloadFailed: true });
  });
});

describe('a refusal', () => {
  let memoId;

  beforeEach(async () => {
    memoId = app.createDraft();
    app.languageModel.queueFailure('refused');
    await app.generation.generateMemo(memoId);
  });

  it('disables the model for that memo only', () => {
    const otherMemoId = app.createDraft();
    expect(selectCanUseModel(getModel(), memoId)).toBe(false);
    expect(selectCanUseModel(getModel(), otherMemoId)).toBe(true);
  });

  it('ends when the notes change', () => {
    app.library.updateNotes(memoId, `${NOTES} Nobody was hurt.`);
    expect(selectCanUseModel(getModel(), memoId)).toBe(true);
  });

  it('ends when the author tries again', () => {
    getModel().clearRefusal(memoId);
    expect(selectCanUseModel(getModel(), memoId)).toBe(true);
  });
});
