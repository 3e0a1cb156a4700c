import { createRuleEngine, recordCalls } from '../../../../dev/engine';
import { buildLongNotes } from '../../../../dev/samples';
import { createScriptedEngine } from '../../../../test/support/scriptedEngine';
import { BOARD_NOTES, getMemoText, writeTestMemo } from '../../../../test/support/writeTestMemo';
import { askCoach, askToughQuestions, reviewMemo } from '../advice';
import { ModelError } from '../model';
import { createWriter, INSTRUCTIONS } from '.';

const PLANTED_LINES = [
  'the insurer must have our answer by 9 March at the latest',
  'covenant headroom 0.3x',
  'ask: approve 1.5M by 21 Jan',
];
const LONG_NOTES = [
  PLANTED_LINES[0],
  buildLongNotes(19_000, 1),
  PLANTED_LINES[1],
  buildLongNotes(19_000, 2),
  PLANTED_LINES[2],
].join('\n');

const isSelection = ({ instructions }) => instructions.startsWith(INSTRUCTIONS.select);

function getNumberedLines(requests) {
  return requests.flatMap(({ prompt }) => prompt.match(/(?<=^\d+> ).*/gm) ?? []);
}

test('short notes take one call', async () => {
  const engine = createScriptedEngine();
  await writeTestMemo(engine);
  expect(engine.requests).toHaveLength(1);
});

test('the model reads each line of long notes exactly once', async () => {
  const engine = createScriptedEngine();
  await writeTestMemo(engine, { notes: LONG_NOTES });
  expect(getNumberedLines(engine.requests)).toEqual(LONG_NOTES.split('\n'));
});

test('a figure in the middle and an ask at the end of 38,000 characters reach the memo', async () => {
  const text = getMemoText(await writeTestMemo(createRuleEngine(), { notes: LONG_NOTES }));
  expect(text).toMatch(/headroom (is )?0\.3x/);
  expect(text).toContain('approve 1.5M by 21 Jan');
});

test.each([
  ['chooses only the first line', '[s1] 1\n[END]'],
  ['chooses lines that do not exist', '[s1] 0, 9999\n[END]'],
  ['replies in prose', 'These notes describe several sites.'],
])('asks, risks and deadlines are added back when the model %s', async (_, reply) => {
  const engine = createScriptedEngine((request) => (isSelection(request) ? reply : 'rules'));
  await writeTestMemo(engine, { notes: LONG_NOTES });
  const { prompt } = engine.requests.at(-1);
  expect(PLANTED_LINES.filter((line) => !prompt.includes(line))).toEqual([]);
});

test("the model's choice in a later chunk reaches the writing call", async () => {
  const engine = createScriptedEngine(['[END]', '[s3] 7\n[END]']);
  await writeTestMemo(engine, { notes: LONG_NOTES });
  const chosenLine = getNumberedLines([engine.requests[1]])[6];
  expect(engine.requests.at(-1).prompt).toContain(`> ${chosenLine}\n`);
});

test('the retry does not repeat the selection', async () => {
  const writingSteps = ['Invalid', 'rules'];
  const engine = createScriptedEngine((request) =>
    isSelection(request) ? 'rules' : writingSteps.shift(),
  );
  await writeTestMemo(engine, { notes: LONG_NOTES });
  expect(writingSteps).toEqual([]);
  expect(getNumberedLines(engine.requests)).toEqual(LONG_NOTES.split('\n'));
});

test('an overflow resumes the selection with a smaller chunk', async () => {
  const engine = createScriptedEngine(['rules', new ModelError('contextOverflow')]);
  await writeTestMemo(engine, { notes: LONG_NOTES });
  const [first, overflowed, ...rest] = engine.requests;
  expect(rest[0].prompt.length).toBeLessThan(overflowed.prompt.length);
  expect(getNumberedLines([first, ...rest])).toEqual(LONG_NOTES.split('\n'));
});

test('an overflow does not use up the retry', async () => {
  const engine = createScriptedEngine([new ModelError('contextOverflow'), 'Invalid', 'rules']);
  expect(getMemoText(await writeTestMemo(engine))).toContain('4.2M');
});

test('an engine that always overflows ends in that error', async () => {
  const engine = createScriptedEngine(() => new ModelError('contextOverflow'));
  await expect(writeTestMemo(engine)).rejects.toEqual(new ModelError('contextOverflow'));
});

describe('with 40,000 characters and 12 long headings', () => {
  const buildNotes = (getPiece) =>
    `${BOARD_NOTES}\n${Array.from({ length: 9000 }, (_, index) => getPiece(index)).join('')}`.slice(
      0,
      40_000,
    );
  const NOTES = {
    prose: buildLongNotes(40_000, 3),
    figures: buildNotes(
      (index) => `Unit ${index}: €${index * 7919},45 (+${index % 97}.3%) at risk\n`,
    ),
    emoji: buildNotes((index) => `🧑🏽‍🚀🫠🪫 site ${index} 🧯🪜🫧\n`),
    'one unbroken line': buildNotes((index) => (index * 2_654_435_761).toString(36)),
    'one table row': `${buildNotes((index) => `| site ${index} is late `).slice(0, -1)}|`,
    dictation: buildLongNotes(40_000, 4).replace(/[.,:\n]+/g, ' '),
  };
  const headings = Array.from({ length: 12 }, (_, index) => ({
    text: `${index} Risiken der Liquiditätsüberwachung und Konzernabschlussprüfung`.slice(0, 60),
    hint: 'Describe each measure, its owner, its date and its comparison with the plan. '.repeat(
      20,
    ),
  }));

  describe.each([
    ['a token counter', {}],
    ['no token counter', { countTokens: async () => null }],
  ])('and %s', (_, overrides) => {
    test.each(Object.keys(NOTES))('every task fits the window on %s', async (kind) => {
      const engine = recordCalls({ ...createRuleEngine(), ...overrides });
      const request = { notes: NOTES[kind], headings, language: 'de', formatKey: 'custom' };
      const currentMemo = await writeTestMemo(engine, request);
      for (const task of ['tighten', 'raise', 'risks', 'halve', 'regenerate']) {
        await writeTestMemo(engine, { ...request, task, currentMemo });
      }
      for (const runTask of [askCoach, reviewMemo, askToughQuestions]) {
        await runTask(createWriter(engine), { ...request, currentMemo });
      }
      const tokenCounts = engine.calls.map((call) => call.inputTokens + call.outputTokens);
      expect(Math.max(...tokenCounts)).toBeLessThanOrEqual(4096);
    });
  });
});
