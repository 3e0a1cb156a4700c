import type { ComponentProps } from 'react';
import { Section, type SectionProps } from '@/components/common';
import { FlagList } from './FlagList';

type FlagGroupProps = ComponentProps<typeof FlagList> & Omit<SectionProps, 'children'>;

/** A titled list of flags outside the memo's page. */
export function FlagGroup({ flags, onOpenFlag, ...captions }: FlagGroupProps) {
  if (flags.length === 0) return null;
  return (
    <Section {...captions}>
      <FlagList flags={flags} onOpenFlag={onOpenFlag} />
    </Section>
  );
}
