import type { FigureKind } from '../figures';
import { LANGUAGE_PACKS } from '../languages';
import type { AdviceText, Topic } from '../languages/schema/advice';
import { isAmount } from '../notes/noteLine';
import type { Statement } from './statements';
import { getTopicPattern } from './topics';

export type Predicate = (statement: Statement) => boolean;

/** The figure grammar reads a year with no month as a quantity. */
const YEAR = /^(?:19|20)\d\d$/;

const MIN_QUOTABLE_TERM_COUNT = 2;

export function hasTopic({ searchText, languages }: Statement, ...topics: Topic[]): boolean {
  return topics.some((topic) => getTopicPattern(topic, languages).test(searchText));
}

/** Builds the predicate for statements on any of `topics`. */
export function matchTopic(...topics: Topic[]): Predicate {
  return (statement) => hasTopic(statement, ...topics);
}

export function matchAll(...predicates: Predicate[]): Predicate {
  return (statement) => predicates.every((predicate) => predicate(statement));
}

export function matchAny(...predicates: Predicate[]): Predicate {
  return (statement) => predicates.some((predicate) => predicate(statement));
}

export function matchFigure(...kinds: FigureKind[]): Predicate {
  return ({ figures }) => figures.some(({ kind }) => kinds.includes(kind));
}

/** Whether the statement opens as a suggestion writes it, such as "Owner: Dana." */
export function hasLabel(
  { text, languages }: Statement,
  ...labels: (keyof AdviceText['factLabels'])[]
): boolean {
  return languages.some((code) =>
    labels.some((label) => text.startsWith(LANGUAGE_PACKS[code].advice.factLabels[label])),
  );
}

export function hasAmount({ figures }: Statement): boolean {
  return figures.some((figure) => isAmount(figure) && !YEAR.test(figure.text));
}

export function hasYear({ figures }: Statement): boolean {
  return figures.some(({ text }) => YEAR.test(text));
}

/** Notes often omit the currency, so a scale as in "1.5M" counts too. */
export function hasMoney({ figures }: Statement): boolean {
  return figures.some(
    ({ kind, text }) => kind === 'money' || (kind === 'quantity' && /\d\s?\p{L}/u.test(text)),
  );
}

export const hasDate = matchAny(matchFigure('date', 'time', 'period'), matchTopic('relativeDate'));

export function hasDeadline(statement: Statement): boolean {
  const hasTimeLimit = statement.cues.has('deadline') && matchFigure('duration')(statement);
  return hasDate(statement) || hasTimeLimit || hasLabel(statement, 'deadline');
}

export const isCash = matchAll(matchTopic('cash'), hasMoney);

export function isMetric(statement: Statement): boolean {
  return statement.cues.has('metric') && hasAmount(statement);
}

export function isAsk(statement: Statement): boolean {
  return statement.cues.has('ask') || hasLabel(statement, 'request');
}

export function isRisk(statement: Statement): boolean {
  const { cues, role } = statement;
  if (hasLabel(statement, 'owner')) return false;
  if (cues.has('risk')) return true;
  // A risk section also holds requests, responses and reassurances such as "No data was lost."
  const isOtherContent = isAsk(statement) || cues.has('negation') || cues.has('ownerVerb');
  return (
    role === 'risk' && statement.startsParagraph && (cues.has('uncertainty') || !isOtherContent)
  );
}

export function isOwnerlessAction({ cues }: Statement): boolean {
  return cues.has('missingOwner') || cues.has('impersonalAction');
}

/** A fragment such as "Not decided." means nothing when quoted by itself. */
export function isQuotable({ stems, figures }: Statement): boolean {
  return stems.length + figures.length >= MIN_QUOTABLE_TERM_COUNT;
}
