/** `setTimeout` fires at once for a delay past this signed 32-bit limit, about 25 days. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** A restartable timeout. A delay over `MAX_DELAY_MS` fires early. */
export class Timer {
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private readonly callback: () => void;

  constructor(callback: () => void) {
    this.callback = callback;
  }

  restart(delayMs: number): void {
    this.cancel();
    this.startIfIdle(delayMs);
  }

  startIfIdle(delayMs: number): void {
    this.timeoutId ??= setTimeout(
      () => {
        this.timeoutId = undefined;
        this.callback();
      },
      Math.min(delayMs, MAX_DELAY_MS),
    );
  }

  cancel(): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = undefined;
  }
}
