import type { NotesAnalysis } from '../notes';

/** Returns a getter that runs `build` once for each analysis, and frees the result with it. */
export function memoizeByAnalysis<Value>(
  build: (analysis: NotesAnalysis) => Value,
): (analysis: NotesAnalysis) => Value {
  const cache = new WeakMap<NotesAnalysis, Value>();
  return (analysis) => {
    const value = cache.get(analysis) ?? build(analysis);
    cache.set(analysis, value);
    return value;
  };
}
