import { findCue } from '../checks/clauses';
import { hasTopic, isAsk, isMetric, isRisk } from './predicates';
import { getClauses, type Statement } from './statements';

const MIN_EXPLANATION_KEYWORD_COUNT = 2;

/** Reads "revenue 4.2M vs plan 4.6M". A figure's key starts with its value. */
function isBelowTarget(statement: Statement): boolean {
  if (isAsk(statement) || !isMetric(statement) || !hasTopic(statement, 'target')) return false;
  const [actual, target] = statement.figures.filter(({ kind }) =>
    ['money', 'percent', 'quantity'].includes(kind),
  );
  return (
    actual !== undefined &&
    actual.kind === target?.kind &&
    parseFloat(actual.key) < parseFloat(target.key)
  );
}

/** Whether the statement reports a result that has already fallen short. */
export function isMiss(statement: Statement): boolean {
  const { cues } = statement;
  if (cues.has('tentative') || cues.has('negation')) return false;
  return hasTopic(statement, 'miss') || isBelowTarget(statement);
}

/** A risk that can still be managed, and so needs an owner. */
export function isOpenRisk(statement: Statement): boolean {
  return isRisk(statement) && !isMiss(statement) && statement.role !== 'feedback';
}

/** Notes often give a cause with no "because": "4.2M vs plan 4.6M, two deals slipped". */
export function statesCause(statement: Statement): boolean {
  if (hasTopic(statement, 'cause')) return true;
  if (!isMiss(statement)) return false;
  const [, ...laterClauses] = getClauses(statement);
  return laterClauses.some(
    (clause) =>
      clause.keywords.length >= MIN_EXPLANATION_KEYWORD_COUNT &&
      !/\d/.test(clause.text) &&
      !findCue(clause, 'ask', 'action', 'owner', 'uncertainty'),
  );
}
