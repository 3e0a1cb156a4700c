import { buildFigureIndex, guardFigures } from '.';

function guardText(notes, text, language = 'en', notesLanguage = language) {
  return guardFigures(text, buildFigureIndex(notes, [notesLanguage, language, 'en']), language);
}

test.each([
  ['en', '£4.5 million', 'GBP 4.5m'],
  ['en', '-1.2M', '(1.2)M'],
  ['en', 'between $4 million and $5 million', '$4-5M'],
  ['en', 'Tuesday, February 9', 'Tue 9 Feb'],
  ['en', '15 March 2027', '2027-03-15'],
  ['en', '14 March 2027', '14-Mar-27'],
  ['en', 'the 14th of March', '14 March'],
  ['en', '3-5 March', 'March 3-5'],
  ['en', '15:00 CET', '3pm CET'],
  ['en', '42 minutes', '42m'],
  ['en', 'the fourth quarter of 2027', 'Q4 2027'],
  ['en', 'FY2027', 'FY27'],
  ['en', '3 of 5', '3/5'],
  ['en', '4.2M', 'four point two million'],
  ['en', '500,000', 'half a million'],
  ['no', '12 millioner kroner', '12 MNOK'],
  ['no', '5000 kroner', '5000,-'],
  ['no', '5. mars 2027', '05.03.2027'],
  ['sv', '400 000 kronor', '400 tkr'],
  ['sv', 'vecka 12', 'v. 12'],
  ['da', '16831 kroner', '16.831 kr.'],
  ['de', '250.000 Euro', '250 TEUR'],
  ['de', 'zweieinhalb Millionen', '2,5 Mio.'],
  ['fr', '4,2 millions d’euros', '4,2 M€'],
  ['fr', '19 heures', '19h'],
  ['es', 'dos mil millones', '2.000 millones'],
  ['it', 'primo marzo', '1° marzo'],
  ['nl', '€ -17.000', '-/- €17.000'],
  ['pt', 'terceiro trimestre de 2024', '3T24'],
])('%s: restores "%s" to "%s"', (language, respelled, original) => {
  const notes = `Acme ${original} ok`;
  expect(guardText(notes, `Acme ${respelled} ok`, language)).toMatchObject({
    text: notes,
    results: [{ verdict: 'found' }],
  });
});

test.each([
  ['keeps a hyphenated unit', 'term 3 years', 'A three-year term.', 'A 3-year term.'],
  [
    'keeps a word inside a duration',
    'runway 18 months',
    'It is 18 more months.',
    'It is 18 more months.',
  ],
  [
    'capitalises a word that opens a sentence',
    'lost four deals',
    '4 deals fell.',
    'Four deals fell.',
  ],
  [
    'writes one dot after an abbreviation',
    'took 3 hrs. in all',
    'It took 3 hours.',
    'It took 3 hrs.',
  ],
  ['keeps a copied change whole', 'fee $7-5, was $5', 'It is $7-5.', 'It is $7-5.'],
  ['restores a dropped bound', 'churn <2%', 'Churn is 2%.', 'Churn is <2%.'],
  ['accepts a bound in words', '~40 users', 'About 40 users.', 'About 40 users.'],
  ['accepts a bound that opens a line', 'uptime > 99%', '> 99% uptime.', '> 99% uptime.'],
])('%s', (_title, notes, text, expected) => {
  expect(guardText(notes, text).text).toBe(expected);
});

test('reads a thousands separator in the language of the notes', () => {
  expect(guardText('Saldo 1.234 €', 'It is €1,234.', 'en', 'de').text).toBe('It is 1.234 €.');
});

test('keeps translated number words and units of time', () => {
  const text = 'It takes three people 9 months.';
  expect(guardText('drei Leute, 9 Monate', text, 'en', 'de')).toMatchObject({
    text,
    results: [{ verdict: 'found' }, { verdict: 'found' }],
  });
});

test('reports offsets into the restored text and into the notes', () => {
  expect(guardText('rev 4.2M', 'Up 4.2 million or 7%.').results).toMatchObject([
    { span: { text: '4.2M', start: 3, end: 7 }, sources: [{ start: 4, end: 8 }] },
    { span: { text: '7%', start: 11, end: 13 }, sources: [] },
  ]);
});

test('leaves a figure inside lockedSpans as typed', () => {
  const index = buildFigureIndex('4M and 5M', ['en']);
  const options = { lockedSpans: [{ start: 0, end: 9 }] };
  expect(guardFigures('4 million and 5 million', index, 'en', options).text).toBe(
    '4 million and 5M',
  );
});
