import type { ChallengeName } from '../../languages/schema/advice';
import { namesOwner } from '../owners';
import {
  hasAmount,
  hasDeadline,
  hasMoney,
  hasTopic,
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
import { isMiss, statesCause } from '../results';

export interface ChallengeRule {
  /** Selects the sentences of the memo that invite the question. Absent: it is on the whole memo. */
  isSubject?: Predicate;
  isAnswer: Predicate;
  /** True when an answer need not share any words with the subject. */
  isAnswerAnywhere?: boolean;
  /** Recognises, anywhere in the notes, the closest fact when there is no answer. */
  isBackground?: Predicate;
}

const isMainAsk: Predicate = (statement) =>
  isAsk(statement) &&
  !isListedRisk(statement) &&
  !['summary', 'context', 'nextSteps'].includes(statement.role);

const isForecast: Predicate = (statement) =>
  hasTopic(statement, 'forecast') &&
  !isMiss(statement) &&
  statement.role !== 'feedback' &&
  hasAmount(statement);
const isGoodResult: Predicate = (statement) =>
  isMetric(statement) &&
  hasTopic(statement, 'previous', 'trend') &&
  !isMiss(statement) &&
  !isRisk(statement);
const isUncomparedResult: Predicate = (statement) =>
  (isMetric(statement) || hasMoney(statement)) &&
  ['summary', 'figures', 'other'].includes(statement.role) &&
  !isAsk(statement) &&
  !hasTopic(statement, 'target');
const isUnconfirmed: Predicate = ({ cues }) => cues.has('caveat') || cues.has('uncertainty');
const isDatedStep: Predicate = (statement) =>
  statement.role === 'nextSteps' && hasDeadline(statement) && !isForecast(statement);
const isListedRisk: Predicate = (statement) => statement.role === 'risk' && isRisk(statement);
const isResponse = matchAny(namesOwner, matchTopic('response'));

export const CHALLENGE_RULES: Record<ChallengeName, ChallengeRule> = {
  alternatives: {
    isSubject: isMainAsk,
    isAnswerAnywhere: true,
    isAnswer: (statement) =>
      !isAsk(statement) &&
      hasTopic(statement, 'option') &&
      (statement.role === 'options' || hasMoney(statement)),
  },
  assumption: { isSubject: matchTopic('assumption'), isAnswer: matchTopic('consequence') },
  benchmark: {
    isSubject: isUncomparedResult,
    isAnswer: matchAll(matchTopic('target'), hasAmount),
  },
  cause: {
    isSubject: matchAny(isMiss, matchAll(isRisk, matchTopic('cause'))),
    isAnswer: statesCause,
  },
  commitment: {
    isSubject: (statement) => hasTopic(statement, 'commitment') && !hasDeadline(statement),
    isAnswer: hasDeadline,
  },
  confirmation: { isSubject: isUnconfirmed, isAnswer: matchAll(isResponse, hasDeadline) },
  dissent: { isAnswer: matchTopic('dissent') },
  driver: { isSubject: isGoodResult, isAnswer: matchTopic('cause') },
  evidence: { isAnswer: isMetric },
  example: { isAnswer: ({ role }) => role === 'feedback' },
  forecast: { isSubject: isForecast, isAnswer: matchTopic('assumption', 'cause') },
  funding: {
    isSubject: matchAll(isMainAsk, hasMoney),
    isAnswer: matchTopic('funding'),
    isBackground: isCash,
  },
  impact: {
    isAnswer: (statement) =>
      hasTopic(statement, 'impact') && hasAmount(statement) && !isAsk(statement),
  },
  justification: { isSubject: isMainAsk, isAnswer: matchTopic('cause') },
  nextStep: {
    isAnswer: matchAny(
      isDatedStep,
      (statement) => statement.cues.has('action') && hasDeadline(statement),
    ),
  },
  notice: { isAnswer: matchTopic('notice') },
  omission: {
    isAnswer: (statement) => !('sectionIndex' in statement) && isRisk(statement),
  },
  owner: { isSubject: isOwnerlessAction, isAnswer: namesOwner },
  refusal: { isSubject: isMainAsk, isAnswer: matchTopic('consequence') },
  relevance: { isSubject: (statement) => !isAsk(statement), isAnswer: matchTopic('consequence') },
  request: { isAnswer: (statement) => statement.role === 'ask' && isAsk(statement) },
  response: { isSubject: isListedRisk, isAnswer: isResponse },
  reversal: { isAnswer: matchTopic('reversal') },
  runway: {
    isSubject: isCash,
    isAnswerAnywhere: true,
    isAnswer: matchAll(matchTopic('runway', 'burn'), hasAmount),
  },
  slippage: { isSubject: isDatedStep, isAnswer: matchTopic('consequence') },
  worstCase: { isSubject: isListedRisk, isAnswer: matchAll(isRisk, matchFigure('money')) },
};
