export interface Range {
  start: number;
  end: number;
}

/** Binary search for the index of the first span that starts at or after `offset`. */
function findFirstIndexFrom(spans: readonly Range[], offset: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((spans[middle]?.start ?? Infinity) < offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The span that holds `offset`. `spans` must be sorted and must not overlap. */
export function findSpanAt<Span extends Range>(
  spans: readonly Span[],
  offset: number,
): Span | undefined {
  const nextIndex = findFirstIndexFrom(spans, offset + 1);
  const span = nextIndex > 0 ? spans[nextIndex - 1] : undefined;
  return span && offset < span.end ? span : undefined;
}

/** The sorted `spans` that start at or after `start` and before `end`. */
export function findSpansIn<Span extends Range>(
  spans: readonly Span[],
  start: number,
  end: number,
): Span[] {
  return spans.slice(findFirstIndexFrom(spans, start), findFirstIndexFrom(spans, end));
}

/** Whether a break at `offset` would cut one of the sorted `spans` in two. */
export function isInsideSpan(spans: readonly Range[], offset: number): boolean {
  return (findSpanAt(spans, offset)?.start ?? offset) < offset;
}
