import { LIST_MARKER } from '../checks';
import { sliceSpan, type TextSpan } from '../text/textSpan';

interface Paragraph extends TextSpan {
  /** The span of a list item excludes its marker. */
  isListItem: boolean;
}

/** The non-blank lines of a section's `body`. */
export function splitParagraphs(body: string): Paragraph[] {
  return [...body.matchAll(/\S.*/g)].map(({ 0: line, index }) => {
    const isListItem = line.startsWith(LIST_MARKER);
    const start = index + (isListItem ? LIST_MARKER.length : 0);
    return { ...sliceSpan(body, start, index + line.length), isListItem };
  });
}
