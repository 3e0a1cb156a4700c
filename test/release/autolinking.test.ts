import { execFileSync } from 'node:child_process';
import { APP_DIRECTORY } from '../../scripts/expoCli';

const NETWORK_SERVICE_PATTERN = /updates|insights|observe|eas-client|notifications|dev-launcher/;

function resolveModules(platform) {
  const args = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: APP_DIRECTORY })).modules;
}

describe.each([
  { platform: 'apple', localModules: ['on-device-model', 'store-billing'] },
  { platform: 'android', localModules: ['call-monitor', 'on-device-model', 'store-billing'] },
])('autolinking for $platform', ({ platform, localModules }) => {
  let packageNames;

  beforeAll(() => {
    packageNames = resolveModules(platform).map(({ packageName }) => packageName);
  });

  test('finds the local modules', () => {
    expect(packageNames).toEqual(expect.arrayContaining(localModules));
  });

  test("links none of Expo's update, analytics or push modules", () => {
    expect(packageNames.filter((name) => NETWORK_SERVICE_PATTERN.test(name))).toEqual([]);
  });
});
