import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NativeModules } from 'react-native';
import { system } from './system';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('subscribeToConnectivity reports the connection without a network request', async () => {
  // With no `isInternetReachable`, as on iOS, NetInfo's default is to send a request.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  const listener = jest.fn();
  system.subscribeToConnectivity(listener);
  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test('releasing one wake lock leaves another held', () => {
  const releaseFirstLock = system.acquireWakeLock();
  system.acquireWakeLock();
  releaseFirstLock();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
