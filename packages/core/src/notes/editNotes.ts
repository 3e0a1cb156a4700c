/** Counts non-space characters only. */
export const MIN_NOTES_CHARACTERS = 20;
export const MAX_NOTES_CHARACTERS = 40_000;

// Anchored, so that it stops at the minimum and never scans long notes.
const HAS_MIN_CHARACTERS = new RegExp(String.raw`^(?:\s*\S){${MIN_NOTES_CHARACTERS}}`, 'u');

export function validateNotes(notes: string): 'tooShort' | 'tooLong' | null {
  if (notes.length > MAX_NOTES_CHARACTERS) return 'tooLong';
  return HAS_MIN_CHARACTERS.test(notes) ? null : 'tooShort';
}

/** Appends `addition` on a new line. Existing text is unchanged and nothing is truncated. */
export function appendToNotes(notes: string, addition: string): string {
  const trimmedAddition = addition.trim();
  if (trimmedAddition === '') return notes;
  if (notes.trim() === '') return trimmedAddition;
  return `${notes}${notes.endsWith('\n') ? '' : '\n'}${trimmedAddition}`;
}
