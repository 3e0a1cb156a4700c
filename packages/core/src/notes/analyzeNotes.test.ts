import * as fc from 'fast-check';
import { SAMPLE_NOTES } from '../../../../dev/samples';
import { foldText } from '../text';
import { analyzeNotes } from '.';

const getLines = (notes, language = 'en') => analyzeNotes(notes, language).lines;
const getContents = (notes, language) => getLines(notes, language).map(({ content }) => content);

const WRAPPED_NOTES = `The treasurer presented the accounts for the year, which showed a surplus of
16,400 after the roof was repaired. The committee thanked her and asked Henrik
Lund to obtain quotes for the boiler before the heating season begins in the
autumn.
Any other business
Nothing was raised.`;
const TRANSCRIPT =
  'Noor: I think we are late\nFelix Berg (Ops): {cough}\nNoor: okay, we ship on Friday';
const DICTATION =
  `so revenue came in at 4.2 million against a plan of 4.6 million and then on hiring we
managed to fill most of the open engineering roles but the biggest risk is that our main supplier
runs out of parts and we need the board to approve two hundred thousand for a second source`.replaceAll(
    '\n',
    ' ',
  );

describe('reading notes', () => {
  it('keeps rough lines apart although they have no full stop', () => {
    const notes =
      'two enterprise deals slipped into the next quarter\ngross margin is up on the back of cheaper freight';
    expect(getContents(notes)).toEqual(notes.split('\n'));
  });

  it('joins hard-wrapped text into sentences', () => {
    expect(getContents(WRAPPED_NOTES)).toEqual([
      'The treasurer presented the accounts for the year, which showed a surplus of 16,400 after the roof was repaired.',
      'The committee thanked her and asked Henrik Lund to obtain quotes for the boiler before the heating season begins in the autumn.',
      'Any other business',
      'Nothing was raised.',
    ]);
  });

  it('keeps a figure whole across a line break', () => {
    const notes = `${WRAPPED_NOTES}\nThe lowest of the quotes that the committee has received for the work is kr.\n84.000 in all.`;
    expect(getContents(notes).at(-1)).toMatch(/is kr\. 84\.000 in all\.$/);
  });

  it.each([
    ['- [x] **cash** is [tight](https://example.com/a)', 'cash is tight'],
    ['  2) `deploy` _failed_', 'deploy failed'],
    ['<li>cash is <b>tight</b></li>', 'cash is tight'],
    ['-0.8M EBITDA', '-0.8M EBITDA'],
    ['> 99% uptime', '> 99% uptime'],
    ['3 * 4 * 5 pallets', '3 * 4 * 5 pallets'],
  ])('reads %j as %j', (notes, expected) => {
    expect(getContents(notes)).toEqual([expected]);
  });

  it('does not take a date for a list number', () => {
    expect(getContents('5. mars er fristen', 'no')).toEqual(['5. mars er fristen']);
  });

  it('gives a bullet its nearest heading', () => {
    const lines = getLines('## Sites\n- Leeds:\n  - roof leaks\n- all others are fine');
    expect(lines.filter(({ isHeading }) => !isHeading)).toMatchObject([
      { content: 'roof leaks', heading: 'Leeds' },
      { content: 'all others are fine', heading: 'Sites' },
    ]);
  });

  it('names the columns in a table row', () => {
    const table = '| Measure | Plan | Actual |\n|---|---|---|\n| Revenue | 4.6M | 4.2M |';
    expect(getContents(table).at(-1)).toBe('Revenue: Plan 4.6M, Actual 4.2M');
  });

  it('marks front matter and code as metadata', () => {
    const lines = getLines('---\nlayout: post\n---\nthe proxy failed\n```\nexit 137\n```');
    expect(lines.map(({ isMetadata }) => isMetadata)).toEqual([true, false, true]);
  });

  it('reads the speakers of a transcript', () => {
    expect(getLines(TRANSCRIPT)).toMatchObject([
      { speaker: 'Noor', content: 'I think we are late', heading: null },
      { speaker: 'Noor', content: 'okay, we ship on Friday', heading: null },
    ]);
  });

  it('does not take a topic label for a speaker', () => {
    const notes = 'Leeds: roof repaired\nPorto: audit passed\nLeeds: new rota';
    expect(getContents(notes)).toEqual(notes.split('\n'));
  });

  it('splits unpunctuated dictation at its clauses', () => {
    expect(getContents(DICTATION)).toEqual([
      'so revenue came in at 4.2 million against a plan of 4.6 million',
      'and then on hiring we managed to fill most of the open engineering roles',
      'but the biggest risk is that our main supplier runs out of parts',
      'and we need the board to approve two hundred thousand for a second source',
    ]);
  });

  it('keeps a trailing qualifier with its sentence', () => {
    expect(getContents('should we drop the deal? not decided')).toEqual([
      'should we drop the deal? not decided',
    ]);
  });

  it("takes figures from a coach answer and not from the coach's question", () => {
    expect(getLines('Q: Is runway above 12 months?\nA: no, 7 months')).toMatchObject([
      { isCoachQuestion: true, figures: [], importance: 0 },
      { isCoachAnswer: true, content: 'no, 7 months', figures: [{ text: '7 months' }] },
    ]);
  });

  it('reads notes in their own language when the memo has another', () => {
    expect(analyzeNotes('Der Vertrag ist noch nicht unterschrieben', 'en').languages).toEqual([
      'de',
      'en',
    ]);
  });
});

describe('the way that notes were saved', () => {
  const samples = [
    ...SAMPLE_NOTES,
    ...[WRAPPED_NOTES, TRANSCRIPT, DICTATION].map((notes) => ({ notes, language: 'en' })),
  ];
  const summarizeLines = (notes, language) =>
    getLines(notes, language).map(({ content, heading, speaker, cues, figures, importance }) => ({
      text: foldText(`${heading} ${speaker} ${content}`),
      cues,
      figureCount: figures.length,
      importance,
    }));

  it.each([
    ['CRLF', (notes) => notes.replaceAll('\n', '\r\n')],
    ['non-breaking spaces', (notes) => notes.replaceAll(' ', '\u00a0')],
    ['trailing spaces', (notes) => notes.replaceAll('\n', ' \t\n')],
    ['decomposed accents', (notes) => notes.normalize('NFD')],
    ['upper case', (notes) => notes.toUpperCase()],
  ])('makes no difference: %s', (_, transform) => {
    for (const { notes, language } of samples) {
      expect(summarizeLines(transform(notes), language)).toEqual(summarizeLines(notes, language));
    }
  });
});

describe.each([
  ['decomposed accents', (notes) => notes.normalize('NFD')],
  ['non-breaking spaces', (notes) => notes.replaceAll(' ', '\u00a0')],
  ['narrow non-breaking spaces', (notes) => notes.replaceAll(' ', '\u202f')],
  ['a byte order mark', (notes) => `\ufeff${notes}`],
])('notes saved with %s', (_, transform) => {
  const getComparableLines = (notes, language) =>
    getLines(notes, language).map((line) => ({
      ...line,
      figures: line.figures.map(({ key, start, end }) => ({ key, start, end })),
    }));

  it.each([
    ['a sentence near the length limit', 'fr', `${'la société a été créée, '.repeat(12)}voilà.`],
    ['a full stop after an accented word', 'sv', 'Ett nytt tak behövs. Vi har fått ett pris.'],
    ['a label on the first row', 'en', '- Risks\n - the supplier is late'],
    [
      'a speaker after an unfinished row',
      'en',
      'Noor Amin: I think that we can ship the new parts,\nFelix Berg: okay',
    ],
  ])('give the same lines for %s', (_, language, notes) => {
    const expected = getComparableLines(notes, language);
    expect(getComparableLines(transform(notes), language)).toEqual(expected);
  });
});

describe('a figure with a non-breaking space', () => {
  it("keeps the author's spelling", () => {
    expect(getLines('budget 18\u00a0000 €', 'fr')).toMatchObject([
      { figures: [{ text: '18\u00a0000 €' }] },
    ]);
  });
});

describe('any notes', () => {
  const words = ['cash', 'and', 'but', 'unaudited', '4.2M', 'supplier', 'the'];
  const marks = [
    ' ',
    ' ',
    ' ',
    ' ',
    ' ',
    ', ',
    '. ',
    ': ',
    '? ',
    '\n',
    '\n\n',
    '\n- ',
    '\n## ',
    ' **',
  ];
  const buildNotes = (separators) =>
    fc
      .array(fc.tuple(fc.constantFrom(...words), fc.constantFrom(...separators)), {
        maxLength: 200,
        size: 'max',
      })
      .map((pairs) => pairs.flat().join(''));
  const arbitraryNotes = fc.oneof(buildNotes(marks), buildNotes([' ']));
  const assertForAll = (check) =>
    fc.assert(fc.property(arbitraryNotes, check), { seed: 1, numRuns: 80 });

  it('keep every word, in order', () => {
    assertForAll((notes) => {
      expect(getContents(notes).join(' ').match(/\w+/g)).toEqual(notes.match(/\w+/g));
    });
  });

  it('give lines whose offsets select their text', () => {
    assertForAll((notes) => {
      for (const { text, start, end } of getLines(notes))
        expect(notes.slice(start, end)).toBe(text);
    });
  });

  it('give lines of at most 300 characters', () => {
    assertForAll((notes) => {
      expect(getContents(notes).filter((content) => content.length > 300)).toEqual([]);
    });
  });
});
