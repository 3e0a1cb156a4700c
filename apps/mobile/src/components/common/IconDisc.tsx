import { StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/icons';
import { type Hue, ICON_SIZE, usePalette } from '@/theme';

export function IconDisc({ icon: DiscIcon, hue = 'blue' }: { icon: Icon; hue?: Hue }) {
  const { text, tint } = usePalette().hues[hue];
  return (
    <View style={[styles.disc, { backgroundColor: tint }]}>
      <DiscIcon color={text} size={ICON_SIZE.disc} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
