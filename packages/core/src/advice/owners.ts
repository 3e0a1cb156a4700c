import { type Clause, findCue, splitClauses } from '../checks/clauses';
import { isGivenName } from '../checks/nameFlags';
import { hasLabel } from './predicates';
import type { Statement } from './statements';
import { findTopic, toSearchText } from './topics';

const MENTION = /(?:^|[\s(])@\w/;

export function getClauses({ text, languages }: Statement): Clause[] {
  return splitClauses({ text, start: 0, end: text.length }, [], languages);
}

/** Reads "Tom is negotiating", "need Dana to clear it" and "(Maria)". */
function assignsPerson(clause: Clause, { text, languages }: Statement): boolean {
  // In "Maria resigned", the person is the risk and not its owner.
  const riskStart = findCue(clause, 'risk')?.start ?? Infinity;
  return clause.keywords
    .filter((keyword) => /^\p{Lu}/u.test(keyword.text))
    .some((name) => {
      const hasTask =
        findTopic(toSearchText(text.slice(name.end, clause.end)), 'task', languages) === 0;
      if (isGivenName(name.text))
        return hasTask || (name.start === clause.start && riskStart === Infinity);
      const isMetricWord = clause.cues.some(
        ({ kind, start }) => kind === 'metric' && start === name.start,
      );
      return hasTask && !isMetricWord && riskStart === Infinity;
    });
}

export function namesOwner(statement: Statement): boolean {
  if (hasLabel(statement, 'owner')) return true;
  if (statement.cues.has('missingOwner')) return false;
  return (
    statement.cues.has('owner') ||
    MENTION.test(statement.text) ||
    getClauses(statement).some((clause) => assignsPerson(clause, statement))
  );
}
