import { createDictation } from '@preread/mobile/device/dictation/createDictation';
import { createFakeNativeEvents } from './fakeNativeEvents';

/** The production dictation adapter over a fake recognizer. Needs Jest's fake timers. */
export function createDictationHarness(hostOverrides = {}) {
  const { addListener, emit, getListenerCount } = createFakeNativeEvents();
  let state = 'inactive';

  function emitEnd() {
    state = 'inactive';
    emit('end');
  }

  const recognizer = {
    addListener,
    start: jest.fn(() => {
      state = 'recognizing';
      emit('start');
    }),
    stop: jest.fn(emitEnd),
    abort: jest.fn(),
    getStateAsync: async () => state,
    getSupportedLocales: jest.fn(async () => ({ installedLocales: ['en-US', 'nb-NO'] })),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
  };
  const host = {
    recognizer,
    regionCode: 'US',
    omitsFinalResults: false,
    hasOnDeviceRecognizer: () => true,
    releaseAudioSession: jest.fn(),
    subscribeToCalls: (listener) => addListener('call', listener).remove,
    subscribeToLifecycle: (listener) => addListener('lifecycle', listener).remove,
    ...hostOverrides,
  };
  const dictation = createDictation(host);
  const events = [];
  dictation.subscribe((event) => events.push(event));

  function emitResult(transcript, isFinal, confidence) {
    emit('result', { isFinal, results: [{ transcript, confidence, segments: [] }] });
  }

  return {
    dictation,
    host,
    recognizer,
    events,
    emit,
    getListenerCount,
    emitPartial: (text, confidence = 0) => emitResult(text, false, confidence),
    emitFinal: (text) => emitResult(text, true, 0.9),
    getFinalTexts: () => events.filter(({ type }) => type === 'final').map(({ text }) => text),
    /** Emits `error` if given, then `end`, and lets the adapter react. */
    async endSegment(error) {
      if (error) emit('error', { error, message: '' });
      emitEnd();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

export async function startDictationHarness(hostOverrides = {}) {
  const harness = createDictationHarness(hostOverrides);
  await harness.dictation.start('en-US');
  return harness;
}
