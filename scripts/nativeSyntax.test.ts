import { findSyntaxErrorLines } from './nativeSyntax';

test.each([
  ['swift', 'func getCount() -> Int {\n  max(1, 2)\n}\n'],
  ['kotlin', 'fun getCount(): Int {\n  return maxOf(1, 2)\n}\n'],
])('accepts valid %s', (language, sourceText) => {
  expect(findSyntaxErrorLines(language, sourceText)).toEqual([]);
});

test.each([
  ['swift', 'func getCount() -> Int {\n  max(1, 2\n}\n'],
  ['kotlin', 'fun getCount(): Int {\n  return maxOf(1, 2\n}\n'],
])('reports a missing parenthesis in %s', (language, sourceText) => {
  expect(findSyntaxErrorLines(language, sourceText)).toContain(2);
});
