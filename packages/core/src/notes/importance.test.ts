import { buildLongNotes } from '../../../../dev/samples';
import { analyzeNotes } from '.';

function rankContents(notes) {
  return [...analyzeNotes(notes, 'en').lines]
    .sort((left, right) => right.importance - left.importance)
    .map(({ content }) => content);
}

describe('importance', () => {
  it('ranks an ask over a risk, a figure, a plain statement and chatter', () => {
    const expected = [
      'ask: approve $1.5M by 21 Jan',
      'the supplier dispute could cost $200k',
      'gross margin was 61%',
      'the new office opened smoothly',
      'okay thanks everyone',
    ];
    expect(rankContents([...expected].reverse().join('\n'))).toEqual(expected);
  });

  it.each([
    'covenant headroom 0.3x',
    'the Porto landlord wants 85k more a year',
    'a forklift injured a contractor in Leeds',
  ])('ranks %j first among hundreds of routine lines', (line) => {
    expect(
      rankContents([buildLongNotes(19_000, 1), line, buildLongNotes(19_000, 2)].join('\n'))[0],
    ).toBe(line);
  });

  it('counts the heading that a bullet stands under', () => {
    expect(
      rankContents('News\n- new logo unveiled today\nRisks\n- single warehouse for Europe')[0],
    ).toBe('single warehouse for Europe');
  });

  it.each([
    '## Attendees\n- Ana Silva\n- Tom Reed (chair)',
    'https://example.com/deck/2291',
    '---\ndate: 2026-01-04\n---',
  ])('is 0 for %j', (notes) => {
    expect(analyzeNotes(notes, 'en').lines.filter(({ importance }) => importance > 0)).toEqual([]);
  });
});
