import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from '@/services';

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  async isEnrolled() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticateOwner(promptMessage) {
    const { success } = await authenticateAsync({ promptMessage });
    return success;
  },

  setAppSwitcherProtection(isEnabled) {
    // Android hides the app switcher's snapshot with FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
