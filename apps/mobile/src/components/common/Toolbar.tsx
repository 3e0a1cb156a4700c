import { StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/icons';
import { BAR_FONT_SCALE_LIMIT, ICON_SIZE, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ToolbarAction {
  icon: Icon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** A row of labelled icon buttons. */
export function Toolbar({ actions }: { actions: readonly ToolbarAction[] }) {
  const palette = usePalette();
  return (
    <View style={styles.toolbar}>
      {actions.map(({ icon: ActionIcon, label, onPress, isDisabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.action}
        >
          <ActionIcon color={palette.hues.blue.text} size={ICON_SIZE.header} />
          <AppText variant="tag" hue="blue" isCentered maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACE.xs },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingTop: 2,
  },
});
