import { StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/icons';
import { ICON_SIZE, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ToolbarAction {
  icon: Icon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** A footer's row of labelled icon buttons. Only labels of several words wrap. */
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
          style={[styles.action, label.includes(' ') && styles.wrapping]}
        >
          <ActionIcon color={palette.hues.blue.text} size={ICON_SIZE.header} />
          <AppText variant="tag" hue="blue" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 6 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingTop: 2,
  },
  wrapping: { flexShrink: 1 },
});
