import { expect, type Page } from '@playwright/test';
import { padNotes, SAMPLE_NOTES } from '../../dev/samples';
import {
  chooseMenuAction,
  chooseOption,
  clickButton,
  goBack,
  openApp,
  startDraft,
  test,
} from './support';

function getSampleNotes(formatKey: string) {
  return SAMPLE_NOTES.find((sample) => sample.formatKey === formatKey).notes;
}

async function chooseFormat(page: Page, name: string) {
  await clickButton(page, /^Format/);
  await chooseOption(page, name);
}

test('a CFO sends a board update from 14,000 characters', async ({ page }) => {
  const notesWithoutDeadline = getSampleNotes('board-update').replace(' by 21 January', '');
  await openApp(page, { subscription: 'active' });
  await startDraft(page, padNotes(notesWithoutDeadline, 14_000, 1));

  await test.step('answer the coach, and generate', async () => {
    await clickButton(page, /^Coach/);
    await page.getByRole('textbox', { name: /By when/ }).fill('28 January');
    await clickButton(page, 'Add to notes');
    await clickButton(page, 'Generate');
  });

  await test.step('halve the memo, and restore a line that was left out', async () => {
    await clickButton(page, 'Halve length');
    await clickButton(page, /^Show \d+ more/);
    await clickButton(page, /^Add to memo: churn/);
  });

  await test.step('correct a flagged typing error', async () => {
    await clickButton(page, 'Edit');
    await page.getByRole('textbox', { name: 'Title' }).fill('Revenue was 4.3M');
    await clickButton(page, 'Save');
    await clickButton(page, 'Check “4.3M”: Not found in notes');
    await clickButton(page, 'Correct it');
    await page.getByRole('textbox', { name: 'Correction' }).fill('4.2M');
    await clickButton(page, 'Save correction');
  });

  await test.step('apply a suggestion, and rehearse', async () => {
    await clickButton(page, 'Review');
    await page.getByRole('button', { name: 'Apply', disabled: false }).first().click();
    await clickButton(page, 'View memo');
    await clickButton(page, 'Tough questions');
    await clickButton(page, 'Show answer 5');
    await goBack(page);
  });

  await test.step('share the PDF', async () => {
    await chooseMenuAction(page, 'Export PDF');
    await clickButton(page, 'Share PDF');
    await expect(page.frameLocator('iframe').getByRole('heading', { level: 1 })).toHaveText(
      'Revenue was 4.2M',
    );
    await clickButton(page, 'Close');
    await goBack(page);
  });

  await clickButton(page, 'Email to myself');
  const email = page.getByRole('dialog', { name: 'New email' });
  await expect(email).toContainText('Revenue was 4.2M – memo');
  await expect(email).toContainText('28 January');
  await expect(email).toContainText('2.1%');
  await expect(email).not.toContainText('Not found in notes');
});

test('a founder dictates in Norwegian for an English investor memo', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'New memo');
  await chooseFormat(page, 'Investor memo');
  await clickButton(page, 'Dictate');
  await clickButton(page, 'Spoken language: English');
  await chooseOption(page, 'Norwegian');
  await expect(page.getByRole('dialog')).toContainText('4 % over plan');
  await clickButton(page, 'Stop');
  await clickButton(page, 'Generate');
  await clickButton(page, 'Share');

  // The stand-in engine does not translate, so only the headings are in English.
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet).toContainText('Metrics and runway');
  await expect(shareSheet).toContainText('68 millioner kroner');
  await expect(shareSheet).not.toContainText('Not found in notes');
});

test('a subscriber writes and rehearses a war-room brief offline', async ({ page, context }) => {
  await openApp(page, { subscription: 'active' });
  await startDraft(page, getSampleNotes('war-room-brief'));
  await page.getByLabel('Network').selectOption('offline', { force: true });
  await context.setOffline(true);
  await chooseFormat(page, 'War-room brief');
  await clickButton(page, 'Generate');
  await clickButton(page, 'Sharpen risks');
  await clickButton(page, 'Tough questions');
  await expect(page.getByRole('button', { name: /^Show answer/ })).toHaveCount(5);
  await goBack(page);
  await clickButton(page, 'Copy');

  const briefText = await page.evaluate(() => navigator.clipboard.readText());
  expect(briefText).toContain('€860k');
  expect(briefText).toContain('08:30 UTC');
  expect(briefText).toContain('not confirmed');
});
