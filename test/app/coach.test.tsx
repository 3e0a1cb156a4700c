import { screen } from '@testing-library/react-native';
import {
  getCurrentScreenName,
  goBack,
  launchApp,
  pressButton,
  relaunchApp,
  startDraft,
  typeText,
} from '../support/appDriver';

const NOTES = 'Q4 revenue 4.9M vs plan 4.6M\nask: approve 1.5M for the warehouse';
const DEADLINE_QUESTION = '“Approve 1.5M for the warehouse” – By when do you need the decision?';
const CASH_QUESTION = 'How much cash do you have, and at what date?';

const openCoach = () => pressButton("Coach: what's missing?");
const typeAnswer = (question, answer) => typeText(`Your answer: ${question}`, answer);

async function launchWithDraft(notes = NOTES) {
  const services = await launchApp();
  await startDraft(notes);
  return services;
}

test('Add to notes appends the answered question and returns to the notes', async () => {
  await launchWithDraft();
  await openCoach();
  expect(screen.getByText('No deadline stated for the ask')).toBeVisible();
  await typeAnswer(DEADLINE_QUESTION, '21 January');
  await pressButton('Add to notes');
  expect(getCurrentScreenName()).toBe('Notes');
  expect(screen.getByLabelText('Meeting notes').props.value).toBe(
    `${NOTES}\nQ: ${DEADLINE_QUESTION}\nA: 21 January`,
  );
});

test('an answered or skipped question is not asked again after a relaunch', async () => {
  const services = await launchWithDraft();
  await openCoach();
  await typeAnswer(DEADLINE_QUESTION, 'no idea');
  await pressButton(`Skip: ${CASH_QUESTION}`);
  await pressButton('Add to notes');
  await typeText('Meeting notes', NOTES);
  await relaunchApp(services);
  await pressButton(/, Draft, /);
  await openCoach();
  expect(screen.getByText('Ready to write')).toBeVisible();
});

test('a skip can be undone', async () => {
  await launchWithDraft();
  await openCoach();
  await pressButton(`Skip: ${CASH_QUESTION}`);
  await pressButton(`Undo: ${CASH_QUESTION}`);
  expect(screen.getByLabelText(`Your answer: ${CASH_QUESTION}`)).toBeVisible();
});

test('a question with a typed answer cannot be skipped', async () => {
  await launchWithDraft();
  await openCoach();
  await typeAnswer(CASH_QUESTION, '11.8M');
  expect(screen.getByRole('button', { name: `Skip: ${CASH_QUESTION}` })).toBeDisabled();
});

test('going back with a typed answer says that it is not in the notes', async () => {
  await launchWithDraft();
  await openCoach();
  await typeAnswer(CASH_QUESTION, '11.8M');
  await goBack();
  expect(screen.getByText(/Not added to your notes yet/)).toBeVisible();
});

test('a typed answer survives a kill, even once the notes hold the fact', async () => {
  const services = await launchWithDraft();
  await openCoach();
  await typeAnswer(CASH_QUESTION, '11.8M at 31 December');
  await relaunchApp(services);
  await pressButton(/, Draft, /);
  await typeText('Meeting notes', `${NOTES}\ncash 11.8M`);
  await openCoach();
  expect(screen.getByLabelText(`Your answer: ${CASH_QUESTION}`)).toHaveDisplayValue(
    '11.8M at 31 December',
  );
});

test('a cancelled coach can be tried again', async () => {
  const { languageModel } = await launchWithDraft();
  languageModel.queueDelayedReply();
  await openCoach();
  await pressButton('Cancel');
  await pressButton('Try again');
  expect(screen.getByText(CASH_QUESTION)).toBeVisible();
});

test('two invalid replies show the error', async () => {
  const { languageModel } = await launchWithDraft();
  languageModel.queueInvalidReply();
  languageModel.queueInvalidReply();
  await openCoach();
  expect(screen.getByText("Couldn't produce a clean memo, try again.")).toBeVisible();
  expect(languageModel.calls).toHaveLength(2);
});

test('after a refusal, Try again on the model gate runs the coach', async () => {
  const { languageModel } = await launchWithDraft();
  languageModel.queueFailure('refused');
  await openCoach();
  expect(screen.getByText(/safety filter declined/)).toBeVisible();
  await pressButton('Try again');
  expect(screen.getByText(CASH_QUESTION)).toBeVisible();
});
