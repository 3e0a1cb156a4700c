import { parseTranscript } from './transcript';

const MAX_FILE_MEGABYTES = 5;
const SUPPORTED_FILE_NAME = /\.(?:txt|md|vtt|srt)$/i;
const NOT_TEXT_MESSAGE =
  "This file isn't readable text. Save it as UTF-8 plain text and try again.";

/** Its message is shown to the author. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}

export interface SourceFile {
  name: string;
  /** Known before reading, so an oversized file is refused without loading it. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export type ImportedNotes =
  { kind: 'text'; text: string } | { kind: 'transcript'; text: string; speakerCount: number };

/** Prepares pasted or imported text for the notes. */
export function importNotesText(sourceText: string): ImportedNotes {
  const text = sourceText.replace(/\r\n?/g, '\n').normalize('NFC').trim();
  const transcript = parseTranscript(text);
  return transcript ? { kind: 'transcript', ...transcript } : { kind: 'text', text };
}

function decodeText(bytes: Uint8Array): string {
  if (bytes.includes(0)) throw new ImportError(NOT_TEXT_MESSAGE);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(NOT_TEXT_MESSAGE);
  }
}

/** Rejects with `ImportError` when `file` cannot become notes. */
export async function importNotesFile(file: SourceFile): Promise<ImportedNotes> {
  if (!SUPPORTED_FILE_NAME.test(file.name)) {
    throw new ImportError(
      'Preread imports .txt, .md, .vtt and .srt files. Save this file as plain text, or paste its text.',
    );
  }
  if (file.byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ImportError(`This file is over ${MAX_FILE_MEGABYTES} MB. Choose a smaller one.`);
  }
  const importedNotes = importNotesText(decodeText(await file.readBytes()));
  if (importedNotes.text === '') throw new ImportError('This file has no text in it.');
  return importedNotes;
}
