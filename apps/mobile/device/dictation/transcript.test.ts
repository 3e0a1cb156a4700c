import { startDictationHarness } from '../../../../test/support/dictationHarness';

const IOS_17 = { omitsFinalResults: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('uses only the first alternative', async () => {
  const { emit, getFinalTexts } = await startDictationHarness();
  emit('result', { isFinal: true, results: [{ transcript: '15%' }, { transcript: '50%' }] });
  expect(getFinalTexts()).toEqual(['15%']);
});

test('keeps a sentence that is spoken twice', async () => {
  const { emitPartial, emitFinal, getFinalTexts } = await startDictationHarness();
  emitPartial('Agreed');
  emitFinal('Agreed.');
  emitPartial('Agreed');
  emitFinal('Agreed.');
  expect(getFinalTexts()).toEqual(['Agreed.', 'Agreed.']);
});

describe('Android', () => {
  test.each([
    ['an empty final result', (harness) => harness.emitFinal('')],
    ['nomatch', (harness) => harness.emit('nomatch')],
  ])('commits the partial result on %s', async (_, endUtterance) => {
    const harness = await startDictationHarness();
    harness.emitPartial('Margin is 31%');
    endUtterance(harness);
    expect(harness.getFinalTexts()).toEqual(['Margin is 31%']);
  });
});

describe('iOS 18', () => {
  test('ignores the empty last final result', async () => {
    const { emit, emitPartial, emitFinal, getFinalTexts } = await startDictationHarness();
    emitPartial('Margin is');
    emitFinal('Margin is 31%.');
    emit('result', { isFinal: true, results: [] });
    expect(getFinalTexts()).toEqual(['Margin is 31%.']);
  });

  test('ignores a repeated last final result', async () => {
    const { emitFinal, getFinalTexts } = await startDictationHarness();
    emitFinal('Margin is 31%.');
    emitFinal(' Margin is 31%.');
    expect(getFinalTexts()).toEqual(['Margin is 31%.']);
  });
});

describe('iOS 17', () => {
  async function transcribeTwoPartials({ first, pauseMs, second, confidences = [0, 0] }) {
    const { dictation, emitPartial, getFinalTexts } = await startDictationHarness(IOS_17);
    emitPartial(first, confidences[0]);
    jest.advanceTimersByTime(pauseMs);
    emitPartial(second, confidences[1]);
    await dictation.stop();
    return getFinalTexts();
  }

  test.each([
    { first: 'We closed the round', pauseMs: 8000, second: 'Hiring' },
    { first: 'We closed the round', pauseMs: 8000, second: 'We' },
    { first: 'We agreed', pauseMs: 8000, second: 'We' },
    { first: 'No', pauseMs: 300, second: 'No', confidences: [0.9, 0] },
    { first: 'We closed the round', pauseMs: 300, second: 'We', confidences: [0.9, 0] },
    { first: 'We closed the round with both of the funds on Monday', pauseMs: 300, second: 'So' },
  ])('detects a reset from "$first" to "$second" after $pauseMs ms', async (partials) => {
    expect(await transcribeTwoPartials(partials)).toEqual([partials.first, partials.second]);
  });

  test.each([
    { first: 'Four point two', pauseMs: 300, second: '4.2' },
    { first: 'Wreck a nice', pauseMs: 300, second: 'Recognise revenue' },
    { first: 'We closed', pauseMs: 1500, second: 'We closed the' },
    { first: 'Revenue was twenty five', pauseMs: 1500, second: 'Revenue was 25%' },
    { first: 'Twenty five', pauseMs: 2000, second: '25', confidences: [0, 0.9] },
    { first: 'We closed.', pauseMs: 8000, second: 'We closed. Hiring', confidences: [0.9, 0] },
  ])('detects a revision from "$first" to "$second" after $pauseMs ms', async (partials) => {
    expect(await transcribeTwoPartials(partials)).toEqual([partials.second]);
  });
});

describe('60 minutes of speech', () => {
  test.each([
    {
      platform: 'iOS 17',
      host: IOS_17,
      endUtterance: (harness, text) => harness.emitPartial(text, 0.9),
      segmentErrors: [undefined, 'network'],
    },
    {
      platform: 'iOS 17 without confidence values',
      host: IOS_17,
      endUtterance: () => {},
      segmentErrors: [undefined, 'network'],
    },
    {
      platform: 'iOS 18',
      endUtterance: (harness, text) => harness.emitFinal(` ${text}`),
      segmentErrors: ['no-speech', 'network'],
    },
    {
      platform: 'Android',
      endUtterance: (harness, text) => harness.emitFinal(text),
      segmentErrors: ['speech-timeout', 'busy'],
    },
  ])('yields every word once on $platform', async ({ host, endUtterance, segmentErrors }) => {
    const harness = await startDictationHarness(host);
    const endTime = Date.now() + 60 * 60_000;
    const spokenWords = [];

    for (let utteranceIndex = 0; Date.now() < endTime; utteranceIndex++) {
      const words = [];
      while (words.length <= utteranceIndex % 17) {
        words.push(`word${spokenWords.length + words.length}`);
        jest.advanceTimersByTime(400);
        harness.emitPartial(words.join(' '));
      }
      spokenWords.push(...words);
      // The system ends the segment in the middle of every ninth utterance.
      if (utteranceIndex % 9 === 8) await harness.endSegment(segmentErrors[utteranceIndex % 2]);
      else endUtterance(harness, words.join(' '));
      jest.advanceTimersByTime(utteranceIndex % 5 === 0 ? 8000 : 1500);
    }
    await harness.dictation.stop();

    expect(harness.getFinalTexts().join(' ').split(' ')).toEqual(spokenWords);
  });
});
