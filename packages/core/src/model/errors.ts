export type ModelErrorCode =
  | 'unavailable'
  | 'refused'
  | 'unsupportedLanguage'
  | 'contextOverflow'
  | 'guidedOutputFailed'
  | 'busy'
  | 'timeout'
  | 'cancelled'
  | 'invalidOutput'
  | 'failed';

/** Carries a code only, because a platform's error description can quote the notes. */
export class ModelError extends Error {
  override readonly name = 'ModelError';
  readonly code: ModelErrorCode;

  constructor(code: ModelErrorCode) {
    super(`Model call failed with code "${code}".`);
    this.code = code;
  }
}

export function isModelError(error: unknown, ...codes: ModelErrorCode[]): boolean {
  return error instanceof ModelError && codes.includes(error.code);
}
