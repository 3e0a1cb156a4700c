import { type ImportedNotes, ImportError, importNotesFile } from '@preread/core/import';
import { MAX_NOTES_CHARACTERS } from '@preread/core/notes';
import { formatCount } from '@preread/core/text';
import type { Files } from '@/services';

/** Text over the notes limit is imported for trimming, up to what a phone's editor can handle. */
const MAX_IMPORTED_CHARACTERS = 5 * MAX_NOTES_CHARACTERS;
const READ_FAILED_MESSAGE = "This file couldn't be opened. Check that it is saved on this phone.";

export type ImportResult =
  | { status: 'read'; fileName: string; notes: ImportedNotes }
  | { status: 'failed'; message: string };

/** Resolves to null when the author cancels. */
export async function pickNotesFile(files: Files): Promise<ImportResult | null> {
  try {
    const file = await files.pickFile();
    if (!file) return null;
    const notes = await importNotesFile(file);
    if (notes.text.length <= MAX_IMPORTED_CHARACTERS)
      return { status: 'read', fileName: file.name, notes };
    const message = `This file has ${formatCount(notes.text.length)} characters, and notes hold ${formatCount(MAX_NOTES_CHARACTERS)}. Paste the part that you need.`;
    return { status: 'failed', message };
  } catch (error) {
    return {
      status: 'failed',
      message: error instanceof ImportError ? error.message : READ_FAILED_MESSAGE,
    };
  }
}
