import { appendToNotes } from '../notes';
import { collapseSpaces } from '../text';

export function toSingleLine(text: string): string {
  return collapseSpaces(text).trim();
}

/** Appends a "Q:" line and an "A:" line for each of `entries`. */
export function appendAnswers(
  notes: string,
  entries: readonly { question: string; answer: string }[],
): string {
  const lines = entries.map(
    ({ question, answer }) => `Q: ${toSingleLine(question)}\nA: ${toSingleLine(answer)}`,
  );
  return appendToNotes(notes, lines.join('\n'));
}
