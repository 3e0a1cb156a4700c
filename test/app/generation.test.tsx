import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  generateMemo,
  getCurrentScreenName,
  goBack,
  launchApp,
  pressButton,
  relaunchApp,
  setLifecycleState,
  startDraft,
  typeText,
} from '../support/appDriver';
import { createTestServices } from '../support/testServices';

const NOTES = 'revenue 4.2M, close 14 March';
const GATE_MESSAGE = "On-device writing isn't available on this phone or is turned off.";

async function expectUncountedDraft(services) {
  await relaunchApp(services);
  expect(screen.getByText('3 of 3 free memos left this month')).toBeVisible();
  await pressButton(/, Draft, /);
  expect(screen.getByLabelText('Meeting notes')).toHaveDisplayValue(NOTES);
}

async function launchWithModelStatus(status) {
  const services = createTestServices();
  services.languageModel.status = status;
  return launchApp(services);
}

test('a reply that arrives after Cancel is dropped', async () => {
  const services = await launchApp();
  const reply = services.languageModel.queueDelayedReply();
  await generateMemo(NOTES);
  await pressButton('Cancel');
  reply.release();
  await advanceTime();
  expect(screen.getByText(/Writing was cancelled/)).toBeVisible();
  await expectUncountedDraft(services);
});

test('backgrounding cancels generation', async () => {
  const services = await launchApp();
  const reply = services.languageModel.queueDelayedReply();
  await generateMemo(NOTES);
  await setLifecycleState(services, 'background');
  reply.release();
  await setLifecycleState(services, 'active');
  expect(screen.getByText(/went to the background/)).toBeVisible();
  await expectUncountedDraft(services);
});

test('a double tap writes and counts one memo', async () => {
  const services = await launchApp();
  await startDraft(NOTES);
  const generateButton = screen.getByRole('button', { name: 'Generate' });
  fireEvent.press(generateButton);
  fireEvent.press(generateButton);
  await relaunchApp(services);
  expect(services.languageModel.calls).toHaveLength(1);
  expect(screen.getByText('2 of 3 free memos left this month')).toBeVisible();
});

test('one invalid reply is retried', async () => {
  const services = await launchApp();
  services.languageModel.queueInvalidReply();
  await generateMemo(NOTES);
  expect(getCurrentScreenName()).toBe('Memo');
});

test('two invalid replies show the error', async () => {
  const services = await launchApp();
  services.languageModel.queueInvalidReply();
  services.languageModel.queueInvalidReply();
  await generateMemo(NOTES);
  expect(screen.getByText("Couldn't produce a clean memo, try again.")).toBeVisible();
  await expectUncountedDraft(services);
});

describe('after a refusal', () => {
  let services;
  beforeEach(async () => {
    services = await launchApp();
    services.languageModel.queueFailure('refused');
    await generateMemo(NOTES);
  });

  test('the gate names the cause and the memo is not counted', async () => {
    expect(screen.getByText(GATE_MESSAGE)).toBeVisible();
    expect(screen.getByText(/safety filter declined/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
    await expectUncountedDraft(services);
  });

  test('changing the notes enables Generate', async () => {
    await typeText('Meeting notes', `${NOTES}, reworded`);
    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  });

  test('Try again enables Generate', async () => {
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  });

  test('another memo can be written', async () => {
    await goBack();
    await generateMemo('cash 11.8M at 31 December');
    expect(getCurrentScreenName()).toBe('Memo');
  });
});

test('a disabled model disables Generate and the coach, but not dictation', async () => {
  await launchWithModelStatus('disabled');
  await startDraft(NOTES);
  expect(screen.getByText(GATE_MESSAGE)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Coach/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Dictate' })).toBeEnabled();
});

test('downloading the model removes the gate', async () => {
  await launchWithModelStatus('downloadable');
  await pressButton('Download');
  expect(screen.queryByText(GATE_MESSAGE)).toBeNull();
});

test.each([
  ['19 non-space characters', 'a '.repeat(19), /at least 20 characters/],
  ['40,001 characters', 'a'.repeat(40_001), /Too long/],
])('notes of %s are kept, with Generate disabled', async (_size, notes, expectedReason) => {
  await launchApp();
  await startDraft(notes);
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeVisible();
  expect(screen.getByLabelText('Meeting notes').props.value).toBe(notes);
});
