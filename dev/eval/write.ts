import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { inspectMemo } from '@preread/core/checks';
import { BUILTIN_FORMAT_KEYS, getFormatHeadings, isBuiltinFormatKey } from '@preread/core/formats';
import { importNotesFile } from '@preread/core/import';
import { ModelError } from '@preread/core/model';
import { MAX_NOTES_CHARACTERS, MIN_NOTES_CHARACTERS, validateNotes } from '@preread/core/notes';
import { LANGUAGES } from '@preread/core/records';
import { writeMemo } from '@preread/core/tasks';
import { createWriter } from '@preread/core/writer';
import { createEngine, recordCalls } from '../engine';
import { formatCount } from '@preread/core/text';

const USAGE = `Usage: eval write FILE [--format FORMAT] [--language LANGUAGE]
  FORMAT: ${BUILTIN_FORMAT_KEYS.join(', ')}
  LANGUAGE: ${LANGUAGES.join(', ')}`;

const NOTES_MESSAGES = {
  tooShort: `Notes must have at least ${MIN_NOTES_CHARACTERS} non-space characters.`,
  tooLong: `Notes must have at most ${formatCount(MAX_NOTES_CHARACTERS)} characters.`,
};

/** Imports and validates a file as the app does. Rejects with the message that the author sees. */
export async function readNotesFile(path: string): Promise<string> {
  const { size } = await stat(path);
  const file = { name: path, byteCount: size, readBytes: () => readFile(path) };
  const { text } = await importNotesFile(file);
  const validationError = validateNotes(text);
  if (validationError) throw new Error(NOTES_MESSAGES[validationError]);
  return text;
}

export async function runWriteCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      format: { type: 'string', default: 'board-update' },
      language: { type: 'string', default: 'en' },
    },
  });
  const [path, ...extraPaths] = positionals;
  const formatKey = values.format;
  const language = LANGUAGES.find((code) => code === values.language);
  if (!path || extraPaths.length > 0 || !isBuiltinFormatKey(formatKey) || !language) {
    throw new Error(USAGE);
  }

  const notes = await readNotesFile(path);
  const engine = recordCalls(createEngine(process.env.MODEL_URL));
  const model = createWriter(engine);
  if ((await model.isAvailable()) !== 'available') throw new ModelError('unavailable');
  const headings = getFormatHeadings(formatKey, language);
  const memo = await writeMemo(model, { task: 'memo', notes, headings, language, formatKey });

  const { title, sections, wordCount } = memo;
  const flags = memo.flags.map(({ text, reason }) => ({ text, reason }));
  const leftOut = inspectMemo(memo, notes).leftOut.map(({ line }) => line.text);
  const output = { title, sections, flags, wordCount, leftOut, calls: engine.calls };
  console.log(JSON.stringify(output, null, 2));
}
