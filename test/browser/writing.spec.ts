import { expect } from '@playwright/test';
import { SAMPLE_NOTES } from '../../dev/samples';
import {
  auditScreen,
  chooseOption,
  clickButton,
  generateMemo,
  goBack,
  openApp,
  startDraft,
  test,
} from './support';

const BOARD_NOTES = SAMPLE_NOTES[0].notes;
const BOARD_HEADINGS = [
  'Summary',
  'Decisions requested',
  'Performance against plan',
  'Risks and responses',
  'Outlook and next steps',
];

test('1. Empty start', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No memos yet. Start with your notes.')).toBeVisible();
  await expect(page.getByText('3 of 3 free memos left this month')).toBeVisible();
  await auditScreen(page, 'home-empty');
});

test('2. Generate a memo', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'New memo');
  await auditScreen(page, 'notes-empty');
  await page.evaluate((notes) => navigator.clipboard.writeText(notes), BOARD_NOTES.slice(0, 300));
  await clickButton(page, 'Paste');
  await clickButton(page, /^Format/);
  await auditScreen(page, 'notes-format');
  await chooseOption(page, 'Board update');
  await clickButton(page, /^Language/);
  await auditScreen(page, 'notes-language');
  await chooseOption(page, 'English');
  await clickButton(page, 'Generate');
  for (const name of BOARD_HEADINGS)
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await goBack(page);
  await expect(page.getByText('2 of 3 free memos left this month')).toBeVisible();
});

test('3. Numbers kept exactly', async ({ page }) => {
  await openApp(page);
  await generateMemo(page, 'revenue 4.2M, close 14 March');
  await clickButton(page, 'Copy');
  const memoText = await page.evaluate(() => navigator.clipboard.readText());
  expect(memoText).toContain('4.2M');
  expect(memoText).toContain('14 March');
  expect(memoText.replace(/4\.2M|14 March/g, '')).not.toMatch(/\d/);
});

test('a memo survives a reload', async ({ page }) => {
  await openApp(page);
  await generateMemo(page, BOARD_NOTES);
  await page.reload();
  await clickButton(page, /Board update, English, Generated/);
  await expect(page.getByRole('heading', { name: 'Decisions requested' })).toBeVisible();
});

test('Cancel during writing keeps the notes', async ({ page }) => {
  await openApp(page, { modelSpeed: 'phone' });
  await startDraft(page, BOARD_NOTES);
  await auditScreen(page, 'notes');
  const longNotes = SAMPLE_NOTES.slice(0, 6)
    .map(({ notes }) => notes)
    .join('\n');
  await page.getByRole('textbox', { name: 'Meeting notes' }).fill(longNotes);
  await clickButton(page, 'Generate');
  await expect(page.getByText('Writing on this phone')).toBeVisible();
  await auditScreen(page, 'generating');
  await clickButton(page, 'Cancel');
  await expect(page.getByRole('textbox', { name: 'Meeting notes' })).toHaveValue(longNotes);
});

test('two invalid replies show the error', async ({ page }) => {
  await openApp(page, { modelFault: 'invalidReply' });
  await startDraft(page, BOARD_NOTES);
  await clickButton(page, 'Generate');
  await expect(page.getByText("Couldn't produce a clean memo, try again.")).toBeVisible();
  await auditScreen(page, 'generating-failed');
});

test('the gate opens the system settings', async ({ page }) => {
  await openApp(page, { modelStatus: 'disabled' });
  await startDraft(page, BOARD_NOTES);
  await auditScreen(page, 'notes-gate');
  await clickButton(page, 'Open Settings');
  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});
