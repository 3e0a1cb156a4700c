import { expect } from '@playwright/test';
import {
  auditScreen,
  chooseOption,
  clickButton,
  goBack,
  openApp,
  startDraft,
  test,
} from './support';

test('buying Pro returns to Settings, which shows the subscription', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Settings');
  await clickButton(page, 'Get Pro');
  await chooseOption(page, /^Pro yearly/);
  await auditScreen(page, 'paywall');
  await clickButton(page, 'Restore purchases');
  await auditScreen(page, 'paywall-error');
  await clickButton(page, 'Buy for $79.99 a year');
  await expect(page.getByText(/^Active until/)).toBeVisible();
  await auditScreen(page, 'settings-pro');
});

for (const [name, switchValues, expectedText] of [
  ['offline', { network: 'offline' }, 'Store unavailable, try when connected.'],
  ['ineligible', { modelStatus: 'deviceNotEligible' }, "Pro isn't offered on this phone."],
] as const) {
  test(`the paywall explains an ${name} phone`, async ({ page }) => {
    await openApp(page, switchValues);
    await clickButton(page, /Get Pro$/);
    await expect(page.getByText(expectedText)).toBeVisible();
    await auditScreen(page, `paywall-${name}`);
  });
}

test('an invalid email address shows its error on blur', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Settings');
  await auditScreen(page, 'settings');
  await page.getByLabel('Your email address').fill('ann@example');
  await page.getByLabel('Your name').fill('Ann Lee');
  await expect(page.getByText('Enter an address like name@example.com.')).toBeVisible();
  await auditScreen(page, 'settings-invalid');
});

test('About shows the privacy policy and license texts', async ({ page }) => {
  await openApp(page, { network: 'offline' });
  await clickButton(page, 'Settings');
  await clickButton(page, 'About Preread');
  await auditScreen(page, 'about');
  await clickButton(page, 'Privacy policy');
  await auditScreen(page, 'about-privacy');
  await clickButton(page, 'Done');
  await clickButton(page, 'Third-party notices');
  await auditScreen(page, 'about-notices');
  await clickButton(page, '@expo-google-fonts/inter');
  await expect(page.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
  await auditScreen(page, 'about-license');
});

test('a backup restores the library after Delete all data', async ({ page }) => {
  await openApp(page);
  await startDraft(page, 'Lease renewal\nrent rises 4% from May');
  await goBack(page);
  await clickButton(page, 'Settings');
  await clickButton(page, 'Back up and restore');
  await auditScreen(page, 'data');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Back up now');
  const backupPath = await (await download).path();
  await clickButton(page, 'OK');
  await goBack(page);

  await clickButton(page, 'Delete all data');
  await auditScreen(page, 'settings-delete');
  await clickButton(page, 'Delete everything');
  await clickButton(page, 'Back up and restore');
  await expect(page.getByText(/^Nothing to back up yet/)).toBeVisible();
  await auditScreen(page, 'data-empty');

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Restore from a file');
  await (await fileChooser).setFiles(backupPath);
  await expect(page.getByText('Restored 1 memo.')).toBeVisible();
  await auditScreen(page, 'data-restored');
  await page.reload();
  await expect(page.getByRole('button', { name: /^Lease renewal/ })).toBeVisible();
});

test('the app lock hides the library until the owner authenticates', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await clickButton(page, 'Authenticate');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await auditScreen(page, 'settings-lock');
  await page.reload();
  await clickButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'New memo' })).toBeHidden();
  await auditScreen(page, 'lock');
  await clickButton(page, 'Unlock');
  await clickButton(page, 'Authenticate');
  await expect(page.getByRole('button', { name: 'New memo' })).toBeVisible();
});
