import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import type { System } from '@/services';

// NetInfo polls a Google server by default, and any other `configure` call restores the default.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const system: System = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: Constants.expoConfig?.version ?? '',
  get regionCode() {
    return getLocales()[0].regionCode;
  },
  generateUuid: randomUUID,
  openSettings: () => Linking.openSettings(),

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },

  acquireWakeLock() {
    const tag = randomUUID();
    // Both calls reject on Android when the activity is gone, and then there is no screen to hold.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },

  subscribeToLifecycle(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },

  subscribeToConnectivity(listener) {
    // null means unknown, which must not block the store.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
