import { checkBody, getBodies, listFlags } from '../../../../test/support/checkBody';
import { applyManualEdit, checkText, FLAG_REASONS, resolveFlag } from '.';

const NOTES =
  'revenue 4.2M\nchurn is up\nmargin is flat\nlaunch is late\nsomeone must call the bank';
const NOT_FOUND = 'Not found in notes';

function answerFirstFlag(body, answer, options) {
  const memo = checkBody(NOTES, body, options);
  return resolveFlag(memo, memo.flags[0], answer, NOTES);
}

function editBody(memo, body) {
  return applyManualEdit(
    memo,
    { title: memo.title, sections: [{ heading: 'Summary', body }] },
    NOTES,
  );
}

describe('confirming a flag', () => {
  const confirmFlag = (body) => answerFirstFlag(body, { action: 'confirm' });

  it('closes it and keeps the text', () => {
    expect(confirmFlag('Churn was 12%.')).toMatchObject({
      flags: [],
      sections: [{ body: 'Churn was 12%.' }],
    });
  });

  it.each([
    ['Churn was 12%.', 'Churn stood at 12 percent.'],
    ['Churn rose to 12%.', 'Revenue was 4.2M, and churn increased to 12%.'],
    ['The launch moves to Q2.', 'The launch has been rescheduled to Q2.'],
    ['Someone must call the bank.', 'The bank must be called.'],
  ])('holds when %j is refined to %j', (body, refinedBody) => {
    expect(checkBody(NOTES, refinedBody, { previous: confirmFlag(body) }).flags).toEqual([]);
  });

  it('holds through a version that omits the claim', () => {
    const halved = checkBody(NOTES, 'Revenue was 4.2M.', {
      previous: confirmFlag('Churn was 12%.'),
    });
    expect(checkBody(NOTES, 'Churn was 12%.', { previous: halved }).flags).toEqual([]);
  });

  it.each([
    ['Churn was 12%.', 'Margin was 12%.'],
    ['Customer churn was 12%.', 'Customer growth was 12%.'],
    ['Enterprise customer churn was 12%.', 'Enterprise customer margin was 12%.'],
  ])('of %j does not cover %j', (body, otherBody) => {
    expect(listFlags(checkBody(NOTES, otherBody, { previous: confirmFlag(body) }))).toEqual([
      ['12%', NOT_FOUND],
    ]);
  });

  it('leaves the same digits later in the sentence flagged', () => {
    expect(confirmFlag('Churn was 12% and margin was 12%.').flags).toMatchObject([
      { location: { start: 29 } },
    ]);
  });

  it('makes the figure a source for an answer', () => {
    expect(checkText('Churn is 12%.', NOTES, 'en', confirmFlag('Churn was 12%.')).flags).toEqual(
      [],
    );
  });

  it('closes a model flag that the model raises again in other words', () => {
    const previous = answerFirstFlag(
      'Margin is flat.',
      { action: 'confirm' },
      { modelFlags: [{ text: 'launch is late', reason: 'How late?' }] },
    );
    const modelFlags = [{ text: 'launch is late', reason: 'No new date' }];
    expect(checkBody(NOTES, 'Margin is flat.', { previous, modelFlags }).flags).toEqual([]);
  });
});

describe('correcting a flag', () => {
  const correctFlag = (body, correction, options) =>
    answerFirstFlag(body, { action: 'correct', correction }, options);

  it('replaces the text and raises no new flag', () => {
    expect(correctFlag('Churn was 12%.', '9%')).toMatchObject({
      flags: [],
      sections: [{ body: 'Churn was 9%.' }],
    });
  });

  it('corrects the same claim elsewhere in the memo', () => {
    expect(correctFlag('Churn was 12%.', '9%', { title: 'Churn at 12%' })).toMatchObject({
      title: 'Churn at 9%',
      sections: [{ body: 'Churn was 9%.' }],
    });
  });

  it('leaves the other flags of the sentence open', () => {
    expect(listFlags(correctFlag('Churn was 12%, says Okonkwo.', '9%'))).toEqual([
      ['Okonkwo', FLAG_REASONS.unknownName],
    ]);
  });

  it.each(['Churn reached 12%.', 'Churn reached 9%.'])(
    'holds when the model later writes %j',
    (body) => {
      const memo = checkBody(NOTES, body, { previous: correctFlag('Churn was 12%.', '9%') });
      expect(memo).toMatchObject({ flags: [], sections: [{ body: 'Churn reached 9%.' }] });
    },
  );

  it('does not change the same digits in another claim', () => {
    const memo = checkBody(NOTES, 'Margin was 12%.', {
      previous: correctFlag('Churn was 12%.', '9%'),
    });
    expect(listFlags(memo)).toEqual([['12%', NOT_FOUND]]);
  });

  it.each([
    ['The bank must be called.', 'Okonkwo calls the bank.'],
    ['The bank will be called by Okonkwo.', 'The bank will be called by Okonkwo.'],
  ])('keeps an owner when the model later writes %j', (body, expected) => {
    const previous = correctFlag('Someone must call the bank.', 'Okonkwo calls the bank.');
    expect(checkBody(NOTES, body, { previous })).toMatchObject({
      flags: [],
      sections: [{ body: expected }],
    });
  });

  it('ignores a second answer to the same flag', () => {
    const memo = checkBody(NOTES, 'Churn was 12%.');
    const answer = { action: 'correct', correction: '9%' };
    const corrected = resolveFlag(memo, memo.flags[0], answer, NOTES);
    expect(resolveFlag(corrected, memo.flags[0], answer, NOTES)).toBe(corrected);
  });
});

describe('removing a flagged sentence', () => {
  const removeFlaggedSentence = (body, options) =>
    answerFirstFlag(body, { action: 'remove' }, options);

  it('keeps its neighbours and updates the word count', () => {
    expect(removeFlaggedSentence('Revenue was 4.2M. Churn was 12%. Margin is flat.')).toMatchObject(
      {
        sections: [{ body: 'Revenue was 4.2M. Margin is flat.' }],
        flags: [],
        wordCount: 7,
      },
    );
  });

  it('removes only the flagged words from a title', () => {
    expect(
      removeFlaggedSentence('Margin is flat.', { title: 'Churn up 12% this year' }).title,
    ).toBe('Churn up this year');
  });

  it('flags the claim when it returns without the flag that the model raised', () => {
    const previous = removeFlaggedSentence('Revenue was 4.2M. The launch is late.', {
      modelFlags: [{ text: 'The launch is late', reason: 'Unclear' }],
    });
    expect(listFlags(checkBody(NOTES, 'The product launch is late.', { previous }))).toEqual([
      ['The product launch is late.', FLAG_REASONS.removed],
    ]);
  });

  it('lets the true part of the sentence return', () => {
    expect(
      checkBody(NOTES, 'Revenue was 4.2M.', {
        previous: removeFlaggedSentence('Revenue was 4.2M, up 12%.'),
      }).flags,
    ).toEqual([]);
  });
});

describe('a manual edit', () => {
  const TYPED_BODY = 'Overall, revenue was **4.2 million**.';
  const generate = () => checkBody(NOTES, 'Revenue was 4.2M.');

  it('is kept exactly as typed', () => {
    expect(editBody(generate(), TYPED_BODY)).toMatchObject({
      flags: [],
      sections: [{ body: TYPED_BODY }],
    });
  });

  it('is not rewritten by a later refinement', () => {
    expect(
      getBodies(checkBody(NOTES, TYPED_BODY, { previous: editBody(generate(), TYPED_BODY) })),
    ).toEqual([TYPED_BODY]);
  });

  it('has a figure that the notes lack flagged', () => {
    expect(listFlags(editBody(generate(), 'Revenue was 4.9M.'))).toEqual([['4.9M', NOT_FOUND]]);
  });

  it('can introduce a name', () => {
    expect(editBody(generate(), 'Revenue was 4.2M, says Okonkwo.').flags).toEqual([]);
  });

  it('does not clear the flag on an invented name in the edited sentence', () => {
    const memo = checkBody(NOTES, 'Revenue was 4.2M, says Okonkwo.');
    expect(listFlags(editBody(memo, 'Revenue is 4.2M, says Okonkwo.'))).toEqual([
      ['Okonkwo', FLAG_REASONS.unknownName],
    ]);
  });
});
