import type { Unsubscribe } from './unsubscribe';

export type DictationErrorCode =
  | 'microphoneDenied'
  | 'speechDenied'
  | 'localeNotInstalled'
  /** The phone has no strictly on-device recogniser. */
  | 'unsupported'
  | 'failed';

export class DictationError extends Error {
  override readonly name = 'DictationError';
  readonly code: DictationErrorCode;

  constructor(code: DictationErrorCode) {
    super(`Dictation failed with code "${code}".`);
    this.code = code;
  }
}

export type DictationEvent =
  /** From 0 to 1, about every 100 ms. */
  | { type: 'level'; level: number }
  /** The provisional text since the last `final`. Replaces the previous `partial`. */
  | { type: 'partial'; text: string }
  /** Text to append, delivered exactly once. Clears the `partial`. */
  | { type: 'final'; text: string }
  /** The session ended without `stop`. Pending text has already arrived as `final`. */
  | { type: 'interrupted' }
  /** As `interrupted`, with a cause to explain. */
  | { type: 'error'; code: DictationErrorCode };

export interface Dictation {
  /** Resolves once listening. Rejects with `DictationError`. */
  start(locale: string): Promise<void>;
  /** Resolves after the last `final` event. */
  stop(): Promise<void>;
  subscribe(listener: (event: DictationEvent) => void): Unsubscribe;
}
