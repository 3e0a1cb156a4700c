import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceLock } from './deviceLock';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('at security level %s, isEnrolled is %s', async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);
  expect(await deviceLock.isEnrolled()).toBe(expected);
});

test.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
])('on %s, setAppSwitcherProtection(%s) calls %s', async (platform, isEnabled, functionName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await deviceLock.setAppSwitcherProtection(isEnabled);
  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
