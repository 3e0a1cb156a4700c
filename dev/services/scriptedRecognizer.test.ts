import { LANGUAGE_PACKS } from '@preread/core/languages';
import { LANGUAGES } from '@preread/core/records';
import { createScriptedDictation } from './scriptedRecognizer';
import { DICTATION_SCRIPTS } from './scriptedRecognizerScripts';

function createHarness(overrides = {}) {
  const dictation = createScriptedDictation({
    getPermission: () => 'granted',
    isLocaleInstalled: () => true,
    subscribeToLifecycle: () => () => {},
    ...overrides,
  });
  const events = [];
  dictation.subscribe((event) => events.push(event));
  return { dictation, events };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(LANGUAGES)('speaks the whole %s script in order', async (language) => {
  const { dictation, events } = createHarness();
  await dictation.start(LANGUAGE_PACKS[language].locale);
  jest.advanceTimersByTime(90_000);
  const finalTexts = events.filter(({ type }) => type === 'final').map(({ text }) => text);
  const script = DICTATION_SCRIPTS[language];
  expect(finalTexts.slice(0, script.length)).toEqual(script);
});

test.each([
  ['microphoneDenied', { getPermission: () => 'microphoneDenied' }],
  ['speechDenied', { getPermission: () => 'speechDenied' }],
  ['localeNotInstalled', { isLocaleInstalled: () => false }],
])('simulates %s', async (code, overrides) => {
  await expect(createHarness(overrides).dictation.start('en-US')).rejects.toMatchObject({ code });
});

test('simulateCall interrupts the session', async () => {
  const { dictation, events } = createHarness();
  await dictation.start('en-US');
  dictation.simulateCall();
  expect(events).toEqual([{ type: 'interrupted' }]);
});
