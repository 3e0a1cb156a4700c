import { getCoverage, MIN_RESTATED_COVERAGE } from '../../checks/overlap';
import { LANGUAGE_PACKS } from '../../languages';
import type { CheckedMemo } from '../../records';
import { detectFormat, type FormatKey } from '../memoFormat';
import { hasAmount, hasDeadline, hasLabel, hasMoney, isAsk } from '../predicates';
import { getPassage } from '../related';
import { getMemoRoles, type MemoStatement } from '../statements';
import type { Finding } from './finding';

/** These ask for introductions or commitments, which have no price. */
const FORMATS_WITHOUT_AMOUNT: readonly FormatKey[] = ['investor-memo', 'one-to-one'];

export function isInAskSection({ role }: MemoStatement): boolean {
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

export function checkAsk(memo: CheckedMemo, allStatements: MemoStatement[]): Finding[] {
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
