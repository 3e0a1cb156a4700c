import { splitAtMarks } from './textSegments';

const SPAN = { text: 'Ask Omar for 4.2M.', start: 10, end: 28 };

test('a figure becomes its own segment', () => {
  expect(splitAtMarks(SPAN, [{ start: 23, end: 27 }])).toEqual([
    { text: 'Ask Omar for ', isFigure: false },
    { text: '4.2M', isFigure: true },
    { text: '.', isFigure: false },
  ]);
});

test('a flag inside a flagged sentence keeps its own segment', () => {
  const marks = [
    { start: 10, end: 28, flag: { text: SPAN.text, reason: 'sentence' } },
    { start: 14, end: 18, flag: { text: 'Omar', reason: 'name' } },
  ];
  expect(splitAtMarks(SPAN, marks).map(({ text, flag }) => [text, flag.reason])).toEqual([
    ['Ask ', 'sentence'],
    ['Omar', 'name'],
    [' for 4.2M.', 'sentence'],
  ]);
});

test('marks outside the span are ignored', () => {
  expect(splitAtMarks(SPAN, [{ start: 0, end: 10 }])).toEqual([
    { text: SPAN.text, isFigure: false },
  ]);
});
