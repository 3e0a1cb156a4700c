import { checkBody, listFlags } from '../../../../test/support/checkBody';

const NOTES = 'revenue 4.2M\nthe big customer is unhappy\nsort out the thing with legal';
const BODY = 'Revenue was 4.2M. The big customer is unhappy.';
const CUSTOMER_FLAG = { text: 'the big customer', reason: 'Which customer?' };

const checkFlags = (...modelFlags) => checkBody(NOTES, BODY, { modelFlags });

describe('a flag that the model raises', () => {
  it('is located where its text stands in the memo', () => {
    expect(checkFlags(CUSTOMER_FLAG).flags).toMatchObject([
      {
        text: 'The big customer',
        reason: 'Which customer?',
        location: { sectionIndex: 0, start: 18, end: 34 },
      },
    ]);
  });

  it('has no location when it quotes only the notes', () => {
    const flag = { text: 'the thing with legal', reason: 'Unclear' };
    expect(checkFlags(flag).flags).toEqual([{ ...flag, isFromModel: true }]);
  });

  it("takes the author's spelling of a figure", () => {
    expect(listFlags(checkFlags({ text: '4.2 million', reason: 'No currency' }))).toEqual([
      ['4.2M', 'No currency'],
    ]);
  });

  it('is kept once', () => {
    expect(
      checkFlags(CUSTOMER_FLAG, { text: '“The big customer”', reason: 'Who?' }).flags,
    ).toHaveLength(1);
  });

  it.each([
    ['quotes nothing', { text: 'the merger', reason: 'Unclear' }],
    ['quotes part of a word', { text: 'happy', reason: 'Unclear' }],
    ['holds an invented figure', { text: 'Revenue', reason: 'Could be 4.9M' }],
    ['is empty', { text: ' ', reason: 'Unclear' }],
  ])('is dropped when it %s', (_, flag) => {
    expect(checkFlags(flag).flags).toEqual([]);
  });

  it('survives a refinement that does not repeat it', () => {
    const refined = checkBody(NOTES, 'The big customer is unhappy.', {
      previous: checkFlags(CUSTOMER_FLAG),
    });
    expect(refined.flags).toMatchObject([
      { reason: 'Which customer?', location: { start: 0, end: 16 } },
    ]);
  });
});
