import { replaceAt } from '../../checks/passages';
import type { MemoContent, Suggestion } from '../../records';
import { splitSentences } from '../../text';
import { toSingleLine } from '../appendAnswers';

/** Stands in a replacement for the fact that the author has yet to give. */
export const ANSWER_PLACEHOLDER = '[…]';

/** The suggestion's replacement with `answer` in it. A blank answer leaves the placeholder. */
export function fillReplacement({ replacement, question }: Suggestion, answer: string): string {
  const text = toSingleLine(answer).replace(/\.$/, '');
  const start = replacement.lastIndexOf(ANSWER_PLACEHOLDER);
  if (question === null || text === '' || start < 0) return replacement;
  return replacement.slice(0, start) + text + replacement.slice(start + ANSWER_PLACEHOLDER.length);
}

/** Returns null when `target` does not stand in the suggestion's section. */
export function replaceTarget(
  memo: MemoContent,
  { sectionIndex, target, replacement }: Suggestion,
): MemoContent | null {
  const body = memo.sections[sectionIndex]?.body ?? '';
  // A whole sentence comes first, because a longer one can end with the same words.
  const start =
    splitSentences(body).find(({ text }) => text === target)?.start ?? body.indexOf(target);
  if (target === '' || start < 0) return null;
  return replaceAt(memo, { sectionIndex, start, end: start + target.length }, replacement);
}
