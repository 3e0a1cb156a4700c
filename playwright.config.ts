import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_VIEWPORT } from './dev/chromium';

// APP_URL runs the tests against `npm run dev` instead of the static export.
const appUrl = process.env.APP_URL;
// VIEWPORT=320x568 runs them at another size.
const [width = PHONE_VIEWPORT.width, height = PHONE_VIEWPORT.height] =
  process.env.VIEWPORT?.split('x').map(Number) ?? [];
const EXPORT_URL = 'http://127.0.0.1:8082';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl ?? EXPORT_URL,
    viewport: { width, height },
    locale: 'en-GB',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: appUrl
    ? undefined
    : { command: 'sirv dev/dist --host 127.0.0.1 --port 8082 --quiet', url: EXPORT_URL },
});
