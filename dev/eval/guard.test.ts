import { FIGURE_REASONS } from '@preread/core/figures';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { guardCase, runGuardCommand } from './guard';

// The cases are model-labelled.
const CASES = readFileSync(join(__dirname, 'guardCases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const selectCases = (outcome) => CASES.filter((testCase) => testCase.expect === outcome);

describe('guardCase', () => {
  test.each(selectCases('clean'))('$id accepts $text', (testCase) => {
    expect(guardCase(testCase)).toEqual({ text: testCase.text, flags: [] });
  });

  test.each(selectCases('restore'))('$id restores $result', (testCase) => {
    expect(guardCase(testCase)).toEqual({ text: testCase.result, flags: [] });
  });

  test.each(selectCases('flag'))('$id flags $figure', (testCase) => {
    expect(guardCase(testCase).flags).toContainEqual({
      text: expect.stringContaining(testCase.figure),
      reason: testCase.kind === 'misplaced' ? FIGURE_REASONS.misplaced : 'Not found in notes',
    });
  });
});

describe('runGuardCommand', () => {
  const directory = mkdtempSync(join(tmpdir(), 'guard-'));
  const path = join(directory, 'cases.jsonl');
  const line = JSON.stringify({ id: 'a', language: 'en', notes: 'rev 4M', text: 'It was 5M.' });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => rmSync(directory, { recursive: true }));

  test('prints a JSON line for each case of a file with a byte-order mark and CRLF', () => {
    const log = jest.spyOn(console, 'log').mockImplementation();
    writeFileSync(path, `\ufeff${line}\r\n\r\n`);
    runGuardCommand([path]);
    expect(log.mock.calls.map(([output]) => JSON.parse(output))).toEqual([
      { id: 'a', text: 'It was 5M.', flags: [{ text: '5M', reason: 'Not found in notes' }] },
    ]);
  });

  test('names the line of an invalid case', () => {
    writeFileSync(path, `${line}\n{"id": "b"}`);
    expect(() => runGuardCommand([path])).toThrow(`${path}:2:`);
  });
});
