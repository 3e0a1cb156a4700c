import { ModelError, type ModelErrorCode } from '../model';

export const MODEL_UNAVAILABLE_MESSAGE =
  "On-device writing isn't available on this phone or is turned off.";

const MESSAGES: Record<ModelErrorCode, string> = {
  unavailable: MODEL_UNAVAILABLE_MESSAGE,
  refused:
    "The phone's safety filter declined these notes. Reword the sensitive part or try again.",
  unsupportedLanguage:
    "This phone's model doesn't support this language. Choose another, or update the phone.",
  contextOverflow:
    "This is more than the phone's model can hold. Try shorter notes or fewer headings.",
  guidedOutputFailed: "Couldn't produce a clean memo, try again.",
  invalidOutput: "Couldn't produce a clean memo, try again.",
  busy: "The phone's model is busy. Try again in a moment.",
  timeout: "The phone's model stopped responding. Try again.",
  cancelled: 'Writing was cancelled. Your notes are kept.',
  failed: "The phone's model couldn't finish. Try again.",
};

/** The message that the author sees. */
export function describeModelError(error: unknown): string {
  return MESSAGES[error instanceof ModelError ? error.code : 'failed'];
}
