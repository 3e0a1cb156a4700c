import { StyleSheet, type ViewProps } from 'react-native';
import { type Hue, RADIUS, SPACE, usePalette } from '@/theme';
import { Card } from './Card';

export function QuoteBlock({ hue = 'blue', style, ...viewProps }: ViewProps & { hue?: Hue }) {
  const palette = usePalette();
  return (
    <Card
      {...viewProps}
      style={[styles.quote, { borderLeftColor: palette.hues[hue].text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: SPACE.xs,
    padding: SPACE.row,
    borderLeftWidth: 3,
    borderRadius: RADIUS.control,
    borderTopLeftRadius: 2,
    borderBottomLeftRadius: 2,
  },
});
