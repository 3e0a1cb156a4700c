import { checkBody, listFlags } from '../../../../test/support/checkBody';
import { FLAG_REASONS } from './reasons';

describe('a qualifier on a figure', () => {
  it.each([
    ['en', 'cash 11.8M, unaudited', 'Cash is 11.8M.', 'unaudited'],
    ['en', 'cash 11.8M at 31 December (unaudited)', 'Cash was 11.8M at 31 December.', 'unaudited'],
    ['en', 'Cash is 11.8M. Unaudited.', 'Cash is about 11.8M, above plan.', 'Unaudited'],
    ['en', 'cash 11.8M, unaudited', 'Audited cash is 11.8M.', 'unaudited'],
    ['en', 'deal worth 380k, subject to legal review', 'The deal is worth 380k.', 'subject to'],
    ['en', 'cash 11.8M, up from 9M, unaudited', 'Cash is 11.8M.', 'unaudited'],
    [
      'en',
      'cash 11.8M unaudited\nrev 4.2M',
      'Cash is 11.8M, and unaudited revenue is 4.2M.',
      'unaudited',
    ],
    ['en', 'if approved, Raj signs by 1 October', 'Raj signs by 1 October.', 'if approved'],
    ['en', 'estimated repair cost 90k', 'The repair costs 90k.', 'estimated'],
    ['en', 'at least 400 orders affected', '400 orders were affected.', 'at least'],
    ['no', 'margin 12 %, urevidert', 'Marginen er 12 %.', 'urevidert'],
    ['sv', 'marginal 12 %, preliminärt', 'Marginalen är 12 %.', 'preliminärt'],
    ['da', 'margin 12 %, foreløbigt', 'Marginen er 12 %.', 'foreløbigt'],
    ['de', 'Marge 12 %, ungeprüft', 'Die Marge beträgt 12 %.', 'ungeprüft'],
    ['fr', 'marge 12 %, non auditée', 'La marge est de 12 %.', 'non auditée'],
    ['es', 'margen 12%, sin auditar', 'El margen es del 12%.', 'sin auditar'],
    ['it', 'margine 12%, provvisorio', 'Il margine è del 12%.', 'provvisorio'],
    ['nl', 'marge 12%, voorlopig', 'De marge is 12%.', 'voorlopig'],
    ['pt', 'margem 12%, não auditada', 'A margem é de 12%.', 'não auditada'],
  ])('is flagged when lost in %s: %j', (language, notes, body, qualifier) => {
    const { flags } = checkBody(notes, body, { language });
    expect(flags.map(({ reason }) => reason)).toEqual([FLAG_REASONS.lostQualifier(qualifier)]);
  });

  it('is flagged once when it covers all figures', () => {
    const memo = checkBody(
      'rev 4.2M\ncash 11.8M\nall figures unaudited',
      'Revenue was 4.2M. Cash is 11.8M.',
    );
    expect(listFlags(memo)).toEqual([['all figures unaudited', FLAG_REASONS.omittedCaveat]]);
  });

  it('is flagged when a translation loses it', () => {
    const memo = checkBody(
      'vi har en margin på 12 %, urevidert, og det er bra',
      'The margin is 12 %.',
    );
    expect(listFlags(memo)).toEqual([['12 %', FLAG_REASONS.lostQualifier('urevidert')]]);
  });

  it.each([
    ['cash 11.8M, unaudited', 'Unaudited cash is 11.8M.'],
    ['cash 11.8M, unaudited', 'Cash is 11.8M. This figure has not been audited.'],
    ['revenue 4.2M, cash 11.8M unaudited', 'Revenue was 4.2M.'],
    ['estimated repair cost 90k', 'The repair is expected to cost 90k.'],
    ['deal worth 380k, subject to legal review', 'The deal is worth 380k, pending legal review.'],
    ['talked about hiring, 3 roles open', '3 roles are open.'],
  ])('is not demanded for %j and %j', (notes, body) => {
    expect(checkBody(notes, body).flags).toEqual([]);
  });

  it('is not demanded in the title when the body has it', () => {
    const memo = checkBody('cash 11.8M, unaudited', 'Cash is 11.8M, unaudited.', {
      title: 'Cash holds at 11.8M',
    });
    expect(memo.flags).toEqual([]);
  });
});

describe('a figure that the author doubts', () => {
  it.each([
    ['launch 14 March TBC', 'The launch is on 14 March.', '14 March', FLAG_REASONS.unconfirmed],
    [
      'launch 14 March (tbc)',
      'The launch is on 14 March (TBC).',
      '14 March',
      FLAG_REASONS.unconfirmed,
    ],
    ['churn 3%?', 'Churn is 3%.', '3%', FLAG_REASONS.questioned],
    ['margin 41%, churn 3% (?)', 'Margin is 41% and churn is 3%.', '3%', FLAG_REASONS.questioned],
  ])('is flagged in %j', (notes, body, figure, reason) => {
    expect(listFlags(checkBody(notes, body))).toEqual([[figure, reason]]);
  });

  it('is not claimed for a request put as a question', () => {
    expect(
      checkBody('can the board approve 1.5M?', 'The board is asked to approve 1.5M.').flags,
    ).toEqual([]);
  });
});
