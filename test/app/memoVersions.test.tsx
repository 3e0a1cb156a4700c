import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  getCurrentScreenName,
  goBack,
  pressButton,
  relaunchApp,
  setLifecycleState,
} from '../support/appDriver';
import {
  chooseMenuAction,
  editSummary,
  launchWithMemo,
  MEMO_NOTES,
  queueSummary,
  reopenMemo,
  REVENUE_SENTENCE,
} from '../support/memoDriver';

const LONG_SUMMARY = `${REVENUE_SENTENCE} Cash was 11.8M, unaudited.`;
const HALVE_NOTE = /over 55% of the previous length/;
const ONE_PAGE_WARNING = /long for a one-page memo/;

/** Edits the Summary so that the whole memo has `wordCount` words. */
async function resizeMemo(wordCount) {
  const currentWordCount = parseInt(screen.getByText(/^\d+ words$/).props.children);
  await editSummary(REVENUE_SENTENCE + ' word'.repeat(wordCount - currentWordCount));
  await pressButton('Save');
}

test.each([
  ['Tighten', 'tighten'],
  ['Raise register', 'raise'],
  ['Sharpen risks', 'risks'],
  ['Halve length', 'halve'],
  ['Regenerate', 'regenerate'],
])('%s adds a version from the task "%s"', async (label, expectedTask) => {
  const { languageModel } = await launchWithMemo();
  await pressButton(label);
  expect(languageModel.calls.at(-1).task).toBe(expectedTask);
  expect(screen.getByRole('button', { name: 'Version 2 of 2' })).toBeVisible();
});

describe('with two versions', () => {
  let services;
  beforeEach(async () => {
    services = await launchWithMemo(LONG_SUMMARY);
    queueSummary(services, REVENUE_SENTENCE);
    await pressButton('Tighten');
  });

  async function switchToFirstVersion() {
    await pressButton('Version 2 of 2');
    await chooseOption('Version 1 · First draft');
  }

  test('the chosen version is still shown after a relaunch', async () => {
    await switchToFirstVersion();
    await relaunchApp(services);
    await reopenMemo();
    expect(screen.getByText(LONG_SUMMARY)).toBeVisible();
  });

  test('a refinement starts from the version shown', async () => {
    await switchToFirstVersion();
    await pressButton('Raise register');
    const { currentMemo } = services.languageModel.calls.at(-1).options;
    expect(currentMemo.sections[0].body).toBe(LONG_SUMMARY);
  });

  test('a comparison calls out the dropped figure', async () => {
    await chooseMenuAction('Compare versions');
    expect(screen.getByText('1 figure dropped')).toBeVisible();
    expect(screen.getByText('11.8M')).toBeVisible();
  });

  test('a comparison names each change for a screen reader', async () => {
    await chooseMenuAction('Compare versions');
    expect(
      screen.getByLabelText(`${REVENUE_SENTENCE} (removed: Cash was 11.8M, unaudited.)`),
    ).toBeVisible();
  });

  test('a version compared with itself has no changes', async () => {
    await chooseMenuAction('Compare versions');
    await pressButton(/^From, Version 1/);
    await chooseOption(/^Version 2/);
    expect(screen.getByText('These versions read the same.')).toBeVisible();
  });
});

test('a halved version over the target is kept, with a note', async () => {
  const services = await launchWithMemo(LONG_SUMMARY);
  queueSummary(services, REVENUE_SENTENCE);
  await pressButton('Halve length');
  expect(screen.getByText(HALVE_NOTE)).toBeVisible();
});

test('a halved version within the target has no note', async () => {
  const services = await launchWithMemo();
  await resizeMemo(200);
  queueSummary(services, REVENUE_SENTENCE);
  await pressButton('Halve length');
  expect(screen.getByText(/^Shortened: \d+ words, was 200$/)).toBeVisible();
  expect(screen.queryByText(HALVE_NOTE)).toBeNull();
});

test.each([
  [550, 0],
  [551, 1],
])('a memo of %i words has %i one-page warnings', async (wordCount, expectedWarningCount) => {
  await launchWithMemo();
  await resizeMemo(wordCount);
  expect(screen.queryAllByText(ONE_PAGE_WARNING)).toHaveLength(expectedWarningCount);
});

test('without the model, only the model actions are disabled', async () => {
  const services = await launchWithMemo();
  services.languageModel.status = 'disabled';
  await setLifecycleState(services, 'background');
  await setLifecycleState(services, 'active');
  for (const name of ['Tighten', 'Regenerate', 'Review', 'Tough questions']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  for (const name of ['Edit', 'Copy', 'Open Settings']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});

test('a version that cannot be stored is reported', async () => {
  const { keyValueStore } = await launchWithMemo();
  keyValueStore.remainingWriteCount = 0;
  await pressButton('Tighten');
  expect(screen.getByRole('alert')).toHaveTextContent(/save/);
});

describe('reused notes', () => {
  let services;
  beforeEach(async () => {
    services = await launchWithMemo();
    await chooseMenuAction('Reuse notes');
    await pressButton(/^Format/);
    await chooseOption('Investor memo');
    await pressButton(/^Language/);
    await chooseOption('German');
    await pressButton('Start new memo');
    await pressButton('Generate');
  });

  test('are written in the chosen format and language', () => {
    expect(services.languageModel.calls.at(-1)).toMatchObject({
      notes: MEMO_NOTES,
      language: 'de',
      options: { formatKey: 'investor-memo' },
    });
  });

  test('count as a new memo', async () => {
    await goBack();
    expect(screen.getByText('1 of 3 free memos left this month')).toBeVisible();
  });
});

test('Delete returns to a library without the memo', async () => {
  await launchWithMemo();
  await chooseMenuAction('Delete');
  await pressButton('Delete memo');
  expect(getCurrentScreenName()).toBe('Home');
  expect(screen.getByText('No memos yet. Start with your notes.')).toBeVisible();
});
