import { SAMPLE_NOTES } from '../../../../../dev/samples';
import {
  addWrittenVersion,
  buildRequest,
  buildVersionRequest,
  createRuleModel,
} from '../../../../../test/support/adviceHarness';
import { getMemoText } from '../../../../../test/support/writeTestMemo';
import { MAX_NOTES_CHARACTERS } from '../../notes';
import { writeMemo } from '../../tasks';
import { applySuggestion } from './applySuggestion';
import { reviewMemo } from './reviewMemo';

const NOTES =
  'sales were strong\nplease approve a new CRM\nrisk: the supplier may go bankrupt\nsomeone must call the bank';
const SECTIONS = {
  summary: 'Sales were strong.',
  ask: 'Please approve a new CRM.',
  risks: 'The supplier may go bankrupt.',
  nextSteps: 'Someone must call the bank.',
};
const ANSWERS = {
  amount: '$90k',
  deadline: '3 March',
  claim: 'up 12%',
  riskOwner: 'Sarah Quist',
  actionOwner: 'Tom',
};

/** Applies the review's suggestions last first, so that each changes the text under the next. */
async function applyAllSuggestions(firstRequest) {
  const model = createRuleModel();
  let request = firstRequest;
  let review = await reviewMemo(model, request);
  const scores = [review.overall];
  for (const { id } of [...review.suggestions].reverse()) {
    const { suggestions } = review;
    const suggestion = suggestions.find((other) => other.id === id);
    const result = await applySuggestion(model, {
      ...request,
      suggestions,
      suggestion,
      answer: ANSWERS[id.split(' ')[0]],
    });
    request = { ...request, notes: result.notes, currentMemo: result.memo };
    review = result.review;
    scores.push(review.overall);
  }
  return { ...request, review, scores };
}

async function applyFirstSuggestion(request, { id = '', answer = '' } = {}) {
  const model = createRuleModel();
  const { suggestions, overall } = await reviewMemo(model, request);
  const suggestion = suggestions.find((other) => other.id.startsWith(id));
  const result = await applySuggestion(model, { ...request, suggestions, suggestion, answer });
  return { ...result, suggestion, previousScore: overall };
}

test.each(SAMPLE_NOTES)(
  '$name has a suggestion that applies with no answer',
  async ({ notes, formatKey, language }) => {
    const request = await addWrittenVersion(buildRequest(notes, formatKey, language));
    const { memo, review, suggestion, previousScore } = await applyFirstSuggestion(request);
    expect(getMemoText(memo)).toContain(suggestion.replacement);
    expect(review.overall).toBeGreaterThan(previousScore);
  },
);

test('each suggestion applied in turn raises the score', async () => {
  const { scores } = await applyAllSuggestions(buildVersionRequest(NOTES, SECTIONS));
  expect(scores).toEqual([17, 26, 38, 68, 80, 88, 100]);
});

test('suggestions with the same target all reach the memo', async () => {
  const { currentMemo } = await applyAllSuggestions(buildVersionRequest(NOTES, SECTIONS));
  expect(currentMemo.sections.slice(0, 2).map(({ body }) => body)).toEqual([
    'Sales were strong (up 12%). Request: Please approve a new CRM.',
    'Please approve a new CRM. Amount: $90k. Deadline: 3 March.',
  ]);
});

test("the author's answers raise no flag, and settle the missing owner", async () => {
  const { currentMemo } = await applyAllSuggestions(buildVersionRequest(NOTES, SECTIONS));
  expect(currentMemo.flags).toEqual([]);
});

test('the answers raise no flag when the notes are too full to take them', async () => {
  const fullNotes = NOTES.padEnd(MAX_NOTES_CHARACTERS, '\n');
  const { currentMemo, notes } = await applyAllSuggestions(
    buildVersionRequest(fullNotes, SECTIONS),
  );
  expect(notes).toBe(fullNotes);
  expect(currentMemo.flags).toEqual([]);
});

test('the answers raise no flag after a refinement', async () => {
  const request = await applyAllSuggestions(buildVersionRequest(NOTES, SECTIONS));
  expect((await writeMemo(createRuleModel(), { ...request, task: 'raise' })).flags).toEqual([]);
});

test('an answer is appended to the notes', async () => {
  const { notes } = await applyFirstSuggestion(buildVersionRequest(NOTES, SECTIONS), {
    id: 'riskOwner',
    answer: 'Sarah',
  });
  expect(notes).toBe(`${NOTES}\nQ: “The supplier may go bankrupt” – Who owns this risk?\nA: Sarah`);
});

test('a new request brings suggestions for its amount and date', async () => {
  const request = buildVersionRequest('revenue was 4.2M in March', {
    summary: 'Revenue was 4.2M.',
  });
  const { review } = await applyFirstSuggestion(request, {
    id: 'decision',
    answer: 'a new warehouse',
  });
  expect(review.suggestions.filter(({ applied }) => !applied).map(({ text }) => text)).toEqual([
    'Name the main risk',
    'Bring the ask into the opening',
    'Put an amount on the ask',
    'Put a date on the ask',
  ]);
});

test('a suggestion with a question rejects a blank answer', async () => {
  const result = applyFirstSuggestion(buildVersionRequest(NOTES, SECTIONS), {
    id: 'amount',
    answer: ' ',
  });
  await expect(result).rejects.toThrow('answer must not be blank');
});
