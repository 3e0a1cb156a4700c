import type { MemoInspection } from '@preread/core/checks';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/common';
import { ChevronRight, ShieldCheck, TriangleAlert } from '@/components/icons';
import { ICON_SIZE, RADIUS, SPACE, usePalette } from '@/theme';
import { preventLineBreaks } from '../page/preventLineBreaks';
import { formatQuantity } from '@preread/core/text';

const SOURCE_HINT = 'Tap a sentence for its source';

function describeChecks(matchedFigureCount: number, flagCount: number): string {
  const verb = matchedFigureCount === 1 ? 'matches' : 'match';
  const parts = [
    matchedFigureCount > 0 && `${formatQuantity(matchedFigureCount, 'figure')} ${verb} your notes`,
    flagCount > 0 && preventLineBreaks(`${flagCount} to check`),
  ];
  return parts.filter(Boolean).join(' · ') || 'Nothing to check';
}

interface CheckSummaryProps {
  /** Null until the checks have run. */
  inspection: MemoInspection | null;
  flagCount: number;
  onPress(): void;
}

export function CheckSummary({ inspection, flagCount, onPress }: CheckSummaryProps) {
  const hue = flagCount > 0 ? 'orange' : 'green';
  const StatusIcon = flagCount > 0 ? TriangleAlert : ShieldCheck;
  const { text, tint } = usePalette().hues[hue];
  const leftOutCount = inspection?.leftOut.length ?? 0;
  return (
    <Touchable onPress={onPress} style={[styles.summary, { backgroundColor: tint }]}>
      <StatusIcon color={text} size={ICON_SIZE.row} />
      <View style={styles.text}>
        <AppText variant="notice" hue={hue}>
          {inspection
            ? describeChecks(inspection.matchedFigureCount, flagCount)
            : 'Checking figures…'}
        </AppText>
        <AppText variant="hint" hue={hue}>
          {leftOutCount > 0 ? `${leftOutCount} left out · ${SOURCE_HINT}` : SOURCE_HINT}
        </AppText>
      </View>
      <ChevronRight color={text} size={ICON_SIZE.inline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.row,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
