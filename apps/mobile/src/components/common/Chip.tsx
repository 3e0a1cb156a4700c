import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, type Hue, RADIUS, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  hue: Hue;
  isSelected: boolean;
  onPress(): void;
}

/** One choice of a filter. */
export function Chip({ label, hue, isSelected, onPress }: ChipProps) {
  const { text, tint } = usePalette().hues[hue];
  return (
    <Touchable role="radio" aria-checked={isSelected} aria-label={label} onPress={onPress}>
      <View style={[styles.chip, { backgroundColor: tint, borderColor: isSelected ? text : tint }]}>
        <View style={[styles.dot, { backgroundColor: text }]} />
        <AppText variant="label" hue={hue} maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
