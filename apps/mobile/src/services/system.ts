import type { Settings } from '@preread/core/records';
import type { Unsubscribe } from './unsubscribe';

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface System {
  platform: 'ios' | 'android';
  appVersion: string;
  /** ISO 3166 code of the phone's region. */
  regionCode: string | null;
  generateUuid(): string;
  /** Applies the choice to native menus, sheets and bars too. */
  setAppearance(appearance: Settings['appearance']): void;
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  subscribeToLifecycle(listener: (state: LifecycleState) => void): Unsubscribe;
  /** Also reports the current state, soon after subscribing. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}
