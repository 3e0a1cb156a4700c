import { mergeCoachAnswers } from './mergeCoachAnswers';

function mergeTexts(...lines) {
  const blocks = [
    { label: 'Notes', lines: lines.map(([text, heading = null]) => ({ text, heading })) },
  ];
  return mergeCoachAnswers({ language: 'en', blocks }).blocks[0].lines.map(({ text }) => text);
}

test('an answer joins the line that its question quotes', () => {
  expect(
    mergeTexts(
      ['risk: the lease ends'],
      ['cash 2M'],
      ['Dana', '“The lease ends” – Who owns this risk?'],
    ),
  ).toEqual(['risk: the lease ends. Owner: Dana', 'cash 2M']);
});

test('an answer to a question with no quote gets a label', () => {
  expect(mergeTexts(['$240k', 'What is the monthly burn?'])).toEqual(['Monthly burn: $240k']);
});
