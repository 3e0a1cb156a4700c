import {
  DictationError,
  type Dictation,
  type DictationErrorCode,
  type DictationEvent,
} from '@/services';

const SPEECH_LEVELS = [0.2, 0.7, 0.4];

/** A `Dictation` whose levels, words and errors the test supplies. */
export function createScriptedDictation() {
  const listeners = new Set<(event: DictationEvent) => void>();
  const startedLocales: string[] = [];
  let startError: DictationErrorCode | null = null;
  let isListening = false;
  let partialText = '';

  function emitEvent(event: DictationEvent): void {
    if (!isListening) throw new Error(`Cannot emit "${event.type}": dictation is not listening.`);
    listeners.forEach((listener) => listener(event));
  }

  function commitPartial(): void {
    const text = partialText;
    partialText = '';
    if (text) emitEvent({ type: 'final', text });
  }

  function endSession(event?: DictationEvent): void {
    commitPartial();
    if (event) emitEvent(event);
    isListening = false;
  }

  function emitLevel(level: number): void {
    emitEvent({ type: 'level', level });
  }

  function speakPartial(text: string): void {
    SPEECH_LEVELS.forEach(emitLevel);
    partialText = text;
    emitEvent({ type: 'partial', text });
  }

  const dictation: Dictation = {
    async start(locale) {
      if (startError) throw new DictationError(startError);
      startedLocales.push(locale);
      isListening = true;
    },
    stop: async () => endSession(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...dictation,
    startedLocales,
    isListening: () => isListening,
    setStartError(code: DictationErrorCode | null) {
      startError = code;
    },
    emitLevel,
    /** The text stays provisional until `stop`, `simulateCall` or `simulateError`. */
    speakPartial,
    speakUtterance(text: string) {
      speakPartial(text);
      commitPartial();
    },
    simulateCall: () => endSession({ type: 'interrupted' }),
    simulateError: (code: DictationErrorCode) => endSession({ type: 'error', code }),
  };
}
