import { buildLongNotes } from '../../../../dev/samples';
import { checkBody, getBodies } from '../../../../test/support/checkBody';
import { getUncoveredSectionText } from '../formats';
import { addLineToMemo, findSourceLines, inspectMemo } from '.';

const NOTES = `Attendees: Ana, Tom and 2 guests
rev 4.2M vs plan 4.6M
nice lunch at the new canteen
churn 3%
ask: approve 1.5M for the warehouse by 21 January
risk: the main supplier could fail
slides at https://example.com/deck/2291`;
const UNCOVERED = getUncoveredSectionText('en');
const BODIES = ['Revenue was 4.2M against a plan of 4.6M.', UNCOVERED, UNCOVERED, UNCOVERED];

const listLeftOut = (memo, notes) =>
  inspectMemo(memo, notes).leftOut.map(({ line }) => line.content);

describe('findSourceLines', () => {
  it.each([
    ['Revenue was 4.2 million.', ['rev 4.2M vs plan 4.6M']],
    ['Failure of the main supplier is a risk.', ['risk: the main supplier could fail']],
    ['Churn was 3% on revenue of 4.2M.', ['rev 4.2M vs plan 4.6M', 'churn 3%']],
    ['The new strategy excites every regional team.', []],
  ])('traces %j', (sentence, expected) => {
    expect(findSourceLines(sentence, NOTES, 'en').map(({ content }) => content)).toEqual(expected);
  });

  it('picks the line about the same thing when two hold the figure', () => {
    expect(findSourceLines('Churn is 3%.', 'prices rise 3%\nchurn 3%', 'en')).toMatchObject([
      { content: 'churn 3%' },
    ]);
  });

  it('never cites a coach question', () => {
    const notes = 'cash is tight\nQ: How long is the runway?\nA: 7 months';
    expect(findSourceLines('The runway is 7 months long.', notes, 'en')).toMatchObject([
      { content: '7 months' },
    ]);
  });
});

describe('matched figures', () => {
  it('exclude those with an open flag', () => {
    const { matchedFigureCount, figureLocations } = inspectMemo(
      checkBody(NOTES, 'Revenue was 4.2M, up 12%.'),
      NOTES,
    );
    expect({ matchedFigureCount, figureLocations }).toEqual({
      matchedFigureCount: 1,
      figureLocations: [{ sectionIndex: 0, start: 12, end: 16 }],
    });
  });
});

describe('left out', () => {
  it('lists asks, risks and figures, most important first, each with a section', () => {
    expect(inspectMemo(checkBody(NOTES, BODIES), NOTES).leftOut).toMatchObject([
      { kind: 'ask', suggestedSectionIndex: 1 },
      { kind: 'risk', suggestedSectionIndex: 3 },
      { kind: 'figure', suggestedSectionIndex: 2, line: { content: 'churn 3%' } },
    ]);
  });

  it('lists a line of which the memo has only one figure', () => {
    expect(listLeftOut(checkBody(NOTES, 'Revenue was 4.2M.'), NOTES)).toContain(
      'rev 4.2M vs plan 4.6M',
    );
  });

  it('lists a figure whose digits the memo uses for something else', () => {
    const notes = 'prices rise 3%\nchurn 3%';
    expect(listLeftOut(checkBody(notes, 'Prices rise 3%.'), notes)).toEqual(['churn 3%']);
  });

  it('omits a figure that the notes correct', () => {
    const notes = 'rev 4.2M\nrev actually 4.4M';
    expect(listLeftOut(checkBody(notes, 'Revenue was 4.4M.'), notes)).toEqual([]);
  });

  it('omits a risk that a translation states', () => {
    const notes = 'det er en risiko for at vi mister den største kunden';
    expect(
      listLeftOut(checkBody(notes, 'There is a risk of losing the largest customer.'), notes),
    ).toEqual([]);
  });

  it('finds two rare lines among hundreds of routine ones', () => {
    const notes = [
      buildLongNotes(19_000, 1),
      'covenant headroom 0.3x',
      buildLongNotes(19_000, 2),
      'ask: approve 1.5M by 21 Jan',
    ].join('\n');
    expect(listLeftOut(checkBody(notes, 'The sites had a normal week.'), notes)).toEqual([
      'ask: approve 1.5M by 21 Jan',
      'covenant headroom 0.3x',
    ]);
  });
});

describe('addLineToMemo', () => {
  function addChurn(bodies, sectionIndex) {
    const [line] = findSourceLines('churn 3%', NOTES, 'en');
    return addLineToMemo(checkBody(NOTES, bodies), line, sectionIndex, NOTES);
  }

  it.each([
    ['Revenue was 4.2M.', 'Revenue was 4.2M. Churn 3%.'],
    ['• Revenue was 4.2M.', '• Revenue was 4.2M.\n• Churn 3%.'],
    [UNCOVERED, 'Churn 3%.'],
  ])('extends %j to %j', (body, expected) => {
    expect(getBodies(addChurn(body, 0))).toEqual([expected]);
  });

  it('takes the line off the left-out list', () => {
    expect(listLeftOut(addChurn(BODIES, 2), NOTES)).not.toContain('churn 3%');
  });
});
