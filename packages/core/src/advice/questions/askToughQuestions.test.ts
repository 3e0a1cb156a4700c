import { SAMPLE_NOTES } from '../../../../../dev/samples';
import {
  addWrittenVersion,
  buildRequest,
  buildVersionRequest,
  createRuleModel,
} from '../../../../../test/support/adviceHarness';
import { createCannedModel } from '../../../../../test/support/cannedModel';
import { createScriptedEngine } from '../../../../../test/support/scriptedEngine';
import { buildPlainReply } from '../../../../../test/support/writeTestMemo';
import { createWriter } from '../../writer';
import { askToughQuestions } from './askToughQuestions';
import { formatToughQuestions } from './formatToughQuestions';

const MISS = 'revenue 4.2M vs plan 4.6M';
const EXPLAINED_MISS = `${MISS}. Miss driven by a late port delivery`;
const SECTIONS = { summary: 'Revenue is 4.2M against a plan of 4.6M.' };
const ITEM = { question: 'What was revenue?', answer: 'Revenue was 4.2M.' };

async function askFirstQuestion(notes, model = createRuleModel()) {
  return (await askToughQuestions(model, buildVersionRequest(notes, SECTIONS))).items[0];
}

/** A model that writes `answer` in the second slot, which is the first question's answer. */
function createAnsweringModel(answer) {
  return createWriter(
    createScriptedEngine(({ prompt }) =>
      buildPlainReply(prompt.match(/^\[s\d+\]/gm).map((_, index) => (index === 1 ? answer : ''))),
    ),
  );
}

test.each([
  ...SAMPLE_NOTES,
  { name: 'A microphone test', notes: 'testing testing is this microphone on' },
])(
  '$name gives five different questions with nothing invented',
  async ({ notes, formatKey, language }) => {
    const { items } = await askToughQuestions(
      createRuleModel(),
      await addWrittenVersion(buildRequest(notes, formatKey, language)),
    );
    expect(new Set(items.map(({ question }) => question)).size).toBe(5);
    expect(items.flatMap(({ flags }) => flags.map(({ reason }) => reason))).not.toContain(
      'Not found in notes',
    );
  },
);

test('answers from a line of the notes that the memo leaves out', async () => {
  expect(await askFirstQuestion(EXPLAINED_MISS)).toEqual({
    question: '“Revenue is 4.2M against a plan of 4.6M” – Why did this happen?',
    answer: 'Miss driven by a late port delivery.',
    isAnswered: true,
    flags: [],
  });
});

test('a coach answer that the memo states is not offered as omitted news', async () => {
  const notes = `${MISS}\nQ: What caused the revenue gap against plan?\nA: two deals slipped`;
  const request = buildVersionRequest(notes, { ...SECTIONS, results: 'Two deals slipped.' });
  const { items } = await askToughQuestions(createRuleModel(), request);
  expect(
    items.filter(({ question, isAnswered }) => isAnswered && question.includes('bad news')),
  ).toEqual([]);
});

test('says so when the notes do not hold the answer', async () => {
  expect(await askFirstQuestion(MISS)).toMatchObject({
    answer: "Your notes don't hold the answer. Find out before the meeting.",
    isAnswered: false,
  });
});

test.each([
  ['board-update', 'Why did this happen?'],
  ['investor-memo', 'How long does the money last?'],
])('the audience of %s asks "%s" first', async (formatKey, expectedQuestion) => {
  const request = await addWrittenVersion(
    buildRequest(`${MISS}\ncash 11.8M at 31 December`, formatKey),
  );
  expect((await askToughQuestions(createRuleModel(), request)).items[0].question).toContain(
    expectedQuestion,
  );
});

test('the next set repeats no question', async () => {
  const request = await addWrittenVersion(buildRequest(SAMPLE_NOTES[0].notes));
  const firstSet = await askToughQuestions(createRuleModel(), request);
  const secondSet = await askToughQuestions(createRuleModel(), request, firstSet.askedKeys);
  expect(
    new Set([...firstSet.items, ...secondSet.items].map(({ question }) => question)).size,
  ).toBe(10);
});

test('a sentence with an invented figure is neither quoted nor used as an answer', async () => {
  const request = buildVersionRequest(MISS, { ...SECTIONS, results: 'Cash is 77.7M.' });
  expect(JSON.stringify(await askToughQuestions(createRuleModel(), request))).not.toContain(
    '77.7M',
  );
});

test("uses the model's wording of an answer", async () => {
  const wording = 'A late port delivery caused the miss.';
  expect((await askFirstQuestion(EXPLAINED_MISS, createAnsweringModel(wording))).answer).toBe(
    wording,
  );
});

test.each([
  ['calculates a figure', 'A late port delivery caused the miss of 0.4M.'],
  ['invents a promise', 'We have a robust mitigation strategy and are confident of recovery.'],
])("keeps the author's words when the model %s", async (_fault, wording) => {
  expect((await askFirstQuestion(EXPLAINED_MISS, createAnsweringModel(wording))).answer).toBe(
    'Miss driven by a late port delivery.',
  );
});

test('flags an invented figure from any model', async () => {
  const model = createCannedModel();
  model.queueJson({ items: Array(5).fill({ ...ITEM, answer: 'Revenue was 9.9M.' }) });
  expect((await askFirstQuestion(MISS, model)).flags).toEqual([
    { text: '9.9M', reason: 'Not found in notes' },
  ]);
});

test('rejects a reply with four questions after one retry', async () => {
  const model = createCannedModel();
  model.queueJson({ items: Array(4).fill(ITEM) });
  model.queueJson({ items: Array(4).fill(ITEM) });
  await expect(askFirstQuestion(MISS, model)).rejects.toMatchObject({ code: 'invalidOutput' });
  expect(model.calls).toHaveLength(2);
});

test('copied text carries the open flags', () => {
  const items = [{ ...ITEM, flags: [{ text: '4.2M', reason: 'Not found in notes' }] }];
  expect(formatToughQuestions(items, 'en')).toBe(
    '1. What was revenue?\nRevenue was 4.2M.\nTo check: “4.2M” – Not found in notes',
  );
});
