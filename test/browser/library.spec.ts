import { expect } from '@playwright/test';
import { SAMPLE_NOTES } from '../../dev/samples';
import {
  auditScreen,
  chooseOption,
  clickButton,
  goBack,
  openApp,
  startDraft,
  test,
} from './support';

test('search narrows the timeline', async ({ page }) => {
  await openApp(page);
  await startDraft(page, SAMPLE_NOTES[1].notes);
  await goBack(page);
  for (const { name, notes } of [SAMPLE_NOTES[2], SAMPLE_NOTES[0]]) {
    await startDraft(page, notes);
    await clickButton(page, /^Format/);
    await chooseOption(page, name);
    await clickButton(page, 'Generate');
    await expect(page).toHaveTitle('Memo');
    await goBack(page);
  }
  const cards = page.getByRole('button', { name: /, English, / });
  await expect(cards).toHaveCount(3);
  await auditScreen(page, 'home');
  await page.getByLabel('Search memos').fill('BRIGHTWÉLL');
  await expect(cards).toHaveCount(1);
  await page.getByLabel('Search memos').fill('absent');
  await auditScreen(page, 'home-no-match');
});

test('a swipe deletes a memo after confirmation, without opening it', async ({ page }) => {
  await openApp(page);
  await startDraft(page, 'Lease renewal\nrent rises 4% from May');
  await goBack(page);
  const box = await page.getByRole('button', { name: /^Lease renewal/ }).boundingBox();
  await page.mouse.move(box.x + box.width - 20, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 180, box.y + 30, { steps: 20 });
  await page.mouse.up();
  await auditScreen(page, 'home-swiped');
  await clickButton(page, 'Delete');
  await auditScreen(page, 'home-delete');
  await clickButton(page, 'Delete memo');
  await expect(page.getByText('No memos yet. Start with your notes.')).toBeVisible();
});

test('unreadable storage is reported', async ({ page }) => {
  await openApp(page, { storage: 'readsFail' });
  // The app lock's setting is unreadable too, so the app starts locked.
  await clickButton(page, 'Authenticate');
  await expect(page.getByRole('alert')).toContainText("couldn't be read");
  await auditScreen(page, 'home-unreadable');
});

test('the dev panel loads a sample on a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openApp(page);
  await clickButton(page, SAMPLE_NOTES[6].name);
  await expect(page.getByRole('textbox', { name: 'Meeting notes' })).toHaveValue(
    SAMPLE_NOTES[6].notes,
  );
});
