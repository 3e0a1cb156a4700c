import { FLAG_REASONS } from '../../checks';
import { isInSentence } from '../../checks/readMemo';
import type { CheckedMemo } from '../../records';
import { hasOwner } from '../owners';
import { hasAmount, hasLabel, hasTopic, isAsk, isOwnerlessAction } from '../predicates';
import { findRelated, getPassage } from '../related';
import { isOpenRisk } from '../results';
import { getMemoRoles, type MemoStatement, readMemoStatements } from '../statements';
import { checkAsk, isInAskSection } from './checkAsk';
import type { Finding } from './finding';

/** A statement about results. Requests, plans and risks have checks of their own. */
function isClaim(statement: MemoStatement): boolean {
  const { role, cues } = statement;
  if (
    isInAskSection(statement) ||
    isAsk(statement) ||
    hasLabel(statement, 'amount', 'deadline', 'owner', 'risk')
  )
    return false;
  if (hasAmount(statement)) return true;
  if (role === 'nextSteps' || role === 'risk' || cues.has('action')) return false;
  return hasTopic(statement, 'trend') || (role === 'figures' && cues.has('metric'));
}

function checkEvidence(memo: CheckedMemo, statements: MemoStatement[]): Finding[] {
  // Undefined stands for a flag outside the sections. A missing owner has a check of its own.
  const flaggedSubjects = new Set(
    memo.flags
      .filter(({ reason }) => reason !== FLAG_REASONS.noOwner)
      .map((flag) => statements.find((statement) => isInSentence(flag, statement))),
  );
  const claims = statements.filter(
    (statement) => isClaim(statement) && !flaggedSubjects.has(statement),
  );
  const findings = [
    ...[...flaggedSubjects].map((subject): Finding => ({
      checkName: 'flag',
      isPassed: false,
      subject,
    })),
    ...claims.map((subject): Finding => ({
      checkName: 'claim',
      isPassed: findRelated(subject, statements).some(hasAmount),
      subject,
    })),
  ];
  return findings.length > 0 ? findings : [{ checkName: 'anyFigure', isPassed: false }];
}

function checkRisks(memo: CheckedMemo, statements: MemoStatement[]): Finding[] {
  const findings: Finding[] = [];
  const checkedStatements = new Set<MemoStatement>();
  const riskSection = statements.filter(({ role }) => role === 'risk');
  // Elsewhere, a risk word mostly explains a result, as in "two deals slipped".
  const risks = (riskSection.length > 0 ? riskSection : statements).filter(isOpenRisk);

  for (const subject of [...risks, ...statements.filter(isOwnerlessAction)]) {
    if (checkedStatements.has(subject)) continue;
    getPassage(subject, statements).forEach((statement) => checkedStatements.add(statement));
    const isPassed = hasOwner(subject, statements);
    findings.push({
      checkName: risks.includes(subject) ? 'riskOwner' : 'actionOwner',
      isPassed,
      subject,
    });
  }
  if (getMemoRoles(memo).includes('risk')) {
    return [{ checkName: 'anyRisk', isPassed: riskSection.length + risks.length > 0 }, ...findings];
  }
  return findings.length > 0 ? findings : [{ checkName: 'noOwnerless', isPassed: true }];
}

/** Reads nothing but `memo`, so a version always gives the same findings. */
export function collectFindings(memo: CheckedMemo): Finding[] {
  const statements = readMemoStatements(memo);
  return [
    ...checkAsk(memo, statements),
    ...checkEvidence(memo, statements),
    ...checkRisks(memo, statements),
  ];
}
