import { screen } from '@testing-library/react-native';
import * as notesAnalysis from '../../packages/core/src/notes/analyzeNotes';
import {
  chooseOption,
  goBack,
  launchApp,
  pressButton,
  relaunchApp,
  setLifecycleState,
  typeText,
} from '../support/appDriver';
import {
  editSummary,
  launchWithMemo,
  MEMO_NOTES,
  MEMO_TITLE,
  reopenMemo,
  REVENUE_SENTENCE,
} from '../support/memoDriver';

const EDITED_SUMMARY = 'Revenue rose to 4.2M.';

let services;
beforeEach(async () => {
  services = await launchWithMemo();
});

test('Back saves the edit as a version', async () => {
  await editSummary(EDITED_SUMMARY);
  await goBack();
  await pressButton(/, Edited, /);
  expect(screen.getByText(EDITED_SUMMARY)).toBeVisible();
});

test('an edit survives a kill while typing', async () => {
  await editSummary(EDITED_SUMMARY);
  await relaunchApp(services);
  await reopenMemo();
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue(EDITED_SUMMARY);
  expect(screen.getByText('Your unfinished edit is still here.')).toBeVisible();
});

test('an edit survives a kill in the background before autosave is due', async () => {
  await editSummary(EDITED_SUMMARY);
  await setLifecycleState(services, 'background');
  screen.unmount();
  await launchApp(services);
  await reopenMemo();
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue(EDITED_SUMMARY);
});

test('Cancel keeps the edit unless the author confirms', async () => {
  await editSummary(EDITED_SUMMARY);
  await pressButton('Cancel');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue(EDITED_SUMMARY);
});

test('a discarded edit leaves the memo unchanged', async () => {
  await editSummary(EDITED_SUMMARY);
  await pressButton('Cancel');
  await pressButton('Discard edit');
  expect(screen.getByText(REVENUE_SENTENCE)).toBeVisible();
});

test('Save adds no version when only white space was added', async () => {
  await editSummary(`${REVENUE_SENTENCE}\n`);
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Version 1 of 1' })).toBeVisible();
});

test('a blank title keeps the old one', async () => {
  await editSummary(EDITED_SUMMARY);
  await typeText('Title', ' ');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: MEMO_TITLE })).toBeVisible();
});

test('a figure that the author respelled is not rewritten', async () => {
  await editSummary('Revenue was 4.2 million.');
  await pressButton('Save');
  expect(screen.getByText('Revenue was 4.2 million.')).toBeVisible();
});

test('the edited version is still in the switcher after Regenerate', async () => {
  await editSummary(EDITED_SUMMARY);
  await pressButton('Save');
  await pressButton('Regenerate');
  await pressButton('Version 3 of 3');
  await chooseOption('Version 2 · Edited by you');
  expect(screen.getByText(EDITED_SUMMARY)).toBeVisible();
});

describe('the checks', () => {
  // Every check starts from the analysis of the notes.
  const analyzeNotes = jest.spyOn(notesAnalysis, 'analyzeNotes');
  beforeEach(() => analyzeNotes.mockClear());

  test('run on Save, and not on a keystroke in the memo', async () => {
    await editSummary(EDITED_SUMMARY);
    expect(analyzeNotes).not.toHaveBeenCalled();
    await pressButton('Save');
    expect(analyzeNotes).toHaveBeenCalled();
  });

  test('run on the return from the notes, and not on a keystroke there', async () => {
    await pressButton('Your notes');
    await typeText('Meeting notes', `${MEMO_NOTES}.`);
    expect(analyzeNotes).not.toHaveBeenCalled();
    await goBack();
    expect(analyzeNotes).toHaveBeenCalled();
  });
});
