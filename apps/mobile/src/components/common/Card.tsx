import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
}));
