import { MAX_NOTES_CHARACTERS } from '@preread/core/notes';
import { screen } from '@testing-library/react-native';
import { SAMPLE_NOTES } from '../../dev/samples';
import { chooseOption, goBack, pressButton, typeText } from '../support/appDriver';
import { launchWithProMemo } from '../support/proMemoDriver';

const CORRECTED_NOTES = SAMPLE_NOTES[0].notes.replace('11.8M', '10.1M');

async function replaceNotes(notes) {
  await pressButton('Your notes');
  await typeText('Meeting notes', notes);
  await goBack();
}

let services;
beforeEach(async () => {
  services = await launchWithProMemo();
});

test('a stored review does not credit a figure that the notes no longer hold', async () => {
  await pressButton('Review');
  expect(screen.getByLabelText('Evidence 10 of 10')).toBeVisible();
  await goBack();
  await replaceNotes(CORRECTED_NOTES);
  await pressButton('Review');
  expect(screen.getByLabelText(/^Evidence \d of 10$/)).toBeVisible();
});

test('a stored answer does not repeat a figure that the notes no longer hold', async () => {
  async function copyQuestions() {
    await pressButton('Tough questions');
    await pressButton('Copy all');
    await goBack();
    return services.clipboard.writeText.mock.lastCall[0];
  }
  expect(await copyQuestions()).toContain('11.8M');
  await replaceNotes(CORRECTED_NOTES);
  expect(await copyQuestions()).not.toContain('11.8M');
});

test.each([
  ['too short', ''],
  ['too long', 'a'.repeat(MAX_NOTES_CHARACTERS + 1)],
])('Regenerate refuses notes that are %s', async (expectedCause, notes) => {
  await replaceNotes(notes);
  await pressButton('Regenerate');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedCause, { exact: false });
  expect(services.languageModel.calls).toHaveLength(1);
});

test('the library shows the format and language of the chosen version', async () => {
  await pressButton('Your notes');
  await pressButton(/^Format/);
  await chooseOption('Investor memo');
  await pressButton(/^Language/);
  await chooseOption('German');
  await pressButton('Generate');
  await pressButton('Version 2 of 2');
  await chooseOption('Version 1 · First draft');
  await goBack();
  expect(screen.getByRole('button', { name: /, Board update, English, / })).toBeVisible();
});
