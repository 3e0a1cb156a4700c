import { View } from 'react-native';
import { ChevronDown, type Icon } from '@/components/icons';
import {
  BAR_FONT_SCALE_LIMIT,
  createThemedStyles,
  ICON_SIZE,
  RADIUS,
  SPACE,
  usePalette,
} from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress(): void;
  icon?: Icon;
  /** Shows a chevron, for a pill that opens a list of options. */
  isPicker?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  onPress,
  icon: PillIcon,
  isPicker,
  isDisabled,
  accessibilityLabel = label,
}: PillProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.shrinkable}
    >
      <View style={styles.pill}>
        {PillIcon && <PillIcon color={palette.hues.blue.text} size={ICON_SIZE.inline} />}
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.shrinkable}
        >
          {label}
        </AppText>
        {isPicker && <ChevronDown color={palette.outline} size={ICON_SIZE.inline} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.row,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  shrinkable: { flexShrink: 1 },
}));
