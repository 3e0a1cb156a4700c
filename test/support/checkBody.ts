import { checkMemo } from '@preread/core/checks';
import type { CheckedMemo, Flag, Language } from '@preread/core/records';

interface CheckOptions {
  title?: string;
  language?: Language;
  modelFlags?: Flag[];
  previous?: CheckedMemo;
}

const HEADINGS = ['Summary', 'Decisions requested', 'Key figures', 'Risks', 'Next steps'];

/** Runs the checks on a memo with one section for each of `bodies`. */
export function checkBody(
  notes: string,
  bodies: string | string[],
  { title = 'Memo', language = 'en', modelFlags = [], previous }: CheckOptions = {},
): CheckedMemo {
  const sections = [bodies].flat().map((body, index) => ({ heading: HEADINGS[index] ?? '', body }));
  return checkMemo({ content: { title, sections }, modelFlags, notes, language, previous });
}

export function getBodies({ sections }: CheckedMemo): string[] {
  return sections.map(({ body }) => body);
}

/** Each open flag as `[text, reason]`. */
export function listFlags({ flags }: Pick<CheckedMemo, 'flags'>): [string, string][] {
  return flags.map(({ text, reason }) => [text, reason]);
}
