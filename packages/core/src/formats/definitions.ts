export const TARGET_WORD_COUNT = 450;
export const MAX_WORD_COUNT = 550;
export const HALVE_RATIO = 0.55;

export const BUILTIN_FORMAT_KEYS = [
  'board-update',
  'executive-weekly',
  'investor-memo',
  'war-room-brief',
  'one-to-one',
  'decision-brief',
] as const;
export type BuiltinFormatKey = (typeof BUILTIN_FORMAT_KEYS)[number];

/** What a section is for. `context` holds background facts and discussion topics. */
export type SectionRole =
  | 'summary'
  | 'ask'
  | 'figures'
  | 'progress'
  | 'risk'
  | 'nextSteps'
  | 'recommendation'
  | 'options'
  | 'feedback'
  | 'context'
  | 'other';

interface FormatDefinition {
  name: string;
  /** Parallel to the format's headings in every language. */
  roles: readonly SectionRole[];
}

export const FORMAT_DEFINITIONS: Record<BuiltinFormatKey, FormatDefinition> = {
  'board-update': {
    name: 'Board update',
    roles: ['summary', 'ask', 'figures', 'risk', 'nextSteps'],
  },
  'executive-weekly': {
    name: 'Executive weekly',
    roles: ['summary', 'figures', 'progress', 'risk', 'nextSteps'],
  },
  'investor-memo': {
    name: 'Investor memo',
    roles: ['summary', 'figures', 'progress', 'risk', 'nextSteps', 'ask'],
  },
  'war-room-brief': {
    name: 'War-room brief',
    roles: ['summary', 'figures', 'risk', 'nextSteps', 'ask', 'nextSteps'],
  },
  'one-to-one': {
    name: '1:1 preparation',
    roles: ['summary', 'progress', 'context', 'feedback', 'ask'],
  },
  'decision-brief': {
    name: 'Decision brief',
    roles: ['ask', 'recommendation', 'context', 'options', 'risk', 'nextSteps'],
  },
};
