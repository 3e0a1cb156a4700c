import { LANGUAGE_PACKS } from '@preread/core/languages';
import { LANGUAGES } from '@preread/core/records';
import { createDictation } from '@preread/mobile/device/dictation/createDictation';
import type { Recognizer, RecognizerEvents } from '@preread/mobile/device/dictation/recognizer';
import type { Dictation, System } from '@/services';
import { DICTATION_SCRIPTS } from './scriptedRecognizerScripts';

const FRAME_DURATION_MS = 100;
const CHARACTERS_PER_FRAME = 2;
const PAUSE_FRAME_COUNT = 10;

export interface ScriptedDictationOptions extends Pick<System, 'subscribeToLifecycle'> {
  getPermission(): 'granted' | 'microphoneDenied' | 'speechDenied';
  isLocaleInstalled(locale: string): boolean;
}

export interface ScriptedDictation extends Dictation {
  simulateCall(): void;
}

interface AudioFrame {
  volume: number;
  result?: RecognizerEvents['result'];
}

function buildResult(transcript: string, isFinal: boolean): RecognizerEvents['result'] {
  return { isFinal, results: [{ transcript, confidence: isFinal ? 0.9 : 0, segments: [] }] };
}

/** Repeats `utterances` forever: a partial result a word, and a final result in each pause. */
function* generateFrames(utterances: readonly string[]): Generator<AudioFrame, never> {
  while (true) {
    for (const utterance of utterances) {
      for (const { 0: word, index } of utterance.matchAll(/\S+/g)) {
        for (let offset = 0; offset < word.length; offset += CHARACTERS_PER_FRAME) {
          yield { volume: 3 + (word.charCodeAt(offset) % 7) };
        }
        yield { volume: 1, result: buildResult(utterance.slice(0, index + word.length), false) };
      }
      for (let frameIndex = 0; frameIndex < PAUSE_FRAME_COUNT; frameIndex++) yield { volume: -1.5 };
      yield { volume: -1, result: buildResult(utterance, true) };
    }
  }
}

function createScriptedRecognizer(options: ScriptedDictationOptions): Recognizer {
  const events = new EventTarget();
  const scriptsByLocale = new Map(
    LANGUAGES.map((language) => [LANGUAGE_PACKS[language].locale, DICTATION_SCRIPTS[language]]),
  );
  let frameTimer: ReturnType<typeof setInterval> | undefined;

  function emitEvent<Name extends keyof RecognizerEvents>(
    eventName: Name,
    detail: RecognizerEvents[Name],
  ): void {
    events.dispatchEvent(new CustomEvent(eventName, { detail }));
  }

  function stop(): void {
    clearInterval(frameTimer);
    frameTimer = undefined;
    emitEvent('end', null);
  }

  return {
    start({ lang = '' }) {
      if (options.getPermission() === 'speechDenied') {
        emitEvent('error', { error: 'service-not-allowed', message: '' });
        return stop();
      }
      const frames = generateFrames(scriptsByLocale.get(lang) ?? DICTATION_SCRIPTS.en);
      frameTimer = setInterval(() => {
        const { volume, result } = frames.next().value;
        emitEvent('volumechange', { value: volume });
        if (result) emitEvent('result', result);
      }, FRAME_DURATION_MS);
      emitEvent('start', null);
    },
    stop,
    abort: stop,
    getStateAsync: async () => (frameTimer ? 'recognizing' : 'inactive'),
    getSupportedLocales: async () => ({
      installedLocales: [...scriptsByLocale.keys()].filter(options.isLocaleInstalled),
    }),
    requestMicrophonePermissionsAsync: async () => ({
      granted: options.getPermission() !== 'microphoneDenied',
    }),
    addListener(eventName, listener) {
      const handleEvent = (event: Event) => listener((event as CustomEvent).detail);
      events.addEventListener(eventName, handleEvent);
      return { remove: () => events.removeEventListener(eventName, handleEvent) };
    },
  };
}

/** The production dictation adapter, over a recognizer that reads a script. */
export function createScriptedDictation(options: ScriptedDictationOptions): ScriptedDictation {
  const callListeners = new Set<() => void>();
  const dictation = createDictation({
    recognizer: createScriptedRecognizer(options),
    regionCode: null,
    omitsFinalResults: false,
    hasOnDeviceRecognizer: () => true,
    releaseAudioSession() {},
    subscribeToLifecycle: options.subscribeToLifecycle,
    subscribeToCalls(listener) {
      callListeners.add(listener);
      return () => callListeners.delete(listener);
    },
  });
  return { ...dictation, simulateCall: () => callListeners.forEach((listener) => listener()) };
}
