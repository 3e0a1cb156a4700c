import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import { SPACE } from '@/theme';
import { FlagList } from './FlagList';

interface FlagGroupProps extends ComponentProps<typeof FlagList> {
  title: string;
}

/** A titled list of flags outside the memo's page. */
export function FlagGroup({ title, flags, onOpenFlag }: FlagGroupProps) {
  if (flags.length === 0) return null;
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" hue="grey" style={styles.title}>
        {title}
      </AppText>
      <FlagList flags={flags} onOpenFlag={onOpenFlag} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  title: { paddingHorizontal: SPACE.md },
});
