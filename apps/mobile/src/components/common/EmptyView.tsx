import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/icons';
import { ICON_SIZE, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';

interface EmptyViewProps {
  icon: Icon;
  title: string;
  message: string;
  /** The one button that leads on. */
  children?: ReactNode;
}

export function EmptyView({ icon: EmptyIcon, title, message, children }: EmptyViewProps) {
  const palette = usePalette();
  return (
    <View style={styles.view}>
      <EmptyIcon color={palette.outline} size={ICON_SIZE.empty} strokeWidth={1.5} />
      <AppText variant="headline" isCentered>
        {title}
      </AppText>
      <AppText hue="grey" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.row,
    padding: SPACE.lg,
  },
});
