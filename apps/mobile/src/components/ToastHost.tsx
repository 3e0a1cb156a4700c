import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement, useAppStore } from '@/hooks';
import { createThemedStyles, ICON_SIZE, RADIUS, SPACE, usePalette } from '@/theme';
import { AppText, Bar } from './common';
import { CircleAlert, CircleCheck, Info } from './icons';

const TONES = {
  success: { ToneIcon: CircleCheck, hue: 'green' },
  error: { ToneIcon: CircleAlert, hue: 'red' },
  info: { ToneIcon: Info, hue: 'blue' },
} as const;

export function ToastHost() {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const toast = useAppStore('toast', (state) => state.toast);
  useAnnouncement(toast?.message);
  if (!toast) return null;
  const { ToneIcon, hue } = TONES[toast.tone];
  return (
    <Bar style={[styles.host, { top: insets.top + SPACE.sm }]}>
      <Animated.View key={toast.id} role="status" entering={FadeInUp} style={styles.toast}>
        <ToneIcon color={palette.hues[hue].text} size={ICON_SIZE.row} />
        <AppText variant="notice" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </Bar>
  );
}

const useStyles = createThemedStyles((palette) => ({
  host: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.row,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
    borderRadius: RADIUS.toast,
    backgroundColor: palette.card,
  },
  message: { flex: 1 },
}));
