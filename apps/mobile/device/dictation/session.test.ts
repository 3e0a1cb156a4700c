import { startDictationHarness } from '../../../../test/support/dictationHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('restart', () => {
  test.each([undefined, 'no-speech', 'speech-timeout'])(
    'is immediate when the system ends a silent segment with error %s',
    async (error) => {
      const { recognizer, endSegment } = await startDictationHarness();
      jest.advanceTimersByTime(5000);
      await endSegment(error);
      expect(recognizer.start).toHaveBeenCalledTimes(2);
    },
  );

  test('never happens on a timer', async () => {
    const { recognizer } = await startDictationHarness();
    await jest.advanceTimersByTimeAsync(60 * 60_000);
    expect(recognizer.start).toHaveBeenCalledTimes(1);
  });

  test('has no limit during a long silence', async () => {
    const { recognizer, endSegment } = await startDictationHarness();
    for (let segmentIndex = 0; segmentIndex < 20; segmentIndex++) {
      jest.advanceTimersByTime(5000);
      await endSegment('no-speech');
    }
    expect(recognizer.start).toHaveBeenCalledTimes(21);
  });

  test('backs off when the recognizer is busy', async () => {
    const { recognizer, endSegment } = await startDictationHarness();
    await endSegment('busy');
    expect(recognizer.start).toHaveBeenCalledTimes(1);
    jest.advanceTimersByTime(250);
    expect(recognizer.start).toHaveBeenCalledTimes(2);
  });

  test('is cancelled by stop during the back-off', async () => {
    const { dictation, recognizer, endSegment } = await startDictationHarness();
    await endSegment('busy');
    await dictation.stop();
    jest.runAllTimers();
    expect(recognizer.start).toHaveBeenCalledTimes(1);
  });

  test('ends with an error after five consecutive failures', async () => {
    const { endSegment, events } = await startDictationHarness();
    for (let failureCount = 0; failureCount < 5; failureCount++) {
      await endSegment('audio-capture');
      jest.advanceTimersByTime(2000);
    }
    expect(events).toEqual([{ type: 'error', code: 'failed' }]);
  });

  test('is not triggered by a stale end event while the recognizer is running', async () => {
    const { recognizer, emit } = await startDictationHarness();
    emit('end');
    await jest.advanceTimersByTimeAsync(5000);
    expect(recognizer.start).toHaveBeenCalledTimes(1);
  });

  test('happens once for a duplicate end event', async () => {
    const { recognizer, emitPartial, endSegment } = await startDictationHarness();
    recognizer.start.mockImplementation(() => {});
    emitPartial('Cash is stable');
    await endSegment();
    await endSegment();
    jest.advanceTimersByTime(5000);
    expect(recognizer.start).toHaveBeenCalledTimes(2);
  });

  test("keeps the text on both sides of a crash of iOS's speech process", async () => {
    const { emitPartial, emitFinal, endSegment, getFinalTexts } = await startDictationHarness();
    emitPartial('Cash is stable');
    await endSegment('network');
    emitFinal('Churn fell.');
    expect(getFinalTexts()).toEqual(['Cash is stable', 'Churn fell.']);
  });
});

describe('stop', () => {
  test('waits for the final result', async () => {
    const { dictation, recognizer, emitPartial, emitFinal, endSegment, getFinalTexts } =
      await startDictationHarness();
    recognizer.stop.mockImplementation(() => {});
    emitPartial('Approve the');
    const stopped = dictation.stop();
    emitFinal('Approve the budget.');
    await endSegment();
    await stopped;
    expect(getFinalTexts()).toEqual(['Approve the budget.']);
  });

  test('commits the partial result when Android answers with a client error', async () => {
    const { dictation, recognizer, emitPartial, endSegment, events } =
      await startDictationHarness();
    recognizer.stop.mockImplementation(() => endSegment('client'));
    emitPartial('Approve the budget');
    await dictation.stop();
    expect(events.slice(1)).toEqual([{ type: 'final', text: 'Approve the budget' }]);
  });

  test('commits the partial result after 2 s when Android emits nothing', async () => {
    const { dictation, recognizer, emitPartial, getFinalTexts } = await startDictationHarness();
    recognizer.stop.mockImplementation(() => {});
    emitPartial('Approve the budget');
    await Promise.all([dictation.stop(), jest.advanceTimersByTimeAsync(2000)]);
    expect(getFinalTexts()).toEqual(['Approve the budget']);
  });

  test('aborts a recognizer that emits nothing', async () => {
    const { dictation, recognizer } = await startDictationHarness();
    recognizer.stop.mockImplementation(() => {});
    await Promise.all([dictation.stop(), jest.advanceTimersByTimeAsync(2000)]);
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
  });

  test('ignores a final result that arrives afterwards', async () => {
    const { dictation, emitPartial, emitFinal, getFinalTexts } = await startDictationHarness();
    emitPartial('Approve the budget');
    await dictation.stop();
    emitFinal('Approve the budget.');
    expect(getFinalTexts()).toEqual(['Approve the budget']);
  });
});

describe('interruption', () => {
  test.each([
    ['a call on iOS', (harness) => harness.endSegment('interrupted')],
    ['a call on Android', (harness) => harness.emit('call')],
    ['backgrounding', (harness) => harness.emit('lifecycle', 'background')],
  ])('by %s commits the partial result, then ends the session', async (_, interruptSession) => {
    const harness = await startDictationHarness();
    harness.emitPartial('The risk is');
    await interruptSession(harness);
    await jest.runAllTimersAsync();
    expect(harness.events.slice(1)).toEqual([
      { type: 'final', text: 'The risk is' },
      { type: 'interrupted' },
    ]);
    expect(harness.recognizer.start).toHaveBeenCalledTimes(1);
  });

  test('is not caused by the inactive state', async () => {
    const { recognizer, emit } = await startDictationHarness();
    emit('lifecycle', 'inactive');
    expect(recognizer.stop).not.toHaveBeenCalled();
  });
});
