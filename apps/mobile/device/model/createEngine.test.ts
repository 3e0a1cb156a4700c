import { createFakeNativeEvents } from '../../../../test/support/fakeNativeEvents';
import { createEngine } from './createEngine';

const REQUEST = {
  instructions: 'Write a memo.',
  prompt: 'Revenue 4.2M',
  locale: 'en-US',
  maxOutputTokens: 700,
  temperature: 0.2,
};

function createHarness(platform = 'ios') {
  const model = {
    ...createFakeNativeEvents(),
    getStatus: jest.fn(async () => 'available'),
    downloadModel: jest.fn(async () => {}),
    getContextSize: jest.fn(async () => 4096),
    countTokens: jest.fn(async () => 12),
    supportsLocale: jest.fn(() => true),
    startResponse: jest.fn(),
    cancelResponse: jest.fn(),
  };
  const engine = createEngine(model, platform);
  const getLastRequest = () => model.startResponse.mock.lastCall[0];
  return {
    model,
    engine,
    getLastRequest,
    /** Resolves to the response, or to the error's code. */
    generate: (overrides) =>
      engine.generateResponse({ ...REQUEST, ...overrides }).catch((error) => error.code),
    emitResponse: (event) =>
      model.emit('onResponse', { requestId: getLastRequest().requestId, ...event }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('queries', () => {
  test('getStatus reports the native reason', async () => {
    const { engine, model } = createHarness();
    model.getStatus.mockResolvedValue('disabled');
    expect(await engine.getStatus()).toBe('disabled');
  });

  test.each([
    ['throws', () => Promise.reject(new Error('AICore is updating'))],
    ['hangs', () => new Promise(() => {})],
  ])('getStatus reports notReady when the native check %s', async (_, getStatus) => {
    const { engine, model } = createHarness('android');
    model.getStatus.mockImplementation(getStatus);
    const [status] = await Promise.all([engine.getStatus(), jest.runAllTimersAsync()]);
    expect(status).toBe('notReady');
  });

  test('getStatus never starts a download', async () => {
    const { engine, model } = createHarness('android');
    model.getStatus.mockResolvedValue('downloadable');
    await engine.getStatus();
    expect(model.downloadModel).not.toHaveBeenCalled();
  });

  test('downloadModel rejects with a ModelError', async () => {
    const { engine, model } = createHarness('android');
    model.downloadModel.mockRejectedValue(new Error('No disk space'));
    await expect(engine.downloadModel()).rejects.toMatchObject({
      name: 'ModelError',
      code: 'failed',
    });
  });

  test.each([
    ['ios', 8192, 8192],
    ['ios', 0, 4096],
    ['ios', null, 4096],
    ['android', 8192, 4096],
    ['android', 2048, 2048],
  ])('on %s, a reported context size of %s becomes %d', async (platform, reported, expected) => {
    const { engine, model } = createHarness(platform);
    model.getContextSize.mockResolvedValue(reported);
    expect((await engine.getCapabilities()).contextSize).toBe(expected);
  });

  test.each([
    ['ios', true],
    ['android', false],
  ])('on %s, supportsGuidedOutput is %s', async (platform, expected) => {
    const { engine } = createHarness(platform);
    expect((await engine.getCapabilities()).supportsGuidedOutput).toBe(expected);
  });

  test('countTokens resolves to null when the native counter fails', async () => {
    const { engine, model } = createHarness();
    model.countTokens.mockRejectedValue(new Error('Model is not ready'));
    expect(await engine.countTokens('Revenue')).toBeNull();
  });
});

describe('generateResponse', () => {
  test('streams the cumulative text', () => {
    const { generate, emitResponse } = createHarness();
    const onText = jest.fn();
    generate({ onText });
    emitResponse({ state: 'streaming', text: 'Revenue' });
    emitResponse({ state: 'streaming', text: 'Revenue rose' });
    expect(onText.mock.calls).toEqual([['Revenue'], ['Revenue rose']]);
  });

  test.each([
    ['complete', false],
    ['truncated', true],
  ])('resolves a %s response with isTruncated %s', async (state, isTruncated) => {
    const { generate, emitResponse } = createHarness();
    const outcome = generate();
    emitResponse({ state, text: 'Revenue rose' });
    expect(await outcome).toEqual({ text: 'Revenue rose', isTruncated });
  });

  test('passes guided fields in order', () => {
    const { generate, getLastRequest } = createHarness();
    const fields = [
      { name: 'title', type: 'string' },
      { name: 'lines', type: 'integerArray' },
    ];
    generate({ fields });
    expect(getLastRequest().fields).toEqual(fields);
  });

  test('requests plain text when there are no fields', () => {
    const { generate, getLastRequest } = createHarness();
    generate();
    expect(getLastRequest().fields).toEqual([]);
  });

  test('rejects a locale that the model does not support', async () => {
    const { generate, model } = createHarness();
    model.supportsLocale.mockImplementation((locale) => locale !== 'nb-NO');
    expect(await generate({ locale: 'nb-NO' })).toBe('unsupportedLanguage');
  });

  test.each(['refused', 'contextOverflow', 'guidedOutputFailed', 'unavailable'])(
    'rejects with native error code %s',
    async (errorCode) => {
      const { generate, emitResponse } = createHarness();
      const outcome = generate();
      emitResponse({ state: 'failed', errorCode });
      expect(await outcome).toBe(errorCode);
    },
  );

  test('leaves no listener or timer', () => {
    const { generate, emitResponse, model } = createHarness();
    generate();
    emitResponse({ state: 'complete', text: 'Revenue rose' });
    expect([model.getListenerCount(), jest.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('cancel', () => {
  test('rejects without waiting for the native module', async () => {
    const { engine, generate, model } = createHarness();
    const outcome = generate();
    engine.cancel();
    expect(await outcome).toBe('cancelled');
    expect(model.cancelResponse).toHaveBeenCalledTimes(1);
  });

  test('from within onText leaves no timer', () => {
    const { engine, generate, emitResponse } = createHarness();
    generate({ onText: engine.cancel });
    emitResponse({ state: 'streaming', text: 'Sure! Here is' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('keeps a late event out of the next response', async () => {
    const { engine, generate, emitResponse, getLastRequest } = createHarness();
    generate();
    const cancelledRequestId = getLastRequest().requestId;
    engine.cancel();
    const outcome = generate();
    emitResponse({ requestId: cancelledRequestId, state: 'complete', text: 'Stale' });
    emitResponse({ state: 'complete', text: 'Current' });
    expect((await outcome).text).toBe('Current');
  });
});

describe('timeout', () => {
  test('expires when no token arrives in 60 s', async () => {
    const outcome = createHarness().generate();
    jest.advanceTimersByTime(60_000);
    expect(await outcome).toBe('timeout');
  });

  test('expires when the stream stalls for 20 s', async () => {
    const { generate, emitResponse } = createHarness();
    const outcome = generate();
    emitResponse({ state: 'streaming', text: 'Revenue' });
    jest.advanceTimersByTime(20_000);
    expect(await outcome).toBe('timeout');
  });

  test('does not limit a slow stream that keeps progressing', async () => {
    const { generate, emitResponse } = createHarness();
    const outcome = generate();
    for (let tokenCount = 1; tokenCount <= 30; tokenCount++) {
      jest.advanceTimersByTime(19_000);
      emitResponse({ state: 'streaming', text: 'a'.repeat(tokenCount) });
    }
    emitResponse({ state: 'complete', text: 'Done' });
    expect((await outcome).text).toBe('Done');
  });
});

describe('a busy model', () => {
  const BUSY = { state: 'failed', errorCode: 'busy' };

  test('is retried after a delay', () => {
    const { generate, emitResponse, model } = createHarness('android');
    generate();
    emitResponse(BUSY);
    expect(model.startResponse).toHaveBeenCalledTimes(1);
    jest.advanceTimersByTime(500);
    expect(model.startResponse).toHaveBeenCalledTimes(2);
  });

  test('is reported after three retries', async () => {
    const { generate, emitResponse, model } = createHarness('android');
    model.startResponse.mockImplementation(() => emitResponse(BUSY));
    const outcome = generate();
    jest.runAllTimers();
    expect(await outcome).toBe('busy');
    expect(model.startResponse).toHaveBeenCalledTimes(4);
  });

  test('is not retried after cancel', () => {
    const { engine, generate, emitResponse, model } = createHarness('android');
    generate();
    emitResponse(BUSY);
    engine.cancel();
    jest.runAllTimers();
    expect(model.startResponse).toHaveBeenCalledTimes(1);
  });
});
