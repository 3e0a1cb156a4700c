import { StyleSheet } from 'react-native';
import type { Icon } from '@/components/icons';
import { type Hue, ICON_SIZE, usePalette } from '@/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  accessibilityLabel: string;
  onPress(): void;
  hue?: Hue;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  accessibilityLabel,
  onPress,
  hue = 'blue',
  size = ICON_SIZE.header,
  isDisabled,
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <ButtonIcon color={palette.hues[hue].text} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
