import type { DictationEvent } from '@/services';
import type { RecognizerEvents } from './recognizer';

const MIN_PAUSE_MS = 1000;
/** Formatting shortens text ("twenty five" to "25"), but never by this many words at once. */
const MAX_REVISION_WORD_LOSS = 6;

interface PartialResult {
  text: string;
  /** iOS reports a confidence only on the last result of an utterance. */
  hasConfidence: boolean;
  receivedAt: number;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Tells a recognizer that reset its text from one that revised it. */
function isNewUtterance(previous: PartialResult, next: PartialResult): boolean {
  if (next.hasConfidence && !previous.hasConfidence) return false;

  const previousWords = splitWords(previous.text);
  const nextWords = splitWords(next.text);
  const nextWordSet = new Set(nextWords);
  const retainedWordCount = previousWords.filter((word) => nextWordSet.has(word)).length;
  const retainsPrevious = retainedWordCount >= previousWords.length / 2;
  const lostWordCount = previousWords.length - nextWords.length;

  if (previous.hasConfidence && !next.hasConfidence) return !retainsPrevious || lostWordCount >= 0;
  if (next.receivedAt - previous.receivedAt >= MIN_PAUSE_MS) {
    return !retainsPrevious || lostWordCount >= nextWords.length;
  }
  return !retainsPrevious && lostWordCount > MAX_REVISION_WORD_LOSS;
}

/** Turns recognizer results into `partial` and `final` events, with each word in one `final`. */
export function createTranscript(
  emitEvent: (event: DictationEvent) => void,
  omitsFinalResults: boolean,
) {
  let pending: PartialResult | null = null;
  let lastFinalText = '';

  function commitText(text: string): void {
    pending = null;
    lastFinalText = text;
    emitEvent({ type: 'final', text });
  }

  function commitPending(): void {
    if (pending) commitText(pending.text);
  }

  function addResult({ results: [bestResult], isFinal }: RecognizerEvents['result']): void {
    const text = bestResult?.transcript.trim();
    if (!bestResult || !text) {
      if (isFinal) commitPending();
      return;
    }
    // iOS can repeat the last utterance's final result when recognition stops.
    if (isFinal && !pending && text === lastFinalText) return;

    const result = { text, hasConfidence: bestResult.confidence > 0, receivedAt: Date.now() };
    if (omitsFinalResults && pending && isNewUtterance(pending, result)) commitPending();

    if (isFinal) {
      commitText(text);
    } else {
      pending = result;
      emitEvent({ type: 'partial', text });
    }
  }

  return { addResult, commitPending };
}
