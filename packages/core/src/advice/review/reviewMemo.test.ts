import {
  buildVersionRequest,
  createRuleModel,
  createScriptedModel,
} from '../../../../../test/support/adviceHarness';
import { createCannedModel } from '../../../../../test/support/cannedModel';
import { reviewMemo } from './reviewMemo';

const NOTES = `revenue 4.9M vs plan 4.6M
churn improved to 2.1%
ask: approve 1.5M for the warehouse by 21 January
risk: freight costs could rise, Tom is negotiating a fixed rate`;
const READY_SECTIONS = {
  summary: 'Revenue is 4.9M against a plan of 4.6M. We seek approval for the warehouse.',
  ask: 'We ask you to approve 1.5M for the warehouse by 21 January.',
  results: 'Churn improved to 2.1%.',
  risks: 'Freight costs could rise; Tom is negotiating a fixed rate.',
};
const OWNERLESS_RISK = { risks: 'Freight costs could rise.' };

function reviewSections(sections, { notes = NOTES, model = createRuleModel() } = {}) {
  return reviewMemo(model, buildVersionRequest(notes, { ...READY_SECTIONS, ...sections }));
}

test('a memo that passes every check scores 100 and has no suggestion', async () => {
  expect(await reviewSections({})).toMatchObject({
    overall: 100,
    ask: 10,
    evidence: 10,
    risks: 10,
    suggestions: [],
  });
});

test.each([
  [
    'No amount',
    { ask: 'We ask you to approve the warehouse by 21 January.' },
    { ask: 7, overall: 88 },
  ],
  ['No date', { ask: 'We ask you to approve 1.5M for the warehouse.' }, { ask: 7, overall: 88 }],
  ['No decision or request', { ask: '' }, { ask: 0, overall: 60 }],
  ['Missing from the opening section', { summary: 'Revenue is 4.9M.' }, { ask: 7, overall: 88 }],
  ['Claim with no figure', { results: 'Churn improved.' }, { evidence: 5, overall: 85 }],
  [
    'Still flagged in the memo',
    { results: 'Churn improved to 7.7%.' },
    { evidence: 5, overall: 85 },
  ],
  ['Risk with no owner', OWNERLESS_RISK, { risks: 5, overall: 85 }],
  ['No risk named', { risks: '' }, { risks: 0, overall: 70 }],
])('the failed check "%s" lowers its own score', async (label, sections, expectedScores) => {
  const review = await reviewSections(sections);
  expect(review.checks.filter(({ isPassed }) => !isPassed)).toMatchObject([{ label }]);
  expect(review).toMatchObject(expectedScores);
});

test('a version scores the same after the notes change', async () => {
  const request = buildVersionRequest(NOTES, { ...READY_SECTIONS, ...OWNERLESS_RISK });
  const { overall, checks } = await reviewMemo(createRuleModel(), request);
  const notes = 'Diese Notizen handeln von etwas ganz anderem.';
  expect(await reviewMemo(createRuleModel(), { ...request, notes, language: 'de' })).toMatchObject({
    overall,
    checks,
  });
});

test('takes a missing owner from the notes', async () => {
  expect((await reviewSections(OWNERLESS_RISK)).suggestions).toMatchObject([
    {
      target: 'Freight costs could rise.',
      replacement: expect.stringContaining('Tom is negotiating'),
      question: null,
    },
  ]);
});

test('asks the author for an owner that the notes lack', async () => {
  const notes = NOTES.replace(', Tom is negotiating a fixed rate', '');
  expect((await reviewSections(OWNERLESS_RISK, { notes })).suggestions).toMatchObject([
    { replacement: 'Freight costs could rise. Owner: […].', question: 'Who owns this risk?' },
  ]);
});

test("uses the model's wording", async () => {
  const wording = 'Freight costs could rise, and Tom is negotiating a fixed rate.';
  const { suggestions } = await reviewSections(OWNERLESS_RISK, {
    model: createScriptedModel(wording),
  });
  expect(suggestions[0].replacement).toBe(wording);
});

test.each([
  ['invents an owner', 'Freight costs could rise; Sarah is negotiating a fixed rate.'],
  ['invents a figure', 'Freight costs could rise 9%; Tom is negotiating a fixed rate.'],
  ['drops the owner', 'Freight costs could rise without a fixed rate.'],
])("keeps the author's words when the model %s", async (_fault, wording) => {
  const { suggestions } = await reviewSections(OWNERLESS_RISK, {
    model: createScriptedModel(wording),
  });
  expect(suggestions[0].replacement).toBe(
    'Risk: freight costs could rise, Tom is negotiating a fixed rate.',
  );
});

test.each([
  ['a target that is not in the memo', { target: 'Costs fell.' }],
  ['an invented figure', { replacement: 'Freight costs could rise 9%.' }],
])('drops a suggestion with %s from any model', async (_fault, changes) => {
  const review = await reviewSections(OWNERLESS_RISK);
  const model = createCannedModel();
  model.queueJson({ ...review, suggestions: [{ ...review.suggestions[0], ...changes }] });
  expect((await reviewSections(OWNERLESS_RISK, { model })).suggestions).toEqual([]);
});
