/** What a sentence can be about, beyond the kinds in `CuePhrases`. */
export type Topic =
  | 'assumption'
  | 'burn'
  | 'cash'
  | 'cause'
  | 'commitment'
  /** What follows if nothing is done: "otherwise". */
  | 'consequence'
  | 'containment'
  | 'criticism'
  /** A body or role that takes decisions: "board". */
  | 'decider'
  | 'dissent'
  | 'example'
  | 'forecast'
  | 'funding'
  | 'impact'
  /** Precedes the other person in a meeting: "with". */
  | 'meeting'
  /** Something that has already gone wrong: "below plan", "failed". */
  | 'miss'
  | 'nextUpdate'
  | 'notice'
  | 'option'
  | 'outcome'
  | 'period'
  | 'previous'
  | 'recommendation'
  /** A date in words, which is not a figure: "tomorrow". */
  | 'relativeDate'
  /** An action against a risk: "negotiating". */
  | 'response'
  | 'revenue'
  | 'reversal'
  | 'runway'
  | 'slip'
  | 'status'
  | 'target'
  /** Follows the name of a person who has a task: "to", "is checking". */
  | 'task'
  /** A claim of size or change, which a figure should back: "grew", "strong". */
  | 'trend';

/** What the coach or the review can ask the author for. */
export type FactName =
  | 'actionOwner'
  | 'alternatives'
  | 'amount'
  | 'asOfTime'
  | 'blockerOwner'
  | 'burn'
  | 'cash'
  | 'cashDate'
  | 'commitments'
  | 'comparator'
  | 'containment'
  | 'cost'
  | 'counterpart'
  | 'currency'
  | 'deadline'
  | 'decider'
  | 'decision'
  | 'dissent'
  | 'example'
  | 'figure'
  | 'funding'
  | 'impact'
  | 'lead'
  | 'missCause'
  | 'newDate'
  | 'nextUpdate'
  | 'noticeDeadline'
  | 'outcome'
  | 'period'
  | 'previousFigure'
  | 'recommendation'
  | 'request'
  | 'requestDate'
  | 'revenue'
  | 'risk'
  | 'riskOwner'
  | 'runway'
  | 'section'
  | 'status'
  | 'target'
  | 'week'
  | 'worstNews';

/** What an audience can ask about a memo. */
export type ChallengeName =
  | 'alternatives'
  | 'assumption'
  | 'benchmark'
  | 'cause'
  | 'commitment'
  | 'confirmation'
  | 'dissent'
  | 'driver'
  | 'evidence'
  | 'example'
  | 'forecast'
  | 'funding'
  | 'impact'
  | 'justification'
  | 'nextStep'
  | 'notice'
  | 'omission'
  | 'owner'
  | 'refusal'
  | 'relevance'
  | 'request'
  | 'response'
  | 'reversal'
  | 'runway'
  | 'slippage'
  | 'worstCase';

export interface AdviceText {
  quoteMarks: readonly [opening: string, closing: string];
  /** Name the slots of a prompt. */
  slotLabels: Record<'question' | 'sentence', string>;
  /** Open a sentence that a suggestion adds to the memo. Each ends with its colon. */
  factLabels: Record<'request' | 'amount' | 'deadline' | 'owner' | 'risk', string>;
  noRequest: string;
  noAnswer: string;
  /** Precedes the closest facts when the notes do not hold an answer. */
  partialAnswer: string;
  /** Word lists in the syntax of `CuePhrases`. */
  topics: Record<Topic, string>;
  facts: Record<FactName, readonly [question: string, reason: string]>;
  challenges: Record<ChallengeName, string>;
}
