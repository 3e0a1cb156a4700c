import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBack } from './useAndroidBack';

test("consumes Android's Back and calls the latest handler", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const latestHandler = jest.fn();
  renderHook(useAndroidBack, { initialProps: jest.fn() }).rerender(latestHandler);
  const [, listener] = addListener.mock.lastCall;
  expect(listener()).toBe(true);
  expect(latestHandler).toHaveBeenCalledTimes(1);
});
