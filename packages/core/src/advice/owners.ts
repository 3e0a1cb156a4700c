import { type Clause, findCue } from '../checks/clauses';
import { isGivenName } from '../checks/nameFlags';
import { endsWithLinkWord } from '../notes/words';
import type { TextSpan } from '../text';
import { hasLabel, hasTopic, matchTopic } from './predicates';
import { findRelated, MIN_LOOSE_SHARE } from './related';
import { getClauses, type Statement } from './statements';
import { startsWithTopic } from './topics';

const MENTION = /(?:^|[\s(])@\w/;
const ACRONYM = /^\p{Lu}+$/u;

/** Reads "Tom is negotiating", "we need Dana to clear it", "CFO to follow up" and "(Maria)". */
function isAssignee(word: TextSpan, clause: Clause, statement: Statement): boolean {
  const { text, languages, role } = statement;
  const hasTask = startsWithTopic(text.slice(word.end, clause.end), 'task', languages);
  // In "Maria resigned", the person is the risk and not its owner.
  const isRiskClause = findCue(clause, 'risk') !== undefined;
  if (text.includes(`(${word.text})`) && !ACRONYM.test(word.text)) return true;
  if (isGivenName(word.text)) return hasTask || (word.start === clause.start && !isRiskClause);

  // "Sales in Germany will fall" and "Costs will rise" have the same form as an assignment.
  if (!hasTask || isRiskClause || endsWithLinkWord(text.slice(0, word.start).trimEnd(), languages))
    return false;
  if (findCue(clause, 'metric')?.start === word.start) return false;
  return (
    word.start > 0 ||
    ACRONYM.test(word.text) ||
    role === 'nextSteps' ||
    hasTopic(statement, 'response')
  );
}

function detectOwner(statement: Statement): boolean {
  if (hasLabel(statement, 'owner')) return true;
  if (statement.cues.has('missingOwner')) return false;
  if (statement.cues.has('owner') || MENTION.test(statement.text)) return true;
  return getClauses(statement)
    .filter((clause) => !findCue(clause, 'impersonalAction'))
    .some((clause) =>
      clause.keywords.some(
        (word) => /^\p{Lu}/u.test(word.text) && isAssignee(word, clause, statement),
      ),
    );
}

const ownershipByStatement = new WeakMap<Statement, boolean>();

/** Cached, because one statement can be related to many risks. */
export function namesOwner(statement: Statement): boolean {
  const isOwned = ownershipByStatement.get(statement) ?? detectOwner(statement);
  ownershipByStatement.set(statement, isOwned);
  return isOwned;
}

/** A response shares few words with its risk: "charged twice", "Hanna is checking the charges". */
export function hasOwner(subject: Statement, statements: readonly Statement[]): boolean {
  const responses = findRelated(subject, statements, MIN_LOOSE_SHARE).filter(
    matchTopic('response'),
  );
  return [...findRelated(subject, statements), ...responses].some(namesOwner);
}
