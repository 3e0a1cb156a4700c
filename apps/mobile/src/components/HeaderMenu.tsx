import { StyleSheet, View } from 'react-native';
import { useServices } from '@/hooks';
import type { MenuAction } from '@/services';
import { ICON_SIZE, MIN_TOUCH_SIZE, usePalette } from '@/theme';
import { Ellipsis } from './icons';

export function HeaderMenu({ actions }: { actions: readonly MenuAction[] }) {
  const { Menu } = useServices();
  const palette = usePalette();
  return (
    <Menu accessibilityLabel="More actions" actions={actions}>
      <View style={styles.trigger}>
        <Ellipsis color={palette.hues.blue.text} size={ICON_SIZE.header} />
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  trigger: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
