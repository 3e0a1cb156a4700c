import { StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/icons';
import { type Hue, ICON_SIZE, RADIUS, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';

export function Tag({ label, hue, icon: TagIcon }: { label: string; hue: Hue; icon?: Icon }) {
  const { text, tint } = usePalette().hues[hue];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {TagIcon && <TagIcon color={text} size={ICON_SIZE.badge} />}
      <AppText variant="tag" hue={hue} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
  },
  label: { flexShrink: 1 },
});
