import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Icon } from '@/components/icons';
import { ICON_SIZE, RADIUS, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  /** `secondary` sits on the page, `tinted` on a card. */
  variant?: 'primary' | 'secondary' | 'tinted' | 'destructive';
  icon?: Icon;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isBusy,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { backgroundColor, color } = {
    primary: { backgroundColor: palette.primaryButton, color: palette.buttonText },
    secondary: { backgroundColor: palette.card, color: palette.hues.blue.text },
    tinted: { backgroundColor: palette.hues.blue.tint, color: palette.hues.blue.text },
    destructive: { backgroundColor: palette.destructiveButton, color: palette.buttonText },
  }[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {ButtonIcon && !isBusy && <ButtonIcon color={color} size={ICON_SIZE.row} />}
      <AppText
        variant="bodyStrong"
        isCentered
        maxFontSizeMultiplier={2}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
