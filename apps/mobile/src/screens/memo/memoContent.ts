import type { MemoContent } from '@preread/core/records';

export function hasSameText(left: MemoContent, right: MemoContent): boolean {
  return (
    left.title === right.title &&
    left.sections.length === right.sections.length &&
    left.sections.every(({ body }, index) => body === right.sections[index]?.body)
  );
}
