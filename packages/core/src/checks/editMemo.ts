import { isUncoveredSection } from '../formats';
import type { NoteLine } from '../notes';
import type { CheckedMemo, Flag, MemoContent } from '../records';
import { splitSentences } from '../text';
import { fillEmptyPassages } from './checkMemo';
import { flagMemo, repeatCorrections } from './flagMemo';
import {
  capitalizeSentence,
  getPassages,
  LIST_MARKER,
  mapPassages,
  mapSentences,
  replaceAt,
} from './passages';
import { isInSentence } from './readMemo';
import { getFlagClaim } from './resolutions';

export type FlagAnswer =
  { action: 'confirm' } | { action: 'remove' } | { action: 'correct'; correction: string };

/** A line with at most this many keywords, such as "12k spent", needs its heading. */
const MAX_DEPENDENT_KEYWORD_COUNT = 1;

function listSentences(content: MemoContent): string[] {
  return getPassages(content).flatMap((passage) =>
    splitSentences(passage.text).map(({ text }) => text),
  );
}

/** Flags the author's own `content`, and leaves it exactly as typed. */
export function applyManualEdit(
  previous: CheckedMemo,
  { title, sections }: MemoContent,
  notes: string,
): CheckedMemo {
  const oldSentences = new Set(listSentences(previous));
  const newSentences = new Set(listSentences({ title, sections }));
  const authoredSentences = new Set([
    ...previous.authoredSentences.filter(
      (text) => newSentences.has(text) || !oldSentences.has(text),
    ),
    ...[...newSentences].filter((text) => !oldSentences.has(text)),
  ]);
  const draft = { ...previous, title, sections, authoredSentences: [...authoredSentences] };
  return flagMemo(draft, notes);
}

/** Removes the flag's sentence from a section, or only the flagged words from the title. */
function removeFlaggedText(memo: CheckedMemo, flag: Flag): MemoContent {
  const content = mapPassages(memo, ({ sectionIndex, text }) => {
    if (sectionIndex !== flag.location?.sectionIndex) return text;
    if (sectionIndex === null) {
      return `${text.slice(0, flag.location.start).trimEnd()}${text.slice(flag.location.end)}`.trim();
    }
    return mapSentences(text, (sentence) =>
      isInSentence(flag, { ...sentence, sectionIndex }) ? '' : sentence.text,
    );
  });
  return fillEmptyPassages({ ...memo, ...content });
}

/** Applies and records the author's answer. Returns `memo` when `flag` is not open in it. */
export function resolveFlag(
  memo: CheckedMemo,
  flag: Flag,
  answer: FlagAnswer,
  notes: string,
): CheckedMemo {
  const otherFlags = memo.flags.filter(
    ({ text, reason, location }) =>
      text !== flag.text ||
      reason !== flag.reason ||
      location?.sectionIndex !== flag.location?.sectionIndex ||
      location?.start !== flag.location?.start,
  );
  if (otherFlags.length === memo.flags.length) return memo;

  const correction = answer.action === 'correct' ? answer.correction.trim() : null;
  const resolution = {
    action: answer.action,
    reason: flag.reason,
    correction,
    ...getFlagClaim(flag, memo),
  };
  const answered = { ...memo, flags: otherFlags, resolutions: [...memo.resolutions, resolution] };
  if (correction !== null && flag.location) {
    const content = replaceAt(memo, flag.location, correction);
    return repeatCorrections(applyManualEdit(answered, content, notes), notes);
  }
  const content = answer.action === 'remove' ? removeFlaggedText(memo, flag) : {};
  return flagMemo({ ...answered, ...content }, notes);
}

/** Appends the author's own `line` to a section, as a sentence. */
export function addLineToMemo(
  memo: CheckedMemo,
  line: NoteLine,
  sectionIndex: number,
  notes: string,
): CheckedMemo {
  const label =
    line.speaker ?? (line.keywords.size <= MAX_DEPENDENT_KEYWORD_COUNT ? line.heading : null);
  const statement = capitalizeSentence(label ? `${label}: ${line.content}` : line.content);
  const sentence = /[.!?]$/.test(statement) ? statement : `${statement.replace(/[,;:]$/, '')}.`;
  const content = mapPassages(memo, (passage) => {
    if (passage.sectionIndex !== sectionIndex) return passage.text;
    const body = passage.text.trimEnd();
    if (body === '' || isUncoveredSection(body)) return sentence;
    if (body.split('\n').at(-1)?.startsWith(LIST_MARKER))
      return `${body}\n${LIST_MARKER}${sentence}`;
    const isProse = /[.!?]$/.test(body) && !body.includes('\n');
    return `${body}${isProse ? ' ' : '\n'}${sentence}`;
  });
  return applyManualEdit(memo, content, notes);
}
