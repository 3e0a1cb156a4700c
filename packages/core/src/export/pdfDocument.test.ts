import { buildVersion } from '../../../../test/support/recordBuilders';
import { splitParagraphs } from './paragraphs';
import { buildPdfDocument } from './pdfDocument';
import { buildPdfHeader } from './pdfHeader';

const OPTIONS = { recipient: '', sender: '', date: new Date(2027, 2, 14), regionCode: 'GB' };

test.each([
  ['US', { width: 612, height: 792 }],
  ['MX', { width: 612, height: 792 }],
  ['NO', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
])('region %s selects its paper', (regionCode, expectedSize) => {
  expect(buildPdfDocument(buildVersion(), { ...OPTIONS, regionCode }).pageSize).toEqual(
    expectedSize,
  );
});

test("the header is labelled in the memo's language", () => {
  expect(buildPdfHeader('de', { ...OPTIONS, recipient: 'Aufsichtsrat', sender: ' Eva ' })).toEqual({
    documentType: 'Memorandum',
    confidentialityMark: 'Vertraulich',
    fields: [
      { label: 'An', value: 'Aufsichtsrat' },
      { label: 'Von', value: 'Eva' },
      { label: 'Datum', value: '14. März 2027' },
    ],
  });
});

test('a blank recipient and sender are omitted', () => {
  const { fields } = buildPdfHeader('en', { ...OPTIONS, recipient: ' ' });
  expect(fields.map(({ label }) => label)).toEqual(['Date']);
});

test.each([
  ['en', 'GB', '14 March 2027'],
  ['en', 'US', 'March 14, 2027'],
  ['no', 'US', '14. mars 2027'],
  ['fr', null, '14 mars 2027'],
])('the date in language %s and region %s is %s', (language, regionCode, expectedDate) => {
  expect(buildPdfHeader(language, { ...OPTIONS, regionCode }).fields[0].value).toBe(expectedDate);
});

test.each([
  ['Q3/Q4: cash is 4.2M?', 'Q3 Q4 cash is 4.2M.pdf'],
  ['Margin rose to 61%', 'Margin rose to 61%.pdf'],
  ['../..', 'Memo.pdf'],
  [`${'Revenue '.repeat(7)}14,200,000`, `${'Revenue '.repeat(7).trim()}.pdf`],
])('the title %s gives the file name %s', (title, expectedFileName) => {
  expect(buildPdfDocument(buildVersion({ title }), OPTIONS).fileName).toBe(expectedFileName);
});

test('splitParagraphs returns offsets that exclude list markers and blank lines', () => {
  expect(splitParagraphs('Intro\r\n\r\n• Item')).toEqual([
    { text: 'Intro', start: 0, end: 5, isListItem: false },
    { text: 'Item', start: 11, end: 15, isListItem: true },
  ]);
});
