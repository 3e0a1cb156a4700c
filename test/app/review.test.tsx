import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getCurrentScreenName,
  goBack,
  pressButton,
  relaunchApp,
  typeText,
} from '../support/appDriver';
import { expirePro, launchWithProMemo, returnToForeground } from '../support/proMemoDriver';

const OWNER_QUESTION = 'Who will do this?';

async function openReview() {
  const services = await launchWithProMemo();
  await pressButton('Review');
  return services;
}

test('shows the scores and the checks behind them', async () => {
  await openReview();
  for (const name of [
    'Overall score 79 of 100',
    'Ask clarity 7 of 10',
    'Evidence 10 of 10',
    'Risk ownership 7 of 10',
  ]) {
    expect(screen.getByRole('heading', { name })).toBeVisible();
  }
  expect(screen.getByText('Action with no owner')).toBeVisible();
});

test('the score follows each applied suggestion', async () => {
  await openReview();
  await pressButton('Apply');
  expect(screen.getByLabelText('Overall score 91 of 100')).toBeVisible();
  await typeText(OWNER_QUESTION, 'Sarah');
  await pressButton('Apply');
  expect(screen.getByLabelText('Overall score 100 of 100')).toBeVisible();
  expect(screen.getAllByText('Applied')).toHaveLength(2);
});

test('a double tap on Apply adds one version, which holds the replacement', async () => {
  await openReview();
  const button = screen.getByRole('button', { name: 'Apply', disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  await pressButton('View memo');
  expect(screen.getByRole('button', { name: 'Version 2 of 2' })).toBeVisible();
  expect(screen.getByText(/Request: approve 1.5M for the Rotterdam warehouse/)).toBeVisible();
});

test('a stored review reopens after a relaunch with no model call', async () => {
  const services = await openReview();
  await pressButton('Apply');
  await relaunchApp(services);
  await pressButton(/^Q4 revenue/);
  await pressButton('Review');
  expect(screen.getByText('Applied')).toBeVisible();
  expect(services.languageModel.calls.map(({ task }) => task)).toEqual(['memo', 'review', 'apply']);
});

test('a failed Apply keeps the typed answer and the score', async () => {
  const { languageModel } = await openReview();
  await pressButton('Apply');
  await typeText(OWNER_QUESTION, 'Sarah');
  languageModel.queueFailure('busy');
  await pressButton('Apply');
  await pressButton('OK');
  expect(screen.getByLabelText(OWNER_QUESTION)).toHaveDisplayValue('Sarah');
  expect(screen.getByLabelText('Overall score 91 of 100')).toBeVisible();
});

test('going back with an unapplied answer asks first', async () => {
  await openReview();
  await typeText(OWNER_QUESTION, 'Sarah');
  await goBack();
  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('after Pro expires, Apply opens the paywall', async () => {
  await expirePro(await openReview());
  expect(screen.getByText('Your Pro subscription has ended.')).toBeVisible();
  await pressButton('Apply');
  expect(getCurrentScreenName()).toBe('Paywall');
});

test('after Pro expires with no review, the screen offers Pro', async () => {
  const services = await launchWithProMemo();
  services.languageModel.queueDelayedReply();
  await pressButton('Review');
  await pressButton('Cancel');
  await expirePro(services);
  await pressButton('See Pro');
  expect(getCurrentScreenName()).toBe('Paywall');
});

test('the model gate disables Apply', async () => {
  const services = await openReview();
  services.languageModel.status = 'disabled';
  await returnToForeground(services);
  expect(screen.getByText(/On-device writing isn't available/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Apply', disabled: false })).toBeNull();
});
