import { createRuleEngine } from '../../../../dev/engine';
import { buildLongNotes } from '../../../../dev/samples';
import { createScriptedEngine } from '../../../../test/support/scriptedEngine';
import {
  BOARD_NOTES,
  BOARD_SLOTS,
  buildBoardReply,
  buildPlainReply,
  getMemoText,
  writeTestMemo,
} from '../../../../test/support/writeTestMemo';
import { applyManualEdit } from '../checks';

const PADDING = buildLongNotes(1200, 1).replaceAll('\n', ' ');

function writeBoardMemo(overrides) {
  return writeTestMemo(createScriptedEngine([buildBoardReply(overrides)]));
}

function editSummary(memo, body) {
  const [summary, ...sections] = memo.sections;
  const content = { title: memo.title, sections: [{ ...summary, body }, ...sections] };
  return applyManualEdit(memo, content, BOARD_NOTES);
}

function createUnchangingEngine(memo) {
  return createScriptedEngine([buildPlainReply(memo.sections.map(({ body }) => body))]);
}

test('a refinement reads the hand edit', async () => {
  const currentMemo = editSummary(await writeBoardMemo(), 'The chair has seen these figures.');
  const engine = createScriptedEngine();
  await writeTestMemo(engine, { task: 'tighten', currentMemo });
  expect(engine.requests[0].prompt).toContain('> The chair has seen these figures.');
});

test('Tighten spends no slot on the title or an uncovered section', async () => {
  const currentMemo = await writeBoardMemo({ 2: '', 3: '', 4: '' });
  const engine = createScriptedEngine();
  await writeTestMemo(engine, { task: 'tighten', currentMemo });
  const labels = engine.requests[0].prompt.match(/(?<=^\[s\d\] )[^|]+(?= \|)/gm);
  expect(labels).toEqual(['Summary', 'Outlook and next steps']);
});

test('Sharpen risks replaces the risk section only', async () => {
  const riskText = 'Maria owns the renewal of the largest customer in June.';
  const engine = createScriptedEngine([buildPlainReply([riskText])]);
  const memo = await writeTestMemo(engine, { task: 'risks', currentMemo: await writeBoardMemo() });
  expect(getMemoText(memo)).toBe(BOARD_SLOTS.with(4, riskText).join('\n'));
});

test('Sharpen risks fills an uncovered risk section from the notes', async () => {
  const currentMemo = await writeBoardMemo({ 4: '' });
  const memo = await writeTestMemo(createRuleEngine(), { task: 'risks', currentMemo });
  expect(memo.sections[3].body).toContain('renews in June');
});

test('Sharpen risks makes no call when neither the memo nor the notes hold a risk', async () => {
  const notes = 'revenue 4.2M in the quarter\ncash 11.8M';
  const currentMemo = await writeTestMemo(createRuleEngine(), { notes });
  const engine = createScriptedEngine();
  await writeTestMemo(engine, { notes, task: 'risks', currentMemo });
  expect(engine.requests).toEqual([]);
});

test('a hand edit without a full stop is not taken for a half sentence', async () => {
  const body = 'The chair has seen this. Discuss with the auditor';
  const currentMemo = editSummary(await writeBoardMemo({ 2: '', 3: '', 4: '', 5: '' }), body);
  const engine = createScriptedEngine([buildPlainReply([body])]);
  expect((await writeTestMemo(engine, { task: 'raise', currentMemo })).sections[0].body).toBe(body);
});

test("an echo of a section's heading is removed", async () => {
  const engine = createScriptedEngine([
    buildPlainReply(['## s1 Summary\n> Revenue was 4.2M.', '', '', '', '']),
  ]);
  const memo = await writeTestMemo(engine, {
    task: 'tighten',
    currentMemo: await writeBoardMemo(),
  });
  expect(memo.sections[0].body).toBe('Revenue was 4.2M.');
});

test('an empty slot keeps its section', async () => {
  const engine = createScriptedEngine([buildPlainReply(['Revenue was 4.2M.', '', '', '', ''])]);
  const memo = await writeTestMemo(engine, {
    task: 'tighten',
    currentMemo: await writeBoardMemo(),
  });
  expect(memo.sections[1].body).toBe(BOARD_SLOTS[2]);
});

test('Halve length reaches 55% even when the model shortens nothing', async () => {
  const currentMemo = await writeBoardMemo({ 3: PADDING });
  const memo = await writeTestMemo(createUnchangingEngine(currentMemo), {
    task: 'halve',
    currentMemo,
  });
  expect(memo.wordCount).toBeLessThanOrEqual(currentMemo.wordCount * 0.55);
});

describe('with one long sentence in a section, Halve length', () => {
  const longSentence = buildLongNotes(500, 1).replace(/[.:]?\s+/g, ' ');

  async function halveUnchanged(overrides) {
    const currentMemo = await writeBoardMemo(overrides);
    return writeTestMemo(createUnchangingEngine(currentMemo), { task: 'halve', currentMemo });
  }

  test('omits the section and says so', async () => {
    expect((await halveUnchanged({ 5: longSentence })).sections[4].body).toBe('Omitted here.');
  });

  test('omits nothing when that section holds the risks', async () => {
    expect(getMemoText(await halveUnchanged({ 4: longSentence }))).not.toContain('Omitted');
  });
});

test('trimming removes routine sentences before an ask', async () => {
  const currentMemo = await writeBoardMemo({ 2: `${PADDING} ${BOARD_SLOTS[2]}` });
  const memo = await writeTestMemo(createUnchangingEngine(currentMemo), {
    task: 'halve',
    currentMemo,
  });
  expect(memo.sections[1].body).toContain(BOARD_SLOTS[2]);
});

test('trimming never removes a sentence that the author typed', async () => {
  const currentMemo = editSummary(await writeBoardMemo(), PADDING);
  const memo = await writeTestMemo(createUnchangingEngine(currentMemo), {
    task: 'halve',
    currentMemo,
  });
  expect(memo.sections[0].body).toBe(PADDING);
});

test('a first draft over 450 words is trimmed to one page', async () => {
  const memo = await writeBoardMemo({ 3: buildLongNotes(3200, 2) });
  expect(memo.wordCount).toBeGreaterThan(400);
  expect(memo.wordCount).toBeLessThanOrEqual(450);
});

test('a hand-edited memo larger than the window keeps every figure through Raise register', async () => {
  const longText = buildLongNotes(30_000, 3);
  const currentMemo = editSummary(await writeBoardMemo(), longText);
  const memo = await writeTestMemo(createRuleEngine(), { task: 'raise', currentMemo });
  expect(memo.sections[0].body.match(/\d+/g)).toEqual(longText.match(/\d+/g));
});
