import { appendToNotes, maskCoachQuestions, validateNotes } from '.';

describe('validateNotes', () => {
  it.each([
    ['19 letters among spaces', 'a \n\u00a0'.repeat(19), 'tooShort'],
    ['20 letters', 'a'.repeat(20), null],
    ['40,000 characters', 'a'.repeat(40_000), null],
    ['40,001 characters', 'a'.repeat(40_001), 'tooLong'],
  ])('judges %s', (_, notes, expected) => {
    expect(validateNotes(notes)).toBe(expected);
  });
});

describe('appendToNotes', () => {
  it.each([
    ['', ' dictated ', 'dictated'],
    ['typed', 'dictated', 'typed\ndictated'],
    ['typed\n', 'dictated', 'typed\ndictated'],
    ['typed', ' ', 'typed'],
  ])('joins %j and %j', (notes, addition, expected) => {
    expect(appendToNotes(notes, addition)).toBe(expected);
  });
});

describe('maskCoachQuestions', () => {
  it('blanks only the question and keeps every offset', () => {
    expect(maskCoachQuestions('Q3: 4M\r\nQ: 12?\r\nA: 7')).toBe('Q3: 4M\r\n      \r\nA: 7');
  });
});
