import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Icon } from '@/components/icons';
import { BAR_FONT_SCALE_LIMIT, type Hue, ICON_SIZE, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  hue?: Hue;
  icon?: Icon;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  hue = 'blue',
  icon: ButtonIcon,
  isDisabled,
  accessibilityLabel = label,
  style,
}: TextButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {ButtonIcon && <ButtonIcon color={palette.hues[hue].text} size={ICON_SIZE.inline} />}
      <AppText variant="bodyStrong" hue={hue} maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
