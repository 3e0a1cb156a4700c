import { expect } from '@playwright/test';
import { SAMPLE_NOTES } from '../../dev/samples';
import { auditScreen, chooseMenuAction, clickButton, generateMemo, openApp, test } from './support';

const BOARD_NOTES = SAMPLE_NOTES[0].notes;

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await generateMemo(page, BOARD_NOTES);
});

test('a figure leads to its line in the notes', async ({ page }) => {
  await auditScreen(page, 'memo');
  await clickButton(page, /figures match your notes/);
  await auditScreen(page, 'memo-checks');
  await clickButton(page, 'Done');
  await page.getByText('11.8M', { exact: true }).click();
  await expect(
    page.getByText('cash 11.8M at 31 December, unaudited', { exact: true }),
  ).toBeVisible();
  await auditScreen(page, 'memo-sources');
});

test('a mistyped figure is flagged and corrected in place', async ({ page }) => {
  await clickButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Summary' }).fill('Q4 revenue was 4.3M.');
  await auditScreen(page, 'memo-editing');
  await clickButton(page, 'Save');
  await clickButton(page, 'Check “4.3M”: Not found in notes');
  await auditScreen(page, 'memo-flag');
  await clickButton(page, 'Correct it');
  await page.getByRole('textbox', { name: 'Correction' }).fill('4.2M');
  await auditScreen(page, 'memo-correction');
  await clickButton(page, 'Save correction');
  await expect(page.getByText('Q4 revenue was 4.2M.', { exact: true })).toBeVisible();
});

test('a comparison names the figures that Halve length dropped', async ({ page }) => {
  await clickButton(page, 'Halve length');
  await clickButton(page, 'Version 2 of 2');
  await auditScreen(page, 'memo-versions');
  await clickButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Your notes', exact: true }).scrollIntoViewIfNeeded();
  await auditScreen(page, 'memo-left-out');
  await chooseMenuAction(page, 'Compare versions');
  await expect(page.getByText(/^\d+ figures dropped$/)).toBeVisible();
  await auditScreen(page, 'compare');
});

test('the PDF reaches the share sheet', async ({ page }) => {
  await chooseMenuAction(page, 'Export PDF');
  await page.getByRole('textbox', { name: 'To (optional)' }).fill('Board of Directors');
  await auditScreen(page, 'pdf');
  await clickButton(page, 'Share PDF');
  await expect(page.frameLocator('iframe').getByText('Board of Directors')).toBeVisible();
});

test('reused notes open as a new draft', async ({ page }) => {
  await chooseMenuAction(page, 'Reuse notes');
  await auditScreen(page, 'memo-reuse');
  await clickButton(page, 'Start new memo');
  await expect(page.getByRole('textbox', { name: 'Meeting notes' })).toHaveValue(BOARD_NOTES);
});

test('the bottom bars take at most a quarter of a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const pillBounds = await page.getByRole('button', { name: 'Tighten' }).boundingBox();
  expect(pillBounds?.y).toBeGreaterThan(568 * 0.75);
});

test('a refusal comes into view when the memo is scrolled down', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByLabel('Model fault').selectOption('refusal', { force: true });
  await page.getByRole('button', { name: 'Your notes', exact: true }).scrollIntoViewIfNeeded();
  await clickButton(page, 'Tighten');
  await expect(page.getByRole('alert')).toBeInViewport();
});
