import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Check, ChevronRight, type Icon } from '@/components/icons';
import { type Hue, ICON_SIZE, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: Icon;
  iconHue?: Hue;
  /** When defined, the row is a radio option with a tick instead of a chevron. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Replaces the chevron. Pass null for none. */
  accessory?: ReactNode;
  onPress?(): void;
}

function RowAccessory({ accessory, isSelected, isDestructive, onPress }: RowProps) {
  const palette = usePalette();
  if (accessory !== undefined) return accessory;
  if (isSelected) return <Check color={palette.hues.blue.text} size={ICON_SIZE.row} />;
  if (isSelected === false) return <View style={styles.tickPlaceholder} />;
  if (!onPress || isDestructive) return null;
  return <ChevronRight color={palette.outline} size={ICON_SIZE.row} />;
}

export function Row(props: RowProps) {
  const {
    label,
    detail,
    value,
    icon: RowIcon,
    iconHue = 'blue',
    isSelected,
    isDestructive,
    isDisabled,
    onPress,
  } = props;
  const palette = usePalette();
  const content = (
    <>
      {RowIcon && (
        <RowIcon color={palette.hues[isDestructive ? 'red' : iconHue].text} size={ICON_SIZE.row} />
      )}
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <AppText variant="row" hue={isDestructive ? 'red' : undefined} style={styles.wrapping}>
            {label}
          </AppText>
          {value ? (
            <AppText hue="grey" style={styles.wrapping}>
              {value}
            </AppText>
          ) : null}
        </View>
        {detail ? (
          <AppText variant="detail" hue="grey">
            {detail}
          </AppText>
        ) : null}
      </View>
      <RowAccessory {...props} />
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.row,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.row,
  },
  text: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  wrapping: { maxWidth: '100%' },
  tickPlaceholder: { width: ICON_SIZE.row },
});
