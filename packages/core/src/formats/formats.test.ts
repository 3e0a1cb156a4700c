import { LANGUAGES } from '../records';
import {
  BUILTIN_FORMAT_KEYS,
  getFormatHeadings,
  getSectionRoles,
  getUncoveredSectionText,
  isBuiltinFormatKey,
  isUncoveredSection,
} from '.';

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(BUILTIN_FORMAT_KEYS)('a copy of %s keeps the roles of the original', (key) => {
    const expectedRoles = getSectionRoles(getFormatHeadings(key, 'en'), key);
    expect(getSectionRoles(getFormatHeadings(key, language))).toEqual(expectedRoles);
  });

  test('the uncovered line is recognised', () => {
    expect(isUncoveredSection(`${getUncoveredSectionText(language)}\n`)).toBe(true);
  });
});

test('a section with text after the uncovered line is covered', () => {
  expect(isUncoveredSection('Not covered in the notes. Cash is 2M.')).toBe(false);
});

test('an object property name is not a format key', () => {
  expect(isBuiltinFormatKey('constructor')).toBe(false);
});

test.each([
  [{ text: 'Budget risks' }, 'risk'],
  [{ text: 'Budget request' }, 'ask'],
  [{ text: 'ØKONOMI' }, 'figures'],
  [{ text: 'Nächste Meilensteine' }, 'nextSteps'],
  [{ text: 'Gate 3', hint: 'Open issues and blockers' }, 'risk'],
  [{ text: 'Task force' }, 'other'],
])('the custom heading %j has the role %s', (heading, expectedRole) => {
  expect(getSectionRoles([heading])).toEqual([expectedRole]);
});
