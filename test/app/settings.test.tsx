import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  chooseOption,
  generateMemo,
  getCurrentScreenName,
  goBack,
  launchApp,
  pressButton,
  relaunchApp,
  typeText,
} from '../support/appDriver';
import { createTestServices } from '../support/testServices';

const EMAIL_LABEL = 'Your email address';
const EMAIL_ERROR = 'Enter an address like name@example.com.';

async function openSettings(switchValues = {}) {
  const services = await launchApp(createTestServices(switchValues));
  await pressButton('Settings');
  return services;
}

async function reopenSettings(services) {
  await relaunchApp(services);
  await pressButton('Settings');
}

async function blurEmailField() {
  fireEvent(screen.getByLabelText(EMAIL_LABEL), 'blur');
  await advanceTime();
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

test.each([
  [EMAIL_LABEL, 'ann@example.com'],
  ['Your name', 'Ann Lee'],
])('"%s" survives a kill while it has focus', async (label, value) => {
  const services = await openSettings();
  await typeText(label, `${value} `);
  await reopenSettings(services);
  expect(screen.getByLabelText(label).props.value).toBe(value);
});

describe('with a saved email address', () => {
  let services;
  beforeEach(async () => {
    services = await openSettings();
    await typeText(EMAIL_LABEL, 'ann@example.com');
    await blurEmailField();
  });

  test('Email to myself uses it', async () => {
    await goBack();
    await generateMemo('revenue 4.2M, close 14 March');
    await pressButton('Email to myself');
    expect(services.mailComposer.composeEmail).toHaveBeenCalledWith(
      expect.anything(),
      'ann@example.com',
    );
  });

  test('an invalid edit is reported on blur, not while typing', async () => {
    await typeText(EMAIL_LABEL, 'ann@');
    expect(screen.queryByText(EMAIL_ERROR)).toBeNull();
    await blurEmailField();
    expect(screen.getByText(EMAIL_ERROR)).toBeVisible();
  });

  test('discarding an invalid edit restores it, not a valid prefix of it', async () => {
    await typeText(EMAIL_LABEL, 'ann@example.co');
    await typeText(EMAIL_LABEL, 'ann@example.c');
    await goBack();
    await pressButton('Discard changes');
    await pressButton('Settings');
    expect(screen.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue('ann@example.com');
  });

  test('clearing the field removes it', async () => {
    await typeText(EMAIL_LABEL, '');
    await reopenSettings(services);
    expect(screen.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue('');
  });
});

test.each([
  ['Format', 'Investor memo'],
  ['Language', 'Norwegian'],
])('a new memo uses the default %s', async (settingName, optionName) => {
  await openSettings();
  await pressButton(new RegExp(`^${settingName}, `));
  await chooseOption(optionName);
  await goBack();
  await pressButton('New memo');
  expect(screen.getByRole('button', { name: `${settingName}: ${optionName}` })).toBeVisible();
});

test('the theme is applied to the system', async () => {
  const { system } = await openSettings();
  await pressButton('Theme, System');
  await chooseOption('Dark');
  expect(system.setAppearance).toHaveBeenLastCalledWith('dark');
});

describe('the subscription', () => {
  test.each([
    [{ subscription: 'expired' }, '3 of 3 memos left this month'],
    [{ subscription: 'active', platform: 'ios' }, /^Active until .*\d{4}$/],
    [{ subscription: 'active', platform: 'android' }, 'Active'],
  ])('with %j reads %s', async (switchValues, expectedStatus) => {
    await openSettings(switchValues);
    expect(screen.getByText(expectedStatus)).toBeVisible();
  });

  test('is managed in the store', async () => {
    const { billing } = await openSettings({ subscription: 'active' });
    await pressButton('Manage subscription');
    expect(billing.openSubscriptionManagement).toHaveBeenCalledTimes(1);
  });

  test('reports a store that does not open', async () => {
    const { billing } = await openSettings();
    billing.openSubscriptionManagement.mockRejectedValue(new Error('No handler for the URL.'));
    await pressButton('Manage subscription');
    expect(screen.getByText('Store unavailable, try when connected.')).toBeVisible();
  });
});

describe('Delete all data', () => {
  let services;
  beforeEach(async () => {
    services = await launchApp();
    await generateMemo('revenue 4.2M, close 14 March');
    await goBack();
    await pressButton('Settings');
  });

  test('deletes nothing when cancelled', async () => {
    await pressButton('Delete all data');
    await pressButton('Cancel');
    await relaunchApp(services);
    expect(screen.getByRole('button', { name: /, Board update, / })).toBeVisible();
  });

  test("empties the library but keeps a free user's count", async () => {
    await deleteAllData();
    await relaunchApp(services);
    expect(screen.getByText('No memos yet. Start with your notes.')).toBeVisible();
    expect(screen.getByText('2 of 3 free memos left this month')).toBeVisible();
  });

  test('discards an invalid email draft', async () => {
    await typeText(EMAIL_LABEL, 'ann@');
    await deleteAllData();
    await goBack();
    expect(getCurrentScreenName()).toBe('Home');
  });

  test('reports a failed write', async () => {
    services.keyValueStore.remainingWriteCount = 0;
    await deleteAllData();
    expect(screen.getByText(/couldn't be deleted/)).toBeVisible();
  });
});
