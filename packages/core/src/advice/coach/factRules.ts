import { isGivenName } from '../../checks/nameFlags';
import type { FactName } from '../../languages/schema/advice';
import { namesOwner } from '../owners';
import {
  hasAmount,
  hasDate,
  hasDeadline,
  hasMoney,
  hasTopic,
  hasYear,
  isAsk,
  isCash,
  isMetric,
  isOwnerlessAction,
  isRisk,
  matchAll,
  matchAny,
  matchFigure,
  matchTopic,
  type Predicate,
} from '../predicates';
import { isMiss, isOpenRisk, statesCause } from '../results';
import type { Statement } from '../statements';
import { startsWithTopic } from '../topics';

export interface FactRule {
  statesFact: Predicate;
  /** Selects the lines that each need the fact. Absent: any one line of the notes can state it. */
  isSubject?: Predicate;
  /** True when the fact is needed for every subject. Otherwise one subject with it is enough. */
  isPerSubject?: boolean;
}

const CAPITALIZED_WORD = /\p{Lu}\p{Ll}+/gu;
const WORD_BEFORE_NAME = /\p{L}+(?= \p{Lu})/gu;

function namesCounterpart({ text, languages }: Statement): boolean {
  const precedingWords = text.match(WORD_BEFORE_NAME) ?? [];
  const names = text.match(CAPITALIZED_WORD) ?? [];
  return (
    precedingWords.some((word) => startsWithTopic(word, 'meeting', languages)) ||
    names.some(isGivenName)
  );
}

/** Two figures of one kind, as in "84 from 140", compare without a word for it. */
function hasFigurePair(statement: Statement): boolean {
  const kinds = statement.figures.map(({ kind }) => kind);
  return hasAmount(statement) && new Set(kinds).size < kinds.length;
}

const isDated = matchAny(matchFigure('date'), hasYear);
const namesPeriod = matchAny(matchFigure('period'), matchAll(matchTopic('period'), isDated));
const isRevenue = matchAll(matchTopic('revenue'), hasAmount);
const isResult: Predicate = (statement) =>
  isMetric(statement) && !isAsk(statement) && !isCash(statement);
const isAction: Predicate = (statement) =>
  isOwnerlessAction(statement) || statement.role === 'nextSteps';
const isCriticism: Predicate = (statement) =>
  statement.role === 'feedback' || hasTopic(statement, 'criticism');
const isRequest: Predicate = (statement) => statement.role === 'ask' || isAsk(statement);

/** `section` has no rule here: it depends on a template's heading. */
export const FACT_RULES: Record<Exclude<FactName, 'section'>, FactRule> = {
  actionOwner: { isSubject: isAction, statesFact: namesOwner, isPerSubject: true },
  alternatives: { statesFact: matchTopic('option') },
  amount: { isSubject: isAsk, statesFact: hasAmount },
  asOfTime: { statesFact: matchFigure('time') },
  blockerOwner: { isSubject: isRisk, statesFact: namesOwner, isPerSubject: true },
  burn: { statesFact: matchTopic('burn') },
  cash: { statesFact: matchAll(matchTopic('cash'), hasAmount) },
  cashDate: { isSubject: isCash, statesFact: hasDate },
  commitments: { statesFact: matchTopic('commitment') },
  comparator: {
    isSubject: isResult,
    statesFact: matchAny(matchTopic('target', 'previous'), hasFigurePair),
  },
  containment: { statesFact: matchTopic('containment') },
  cost: {
    statesFact: (statement) => hasMoney(statement) && !hasTopic(statement, 'revenue', 'cash'),
  },
  counterpart: { statesFact: namesCounterpart },
  currency: { isSubject: matchAll(isRevenue, hasMoney), statesFact: matchFigure('money') },
  deadline: { isSubject: isAsk, statesFact: hasDeadline },
  decider: { statesFact: matchAny(matchTopic('decider'), matchAll(isAsk, namesOwner)) },
  decision: { statesFact: isRequest },
  dissent: { statesFact: matchTopic('dissent') },
  example: {
    isSubject: isCriticism,
    statesFact: matchAny(matchTopic('example'), hasAmount, hasDate),
    isPerSubject: true,
  },
  figure: { isSubject: matchTopic('trend'), statesFact: hasAmount, isPerSubject: true },
  funding: { statesFact: matchTopic('funding') },
  impact: { statesFact: matchAny(matchAll(matchTopic('impact'), hasAmount), hasMoney) },
  lead: { statesFact: ({ cues }) => cues.has('owner') },
  missCause: { isSubject: isMiss, statesFact: statesCause },
  newDate: { isSubject: matchTopic('slip'), statesFact: matchFigure('date'), isPerSubject: true },
  nextUpdate: { statesFact: matchTopic('nextUpdate') },
  noticeDeadline: { statesFact: matchAll(matchTopic('notice'), hasDeadline) },
  outcome: { statesFact: matchTopic('outcome') },
  period: { statesFact: matchAny(namesPeriod, matchAll(isResult, isDated)) },
  previousFigure: {
    isSubject: isRevenue,
    statesFact: matchAny(matchTopic('previous'), hasFigurePair),
  },
  recommendation: { statesFact: matchTopic('recommendation') },
  request: { statesFact: isRequest },
  requestDate: { isSubject: isAsk, statesFact: hasDeadline, isPerSubject: true },
  revenue: { statesFact: isRevenue },
  risk: { statesFact: isRisk },
  riskOwner: { isSubject: isOpenRisk, statesFact: namesOwner, isPerSubject: true },
  runway: { statesFact: matchTopic('runway') },
  status: { statesFact: matchTopic('status') },
  target: { isSubject: isResult, statesFact: matchTopic('target'), isPerSubject: true },
  week: { statesFact: namesPeriod },
  worstNews: { statesFact: matchAny(isRisk, isMiss) },
};

export type RuleName = keyof typeof FACT_RULES;
