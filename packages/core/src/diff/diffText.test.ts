import * as fc from 'fast-check';
import { diffText } from './diffText';

const BRACKETS = { unchanged: ['', ''], removed: ['[-', ']'], added: ['[+', ']'] };

function formatDiff(oldText, newText, language = 'en') {
  return diffText(oldText, newText, [language])
    .map(({ kind, text }) => BRACKETS[kind].join(text))
    .join('');
}

test('a replaced word is the only change', () => {
  expect(formatDiff('Sales were good.', 'Sales were strong.')).toBe(
    'Sales were[- good][+ strong].',
  );
});

test('a changed figure is replaced whole', () => {
  expect(formatDiff('Vi har 6 200 000 kr igjen.', 'Vi har 6 300 000 kr igjen.', 'no')).toBe(
    'Vi har[- 6 200 000 kr][+ 6 300 000 kr] igjen.',
  );
});

test('a dropped sentence is one removal, although it shares words with the next', () => {
  expect(formatDiff('The deal slipped. The deal is signed.', 'The deal is signed.')).toBe(
    '[-The deal slipped.] The deal is signed.',
  );
});

test('a dropped first list item leaves the next on its own line', () => {
  expect(formatDiff('• Hiring\n• Pricing', '• Pricing')).toBe('[-• Hiring]\n• Pricing');
});

test('both texts can be rebuilt from the changes', () => {
  const token = fc.constantFrom(
    'cash ',
    'Risk',
    '4.2M',
    '14 March',
    '. ',
    ', ',
    '\n',
    '• ',
    '€',
    ' ',
    '😀',
  );
  const text = fc.string({ unit: token, maxLength: 30 });
  const removeSpaces = (value) => value.replace(/\s/g, '');
  const property = fc.property(text, text, (oldText, newText) => {
    const changes = diffText(oldText, newText, ['en']);
    const joinWithout = (excludedKind) =>
      changes.map(({ kind, text }) => (kind === excludedKind ? '' : text)).join('');
    expect(removeSpaces(joinWithout('added'))).toBe(removeSpaces(oldText));
    expect(removeSpaces(joinWithout('removed'))).toBe(removeSpaces(newText));
  });
  fc.assert(property, { seed: 1 });
});
