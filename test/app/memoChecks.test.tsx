import { fireEvent, screen } from '@testing-library/react-native';
import { generateMemo, goBack, launchApp, pressButton, typeText } from '../support/appDriver';
import {
  chooseMenuAction,
  launchWithMemo,
  MEMO_NOTES,
  MEMO_TITLE,
  queueSummary,
  REVENUE_SENTENCE,
} from '../support/memoDriver';

const INVENTED_SUMMARY = 'Revenue was 4.7M.';
const INVENTED_FLAG = 'Check “4.7M”: Not found in notes';
const REVENUE_LINE = 'revenue came in at 4.2M';

const queryFlags = () => screen.queryAllByRole('button', { name: /^Check “/ });
const queryLeftOutItems = () => screen.queryAllByRole('button', { name: /^Add to memo/ });

test('the summary line counts matched figures and open flags', async () => {
  await launchWithMemo(`${REVENUE_SENTENCE} Cash was 11.8M, unaudited. Churn was 9%.`);
  expect(screen.getByText('2 figures match your notes · 1 to check')).toBeVisible();
});

test('a figure that was since changed in the notes is flagged', async () => {
  await launchWithMemo();
  await chooseMenuAction('View notes');
  await typeText('Meeting notes', MEMO_NOTES.replace('4.2M', '4.4M'));
  await goBack();
  expect(screen.getByLabelText('Check “4.2M”: Not found in notes')).toBeVisible();
});

describe('sources', () => {
  beforeEach(() => launchWithMemo());

  test('open on a tap on a figure', () => {
    fireEvent.press(screen.getByText('4.2M'));
    expect(screen.getByText(REVENUE_LINE)).toBeVisible();
  });

  test("open through a screen reader's action on the paragraph", () => {
    const actionEvent = { nativeEvent: { actionName: 'showSources' } };
    fireEvent(screen.getByText(REVENUE_SENTENCE), 'accessibilityAction', actionEvent);
    expect(screen.getByText(REVENUE_LINE)).toBeVisible();
  });

  test('open for the whole memo from the summary line', async () => {
    await pressButton(/1 figure matches your notes/);
    await pressButton('Source of every sentence');
    expect(screen.getAllByText(REVENUE_LINE)[0]).toBeVisible();
  });
});

describe('a flag on an invented figure', () => {
  let services;
  beforeEach(async () => {
    services = await launchWithMemo(INVENTED_SUMMARY);
  });

  async function typeCorrection() {
    await pressButton(INVENTED_FLAG);
    await pressButton('Correct it');
    await typeText('Correction', '4.2M');
  }

  test('opens on a tap on the highlighted text', () => {
    fireEvent.press(screen.getByText('4.7M'));
    expect(screen.getByRole('heading', { name: 'Check this' })).toBeVisible();
  });

  test('is resolved by a correction', async () => {
    await typeCorrection();
    await pressButton('Save correction');
    expect(screen.getByText(REVENUE_SENTENCE)).toBeVisible();
    expect(queryFlags()).toHaveLength(0);
  });

  test('keeps a typed correction unless the author discards it', async () => {
    await typeCorrection();
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Correction')).toHaveDisplayValue('4.2M');
  });

  test('is resolved by removing its sentence', async () => {
    await pressButton(INVENTED_FLAG);
    await pressButton('Remove the sentence');
    expect(screen.queryAllByText(/4\.7M/)).toHaveLength(0);
  });

  test('stays confirmed through a refinement', async () => {
    await pressButton(INVENTED_FLAG);
    await pressButton('Confirm as written');
    queueSummary(services, 'Revenue reached 4.7M.');
    await pressButton('Raise register');
    expect(screen.getByText('Revenue reached 4.7M.')).toBeVisible();
    expect(queryFlags()).toHaveLength(0);
  });
});

test('a flag that quotes the notes can only be confirmed', async () => {
  const { languageModel } = await launchApp();
  const flags = [{ text: 'the warehouse', reason: 'It is unclear which warehouse is meant' }];
  languageModel.queueMemo({ title: MEMO_TITLE, bodies: [REVENUE_SENTENCE], flags });
  await generateMemo(MEMO_NOTES);
  await pressButton(/^Check “the warehouse”/);
  expect(screen.getByRole('button', { name: 'Confirm as written' })).toBeVisible();
  expect(screen.queryAllByRole('button', { name: /^(Correct|Remove)/ })).toHaveLength(0);
});

describe('left-out lines', () => {
  test('move into the memo on "Add to memo"', async () => {
    await launchWithMemo();
    await pressButton('Add to memo: cash 11.8M, unaudited');
    expect(screen.getByText('Cash 11.8M, unaudited.')).toBeVisible();
    expect(queryLeftOutItems()).toHaveLength(1);
  });

  test('are collapsed to three until the author asks for more', async () => {
    await launchWithMemo(REVENUE_SENTENCE, `${MEMO_NOTES}\ngross margin 61%\nnet debt is 3.4M`);
    expect(queryLeftOutItems()).toHaveLength(3);
    await pressButton('Show 1 more');
    expect(queryLeftOutItems()).toHaveLength(4);
  });
});

describe('a model that distorts the notes', () => {
  test.each([
    {
      fault: 'an action without an owner',
      notes: 'Priya owes Tom the forecast by Friday. Someone must call the bank.',
      summary: 'Priya owes Tom the forecast by Friday. The bank must be called.',
      expectedFlag: /bank.*no owner/,
    },
    {
      fault: 'a figure that the notes correct',
      notes: 'rev 4.2M\nhiring is on track\nrev actually 4.4M after cutoff',
      summary: REVENUE_SENTENCE,
      expectedFlag: /4\.2M.*4\.4M/,
    },
  ])('gets one flag for $fault', async ({ notes, summary, expectedFlag }) => {
    await launchWithMemo(summary, notes);
    expect(screen.getByRole('button', { name: /^Check “/ })).toHaveAccessibleName(expectedFlag);
  });

  test('is flagged when Tighten decides an open question', async () => {
    const notes = 'should we drop the reseller deal? not decided';
    const services = await launchWithMemo('Dropping the reseller deal is not decided.', notes);
    queueSummary(services, 'We will drop the reseller deal.');
    await pressButton('Tighten');
    expect(screen.getByLabelText(/^Check “We will drop the reseller deal/)).toBeVisible();
  });

  test('is flagged when Halve length loses "unaudited"', async () => {
    const services = await launchWithMemo('Cash was 11.8M, unaudited.');
    queueSummary(services, 'Cash was 11.8M.');
    await pressButton('Halve length');
    expect(screen.getByLabelText(/^Check “.*11\.8M.*unaudited/)).toBeVisible();
  });
});
