import { screen } from '@testing-library/react-native';
import { getCurrentScreenName, pressButton, relaunchApp } from '../support/appDriver';
import { expirePro, launchWithProMemo } from '../support/proMemoDriver';

const FIRST_QUESTION = /Why did this happen\?$/;
const FIRST_ANSWER = 'Two enterprise deals slipped.';

async function openQuestions() {
  const services = await launchWithProMemo();
  await pressButton('Tough questions');
  return services;
}

test('shows five questions with their answers hidden', async () => {
  await openQuestions();
  expect(screen.getAllByRole('button', { name: /^Show answer/ })).toHaveLength(5);
  expect(screen.queryByText(FIRST_ANSWER)).toBeNull();
});

test('an answer is revealed and hidden', async () => {
  await openQuestions();
  await pressButton('Show answer 1');
  expect(screen.getByText(FIRST_ANSWER)).toBeVisible();
  await pressButton('Hide answer 1');
  expect(screen.queryByText(FIRST_ANSWER)).toBeNull();
});

test('Copy all includes the hidden answers', async () => {
  const { clipboard } = await openQuestions();
  await pressButton('Copy all');
  const [[text]] = clipboard.writeText.mock.calls;
  expect(text.match(/^\d\. /gm)).toHaveLength(5);
  expect(text).toContain(FIRST_ANSWER);
});

test('Regenerate shows other questions with their answers hidden', async () => {
  await openQuestions();
  await pressButton('Show answer 1');
  await pressButton('Regenerate');
  expect(screen.queryByText(FIRST_QUESTION)).toBeNull();
  expect(screen.getAllByRole('button', { name: /^Show answer/ })).toHaveLength(5);
});

test('a cancelled Regenerate keeps the set', async () => {
  const { languageModel } = await openQuestions();
  languageModel.queueDelayedReply();
  await pressButton('Regenerate');
  await pressButton('Cancel');
  expect(screen.getByText(FIRST_QUESTION)).toBeVisible();
});

test('a stored set reopens after a relaunch with no model call', async () => {
  const services = await openQuestions();
  await relaunchApp(services);
  await pressButton(/^Q4 revenue/);
  await pressButton('Tough questions');
  expect(screen.getByText(FIRST_QUESTION)).toBeVisible();
  expect(services.languageModel.calls.map(({ task }) => task)).toEqual(['memo', 'questions']);
});

test('after Pro expires, Regenerate opens the paywall', async () => {
  await expirePro(await openQuestions());
  await pressButton('Regenerate');
  expect(getCurrentScreenName()).toBe('Paywall');
});
