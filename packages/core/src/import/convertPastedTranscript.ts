import { importNotesText } from './importNotes';

const CUE_ARROW = '-->';

function countCueArrows(text: string): number {
  return text.split(CUE_ARROW).length - 1;
}

/**
 * Returns `nextNotes`, with the text that the edit inserted converted if it is a transcript.
 * A text field reports the keyboard's Paste as an ordinary change.
 */
export function convertPastedTranscript(previousNotes: string, nextNotes: string): string {
  if (countCueArrows(nextNotes) <= countCueArrows(previousNotes)) return nextNotes;

  const maxSharedLength = Math.min(previousNotes.length, nextNotes.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previousNotes[prefixLength] === nextNotes[prefixLength])
    prefixLength += 1;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousNotes.at(-1 - suffixLength) === nextNotes.at(-1 - suffixLength)
  )
    suffixLength += 1;

  const insertionEnd = nextNotes.length - suffixLength;
  const insertion = importNotesText(nextNotes.slice(prefixLength, insertionEnd));
  if (insertion.kind !== 'transcript') return nextNotes;
  const parts = [
    nextNotes.slice(0, prefixLength).trimEnd(),
    insertion.text,
    nextNotes.slice(insertionEnd).trimStart(),
  ];
  return parts.filter((part) => part !== '').join('\n');
}
