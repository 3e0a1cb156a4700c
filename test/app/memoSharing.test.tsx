import { screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { DEFAULT_SETTINGS } from '@preread/core/records';
import { getCurrentScreenName, goBack, pressButton, typeText } from '../support/appDriver';
import {
  chooseMenuAction,
  launchWithMemo,
  MEMO_NOTES,
  MEMO_TITLE,
  REVENUE_SENTENCE,
} from '../support/memoDriver';
import { seedStorage } from '../support/recordBuilders';
import { createTestServices } from '../support/testServices';

const EXPECTED_MESSAGE = {
  subject: `${MEMO_TITLE} – memo`,
  body: expect.stringContaining(`Summary\n${REVENUE_SENTENCE}`),
};
const PRO_ACTIONS = [
  ['Review', 'Review'],
  ['Tough questions', 'ToughQuestions'],
];

const launchWithServices = (services) => launchWithMemo(REVENUE_SENTENCE, MEMO_NOTES, services);

test('copied text ends with the open flags', async () => {
  const { clipboard } = await launchWithMemo('Revenue was 4.7M.');
  await pressButton('Copy');
  expect(clipboard.writeText).toHaveBeenCalledWith(
    expect.stringMatching(/To check\n• “4\.7M” – Not found in notes$/),
  );
});

test('Share opens the share sheet with the memo', async () => {
  const { shareSheet } = await launchWithMemo();
  await pressButton('Share');
  expect(shareSheet.shareText).toHaveBeenCalledWith(EXPECTED_MESSAGE);
});

test('a share sheet that fails to open is reported', async () => {
  const { shareSheet } = await launchWithMemo();
  shareSheet.shareText.mockRejectedValue(new Error('No activity found.'));
  await pressButton('Share');
  expect(screen.getByText(/Couldn't open the share sheet/)).toBeVisible();
});

test("Email to myself is addressed to the author's own email", async () => {
  const services = createTestServices();
  await seedStorage(services.keyValueStore, {}, ({ settings }) =>
    settings.setRecord({ ...DEFAULT_SETTINGS, ownEmail: 'cfo@example.com' }),
  );
  await launchWithServices(services);
  await pressButton('Email to myself');
  expect(services.mailComposer.composeEmail).toHaveBeenCalledWith(
    EXPECTED_MESSAGE,
    'cfo@example.com',
  );
});

test('a double tap on Email to myself opens one composer', async () => {
  const { mailComposer } = await launchWithMemo();
  mailComposer.composeEmail.mockReturnValue(new Promise(() => {}));
  await pressButton('Email to myself');
  await pressButton('Email to myself');
  expect(mailComposer.composeEmail).toHaveBeenCalledTimes(1);
});

test('without a mail account, the share sheet opens with a message', async () => {
  const { shareSheet } = await launchWithServices(createTestServices({ mailAccount: 'missing' }));
  await pressButton('Email to myself');
  expect(shareSheet.shareText).toHaveBeenCalledWith(EXPECTED_MESSAGE);
  expect(screen.getByText(/No mail account is set up/)).toBeVisible();
});

test.each(PRO_ACTIONS)(
  '%s takes a free user to the paywall with nextRoute',
  async (label, name) => {
    await launchWithMemo();
    const { params } = navigationRef.getCurrentRoute();
    await pressButton(label);
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { nextRoute: { name, params } },
    });
  },
);

test.each(PRO_ACTIONS)('%s opens for a Pro user', async (label, expectedScreenName) => {
  await launchWithServices(createTestServices({ subscription: 'active' }));
  await pressButton(label);
  expect(getCurrentScreenName()).toBe(expectedScreenName);
});

describe('PDF export', () => {
  let files;
  beforeEach(async () => {
    ({ files } = await launchWithMemo('Revenue was 4.7M.'));
    await chooseMenuAction('Export PDF');
  });

  async function sharePdfHtml() {
    await pressButton('Share PDF');
    return files.sharePdf.mock.lastCall[0].html;
  }

  test('prints the recipient', async () => {
    await typeText('To (optional)', 'Audit Committee');
    expect(await sharePdfHtml()).toContain('<dt>To</dt><dd>Audit Committee</dd>');
  });

  test('lists a flag that stays open', async () => {
    expect(await sharePdfHtml()).toContain('Not found in notes');
  });

  test('lets the author resolve a flag first', async () => {
    await pressButton('Check “4.7M”: Not found in notes');
    await pressButton('Confirm as written');
    expect(await sharePdfHtml()).not.toContain('To check');
  });

  test('remembers the first sender', async () => {
    await typeText('From (optional)', 'Ingrid');
    await pressButton('Share PDF');
    await goBack();
    await chooseMenuAction('Export PDF');
    expect(screen.getByLabelText('From (optional)')).toHaveDisplayValue('Ingrid');
  });

  test('reports a failure', async () => {
    files.sharePdf.mockRejectedValue(new Error('No space left on device.'));
    await pressButton('Share PDF');
    expect(screen.getByText(/Couldn't make the PDF/)).toBeVisible();
  });
});
