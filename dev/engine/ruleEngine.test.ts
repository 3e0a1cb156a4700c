import { getFormatHeadings } from '@preread/core/formats';
import { ModelError } from '@preread/core/model';
import { BOARD_NOTES, getMemoText, writeTestMemo } from '../../test/support/writeTestMemo';
import { SAMPLE_NOTES } from '../samples';
import { createRuleEngine } from '.';
import { tidySentence } from './tidySentence';

describe.each(SAMPLE_NOTES)('on the sample "$name"', ({ notes, formatKey, language }) => {
  const request = { notes, formatKey, language, headings: getFormatHeadings(formatKey, language) };

  async function refineSample(task) {
    const currentMemo = await writeTestMemo(createRuleEngine(), request);
    return [
      currentMemo,
      await writeTestMemo(createRuleEngine(), { ...request, task, currentMemo }),
    ];
  }

  test('the memo keeps every number of the notes', async () => {
    const text = getMemoText(await writeTestMemo(createRuleEngine(), request));
    expect(new Set(text.match(/\d+/g))).toEqual(new Set(notes.match(/\d+/g)));
  });

  test('plain text and guided output give the same memo', async () => {
    const plainEngine = createRuleEngine(() => ({ supportsGuidedOutput: false }));
    expect(await writeTestMemo(plainEngine, request)).toEqual(
      await writeTestMemo(createRuleEngine(), request),
    );
  });

  test.each(['raise', 'risks', 'regenerate'])('%s changes the memo', async (task) => {
    const [before, after] = await refineSample(task);
    expect(getMemoText(after)).not.toBe(getMemoText(before));
  });

  test.each(['tighten', 'halve'])('%s shortens the memo', async (task) => {
    const [before, after] = await refineSample(task);
    expect(after.wordCount).toBeLessThan(before.wordCount);
  });
});

test('each line goes under the heading that it belongs to', async () => {
  const { sections } = await writeTestMemo(createRuleEngine());
  const expectedTexts = ['4.2M', '1.5M', '11.8M', 'renews in June', '5 February'];
  expect(sections.map(({ body }) => body)).toEqual(
    expectedTexts.map((text) => expect.stringContaining(text)),
  );
});

test('a custom heading attracts the lines that share its words', async () => {
  const headings = [{ text: 'Overview' }, { text: 'General' }, { text: 'Warehouse' }];
  const { sections } = await writeTestMemo(createRuleEngine(), { headings, formatKey: 'custom' });
  expect(sections[2].body).toBe('We ask you to approve 1.5M for the warehouse by 21 January.');
});

test('a corrected figure is replaced by its correction', async () => {
  const notes = 'rev 4.2M\ncash 11.8M\nrev actually 4.4M after cutoff';
  const text = getMemoText(await writeTestMemo(createRuleEngine(), { notes }));
  expect(new Set(text.match(/4\.\dM/g))).toEqual(new Set(['4.4M']));
});

test('a vague deadline raises a flag', async () => {
  const notes = `${BOARD_NOTES}\nTom will sign the lease soon`;
  const { flags } = await writeTestMemo(createRuleEngine(), { notes });
  expect(flags).toMatchObject([{ text: 'lease soon', reason: 'No date is given' }]);
});

test.each([
  [{ fault: 'refusal' }, 'refused'],
  [{ fault: 'failure' }, 'failed'],
  [{ fault: 'invalidReply' }, 'invalidOutput'],
  [{ status: 'disabled' }, 'unavailable'],
])('switching to %j takes effect on the next call', async (changes, code) => {
  let options = {};
  const engine = createRuleEngine(() => options);
  options = changes;
  await expect(writeTestMemo(engine)).rejects.toEqual(new ModelError(code));
});

test('a request whose reply would not fit the window overflows', async () => {
  const request = { instructions: '', prompt: ' word'.repeat(4000), maxOutputTokens: 100 };
  await expect(createRuleEngine().generateResponse(request)).rejects.toEqual(
    new ModelError('contextOverflow'),
  );
});

test.each([
  ['[Ana] Um, so yeah, the the pilot is, you know, on schedule', 'The pilot is on schedule.'],
  ['the deck is ready (https://example.org/deck) 🎉', 'The deck is ready.'],
  ['iOS release is late!', 'iOS release is late.'],
  ['-0.8M against plan', '-0.8M against plan.'],
  ['well below plan in May', 'Well below plan in May.'],
])('"%s" is tidied', (text, expected) => {
  expect(tidySentence(text, 'en')).toBe(expected);
});
