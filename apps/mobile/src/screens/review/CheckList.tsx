import { MAX_SUB_SCORE, SCORE_WEIGHTS } from '@preread/core/advice';
import type { Review, ReviewCheck } from '@preread/core/records';
import { StyleSheet, View } from 'react-native';
import { AppText, Group } from '@/components/common';
import { CircleAlert, CircleCheck } from '@/components/icons';
import { ICON_SIZE, SPACE, usePalette } from '@/theme';
import { CATEGORIES } from './categories';

function CheckRow({ check: { label, sentence, isPassed } }: { check: ReviewCheck }) {
  const { hues } = usePalette();
  const StatusIcon = isPassed ? CircleCheck : CircleAlert;
  return (
    <View accessible style={styles.row}>
      <StatusIcon color={hues[isPassed ? 'green' : 'orange'].text} size={ICON_SIZE.row} />
      <View style={styles.text}>
        <AppText variant="notice">{label}</AppText>
        {sentence !== null && (
          <AppText variant="detail" hue="grey" numberOfLines={isPassed ? 1 : undefined}>
            {sentence}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Every check behind the scores, one group for each sub-score. */
export function CheckList({ review }: { review: Review }) {
  return CATEGORIES.map(({ category, label }) => {
    const weight = SCORE_WEIGHTS[category];
    return (
      <Group
        key={category}
        title={`${label} · ${review[category] * weight} of ${MAX_SUB_SCORE * weight} points`}
      >
        {review.checks
          .filter((check) => check.category === category)
          .map((check, index) => (
            <CheckRow key={index} check={check} />
          ))}
      </Group>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACE.row,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.row,
  },
  text: { flex: 1 },
});
