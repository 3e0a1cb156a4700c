import { MIN_STEM_LENGTH } from '../notes/keywords';

/** A sentence restates a text when it holds this share of the text's stems. */
export const MIN_RESTATED_COVERAGE = 0.6;

/** Notes abbreviate, so "rev" matches "revenu". */
function isSameStem(left: string, right: string): boolean {
  if (left[0] !== right[0]) return false;
  if (Math.min(left.length, right.length) < MIN_STEM_LENGTH) return left === right;
  return left.startsWith(right) || right.startsWith(left);
}

export function hasStem(stems: readonly string[], stem: string): boolean {
  return stems.some((candidate) => isSameStem(candidate, stem));
}

/** The share of `stems` that `otherStems` also holds, or 0 when `stems` is empty. */
export function getCoverage(stems: readonly string[], otherStems: readonly string[]): number {
  return stems.filter((stem) => hasStem(otherStems, stem)).length / (stems.length || 1);
}

/** The Dice coefficient: 1 for equal sets, and 0 for disjoint or empty ones. */
export function getSimilarity(left: readonly string[], right: readonly string[]): number {
  const sharedCount =
    getCoverage(left, right) * left.length + getCoverage(right, left) * right.length;
  return sharedCount / (left.length + right.length || 1);
}
