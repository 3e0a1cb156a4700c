import { checkBody, listFlags } from '../../../../test/support/checkBody';
import { FLAG_REASONS } from './reasons';

describe('a figure that the notes correct', () => {
  it.each([
    [
      'en',
      'rev 4.2M\nhiring is on plan\nrev actually 4.4M after cutoff',
      'Revenue was 4.2M.',
      '4.2M',
      '4.4M',
    ],
    ['en', 'revenue 4.2M, churn 3%\ncorrection: rev 4.4M', 'Revenue was 4.2M.', '4.2M', '4.4M'],
    [
      'en',
      'Q3 revenue 4.2M\ncosts flat\nactually revenue was 4.4M',
      'Revenue was 4.2M.',
      '4.2M',
      '4.4M',
    ],
    [
      'en',
      'revenue 4.2M\ncosts flat\nrevenue 4.4M (corrected)',
      'Revenue was 4.2M.',
      '4.2M',
      '4.4M',
    ],
    ['en', 'we hired 12 people sorry 14 people this year', 'We hired 12 people.', '12', '14'],
    ['en', 'capex is $900k. Make that $950k.', 'Capex is $900k.', '$900k', '$950k'],
    [
      'en',
      'quick recap revenue was 4.2M hiring went fine oh revenue was actually 4.4M',
      'Revenue was 4.2M.',
      '4.2M',
      '4.4M',
    ],
    ['en', 'churn is 4%, not 3%', 'Churn is 3%.', '3%', '4%'],
    [
      'en',
      'launch 14 March\nbudget fine\nlaunch moved to 21 March',
      'The launch is on 14 March.',
      '14 March',
      '21 March',
    ],
    [
      'no',
      'omsetning 4,2 mill\nomsetningen er egentlig 4,4 mill',
      'Omsetningen var 4,2 mill i år.',
      '4,2 mill',
      '4,4 mill',
    ],
    ['sv', 'marginal 12 %\nrättelse: marginalen är 14 %', 'Marginalen är 12 %.', '12 %', '14 %'],
    [
      'da',
      'gæld 300.000 euro\ngælden er faktisk 350.000 euro',
      'Gælden er 300.000 euro.',
      '300.000 euro',
      '350.000 euro',
    ],
    ['de', 'Marge 12 %\nKorrektur: Marge 14 %', 'Die Marge beträgt 12 %.', '12 %', '14 %'],
    ['fr', 'marge 12 %\nen fait la marge est de 14 %', 'La marge est de 12 %.', '12 %', '14 %'],
    ['es', 'margen 12%\nen realidad el margen es 14%', 'El margen es del 12%.', '12%', '14%'],
    ['it', 'margine 12%, anzi 14%', 'Il margine è del 12%.', '12%', '14%'],
    ['nl', 'marge 12%\nmarge is eigenlijk 14%', 'De marge is 12%.', '12%', '14%'],
    ['pt', 'margem 12%\nna verdade a margem é 14%', 'A margem é de 12%.', '12%', '14%'],
  ])('is flagged in %s: %j', (language, notes, body, figure, correction) => {
    expect(listFlags(checkBody(notes, body, { language }))).toEqual([
      [figure, FLAG_REASONS.corrected(correction)],
    ]);
  });

  it('is flagged in the title', () => {
    const memo = checkBody('rev 4.2M\nrev actually 4.4M', 'Revenue was 4.4M.', {
      title: 'Revenue of 4.2M',
    });
    expect(memo.flags.map(({ location }) => location)).toEqual([
      { sectionIndex: null, start: 11, end: 15 },
    ]);
  });

  it.each([
    ['rev 4.2M\nrev actually 4.4M', 'Revenue was 4.4M.'],
    ['revenue 4.2M\ncosts flat\nrevenue 4.4M (corrected)', 'Revenue was 4.4M.'],
    ['rev 4.2M\nrev actually 4.4M', 'Revenue was 4.4M, corrected from 4.2M.'],
    ['rev 4.2M vs plan 4.6M\nrev actually 4.4M', 'The plan was 4.6M.'],
    ['we have 3 sites\nactually 12 people left', 'We have 3 sites.'],
    ['revenue 4.2M\nservices revenue 1.1M\nrevenue actually 4.4M', 'Services revenue was 1.1M.'],
    ['rev 4.2M\ncosts actually 3.1M', 'Revenue was 4.2M.'],
    ['Q2 revenue 3.9M\nQ3 revenue actually 4.4M', 'Q2 revenue was 3.9M.'],
    ['revenue target 4.6M\nrevenue actually 4.4M', 'The revenue target was 4.6M.'],
    ['we budgeted 50k but actually spent 62k', 'The budget was 50k.'],
  ])('is not claimed for %j and %j', (notes, body) => {
    expect(checkBody(notes, body).flags).toEqual([]);
  });
});
