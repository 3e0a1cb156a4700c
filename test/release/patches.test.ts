import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/expoCli';

function readPackageFile(...pathSegments) {
  return readFileSync(path.join(ROOT_DIRECTORY, 'node_modules', ...pathSegments), 'utf8');
}

describe('the installed expo-speech-recognition', () => {
  const readSource = (relativePath) => readPackageFile('expo-speech-recognition', relativePath);

  test('refuses an iOS locale that has no on-device model', () => {
    expect(readSource('ios/ExpoSpeechRecognizer.swift')).toMatch(
      /supportsOnDeviceRecognition != true \{\s*errorHandler\([^}]*return\s*\}/,
    );
  });

  test('never drops requiresOnDeviceRecognition on iOS', () => {
    expect(readSource('ios/ExpoSpeechRecognizer.swift')).not.toContain(
      'if recognizer.supportsOnDeviceRecognition {',
    );
  });

  test('reports only on-device iOS locales as installed', () => {
    expect(readSource('ios/ExpoSpeechRecognitionModule.swift')).toMatch(
      /installedLocales = supportedLocales\.filter \{[^}]*supportsOnDeviceRecognition/,
    );
  });

  test('writes no transcript to logcat', () => {
    const source = readSource(
      'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
    );
    expect(source.match(/\bLog\.\w+\(.*/g)).toEqual([expect.stringContaining('Found service')]);
  });

  test('ships no prebuilt Android library that would bypass the patch', () => {
    const { android } = JSON.parse(readSource('expo-module.config.json'));
    expect(android).not.toHaveProperty('publication');
  });
});

describe("the installed AsyncStorage's Android database", () => {
  const source = readPackageFile(
    '@react-native-async-storage/async-storage',
    'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
  );
  const [ensureDatabaseBody] = source.match(/boolean ensureDatabase\(\) \{.*?\n {2}\}/s);

  test('is not deleted when opening it fails', () => {
    expect(ensureDatabaseBody).not.toContain('deleteDatabase');
  });

  test('reports a failed open instead of crashing the app', () => {
    expect(ensureDatabaseBody).toMatch(/if \(mDb == null\) \{\s*return false;/);
  });

  test('is not deleted when SQLite reports corruption', () => {
    expect(source).toContain('DATABASE_VERSION, corruptDatabase -> {});');
  });
});
