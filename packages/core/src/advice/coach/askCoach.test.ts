import {
  buildRequest,
  createRuleModel,
  createScriptedModel,
  listMissingFacts,
} from '../../../../../test/support/adviceHarness';
import { createCannedModel } from '../../../../../test/support/cannedModel';
import { appendAnswers } from '../appendAnswers';
import { askCoach } from './askCoach';

const RESULTS = 'Q4 revenue 4.9M vs plan 4.6M\ncash 11.8M';
const UNDATED_ASK = `${RESULTS}\nask: approve 1.5M for the warehouse`;
const COMPLETE_NOTES = `${UNDATED_ASK} by 21 January`;
const DEADLINE_QUESTION = '“Approve 1.5M for the warehouse” – By when do you need the decision?';

test('asks for the one missing fact, with its reason', async () => {
  expect(await askCoach(createRuleModel(), buildRequest(UNDATED_ASK))).toEqual([
    { factKey: 'deadline', question: DEADLINE_QUESTION, reason: 'No deadline stated for the ask' },
  ]);
});

test('asks nothing when the notes are complete', async () => {
  expect(await listMissingFacts(buildRequest(COMPLETE_NOTES))).toEqual([]);
});

test('asks at most six questions, most important first', async () => {
  const notes =
    'revenue 3.1M\nplease approve a new CRM\nrisk: supplier may go bankrupt\nhiring is behind plan';
  expect(await listMissingFacts(buildRequest(notes))).toEqual([
    'amount',
    'deadline',
    'period',
    'comparator',
    'cash',
    'missCause',
  ]);
});

test.each([
  ['executive-weekly', ['week', 'status']],
  ['investor-memo', ['cash', 'burn', 'runway', 'revenue', 'worstNews', 'request']],
  ['war-room-brief', ['asOfTime', 'lead', 'impact', 'containment', 'noticeDeadline', 'nextUpdate']],
  ['one-to-one', ['counterpart', 'outcome', 'commitments']],
  ['decision-brief', ['decider', 'deadline', 'recommendation', 'alternatives', 'cost', 'funding']],
])('asks for the critical facts of %s', async (formatKey, expectedFacts) => {
  expect(await listMissingFacts(buildRequest('the office moved upstairs', formatKey))).toEqual(
    expectedFacts,
  );
});

test.each([
  ' by Friday',
  ' at the next meeting',
  ' within 2 weeks',
  '\ndeadline 21 January',
  '\nchurn is flat\nthe warehouse approval is due 21 January',
])('accepts %j as the deadline of the ask', async (ending) => {
  expect(await listMissingFacts(buildRequest(UNDATED_ASK + ending))).toEqual([]);
});

test.each([
  ', Maria owns this',
  '. Owner: finance',
  ' (Okonkwo)',
  ', Okonkwo is negotiating',
  ', CFO to follow up',
  '\nchurn is flat\nTom is responsible for freight costs',
])('accepts %j as the owner of a risk', async (ending) => {
  expect(
    await listMissingFacts(
      buildRequest(`${COMPLETE_NOTES}\nrisk: freight costs could rise${ending}`),
    ),
  ).toEqual([]);
});

test.each([
  'risk: Maria may resign',
  'risk: sales in Germany will fall',
  'Risks\n- Costs will double',
  'risk: the lease ends, nobody owns this',
])('finds no owner in %j', async (risk) => {
  expect(await listMissingFacts(buildRequest(`${COMPLETE_NOTES}\n\n${risk}`))).toContain(
    'riskOwner',
  );
});

test('finds a fact in the middle of 40,000 characters', async () => {
  const filler = 'the team repainted the north stairwell\n'.repeat(500);
  expect(await listMissingFacts(buildRequest(`${filler}${COMPLETE_NOTES}\n${filler}`))).toEqual([]);
});

test('does not repeat a skipped question after its line is reworded', async () => {
  const notes = `${COMPLETE_NOTES}\nrisk: the main supplier may go bankrupt`;
  const [{ factKey }] = await askCoach(createRuleModel(), buildRequest(notes));
  expect(await listMissingFacts(buildRequest(`${notes} soon`), [factKey])).toEqual([]);
});

test('reads the answers in reused notes, which have no question records', async () => {
  const notes = appendAnswers(UNDATED_ASK, [
    { question: DEADLINE_QUESTION, answer: 'before the summer' },
  ]);
  expect(await listMissingFacts(buildRequest(notes))).toEqual([]);
});

test('asks about the roles and the uncovered headings of a custom template', async () => {
  const headings = [{ text: 'Stairwell' }, { text: 'Key risks' }, { text: 'Gate 3 criteria' }];
  const request = {
    ...buildRequest('the team repainted the stairwell'),
    headings,
    formatKey: 'custom-id',
  };
  const questions = await askCoach(createRuleModel(), request);
  expect(questions.map(({ question }) => question)).toEqual([
    'What is the biggest risk?',
    '“Gate 3 criteria” – What should this section say?',
  ]);
});

test("uses the model's wording", async () => {
  const wording = 'By when must the board approve the warehouse?';
  const [{ question }] = await askCoach(createScriptedModel(wording), buildRequest(UNDATED_ASK));
  expect(question).toBe(wording);
});

test.each([
  ['an invented date', 'Must the board approve the warehouse by 9 June?'],
  ['a figure from another line', 'By when must the board approve 11.8M?'],
  ['an invented name', 'By when must Sarah approve the warehouse?'],
  ['an altered quote', '“Approve the cheap warehouse” – By when?'],
  ['no question', 'The board must approve the warehouse.'],
])('falls back to the draft when the wording has %s', async (_fault, wording) => {
  const [{ question }] = await askCoach(createScriptedModel(wording), buildRequest(UNDATED_ASK));
  expect(question).toBe(DEADLINE_QUESTION);
});

test('drops a question with an invented figure from any model', async () => {
  const model = createCannedModel();
  model.queueJson({
    questions: [{ factKey: 'cash', question: 'Is cash 9.9M?', reason: 'No cash' }],
  });
  expect(await askCoach(model, buildRequest(UNDATED_ASK))).toEqual([]);
});

test('appends a multi-line answer as one "A:" line', () => {
  expect(appendAnswers('notes', [{ question: 'Who?', answer: ' Dana\r\nQ: and Tom ' }])).toBe(
    'notes\nQ: Who?\nA: Dana Q: and Tom',
  );
});
