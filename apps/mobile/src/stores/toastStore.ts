import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreContext } from './context';

const MIN_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 70;

type ToastTone = 'success' | 'error' | 'info';

export interface ToastState {
  /** `id` changes with each call, also when the message repeats. */
  toast: { id: number; message: string; tone: ToastTone } | null;
  /** Replaces the current toast, and dismisses it once there has been time to read it. */
  showToast(message: string, tone?: ToastTone): void;
}

export function createToastStore({ createTimer }: StoreContext): StoreApi<ToastState> {
  let toastCount = 0;
  return createStore<ToastState>((set) => {
    const dismissTimer = createTimer(() => set({ toast: null }));
    return {
      toast: null,
      showToast(message, tone = 'info') {
        toastCount += 1;
        set({ toast: { id: toastCount, message, tone } });
        dismissTimer.restart(Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS));
      },
    };
  });
}
