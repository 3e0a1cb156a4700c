import { expect } from '@playwright/test';
import { SAMPLE_NOTES } from '../../dev/samples';
import { auditScreen, clickButton, generateMemo, openApp, startDraft, test } from './support';

const COACH_BUTTON = "Coach: what's missing?";
const INCOMPLETE_NOTES = `Q3 revenue 4.9M vs plan 4.6M
ask: approve 1.5M for the Berlin expansion
risk: our main supplier may go bankrupt`;

test('the coach takes an answer and two skips, then has nothing left to ask', async ({ page }) => {
  await openApp(page);
  await startDraft(page, INCOMPLETE_NOTES);
  await clickButton(page, COACH_BUTTON);
  await page.getByRole('textbox', { name: /By when/ }).fill('21 January');
  await clickButton(page, /^Skip: How much cash/);
  await auditScreen(page, 'coach');
  await clickButton(page, /^Skip: .*Who owns this risk/);
  await clickButton(page, 'Add to notes');
  await expect(page.getByRole('textbox', { name: 'Meeting notes' })).toHaveValue(
    /\nA: 21 January$/,
  );
  await clickButton(page, COACH_BUTTON);
  await expect(page.getByText('Ready to write')).toBeVisible();
  await auditScreen(page, 'coach-complete');
});

test('a failed coach offers another try', async ({ page }) => {
  await openApp(page, { modelFault: 'failure' });
  await startDraft(page, INCOMPLETE_NOTES);
  await clickButton(page, COACH_BUTTON);
  await clickButton(page, 'OK');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await auditScreen(page, 'coach-failed');
});

test('applying both suggestions of a review raises its score to 100', async ({ page }) => {
  await openApp(page, { subscription: 'active' });
  await generateMemo(page, SAMPLE_NOTES[0].notes);
  await clickButton(page, 'Review');
  const applyButton = page.getByRole('button', { name: 'Apply', disabled: false });
  await expect(applyButton).toBeVisible();
  await auditScreen(page, 'review');
  await applyButton.click();
  await page.getByRole('textbox', { name: 'Who will do this?' }).fill('Sarah');
  await applyButton.scrollIntoViewIfNeeded();
  await auditScreen(page, 'review-answer');
  await applyButton.click();
  await expect(page.getByLabel('Overall score 100 of 100')).toBeAttached();
  await page.getByText('Action has an owner').scrollIntoViewIfNeeded();
  await auditScreen(page, 'review-checks');
});

test('tough questions reveal their answers', async ({ page }) => {
  await openApp(page, { subscription: 'active' });
  await generateMemo(page, SAMPLE_NOTES[0].notes);
  await clickButton(page, 'Tough questions');
  await clickButton(page, 'Show answer 2');
  await clickButton(page, 'Show answer 1');
  await expect(page.getByText('Two enterprise deals slipped.', { exact: true })).toBeVisible();
  await auditScreen(page, 'questions');
});
