import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import { SPACE } from '@/theme';
import { FlagList } from './FlagList';

interface FlagGroupProps extends ComponentProps<typeof FlagList> {
  title: string;
  footnote?: string;
}

/** A titled list of flags outside the memo's page. */
export function FlagGroup({ title, footnote, flags, onOpenFlag }: FlagGroupProps) {
  if (flags.length === 0) return null;
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" hue="grey" style={styles.caption}>
        {title}
      </AppText>
      <FlagList flags={flags} onOpenFlag={onOpenFlag} />
      {footnote ? (
        <AppText variant="hint" hue="grey" style={styles.caption}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  caption: { paddingHorizontal: SPACE.md },
});
