import { BUILTIN_FORMAT_KEYS, type BuiltinFormatKey, getFormatHeadings } from '../formats';
import type { CheckedMemo } from '../records';

export type FormatKey = BuiltinFormatKey | 'custom';

/** Judged by the version's own headings, because the memo's format can change after it. */
export function detectFormat({ sections, language }: CheckedMemo): FormatKey {
  const hasHeadingsOf = (key: BuiltinFormatKey) =>
    getFormatHeadings(key, language).every(({ text }) =>
      sections.some(({ heading }) => heading === text),
    );
  return BUILTIN_FORMAT_KEYS.find(hasHeadingsOf) ?? 'custom';
}
