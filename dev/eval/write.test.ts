import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BOARD_NOTES } from '../../test/support/writeTestMemo';
import { runWriteCommand } from './write';

let directory;
let log;

beforeEach(async () => {
  delete process.env.MODEL_URL;
  directory = await mkdtemp(join(tmpdir(), 'preread-'));
  log = jest.spyOn(console, 'log').mockImplementation(() => {});
});

afterEach(async () => {
  log.mockRestore();
  await rm(directory, { recursive: true });
});

async function runOnNotes(notes, ...args) {
  const path = join(directory, 'notes.txt');
  await writeFile(path, notes);
  await runWriteCommand([path, ...args]);
  return JSON.parse(log.mock.calls[0][0]);
}

test('prints the memo, what it left out and its calls', async () => {
  const output = await runOnNotes(BOARD_NOTES);
  expect(Object.keys(output)).toEqual([
    'title',
    'sections',
    'flags',
    'wordCount',
    'leftOut',
    'calls',
  ]);
});

test('uses the headings of the chosen format and language', async () => {
  const output = await runOnNotes(BOARD_NOTES, '--format', 'war-room-brief', '--language', 'de');
  expect(output.sections[0].heading).toBe('Lage');
});

test.each([
  ['too short', 'at least 20 non-space characters'],
  ['word '.repeat(9000), 'at most 40,000 characters'],
])('refuses notes outside the limits (%#)', async (notes, message) => {
  await expect(runOnNotes(notes)).rejects.toThrow(message);
});

test('lists the formats when one is unknown', async () => {
  await expect(runOnNotes(BOARD_NOTES, '--format', 'minutes')).rejects.toThrow('board-update');
});
