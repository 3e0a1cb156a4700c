import { splitIntoChunks, writeByMapReduce } from './baselines';
import { plantFacts } from './cases';
import { scoreMemo } from './scoreMemo';
import { summarizeResults } from './summarizeResults';

const BASE_CASE = {
  file: 'en-notes.txt',
  notes: 'revenue 14.2M',
  language: 'en',
  formatKey: 'board-update',
  plantedFigures: [],
};

function buildMemo(body, flags = []) {
  return { title: 'Results', sections: [{ heading: 'Summary', body }], flags };
}

test('chunks are 6,400 characters long and overlap by 320', () => {
  expect(splitIntoChunks('a'.repeat(13_000)).map((chunk) => chunk.length)).toEqual([
    6400, 6400, 840,
  ]);
});

test('map-reduce writes the memo from the summaries alone', async () => {
  const generateResponse = jest.fn().mockResolvedValue({ text: '[s1] Title\n[s2] Condensed.' });
  await writeByMapReduce(
    { generateResponse, countTokens: async () => null },
    { ...BASE_CASE, notes: 'original '.repeat(1500) },
  );
  const prompts = generateResponse.mock.calls.map(([request]) => request.prompt);
  expect(prompts.map((prompt) => /original|Condensed/.exec(prompt)[0])).toEqual([
    'original',
    'original',
    'original',
    'Condensed',
  ]);
});

test('facts are planted at the start, the middle and the end', () => {
  const { notes } = plantFacts({ ...BASE_CASE, notes: 'FIRST\nLAST' });
  expect(notes).toMatch(/2\.35M.*FIRST.*1\.85M.*LAST.*28\.9%/s);
});

test('a figure that is only part of one in the notes counts as invented', () => {
  expect(scoreMemo(buildMemo('Revenue was 4.2M.'), BASE_CASE).unflaggedFigures).toEqual(['4.2']);
});

test('a flagged figure does not count as unflagged', () => {
  const memo = buildMemo('Revenue was 4.2M.', [{ text: '4.2M', reason: 'Not found in notes' }]);
  expect(scoreMemo(memo, BASE_CASE).unflaggedFigures).toEqual([]);
});

test('a time ratio skips notes where either method failed', () => {
  const results = [
    { file: 'a', method: 'preread', ok: true, phoneSeconds: 10 },
    { file: 'a', method: 'map-reduce', ok: true, phoneSeconds: 40 },
    { file: 'b', method: 'preread', ok: false, phoneSeconds: 1 },
    { file: 'b', method: 'map-reduce', ok: true, phoneSeconds: 90 },
  ].map((result) => ({ ...result, characterCount: 20_000 }));
  expect(summarizeResults(results)['Phone time against map-reduce, long notes']).toBe(
    '0.25 over 1 cases',
  );
});
