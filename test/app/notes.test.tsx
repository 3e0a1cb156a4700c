import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  chooseOption,
  goBack,
  launchApp,
  pressButton,
  relaunchApp,
  setLifecycleState,
  startDraft,
} from '../support/appDriver';

const TRANSCRIPT = 'WEBVTT\r\n\r\n1\r\n00:00:01.000 --> 00:00:03.000\r\nAna: Cash is 2M.';

const getNotes = () => screen.getByLabelText('Meeting notes').props.value;

let services;
beforeEach(async () => {
  services = await launchApp();
  await startDraft('typed line');
});

test('notes are saved at once when the app goes to the background', async () => {
  await setLifecycleState(services, 'background');
  screen.unmount();
  await launchApp(services);
  expect(screen.getByText('typed line')).toBeVisible();
});

test('a failed save is shown', async () => {
  services.keyValueStore.remainingWriteCount = 0;
  await advanceTime(1000);
  expect(screen.getByText(/couldn't be saved/)).toBeVisible();
});

test('an empty draft is not listed', async () => {
  await goBack();
  await pressButton('New memo');
  await goBack();
  expect(screen.getAllByRole('button', { name: /, Draft, / })).toHaveLength(1);
});

test('a draft can be deleted from its editor', async () => {
  await pressButton('Delete draft');
  await pressButton('Delete memo');
  expect(screen.getByText('No memos yet. Start with your notes.')).toBeVisible();
});

test('a denied paste leaves the notes unchanged', async () => {
  await pressButton('Paste');
  expect(getNotes()).toBe('typed line');
  expect(screen.getByText(/Nothing to paste/)).toBeVisible();
});

test('Paste appends a transcript without its timestamps', async () => {
  services.clipboard.readText.mockResolvedValue(TRANSCRIPT);
  await pressButton('Paste');
  expect(getNotes()).toBe('typed line\nAna: Cash is 2M.');
});

test('a double tap on Paste adds the text once', async () => {
  services.clipboard.readText.mockResolvedValue('cash is 2M\n');
  await pressButton('Paste');
  await pressButton('Paste');
  expect(getNotes()).toBe('typed line\ncash is 2M');
});

test('a file far over the notes limit is refused with its size', async () => {
  const bytes = Buffer.from('a'.repeat(200_001));
  services.files.pickFile.mockResolvedValue({
    name: 'log.txt',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  await pressButton('Import');
  expect(screen.getByText(/200,001 characters/)).toBeOnTheScreen();
});

describe('dictation', () => {
  beforeEach(() => pressButton('Dictate'));

  test('typed and provisional text survive a kill before Stop', async () => {
    act(() => services.dictation.speakUtterance('Revenue is up.'));
    act(() => services.dictation.speakPartial('Cash is'));
    await relaunchApp(services);
    await pressButton(/, Draft, /);
    expect(getNotes()).toBe('typed line\nRevenue is up. Cash is');
  });

  test('a revised partial replaces the earlier one', async () => {
    act(() => services.dictation.speakPartial('for tea'));
    act(() => services.dictation.speakPartial('forty hires'));
    await pressButton('Stop');
    expect(getNotes()).toBe('typed line\nforty hires');
  });

  test('continues after a call, with each word once', async () => {
    act(() => services.dictation.speakPartial('before the call'));
    act(() => services.dictation.simulateCall());
    await pressButton('Continue dictating');
    act(() => services.dictation.speakUtterance('after it'));
    await pressButton('Stop');
    expect(getNotes()).toBe('typed line\nbefore the call after it');
  });

  test("the spoken language changes without changing the memo's", async () => {
    await pressButton('Spoken language: English');
    await chooseOption('Norwegian');
    await pressButton('Stop');
    expect(services.dictation.startedLocales).toEqual(['en-US', 'nb-NO']);
    expect(screen.getByRole('button', { name: 'Language: English' })).toBeVisible();
  });

  test('starts again in the spoken language that was chosen last', async () => {
    await pressButton('Spoken language: English');
    await chooseOption('Norwegian');
    await pressButton('Stop');
    await pressButton('Dictate');
    expect(services.dictation.startedLocales).toEqual(['en-US', 'nb-NO', 'nb-NO']);
  });

  test('a missing locale is named, and typing is offered', async () => {
    services.dictation.setStartError('localeNotInstalled');
    await pressButton('Spoken language: English');
    await chooseOption('Danish');
    expect(screen.getByText("Danish isn't installed for on-device dictation.")).toBeOnTheScreen();
    await pressButton('Type instead');
    expect(getNotes()).toBe('typed line');
  });

  test('the screen stays awake until Stop', async () => {
    const releaseWakeLock = services.system.acquireWakeLock.mock.results[0].value;
    expect(releaseWakeLock).not.toHaveBeenCalled();
    await pressButton('Stop');
    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});
