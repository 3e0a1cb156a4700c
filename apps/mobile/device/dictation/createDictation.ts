import { DictationError, type Dictation, type DictationEvent } from '@/services';
import { findInstalledLocale } from './locale';
import type { DictationHost } from './recognizer';
import { DictationSession } from './session';

export function createDictation(host: DictationHost): Dictation {
  const listeners = new Set<(event: DictationEvent) => void>();
  let session: DictationSession | null = null;
  let sessionEnded = Promise.resolve();
  /** Lets a `start` that is still preparing notice a later `stop` or `start`. */
  let stopCount = 0;

  function emitEvent(event: DictationEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  /** Resolves once the first segment is listening. */
  function startSession(locale: string): Promise<void> {
    let resolveSessionEnded: () => void;
    sessionEnded = new Promise((resolve) => (resolveSessionEnded = resolve));
    let hasListened = false;

    return new Promise((resolve, reject) => {
      session = new DictationSession(host, locale, {
        onEvent: emitEvent,
        onListening() {
          hasListened = true;
          resolve();
        },
        onEnd(end) {
          resolveSessionEnded();
          if (end.type === 'error' && !hasListened) return reject(new DictationError(end.code));
          resolve();
          if (end.type !== 'stopped') emitEvent(end);
        },
      });
      session.start();
    });
  }

  function stop(): Promise<void> {
    stopCount += 1;
    session?.stop({ type: 'stopped' });
    return sessionEnded;
  }

  async function start(requestedLocale: string): Promise<void> {
    const previousSessionEnded = stop();
    const initialStopCount = stopCount;
    await previousSessionEnded;

    if (!host.hasOnDeviceRecognizer()) throw new DictationError('unsupported');
    const locale = await findInstalledLocale(host, requestedLocale);
    if (stopCount !== initialStopCount) return;
    if (locale === null) throw new DictationError('localeNotInstalled');

    // Android's permission dialog reports `background`, so the session subscribes only after it.
    const { granted } = await host.recognizer.requestMicrophonePermissionsAsync();
    if (stopCount !== initialStopCount) return;
    if (!granted) throw new DictationError('microphoneDenied');

    await startSession(locale);
  }

  return {
    start,
    stop,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
