import { BUILTIN_FORMAT_KEYS, getFormatHeadings } from '../formats';
import { LANGUAGES } from '../records';
import { createUniqueName, normalizeTemplate, validateTemplate } from '.';

const buildHeadings = (headingCount) => Array(headingCount).fill({ text: 'Scope' });

function findIssues(overrides, otherNames = []) {
  const content = { name: 'Gate review', headings: buildHeadings(1), ...overrides };
  return validateTemplate(content, otherNames).map(({ path, code }) => `${path} ${code}`);
}

describe('validateTemplate', () => {
  test.each([
    ['a 1-character name', { name: 'a' }],
    ['a 40-character name', { name: 'a'.repeat(40) }],
    ['a 40-character name with outer spaces', { name: ` ${'a'.repeat(40)}\u00a0` }],
    ['a name of 40 decomposed letters', { name: 'a\u030a'.repeat(40) }],
    ['a name of 40 surrogate pairs', { name: '📈'.repeat(40) }],
    ['12 headings', { headings: buildHeadings(12) }],
    ['a 60-character heading', { headings: [{ text: 'a'.repeat(60) }] }],
    ['a 200-character hint', { headings: [{ text: 'a', hint: 'a'.repeat(200) }] }],
  ])('accepts %s', (_description, overrides) => {
    expect(findIssues(overrides)).toEqual([]);
  });

  test.each([
    ['name required', { name: ' \u200b\t' }],
    ['name tooLong', { name: 'a'.repeat(41) }],
    ['headings headingCount', { headings: [] }],
    ['headings headingCount', { headings: buildHeadings(13) }],
    ['headings.1.text required', { headings: [{ text: 'a' }, { text: ' ', hint: 'a' }] }],
    ['headings.0.text tooLong', { headings: [{ text: 'a'.repeat(61) }] }],
    ['headings.0.hint tooLong', { headings: [{ text: 'a', hint: 'a'.repeat(201) }] }],
  ])('reports %s', (expectedIssue, overrides) => {
    expect(findIssues(overrides)).toEqual([expectedIssue]);
  });

  test.each([
    ['GATE REVIEW', 'Gate review'],
    [' gate\u00a0 re\u200bview\r\n', 'Gate review'],
    ['MASSNAHMEN', 'Maßnahmen'],
    ['A\u030arsmøte', 'Årsmøte'],
  ])('treats %j as the name %j', (name, otherName) => {
    expect(findIssues({ name }, [otherName])).toEqual(['name nameInUse']);
  });

  test('reserves the names of the built-in formats', () => {
    expect(findIssues({ name: 'board  UPDATE' })).toEqual(['name nameInUse']);
  });

  test('accepts a name that differs by an accent', () => {
    expect(findIssues({ name: 'Mål' }, ['Mal'])).toEqual([]);
  });

  test.each(LANGUAGES)('accepts a copy of each built-in format in %s', (language) => {
    const issues = BUILTIN_FORMAT_KEYS.flatMap((key) =>
      findIssues({ headings: getFormatHeadings(key, language) }),
    );
    expect(issues).toEqual([]);
  });
});

describe('normalizeTemplate', () => {
  test('puts each field on one trimmed line', () => {
    const headings = [{ text: 'Go\r\nor no go ', hint: ' Who\tdecides' }];
    expect(normalizeTemplate({ name: ' Gate  review', headings })).toEqual({
      name: 'Gate review',
      headings: [{ text: 'Go or no go', hint: 'Who decides' }],
    });
  });

  test('omits a blank hint', () => {
    const { headings } = normalizeTemplate({ name: 'a', headings: [{ text: 'Scope', hint: ' ' }] });
    expect(headings).toStrictEqual([{ text: 'Scope' }]);
  });
});

describe('createUniqueName', () => {
  test('keeps an unused name', () => {
    expect(createUniqueName('Gate review', [])).toBe('Gate review');
  });

  test('appends the first unused number', () => {
    expect(createUniqueName('Board update', ['board update 2'])).toBe('Board update 3');
  });

  test('stays within 40 characters', () => {
    const longName = 'a'.repeat(40);
    expect(createUniqueName(longName, [longName])).toBe(`${'a'.repeat(38)} 2`);
  });
});
