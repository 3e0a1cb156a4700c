import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { APP_DIRECTORY, ROOT_DIRECTORY, runExpoCli } from '../../scripts/expoCli';

const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory;

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

async function readManifest(sourceSet) {
  const xml = readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return (await XML.parseXMLAsync(xml)).manifest;
}

/** Maps each permission's short name to its manifest merge rule. */
async function readPermissionRules(sourceSet) {
  const manifest = await readManifest(sourceSet);
  return Object.fromEntries(
    manifest['uses-permission'].map(({ $: attributes }) => [
      attributes['android:name'].replace('android.permission.', ''),
      attributes['tools:node'] ?? 'merge',
    ]),
  );
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'preread-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  const packagesDirectory = path.join(ROOT_DIRECTORY, 'node_modules');
  symlinkSync(packagesDirectory, path.join(projectDirectory, 'node_modules'), 'junction');
  runExpoCli(['prebuild', '--no-install'], projectDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('Android', () => {
  test('the release manifest adds only the microphone and biometrics, and removes INTERNET', async () => {
    expect(await readPermissionRules('main')).toEqual({
      RECORD_AUDIO: 'merge',
      USE_BIOMETRIC: 'merge',
      USE_FINGERPRINT: 'merge',
      INTERNET: 'remove',
      READ_EXTERNAL_STORAGE: 'remove',
      READ_MEDIA_IMAGES: 'remove',
      SYSTEM_ALERT_WINDOW: 'remove',
      VIBRATE: 'remove',
      WRITE_EXTERNAL_STORAGE: 'remove',
    });
  });

  test.each(['debug', 'debugOptimized'])('the %s manifest restores INTERNET', async (sourceSet) => {
    expect((await readPermissionRules(sourceSet)).INTERNET).toBe('replace');
  });

  test('the application opts out of backup', async () => {
    const { application } = await readManifest('main');
    expect(application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the database', async (section) => {
    const xml = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const [{ exclude }] = (await XML.parseXMLAsync(xml))['data-extraction-rules'][section];
    expect(exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
  });

  test.each([
    'AsyncStorage_db_size_in_MB=1024',
    'android.minSdkVersion=26',
    'android.kotlinVersion=2.2.21',
  ])('gradle.properties sets %s', (line) => {
    expect(readProjectFile('android/gradle.properties').split('\n')).toContain(line);
  });

  test('the Kotlin compiler is pinned', () => {
    expect(readProjectFile('android/build.gradle')).toContain("kotlin-gradle-plugin:2.2.21'");
  });
});

describe('iOS', () => {
  test('storage is excluded from backups', () => {
    expect(readProjectFile('ios/Preread/Info.plist')).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });

  test('every usage description is written for Preread', () => {
    const infoPlist = readProjectFile('ios/Preread/Info.plist');
    const descriptions = infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S+)/g);
    const firstWords = [...descriptions].map(([, permission, firstWord]) => [
      permission,
      firstWord,
    ]);
    expect(Object.fromEntries(firstWords)).toEqual({
      FaceID: 'Preread',
      Microphone: 'Preread',
      SpeechRecognition: 'Preread',
    });
  });

  test('the app has no entitlement, such as iCloud or Private Cloud Compute', () => {
    expect(readProjectFile('ios/Preread/Preread.entitlements')).not.toContain('<key>');
  });

  test('over-the-air updates are disabled', () => {
    expect(readProjectFile('ios/Preread/Supporting/Expo.plist')).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });
});
