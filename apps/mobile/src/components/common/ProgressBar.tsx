import { View } from 'react-native';
import { type Hue, usePalette } from '@/theme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
  hue?: Hue;
  height?: number;
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
  hue = 'blue',
  height = 8,
}: ProgressBarProps) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { alignSelf: 'stretch', backgroundColor: palette.fill }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: palette.hues[hue].text }]} />
    </View>
  );
}
