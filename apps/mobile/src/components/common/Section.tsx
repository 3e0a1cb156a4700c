import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { AppText } from './AppText';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title ? (
        <AppText role="heading" variant="label" hue="grey" style={styles.caption}>
          {title}
        </AppText>
      ) : null}
      {children}
      {footnote ? (
        <AppText variant="hint" hue="grey" style={styles.caption}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  caption: { paddingHorizontal: SPACE.md },
});
