import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LifecycleState } from '@/services';
import type { StoreContext } from './context';
import type { SettingsState } from './settingsStore';

type AuthenticationResult = 'authenticated' | 'notEnrolled' | 'failed';

export interface LockState {
  /** False at launch and after the background. It matters only while the app lock is enabled. */
  isUnlocked: boolean;
  isAuthenticating: boolean;
  /** Shows the system's prompt if the app is locked. A phone with no screen lock unlocks at once. */
  unlockApp(): Promise<void>;
  /** Needs authentication. With no screen lock, the app lock can be disabled but not enabled. */
  setAppLockEnabled(isEnabled: boolean): Promise<AuthenticationResult>;
  handleLifecycleChange(state: LifecycleState): void;
}

export function createLockStore(
  { services }: StoreContext,
  settings: StoreApi<SettingsState>,
): StoreApi<LockState> {
  let shouldPromptWhenActive = false;

  async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
    const { deviceLock } = services;
    if (!(await deviceLock.isEnrolled())) return 'notEnrolled';
    return (await deviceLock.authenticateOwner(promptMessage)) ? 'authenticated' : 'failed';
  }

  async function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
    if (store.getState().isAuthenticating) return 'failed';
    store.setState({ isAuthenticating: true });
    const result = await showPrompt(promptMessage).catch((): AuthenticationResult => 'failed');
    store.setState(({ isUnlocked }) => ({
      isAuthenticating: false,
      isUnlocked: isUnlocked || result !== 'failed',
    }));
    return result;
  }

  const store = createStore<LockState>((set, get) => ({
    isUnlocked: false,
    isAuthenticating: false,
    async unlockApp() {
      if (get().isUnlocked || !settings.getState().settings.isAppLockEnabled) return;
      await authenticateOwner('Unlock Preread');
    },
    async setAppLockEnabled(isEnabled) {
      const result = await authenticateOwner(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
      const isAllowed = result === 'authenticated' || (result === 'notEnrolled' && !isEnabled);
      if (isAllowed) settings.getState().updateSettings({ isAppLockEnabled: isEnabled });
      return result;
    },
    handleLifecycleChange(state) {
      if (state === 'background') {
        set({ isUnlocked: false });
        // Android's passcode prompt also reports `background`. Prompting after it would loop.
        shouldPromptWhenActive = !get().isAuthenticating;
      }
      if (state === 'active' && shouldPromptWhenActive) {
        shouldPromptWhenActive = false;
        void get().unlockApp();
      }
    },
  }));
  return store;
}
