import type { Memo } from '@preread/core/records';
import { memo as memoizeComponent } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common';
import { createThemedStyles, SPACE } from '@/theme';
import { SwipeableMemoCard } from './SwipeableMemoCard';

const RAIL_X = 20;

interface TimelineEntryProps {
  memo: Memo;
  /** Set on the first memo of each day. */
  dayLabel: string | null;
  onOpen(memo: Memo): void;
  onDelete(memo: Memo): void;
}

export const TimelineEntry = memoizeComponent(function TimelineEntry({
  dayLabel,
  ...cardProps
}: TimelineEntryProps) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.rail} />
      {dayLabel !== null && (
        <View style={styles.day}>
          <View style={styles.dayDot} />
          <AppText role="heading" variant="labelStrong" hue="grey">
            {dayLabel}
          </AppText>
        </View>
      )}
      <View style={styles.entry}>
        <View style={styles.entryDot} />
        <SwipeableMemoCard {...cardProps} />
      </View>
    </View>
  );
});

function createDotStyle(size: number, backgroundColor: string) {
  return {
    position: 'absolute',
    left: RAIL_X - size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
  } as const;
}

const useStyles = createThemedStyles((palette) => ({
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: RAIL_X - 0.75,
    width: 1.5,
    backgroundColor: palette.fill,
  },
  day: { justifyContent: 'center', paddingLeft: RAIL_X + SPACE.md, paddingVertical: SPACE.row },
  dayDot: createDotStyle(8, palette.hues.blue.text),
  entry: { paddingLeft: RAIL_X + SPACE.md, paddingRight: SPACE.md, paddingBottom: SPACE.md },
  entryDot: { ...createDotStyle(6, palette.hues.blue.text), top: SPACE.lg, opacity: 0.5 },
}));
