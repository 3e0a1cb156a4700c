import { screen } from '@testing-library/react-native';
import { generateMemo, goBack, launchApp, pressButton, typeText } from '../support/appDriver';

async function openDataScreen() {
  await pressButton('Settings');
  await pressButton('Back up and restore');
}

/** Backs up one memo and an email address, then closes the app. Returns the file's content. */
async function createBackupJson() {
  const { files } = await launchApp();
  await generateMemo('revenue 4.2M, close 14 March');
  await goBack();
  await pressButton('Settings');
  await typeText('Your email address', 'ann@example.com');
  await pressButton('Back up and restore');
  await pressButton('Back up now');
  screen.unmount();
  return files.shareJsonFile.mock.lastCall[1];
}

async function restoreOnNewPhone(json) {
  const { files } = await launchApp();
  const bytes = Buffer.from(json);
  files.pickFile.mockResolvedValue({
    name: 'backup.json',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  await openDataScreen();
  await pressButton('Restore from a file');
}

describe('with an empty library', () => {
  beforeEach(async () => {
    await launchApp();
    await openDataScreen();
  });

  test('the screen warns that the file is not encrypted', () => {
    expect(screen.getByText(/not encrypted/)).toBeVisible();
  });

  test('there is nothing to back up', () => {
    expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
  });

  test('closing the file picker shows no result', async () => {
    await pressButton('Restore from a file');
    expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  });
});

test('a restore reports what it added', async () => {
  await restoreOnNewPhone(await createBackupJson());
  expect(screen.getByText('Restored 1 memo and 1 version.')).toBeVisible();
});

test('a restored email address appears in the open Settings screen', async () => {
  await restoreOnNewPhone(await createBackupJson());
  await pressButton('OK');
  await goBack();
  expect(screen.getByLabelText('Your email address')).toHaveDisplayValue('ann@example.com');
});

test('a truncated file is refused with its cause', async () => {
  await restoreOnNewPhone((await createBackupJson()).slice(0, -50));
  expect(screen.getByText(/cut short.*Nothing was changed/)).toBeVisible();
});
