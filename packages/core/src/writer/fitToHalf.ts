import { HALVE_RATIO, isUncoveredSection, type SectionRole } from '../formats';
import { LANGUAGE_PACKS } from '../languages';
import type { CheckedMemo, Language } from '../records';
import { countWords } from '../text';
import { scorePoint, trimToWordLimit } from './wordLimit';

/** A memo without these would mislead its reader, so they stay even if it is then too long. */
const ESSENTIAL_ROLES: readonly SectionRole[] = ['summary', 'ask', 'recommendation', 'risk'];

/**
 * Shortens the model's `bodies` to `HALVE_RATIO` of `memo`: first by sentences, then by whole
 * sections, weakest first and figures last. None is omitted unless that reaches the target.
 */
export function fitToHalf(
  bodies: readonly string[],
  memo: CheckedMemo,
  roles: readonly SectionRole[],
  languages: readonly Language[],
): string[] {
  const { title, wordCount, language, authoredSentences } = memo;
  const maxWords = Math.floor(wordCount * HALVE_RATIO) - countWords(title);
  const trimmedBodies = trimToWordLimit(bodies, maxWords, languages, authoredSentences);
  const getFiguresRank = (index: number) => (roles[index] === 'figures' ? 1 : 0);
  const omissibleSections = trimmedBodies
    .map((body, index) => ({ body, index, score: scorePoint(body, languages) }))
    .filter(({ index }) => index > 0 && !ESSENTIAL_ROLES.includes(roles[index] ?? 'other'))
    .filter(({ body }) => !isUncoveredSection(body))
    .filter(({ body }) => !authoredSentences.some((sentence) => body.includes(sentence)))
    .sort((a, b) => getFiguresRank(a.index) - getFiguresRank(b.index) || a.score - b.score);

  const shortenedBodies = [...trimmedBodies];
  const isWithinTarget = () => countWords(shortenedBodies.join('\n')) <= maxWords;
  for (const { index } of omissibleSections) {
    if (isWithinTarget()) break;
    shortenedBodies[index] = LANGUAGE_PACKS[language].formats.omittedSection;
  }
  return isWithinTarget() ? shortenedBodies : trimmedBodies;
}
