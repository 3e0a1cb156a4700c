import { getCoverage } from '../../checks/overlap';
import { LANGUAGE_PACKS } from '../../languages';
import type { CheckedMemo } from '../../records';
import { detectFormat, type FormatKey } from '../memoFormat';
import { hasOwner } from '../owners';
import {
  hasAmount,
  hasDeadline,
  hasLabel,
  hasMoney,
  hasTopic,
  isAsk,
  isOwnerlessAction,
} from '../predicates';
import { findRelated, getPassage } from '../related';
import { isOpenRisk } from '../results';
import { getMemoRoles, type MemoStatement, readMemoStatements } from '../statements';

export type CheckName =
  | 'decision'
  | 'noRequest'
  | 'amount'
  | 'optionCost'
  | 'deadline'
  | 'opening'
  | 'anyFigure'
  | 'claim'
  | 'flaggedFigure'
  | 'anyRisk'
  | 'riskOwner'
  | 'actionOwner'
  | 'noOwnerless';

export interface Finding {
  checkName: CheckName;
  isPassed: boolean;
  /** The sentence that was checked. */
  subject?: MemoStatement;
  /** Another sentence of the memo that holds the missing fact. */
  source?: MemoStatement;
}

/** These ask for introductions or commitments, which have no price. */
const FORMATS_WITHOUT_AMOUNT: readonly FormatKey[] = ['investor-memo', 'one-to-one'];
const MIN_RESTATED_COVERAGE = 0.6;

function isInAskSection({ role }: MemoStatement): boolean {
  return role === 'ask' || role === 'recommendation';
}

/** Of several requests, the first that names a decision or money. */
function findMainAsk(statements: MemoStatement[]): MemoStatement | undefined {
  const asks = statements.filter(isAsk);
  return (
    asks.find((ask) => ask.cues.has('decision') || hasMoney(ask)) ??
    asks[0] ??
    statements.filter(isInAskSection).find(({ cues }) => cues.has('decision') || cues.has('action'))
  );
}

/** Where the memo lists options, the amount that matters is the recommended option's cost. */
function checkAmount(
  subject: MemoStatement,
  askStatements: MemoStatement[],
  statements: MemoStatement[],
): Finding {
  const recommendation = askStatements.find(({ role }) => role === 'recommendation');
  const countSharedStems = ({ stems }: MemoStatement) =>
    stems.filter((stem) => recommendation?.stems.includes(stem)).length;
  const [option, runnerUp] = statements
    .filter((statement) => statement.role === 'options' && hasMoney(statement))
    .sort((left, right) => countSharedStems(right) - countSharedStems(left));
  if (option && runnerUp && countSharedStems(option) > countSharedStems(runnerUp)) {
    const cost = option.figures.find((figure) => hasMoney({ ...option, figures: [figure] }));
    const isPassed = askStatements.some(({ figures }) =>
      figures.some(({ key }) => key === cost?.key),
    );
    return { checkName: 'optionCost', isPassed, subject: recommendation, source: option };
  }
  const isPassed = askStatements.some(
    (statement) => hasAmount(statement) || hasLabel(statement, 'amount'),
  );
  return { checkName: 'amount', isPassed, subject };
}

function checkAsk(memo: CheckedMemo, allStatements: MemoStatement[]): Finding[] {
  const { noRequest } = LANGUAGE_PACKS[memo.language].advice;
  const statements = allStatements.filter(({ text }) => text !== noRequest);
  const candidates = getMemoRoles(memo).includes('ask')
    ? statements.filter(isInAskSection)
    : statements;
  const subject = findMainAsk(candidates);
  if (!subject) {
    const isForInformation = statements.length < allStatements.length;
    return [{ checkName: isForInformation ? 'noRequest' : 'decision', isPassed: isForInformation }];
  }

  const askStatements = [...getPassage(subject, statements), ...statements.filter(isInAskSection)];
  const isInOpening = statements.some(
    (statement) =>
      statement.sectionIndex === 0 &&
      (isAsk(statement) || getCoverage(subject.stems, statement.stems) >= MIN_RESTATED_COVERAGE),
  );
  const needsAmount = !FORMATS_WITHOUT_AMOUNT.includes(detectFormat(memo));
  return [
    { checkName: 'decision', isPassed: true, subject },
    ...(needsAmount ? [checkAmount(subject, askStatements, statements)] : []),
    { checkName: 'deadline', isPassed: askStatements.some(hasDeadline), subject },
    { checkName: 'opening', isPassed: isInOpening, source: subject },
  ];
}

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

function checkEvidence({ flags }: CheckedMemo, statements: MemoStatement[]): Finding[] {
  const hasFlaggedFigure = ({ sectionIndex, start, figures }: MemoStatement) =>
    flags.some(
      ({ text, location }) =>
        location?.sectionIndex === sectionIndex &&
        figures.some((figure) => start + figure.start === location.start && figure.text === text),
    );
  const findings = statements.flatMap((subject): Finding | [] => {
    if (hasFlaggedFigure(subject)) return { checkName: 'flaggedFigure', isPassed: false, subject };
    if (!isClaim(subject)) return [];
    return {
      checkName: 'claim',
      isPassed: findRelated(subject, statements).some(hasAmount),
      subject,
    };
  });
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

/** Stays the same in later versions, while the checked sentence does. */
export function getFindingId({ checkName, subject }: Finding): string {
  return `${checkName} ${subject?.text ?? ''}`.trim();
}
