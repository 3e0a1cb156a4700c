import {
  createDictationHarness,
  startDictationHarness,
} from '../../../../test/support/dictationHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('start', () => {
  test('requires on-device recognition', async () => {
    const { recognizer } = await startDictationHarness();
    expect(recognizer.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(true);
  });

  test('requests no audio recording', async () => {
    const { recognizer } = await startDictationHarness();
    expect(recognizer.start.mock.lastCall[0]).not.toHaveProperty('recordingOptions');
  });

  test('never starts a recognizer that could use a server', async () => {
    const { dictation, recognizer } = createDictationHarness({
      hasOnDeviceRecognizer: () => false,
    });
    await expect(dictation.start('en-US')).rejects.toMatchObject({ code: 'unsupported' });
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test('rejects when microphone permission is denied', async () => {
    const { dictation, recognizer } = createDictationHarness();
    recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    await expect(dictation.start('en-US')).rejects.toMatchObject({ code: 'microphoneDenied' });
  });

  test.each([
    ['not-allowed', 'speechDenied'],
    ['service-not-allowed', 'speechDenied'],
    ['language-not-supported', 'localeNotInstalled'],
  ])('rejects on recognizer error %s with code %s', async (error, code) => {
    const { dictation, recognizer, endSegment } = createDictationHarness();
    recognizer.start.mockImplementation(() => endSegment(error));
    await expect(dictation.start('en-US')).rejects.toMatchObject({ code });
  });

  test('rejects when the recognizer never starts', async () => {
    const { dictation, recognizer } = createDictationHarness();
    recognizer.start.mockImplementation(() => {});
    const outcome = dictation.start('en-US').catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toBe('failed');
  });

  test("ignores the background state that Android's permission dialog reports", async () => {
    const { dictation, recognizer, emit, events } = createDictationHarness();
    recognizer.requestMicrophonePermissionsAsync.mockImplementation(async () => {
      emit('lifecycle', 'background');
      return { granted: true };
    });
    await dictation.start('en-US');
    expect(recognizer.start).toHaveBeenCalledTimes(1);
    expect(events).toEqual([]);
  });

  test('leaves the microphone closed when stop is called during the permission request', async () => {
    const { dictation, recognizer } = createDictationHarness();
    recognizer.requestMicrophonePermissionsAsync.mockImplementation(async () => {
      await dictation.stop();
      return { granted: true };
    });
    await dictation.start('en-US');
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test('starts one session for two concurrent calls', async () => {
    const { dictation, recognizer } = createDictationHarness();
    await Promise.all([dictation.start('en-US'), dictation.start('en-US')]);
    expect(recognizer.start).toHaveBeenCalledTimes(1);
  });

  test('keeps the pending text when the language changes', async () => {
    const { dictation, recognizer, emitPartial, getFinalTexts } = await startDictationHarness();
    emitPartial('Revenue is up');
    await dictation.start('nb-NO');
    expect(getFinalTexts()).toEqual(['Revenue is up']);
    expect(recognizer.start).toHaveBeenLastCalledWith(expect.objectContaining({ lang: 'nb-NO' }));
  });
});

describe('locale', () => {
  test('rejects a language that is not installed', async () => {
    const { dictation } = createDictationHarness();
    await expect(dictation.start('sv-SE')).rejects.toMatchObject({ code: 'localeNotInstalled' });
  });

  test.each([
    { requested: 'en-US', regionCode: 'GB', installed: ['en-US', 'en-GB'], expected: 'en-GB' },
    { requested: 'en-US', regionCode: 'NO', installed: ['en-AU', 'en-US'], expected: 'en-US' },
    { requested: 'pt-PT', regionCode: 'NO', installed: ['en-US', 'pt-BR'], expected: 'pt-BR' },
    { requested: 'nb-NO', regionCode: 'NO', installed: ['no-NO'], expected: 'no-NO' },
  ])(
    'uses $expected for $requested in region $regionCode',
    async ({ requested, regionCode, installed, expected }) => {
      const { dictation, recognizer } = createDictationHarness({ regionCode });
      recognizer.getSupportedLocales.mockResolvedValue({ installedLocales: installed });
      await dictation.start(requested);
      expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining({ lang: expected }));
    },
  );

  test('uses the requested locale when the lookup hangs', async () => {
    const { dictation, recognizer } = createDictationHarness();
    recognizer.getSupportedLocales.mockReturnValue(new Promise(() => {}));
    await Promise.all([dictation.start('da-DK'), jest.advanceTimersByTimeAsync(3000)]);
    expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'da-DK' }));
  });
});

test.each([
  [-7, 0],
  [-2, 0],
  [4, 0.5],
  [10, 1],
  [14, 1],
])('converts volume %d to level %d', async (value, level) => {
  const { emit, events } = await startDictationHarness();
  emit('volumechange', { value });
  expect(events).toEqual([{ type: 'level', level }]);
});

describe('stop', () => {
  test('releases the audio session', async () => {
    const { dictation, host } = await startDictationHarness();
    await dictation.stop();
    expect(host.releaseAudioSession).toHaveBeenCalledTimes(1);
  });

  test('leaves no listener or timer', async () => {
    const { dictation, getListenerCount } = await startDictationHarness();
    await dictation.stop();
    expect([getListenerCount(), jest.getTimerCount()]).toEqual([0, 0]);
  });
});
