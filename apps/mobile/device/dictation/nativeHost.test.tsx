jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { supportsOnDeviceRecognition: () => true },
}));

function loadHost(os, version) {
  jest.resetModules();
  const { Platform } = jest.requireActual('react-native');
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return jest.requireActual('./nativeHost').nativeDictationHost;
}

test.each([
  ['android', 32, false],
  ['android', 33, true],
  ['ios', '17.6.1', true],
])('on %s %s, hasOnDeviceRecognizer is %s', (os, version, expected) => {
  expect(loadHost(os, version).hasOnDeviceRecognizer()).toBe(expected);
});

test.each([
  ['ios', '17.6.1', true],
  ['ios', '18.0', false],
  ['android', 33, false],
])('on %s %s, omitsFinalResults is %s', (os, version, expected) => {
  expect(loadHost(os, version).omitsFinalResults).toBe(expected);
});
