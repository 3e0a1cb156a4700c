import { LANGUAGE_PACKS } from '@preread/core/languages';
import type { Language } from '@preread/core/records';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/hooks';
import { DictationError, type DictationErrorCode } from '@/services';

export type DictationEndReason = DictationErrorCode | 'interrupted';
type DictationStatus = 'starting' | 'listening' | 'stopping' | DictationEndReason;

export interface LiveTranscript {
  finalText: string;
  partialText: string;
}

function joinText(left: string, right: string): string {
  return `${left} ${right.trim()}`.trim();
}

/** Listens while mounted. `onTranscript` receives the whole text so far, provisional words too. */
export function useDictationSession(
  initialLanguage: Language,
  onTranscript: (text: string) => void,
) {
  const { dictation, system } = useServices();
  // A new object restarts recognition, also in the same language.
  const [request, setRequest] = useState({ language: initialLanguage });
  const [status, setStatus] = useState<DictationStatus>('starting');
  const [transcript, setTranscript] = useState<LiveTranscript>({ finalText: '', partialText: '' });
  const reportTranscript = useEffectEvent(onTranscript);

  useEffect(() => {
    let finalText = '';
    const unsubscribe = dictation.subscribe((event) => {
      if (event.type === 'level') return;
      if (event.type === 'interrupted') return setStatus('interrupted');
      if (event.type === 'error') return setStatus(event.code);
      if (event.type === 'final') finalText = joinText(finalText, event.text);
      const partialText = event.type === 'partial' ? event.text : '';
      setTranscript({ finalText, partialText });
      reportTranscript(joinText(finalText, partialText));
    });
    return () => {
      unsubscribe();
      void dictation.stop();
    };
  }, [dictation]);

  useEffect(() => {
    let isCurrentRequest = true;
    const finishStarting = (nextStatus: DictationStatus) => {
      if (isCurrentRequest)
        setStatus((currentStatus) => (currentStatus === 'starting' ? nextStatus : currentStatus));
    };
    dictation.start(LANGUAGE_PACKS[request.language].locale).then(
      () => finishStarting('listening'),
      (error: unknown) => finishStarting(error instanceof DictationError ? error.code : 'failed'),
    );
    return () => {
      isCurrentRequest = false;
    };
  }, [dictation, request]);

  useEffect(
    () => (status === 'listening' ? system.acquireWakeLock() : undefined),
    [system, status],
  );

  return {
    status,
    transcript,
    language: request.language,
    restartSession(language: Language) {
      setStatus('starting');
      setRequest({ language });
    },
    stopSession() {
      setStatus('stopping');
      return dictation.stop();
    },
  };
}
