import { expect } from '@playwright/test';
import { auditScreen, clickButton, goBack, openApp, startDraft, test } from './support';

async function importFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Import');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

test('dictation appends what was heard', async ({ page }) => {
  await openApp(page);
  await startDraft(page, 'typed line');
  await clickButton(page, 'Dictate');
  await expect(page.getByRole('timer')).toHaveText(/0:0[5-9]/);
  await auditScreen(page, 'dictation');
  await clickButton(page, 'Stop');
  await expect(page.getByRole('textbox', { name: 'Meeting notes' })).toHaveValue(
    /^typed line\n\S+ \S+/,
  );
});

test('a double tap on Stop does not reach Generate behind the sheet', async ({ page }) => {
  await openApp(page);
  await startDraft(page, 'revenue 4.2M, close 14 March');
  await clickButton(page, 'Dictate');
  const stopButton = page.getByRole('button', { name: 'Stop' });
  const { width, height } = await stopButton.boundingBox();
  await stopButton.dblclick({ position: { x: width * 0.8, y: height / 2 }, delay: 30 });
  await goBack(page);
  await expect(page.getByText('3 of 3 free memos left this month')).toBeVisible();
});

test('a denied microphone is explained', async ({ page }) => {
  await openApp(page, { microphone: 'microphoneDenied' });
  await startDraft(page, 'typed line');
  await clickButton(page, 'Dictate');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await auditScreen(page, 'dictation-denied');
});

test('a transcript file is imported without its timestamps', async ({ page }) => {
  await openApp(page);
  await startDraft(page, 'typed line');
  await importFile(
    page,
    'Steering call.vtt',
    'WEBVTT\r\n\r\n1\r\n00:00:01.000 --> 00:00:04.000\r\n<v Ana Silva>Cash is 2.4M.</v>',
  );
  await expect(page.getByText('Transcript recognised')).toBeVisible();
  await auditScreen(page, 'import');
  await clickButton(page, 'Add to notes');
  await expect(page.getByRole('textbox', { name: 'Meeting notes' })).toHaveValue(
    'typed line\nAna Silva: Cash is 2.4M.',
  );
});

test('a binary file is refused and the notes are unchanged', async ({ page }) => {
  await openApp(page);
  await startDraft(page, 'typed line');
  await importFile(page, 'scan.txt', [0xff, 0xd8, 0x00]);
  await expect(page.getByText(/isn't readable text/)).toBeVisible();
  await auditScreen(page, 'import-failed');
  await clickButton(page, 'Cancel');
  await expect(page.getByRole('textbox', { name: 'Meeting notes' })).toHaveValue('typed line');
});
