import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  chooseOption,
  generateMemo,
  getCurrentScreenName,
  goBack,
  launchApp,
  pressButton,
} from '../support/appDriver';
import { createTestServices } from '../support/testServices';

const NOTES = 'revenue 4.2M, close 14 March';
const STORE_UNAVAILABLE = 'Store unavailable, try when connected.';

const getBuyButton = () => screen.getByRole('button', { name: /^Buy/ });

async function openPaywall(switchValues = {}, modelStatus = 'available') {
  const services = createTestServices(switchValues);
  services.languageModel.status = modelStatus;
  await launchApp(services);
  await pressButton(/Get Pro$/);
  return services;
}

async function setSwitches(services, switchValues) {
  act(() => services.switches.setState(switchValues));
  await advanceTime();
}

test('Buy purchases the chosen product', async () => {
  const purchase = jest.spyOn((await openPaywall()).billing, 'purchase');
  await chooseOption(/^Pro yearly/);
  await pressButton('Buy for $79.99 a year');
  expect(purchase.mock.calls).toEqual([['app.preread.memo.pro.yearly']]);
});

test('buying at the free limit returns to the notes', async () => {
  await launchApp();
  for (let memoCount = 0; memoCount < 3; memoCount += 1) {
    await generateMemo('cash 11.8M at 31 December');
    await goBack();
  }
  await generateMemo(NOTES);
  await pressButton(/^Buy/);
  expect(screen.getByLabelText('Meeting notes')).toHaveDisplayValue(NOTES);
});

test('buying from Review replaces the paywall with the review', async () => {
  await launchApp();
  await generateMemo(NOTES);
  await pressButton(/^Review/);
  await pressButton(/^Buy/);
  expect(getCurrentScreenName()).toBe('Review');
  await goBack();
  expect(getCurrentScreenName()).toBe('Memo');
});

test('a running purchase disables Buy and Restore', async () => {
  const { billing } = await openPaywall();
  billing.purchase = () => new Promise(() => {});
  await pressButton(/^Buy/);
  expect(getBuyButton()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test('a cancelled purchase shows no error', async () => {
  await openPaywall({ purchaseResult: 'cancelled' });
  await pressButton(/^Buy/);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(getBuyButton()).toBeEnabled();
});

test.each([
  ['failed', /didn't go through/],
  ['pending', /purchase is pending/],
])('a %s purchase is reported', async (purchaseResult, expectedMessage) => {
  await openPaywall({ purchaseResult });
  await pressButton(/^Buy/);
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('the approval of a pending purchase closes the paywall', async () => {
  const services = await openPaywall({ purchaseResult: 'pending' });
  await pressButton(/^Buy/);
  await setSwitches(services, { subscription: 'active' });
  expect(getCurrentScreenName()).toBe('Home');
});

test('a pending purchase that goes offline shows one notice', async () => {
  const services = await openPaywall({ purchaseResult: 'pending' });
  await pressButton(/^Buy/);
  await setSwitches(services, { network: 'offline' });
  expect(screen.getByRole('alert')).toHaveTextContent(STORE_UNAVAILABLE);
});

test('restoring a subscription closes the paywall', async () => {
  const { billing } = await openPaywall();
  billing.restore = createTestServices({ subscription: 'active' }).billing.restore;
  await pressButton('Restore purchases');
  expect(getCurrentScreenName()).toBe('Home');
});

test('Restore reports an expired subscription as nothing to restore', async () => {
  await openPaywall({ subscription: 'expired' });
  await pressButton('Restore purchases');
  expect(screen.getByText(/no active Pro subscription/)).toBeVisible();
});

test('offline, the store is unavailable', async () => {
  await openPaywall({ network: 'offline' });
  expect(screen.getByText(STORE_UNAVAILABLE)).toBeVisible();
  expect(getBuyButton()).toBeDisabled();
});

test('the products load when the connection returns', async () => {
  const services = await openPaywall({ network: 'offline' });
  await setSwitches(services, { network: 'online' });
  expect(getBuyButton()).toBeEnabled();
});

test('Try again reloads the products after a store failure', async () => {
  const services = await openPaywall({ subscription: 'failing' });
  await setSwitches(services, { subscription: 'none' });
  await pressButton('Try again');
  expect(getBuyButton()).toBeEnabled();
});

test.each(['deviceNotEligible', 'osTooOld'])('Pro is not sold with status %s', async (status) => {
  await openPaywall({}, status);
  expect(screen.getByText("Pro isn't offered on this phone.")).toBeVisible();
  expect(getBuyButton()).toBeDisabled();
});

test('Pro is sold beside the model gate when the model is only turned off', async () => {
  await openPaywall({}, 'disabled');
  expect(screen.getByText(/turn on Apple Intelligence/)).toBeVisible();
  expect(getBuyButton()).toBeEnabled();
});

test.each([
  ['ios', /App Store account.*renews automatically.*To cancel/],
  ['android', /Google Play account.*renews automatically.*To cancel/],
])('the renewal terms on %s name its store', async (platform, expectedTerms) => {
  await openPaywall({ platform });
  expect(screen.getByText(expectedTerms)).toBeVisible();
});

test.each([
  ['Privacy policy', 'Preread collects nothing'],
  ['Terms of use', 'Your content is yours'],
])('%s opens offline', async (title, expectedHeading) => {
  await openPaywall({ network: 'offline' });
  await pressButton(title);
  expect(screen.getByText(expectedHeading)).toBeVisible();
});
