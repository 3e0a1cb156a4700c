/** A substring and its offsets in the text that holds it. `end` is exclusive. */
export interface TextSpan {
  text: string;
  start: number;
  end: number;
}

export function sliceSpan(text: string, start: number, end: number): TextSpan {
  return { text: text.slice(start, end), start, end };
}

/**
 * The matches of the global `pattern` in `span`, with offsets in the text that holds `span`.
 * Faster than `matchAll`, but `pattern` must have no anchor or lookaround.
 */
export function matchSpans(span: TextSpan, pattern: RegExp): TextSpan[] {
  let end = span.start;
  return (span.text.match(pattern) ?? []).map((text) => {
    const start = span.start + span.text.indexOf(text, end - span.start);
    end = start + text.length;
    return { text, start, end };
  });
}
