import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

/** Runs Expo's CLI with no network access, and returns its standard output. */
export function runExpoCli(args: string[], projectDirectory = APP_DIRECTORY): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
