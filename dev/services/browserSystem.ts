import appPackage from '@preread/mobile/package.json';
import { createStore } from 'zustand';
import type { LifecycleState, System } from '@/services';
import { switchStore } from '../switchStore';
import { showSystemSheet } from './systemSheetStore';

const lifecycleStore = createStore<LifecycleState>(() => 'active');

document.addEventListener('visibilitychange', () =>
  lifecycleStore.setState(document.hidden ? 'background' : 'active'),
);

export function simulateAppSwitch(): void {
  lifecycleStore.setState('background');
  setTimeout(() => lifecycleStore.setState('active'), 500);
}

export const browserSystem: System = {
  get platform() {
    return switchStore.getState().platform;
  },
  appVersion: appPackage.version,
  regionCode: new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale).region ?? null,
  generateUuid: () => crypto.randomUUID(),
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
  },
  async openSettings() {
    await showSystemSheet({
      title: 'System settings',
      text: "A phone opens Preread's page in its Settings app. Here, use the dev panel.",
    });
  },
  acquireWakeLock() {
    // The browser refuses the request while the tab is hidden.
    const request = navigator.wakeLock.request().catch(() => null);
    return () => void request.then((sentinel) => sentinel?.release());
  },
  subscribeToLifecycle: (listener) => lifecycleStore.subscribe((state) => listener(state)),
  subscribeToConnectivity(listener) {
    listener(switchStore.getState().network === 'online');
    return switchStore.subscribe(({ network }, previousValues) => {
      if (network !== previousValues.network) listener(network === 'online');
    });
  },
};
