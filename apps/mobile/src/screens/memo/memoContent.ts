import { applyManualEdit } from '@preread/core/checks';
import type { MemoContent, MemoVersion } from '@preread/core/records';

export function hasSameText(left: MemoContent, right: MemoContent): boolean {
  return (
    left.title === right.title &&
    left.sections.length === right.sections.length &&
    left.sections.every(({ body }, index) => body === right.sections[index]?.body)
  );
}

/** Recomputes the flags, because the author can change the notes after a version is stored. */
export function recheckVersion(version: MemoVersion, notes: string): MemoVersion {
  return { ...version, ...applyManualEdit(version, version, notes) };
}
