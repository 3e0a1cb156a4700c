import { getFormatHeadings } from '@preread/core/formats';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_NOTES } from '../../dev/samples';
import {
  advanceTime,
  chooseOption,
  generateMemo,
  getCurrentScreenName,
  goBack,
  launchApp,
  pressButton,
  relaunchApp,
  startDraft,
  typeText,
} from '../support/appDriver';
import { launchWithProMemo } from '../support/proMemoDriver';
import { createTestServices } from '../support/testServices';

const BOARD_NOTES = SAMPLE_NOTES[0].notes;

const getNotes = () => screen.getByLabelText('Meeting notes').props.value;
const getWordCount = () => parseInt(screen.getByText(/^\d+ words$/).props.children, 10);

async function copyMemoText(services) {
  await pressButton('Copy');
  return services.clipboard.writeText.mock.lastCall[0];
}

test('1. Empty start', async () => {
  await launchApp();
  expect(screen.getByText('No memos yet. Start with your notes.')).toBeVisible();
  expect(screen.getByText('3 of 3 free memos left this month')).toBeVisible();
});

test('2. Generate a memo', async () => {
  const services = await launchApp();
  services.clipboard.readText.mockResolvedValue(BOARD_NOTES.slice(0, 300));
  await pressButton('New memo');
  await pressButton('Paste');
  await pressButton(/^Format/);
  await chooseOption('Board update');
  await pressButton(/^Language/);
  await chooseOption('English');
  await pressButton('Generate');
  for (const { text } of getFormatHeadings('board-update', 'en')) {
    expect(screen.getByRole('heading', { name: text })).toBeVisible();
  }
  await goBack();
  expect(screen.getByText('2 of 3 free memos left this month')).toBeVisible();
});

test('3. Numbers kept exactly', async () => {
  const services = await launchApp();
  services.languageModel.queueMemo({
    bodies: ['Revenue was 4.2 million, up 12%. The close is on March 14.'],
  });
  await generateMemo('revenue 4.2M, close 14 March');
  const memoText = await copyMemoText(services);
  expect(memoText).toContain('Revenue was 4.2M, up 12%. The close is on 14 March.');
  expect(memoText).toMatch(/To check\W+12%\W+Not found in notes\W*$/i);
});

test('4. Free limit', async () => {
  const services = await launchApp();
  for (let memoIndex = 0; memoIndex < 3; memoIndex += 1) {
    await generateMemo(BOARD_NOTES);
    await goBack();
  }
  await generateMemo(BOARD_NOTES);
  expect(getCurrentScreenName()).toBe('Paywall');
  expect(services.languageModel.calls).toHaveLength(3);
});

test("5. Refinements don't count", async () => {
  await launchApp();
  await generateMemo(BOARD_NOTES);
  const originalWordCount = getWordCount();
  await pressButton('Halve length');
  expect(screen.getByRole('button', { name: 'Version 2 of 2' })).toBeVisible();
  expect(getWordCount()).toBeLessThanOrEqual(0.55 * originalWordCount);
  await goBack();
  expect(screen.getByText('2 of 3 free memos left this month')).toBeVisible();
});

test('6. Custom template', async () => {
  await launchApp();
  await pressButton('Templates');
  await pressButton('New template');
  await typeText('Template name', 'Gate review');
  for (const [index, heading] of ['Scope', 'Cost', 'Risks', 'Decision'].entries()) {
    if (index > 0) await pressButton('Add heading');
    await typeText(`Heading ${index + 1}`, heading);
  }
  await pressButton('Move heading 2 up');
  await pressButton('Save');
  await goBack();
  await startDraft(BOARD_NOTES);
  await pressButton(/^Format/);
  await chooseOption('Gate review');
  await pressButton('Generate');
  const headings = screen.getAllByRole('heading', { name: /^(Scope|Cost|Risks|Decision)$/ });
  expect(headings.map(({ props }) => props.children)).toEqual([
    'Cost',
    'Scope',
    'Risks',
    'Decision',
  ]);
});

test('7. Coach answers', async () => {
  const notes = 'ask: approve 1.5M for the Berlin expansion';
  await launchApp();
  await startDraft(notes);
  await pressButton("Coach: what's missing?");
  expect(screen.getByText('No deadline stated for the ask')).toBeVisible();
  fireEvent.changeText(screen.getAllByLabelText(/^Your answer/)[0], '21 January');
  await pressButton('Add to notes');
  expect(getNotes()).toMatch(new RegExp(`^${notes}\n+Q: .+\\?\nA: 21 January$`));
});

test('8. Long dictation', async () => {
  const { dictation } = await launchApp();
  const sentences = Array.from({ length: 30 }, (_, index) => `Item ${index + 1} is agreed.`);
  await startDraft('typed line');
  await pressButton('Dictate');
  for (const [index, sentence] of sentences.entries()) {
    act(() => dictation.speakUtterance(sentence));
    act(() => dictation.emitLevel(index / 100));
    expect(screen.getByText(sentence, { exact: false })).toBeOnTheScreen();
    expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: index });
    await advanceTime(10_000);
  }
  expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  await pressButton('Stop');
  expect(getNotes()).toBe(`typed line\n${sentences.join(' ')}`);
});

test('9. Permission denied', async () => {
  const services = await launchApp();
  services.dictation.setStartError('microphoneDenied');
  await startDraft('typed line');
  await pressButton('Dictate');
  expect(screen.getByText('Preread needs the microphone to take dictation.')).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  await pressButton('Type instead');
  expect(getNotes()).toBe('typed line');
});

test('10. Pro features', async () => {
  const services = await launchWithProMemo();
  await pressButton('Review');
  expect(screen.getByLabelText(/^Overall score \d+ of 100$/)).toBeVisible();
  await pressButton('Apply');
  const { replacement } = services.languageModel.calls.at(-1).options.suggestion;
  await pressButton('View memo');
  expect(screen.getByRole('button', { name: 'Version 2 of 2' })).toBeVisible();
  expect(await copyMemoText(services)).toContain(replacement);
});

test('11. Offline', async () => {
  const services = await launchApp(createTestServices({ subscription: 'active' }));
  act(() => services.switches.setState({ network: 'offline' }));
  await relaunchApp(services);
  await generateMemo(BOARD_NOTES);
  await pressButton('Tighten');
  expect(screen.getByRole('button', { name: 'Version 2 of 2' })).toBeVisible();
  await pressButton('Tough questions');
  expect(screen.getAllByRole('button', { name: /^Show answer/ })).toHaveLength(5);
});

test('12. Email fallback', async () => {
  const services = await launchApp(createTestServices({ mailAccount: 'missing' }));
  await generateMemo(BOARD_NOTES);
  await pressButton('Email to myself');
  expect(screen.getByText(/No mail account is set up/)).toBeOnTheScreen();
  expect(services.shareSheet.shareText.mock.lastCall[0].body).toBe(await copyMemoText(services));
});
