import { FREE_MEMOS_PER_MONTH } from '@preread/core/account';
import { AppText, Touchable } from '@/components/common';
import { Sparkles } from '@/components/icons';
import { useAppNavigation, useAppStore } from '@/hooks';
import { selectIsReadOnly } from '@/stores';
import { createThemedStyles, ICON_SIZE, RADIUS, SPACE, usePalette } from '@/theme';

export function QuotaBanner() {
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useAppNavigation();
  const isPro = useAppStore('entitlement', (state) => state.isPro);
  const remainingCount = useAppStore('quota', (state) => state.remainingCount);
  const isCountUnknown = useAppStore('storageHealth', selectIsReadOnly);
  if (isPro || isCountUnknown) return null;
  const message = `${remainingCount} of ${FREE_MEMOS_PER_MONTH} free memos left this month`;
  return (
    <Touchable
      aria-label={`${message}. Get Pro`}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.banner}
    >
      <Sparkles color={palette.hues.blue.text} size={ICON_SIZE.inline} />
      <AppText variant="label" hue="blue" style={styles.message}>
        {message}
      </AppText>
      <AppText variant="labelStrong" hue="blue">
        Get Pro
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.row,
    borderRadius: RADIUS.card,
    backgroundColor: palette.hues.blue.tint,
  },
  message: { flex: 1 },
}));
