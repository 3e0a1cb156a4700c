import type { Flag } from '@preread/core/records';
import type { TextSpan } from '@preread/core/text';

/** A figure, or the text of `flag`. */
export interface TextMark {
  start: number;
  end: number;
  flag?: Flag;
}

interface TextSegment {
  text: string;
  isFigure: boolean;
  /** The shortest of the flags that cover the segment. */
  flag: Flag | undefined;
}

/** Cuts `span` wherever one of `marks` starts or ends. Marks may overlap. */
export function splitAtMarks(span: TextSpan, marks: readonly TextMark[]): TextSegment[] {
  const innerOffsets = marks
    .flatMap(({ start, end }) => [start, end])
    .filter((offset) => span.start < offset && offset < span.end);
  const startOffsets = [...new Set([span.start, ...innerOffsets])].sort(
    (left, right) => left - right,
  );
  return startOffsets.map((start, index) => {
    const end = startOffsets[index + 1] ?? span.end;
    const coveringMarks = marks
      .filter((mark) => mark.start <= start && end <= mark.end)
      .sort((left, right) => left.end - left.start - (right.end - right.start));
    return {
      text: span.text.slice(start - span.start, end - span.start),
      isFigure: coveringMarks.some(({ flag }) => !flag),
      flag: coveringMarks.find(({ flag }) => flag)?.flag,
    };
  });
}
