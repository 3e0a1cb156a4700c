import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, createThemedStyles, SPACE } from '@/theme';
import { Bar } from './Bar';

export function Footer({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <Bar onLayout={onLayout} style={styles.content}>
        {children}
      </Bar>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.hairline,
    backgroundColor: palette.page,
  },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.row,
  },
}));
