import {
  type BuiltinFormatKey,
  getSectionRoles,
  isBuiltinFormatKey,
  type SectionRole,
} from '../../formats';
import type { Heading } from '../../records';
import type { RuleName } from './factRules';

const FACTS_BY_FORMAT: Record<BuiltinFormatKey, readonly RuleName[]> = {
  'board-update': [
    'decision',
    'amount',
    'deadline',
    'period',
    'comparator',
    'cash',
    'missCause',
    'riskOwner',
    'actionOwner',
  ],
  'executive-weekly': ['week', 'status', 'target', 'blockerOwner', 'newDate', 'actionOwner'],
  'investor-memo': [
    'cash',
    'cashDate',
    'burn',
    'runway',
    'revenue',
    'currency',
    'previousFigure',
    'worstNews',
    'request',
  ],
  'war-room-brief': ['asOfTime', 'lead', 'impact', 'containment', 'noticeDeadline', 'nextUpdate'],
  'one-to-one': ['counterpart', 'outcome', 'commitments', 'example', 'requestDate'],
  'decision-brief': [
    'decider',
    'deadline',
    'recommendation',
    'alternatives',
    'cost',
    'funding',
    'dissent',
  ],
};

const FACTS_BY_ROLE: readonly (readonly [SectionRole, ...RuleName[]])[] = [
  ['ask', 'decision', 'deadline'],
  ['recommendation', 'recommendation'],
  ['risk', 'risk', 'riskOwner'],
  ['figures', 'figure', 'comparator'],
  ['options', 'alternatives'],
  ['feedback', 'example'],
  ['nextSteps', 'actionOwner'],
];

/** These arise only from a line of the notes, so they suit any template. */
const GENERAL_FACTS: readonly RuleName[] = ['riskOwner', 'actionOwner'];

/** Most important first. A custom template's facts follow from what its headings are for. */
export function getCriticalFacts(
  headings: readonly Heading[],
  formatKey: string,
): readonly RuleName[] {
  if (isBuiltinFormatKey(formatKey)) return FACTS_BY_FORMAT[formatKey];
  const roles = getSectionRoles(headings);
  const facts = FACTS_BY_ROLE.flatMap(([role, ...names]) => (roles.includes(role) ? names : []));
  return [...new Set([...facts, ...GENERAL_FACTS])];
}
