import type { Flag } from '@preread/core/records';
import { View } from 'react-native';
import { AppText, QuoteBlock, Touchable } from '@/components/common';
import { ChevronRight } from '@/components/icons';
import { createThemedStyles, ICON_SIZE, SPACE, usePalette } from '@/theme';

interface FlagListProps {
  flags: readonly Flag[];
  onOpenFlag(flag: Flag): void;
}

export function FlagList({ flags, onOpenFlag }: FlagListProps) {
  const styles = useStyles();
  const palette = usePalette();
  return flags.map((flag, index) => (
    <Touchable
      key={index}
      aria-label={`Check “${flag.text}”: ${flag.reason}`}
      onPress={() => onOpenFlag(flag)}
    >
      <QuoteBlock hue="orange" style={styles.quote}>
        <View style={styles.text}>
          <AppText variant="labelStrong" hue="orange">
            {flag.reason}
          </AppText>
          <AppText variant="detail" numberOfLines={2}>
            “{flag.text}”
          </AppText>
        </View>
        <ChevronRight color={palette.hues.orange.text} size={ICON_SIZE.inline} />
      </QuoteBlock>
    </Touchable>
  ));
}

const useStyles = createThemedStyles((palette) => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    backgroundColor: palette.hues.orange.tint,
  },
  text: { flex: 1, gap: 2 },
}));
