import type { SectionRole } from '../../formats';
import type { AdviceText, FactName } from '../../languages/schema/advice';
import { namesOwner } from '../owners';
import { hasAmount, hasDeadline, isAsk, isMetric, isRisk, type Predicate } from '../predicates';
import type { CheckName } from './finding';

/** How a suggestion makes a failed check pass. */
export interface Remedy {
  /** The advice on the suggestion's card. */
  text: string;
  /** The section to add to, for a check that has no sentence of its own. */
  role?: SectionRole;
  /** Recognises the missing fact in a line of the notes. */
  statesFact?: Predicate;
  /** What to ask the author when the notes lack it. With no label, the answer goes in brackets. */
  prompt?: { factName: FactName; label?: keyof AdviceText['factLabels'] };
}

export const NO_REQUEST_ADVICE = 'Say that nothing is requested';

export const REMEDIES: Partial<Record<CheckName, Remedy>> = {
  decision: {
    text: 'State what you are asking for',
    role: 'ask',
    statesFact: isAsk,
    prompt: { factName: 'decision', label: 'request' },
  },
  amount: {
    text: 'Put an amount on the ask',
    statesFact: hasAmount,
    prompt: { factName: 'amount', label: 'amount' },
  },
  optionCost: { text: 'Put the cost beside your recommendation' },
  deadline: {
    text: 'Put a date on the ask',
    statesFact: hasDeadline,
    prompt: { factName: 'requestDate', label: 'deadline' },
  },
  opening: { text: 'Bring the ask into the opening' },
  anyFigure: { text: 'Report the main figure', role: 'figures', statesFact: isMetric },
  claim: {
    text: 'Back this claim with a figure',
    statesFact: hasAmount,
    prompt: { factName: 'figure' },
  },
  anyRisk: {
    text: 'Name the main risk',
    role: 'risk',
    statesFact: isRisk,
    prompt: { factName: 'risk', label: 'risk' },
  },
  riskOwner: {
    text: 'Give this risk an owner',
    statesFact: namesOwner,
    prompt: { factName: 'riskOwner', label: 'owner' },
  },
  actionOwner: {
    text: 'Give this action an owner',
    statesFact: namesOwner,
    prompt: { factName: 'actionOwner', label: 'owner' },
  },
};
