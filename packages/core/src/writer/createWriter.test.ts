import { createRuleEngine } from '../../../../dev/engine';
import { buildLongNotes } from '../../../../dev/samples';
import { createScriptedEngine } from '../../../../test/support/scriptedEngine';
import {
  BOARD_NOTES,
  BOARD_SLOTS,
  buildBoardReply,
  writeTestMemo,
} from '../../../../test/support/writeTestMemo';
import { getFormatHeadings } from '../formats';
import { ModelError } from '../model';
import { createWriter } from '.';

const HEADINGS = getFormatHeadings('board-update', 'en');

test.each([
  ['available', 'available'],
  ['disabled', 'disabled'],
  ['downloadable', 'unavailable'],
])('the status %s is reported as %s', async (status, expected) => {
  expect(await createWriter(createRuleEngine(() => ({ status }))).isAvailable()).toBe(expected);
});

test("the instructions hold none of the author's text", async () => {
  const engine = createScriptedEngine();
  await writeTestMemo(engine, { headings: [{ text: 'Gate review', hint: 'Name the sponsor.' }] });
  expect(engine.requests[0].instructions).not.toMatch(/Priya|Gate review|sponsor/);
});

test("a template's hints reach the prompt", async () => {
  const engine = createScriptedEngine();
  await writeTestMemo(engine, { headings: [{ text: 'Gate review', hint: 'Name the sponsor.' }] });
  expect(engine.requests[0].prompt).toContain('[s2] Gate review | Name the sponsor.');
});

test("the coach's question is shown as the heading of its answer", async () => {
  const engine = createScriptedEngine();
  await writeTestMemo(engine, {
    notes: `${BOARD_NOTES}\nQ: The lease has no owner. Who signs it?\nA: Tom`,
  });
  expect(engine.requests[0].prompt).toContain(
    '5 February\n## The lease has no owner. Who signs it?\n> Tom',
  );
});

test('the preview streams the text of the memo without markers', async () => {
  const previews = [];
  const onProgress = ({ stage, previewText }) => stage === 'writing' && previews.push(previewText);
  await writeTestMemo(createScriptedEngine([buildBoardReply()]), { onProgress });
  expect(new Set(previews).size).toBeGreaterThan(10);
  expect(previews.filter((text) => !BOARD_SLOTS.join('\n').startsWith(text))).toEqual([]);
});

test('progress rises through reading, writing and checking', async () => {
  const updates = [];
  const onProgress = (progress) => updates.push(progress);
  await writeTestMemo(createRuleEngine(), { notes: buildLongNotes(30_000, 1), onProgress });
  const fractions = updates.map(({ fraction }) => fraction);
  expect([...new Set(updates.map(({ stage }) => stage))]).toEqual([
    'reading',
    'writing',
    'checking',
  ]);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});

test('cancel between two chunks makes no further call', async () => {
  const engine = createScriptedEngine();
  const writer = createWriter(engine);
  const onProgress = ({ fraction }) => fraction > 0 && writer.cancel();
  const result = writer.generate('memo', buildLongNotes(30_000, 1), HEADINGS, 'en', { onProgress });
  await expect(result).rejects.toEqual(new ModelError('cancelled'));
  expect(engine.requests).toHaveLength(1);
});

test('a reply from an engine that ignores cancel is discarded', async () => {
  const writer = createWriter({ ...createRuleEngine(), cancel: () => {} });
  const onProgress = ({ previewText }) => previewText !== '' && writer.cancel();
  const result = writer.generate('memo', BOARD_NOTES, HEADINGS, 'en', { onProgress });
  await expect(result).rejects.toEqual(new ModelError('cancelled'));
});

test('a call can start directly after cancel', async () => {
  const writer = createWriter(createRuleEngine());
  const cancelledResult = writer.generate('memo', BOARD_NOTES, HEADINGS, 'en');
  writer.cancel();
  const result = writer.generate('memo', BOARD_NOTES, HEADINGS, 'en');
  await expect(cancelledResult).rejects.toEqual(new ModelError('cancelled'));
  await expect(result).resolves.toContain('4.2M');
});

test('a second call during a running one is busy, and the first finishes', async () => {
  const writer = createWriter(createRuleEngine());
  const firstResult = writer.generate('memo', BOARD_NOTES, HEADINGS, 'en');
  const secondResult = writer.generate('memo', BOARD_NOTES, HEADINGS, 'en');
  await expect(secondResult).rejects.toEqual(new ModelError('busy'));
  await expect(firstResult).resolves.toContain('4.2M');
});
