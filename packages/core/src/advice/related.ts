import { findSourceLines } from '../checks';
import type { Language } from '../records';
import { hasLabel, hasTopic, isAsk, isRisk } from './predicates';
import type { NoteStatement, Statement } from './statements';

const MAX_FOLLOW_UP_COUNT = 3;
const MAX_RELATED_COUNT = 12;
/** A statement with this few keywords, such as "Deadline 5 May", depends on the one before it. */
const MAX_FRAGMENT_STEM_COUNT = 2;
/** A stem in more statements than this does not identify a subject by itself. */
const MAX_RARE_STEM_COUNT = 2;
const MIN_CLOSE_SHARE = 0.4;
export const MIN_LOOSE_SHARE = 0.2;

function isFollowUp(statement: Statement): boolean {
  const { cues, stems, startsParagraph } = statement;
  if (hasLabel(statement, 'amount', 'deadline', 'owner')) return true;
  const isNewRisk = isRisk(statement) && !cues.has('owner') && !hasTopic(statement, 'cause');
  if (!startsParagraph) return !isAsk(statement) && !isNewRisk;
  return stems.length <= MAX_FRAGMENT_STEM_COUNT && (cues.has('owner') || cues.has('deadline'));
}

/** `subject` and the statements directly after it that continue it. */
export function getPassage<S extends Statement>(subject: S, statements: readonly S[]): S[] {
  const start = statements.indexOf(subject) + 1;
  const following = statements.slice(start, start + MAX_FOLLOW_UP_COUNT);
  const end = following.findIndex((next) => next.role !== subject.role || !isFollowUp(next));
  return [subject, ...(end < 0 ? following : following.slice(0, end))];
}

/**
 * The passage of `subject`, then other statements on the same matter, closest first. `minShare`
 * is the share of the shorter statement's keywords that the two must have in common.
 */
export function findRelated<S extends Statement>(
  subject: S,
  statements: readonly S[],
  minShare = MIN_CLOSE_SHARE,
): S[] {
  const rareStems = subject.stems.filter(
    (stem) => statements.filter(({ stems }) => stems.includes(stem)).length <= MAX_RARE_STEM_COUNT,
  );
  function getShare({ stems }: S): number {
    const sharedStems = stems.filter((stem) => subject.stems.includes(stem));
    const isDistinctive =
      sharedStems.length > 1 || sharedStems.some((stem) => rareStems.includes(stem));
    return isDistinctive ? sharedStems.length / Math.min(stems.length, subject.stems.length) : 0;
  }
  const matches = statements
    .map((statement) => ({ statement, share: getShare(statement) }))
    .filter(({ share }) => share >= minShare)
    .sort((left, right) => right.share - left.share)
    .slice(0, MAX_RELATED_COUNT)
    .map(({ statement }) => statement);
  return [...new Set([...getPassage(subject, statements), ...matches])];
}

/** The lines of `notes` that a memo's `sentence` came from, and those related to them. */
export function findRelatedLines(
  sentence: string,
  lines: readonly NoteStatement[],
  notes: string,
  language: Language,
): NoteStatement[] {
  const sourceTexts = findSourceLines(sentence, notes, language).map(({ content }) => content);
  const sourceLines = sourceTexts.flatMap(
    (content) => lines.find(({ text }) => text === content) ?? [],
  );
  return [...new Set(sourceLines.flatMap((line) => findRelated(line, lines)))];
}
