/** A substring and its offsets in the text that holds it. `end` is exclusive. */
export interface TextSpan {
  text: string;
  start: number;
  end: number;
}

export function sliceSpan(text: string, start: number, end: number): TextSpan {
  return { text: text.slice(start, end), start, end };
}
