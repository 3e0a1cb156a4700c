import { MAX_SUB_SCORE } from '@preread/core/advice';
import type { Review } from '@preread/core/records';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, ProgressBar } from '@/components/common';
import { BAR_FONT_SCALE_LIMIT, type Hue, SPACE, type TextVariant } from '@/theme';
import { CATEGORIES } from './categories';

const MAX_OVERALL_SCORE = 100;
/** Fits the longest word of a tile's label at the default text size. */
const MIN_TILE_LABEL_WIDTH = 62;

function getGrade(fraction: number): { hue: Hue; verdict: string } {
  if (fraction === 1) return { hue: 'green', verdict: 'Board-ready' };
  if (fraction >= 0.7) return { hue: 'blue', verdict: 'Nearly ready' };
  return { hue: 'orange', verdict: 'Needs work' };
}

interface ScoreProps {
  label: string;
  score: number;
  maxScore: number;
  variant: TextVariant;
  hue?: Hue;
}

function Score({ label, score, maxScore, variant, hue }: ScoreProps) {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${label} ${score} of ${maxScore}`}
      style={styles.score}
    >
      <AppText variant={variant} hue={hue} maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {score}
      </AppText>
      <AppText
        variant="detail"
        hue="grey"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >{`/ ${maxScore}`}</AppText>
    </View>
  );
}

function ScoreTile({ label, score }: { label: string; score: number }) {
  const fraction = score / MAX_SUB_SCORE;
  const fontScale = Math.min(useWindowDimensions().fontScale, BAR_FONT_SCALE_LIMIT);
  return (
    <Card style={[styles.tile, { minWidth: MIN_TILE_LABEL_WIDTH * fontScale + 2 * SPACE.row }]}>
      <AppText
        variant="hint"
        hue="grey"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.tileLabel}
      >
        {label}
      </AppText>
      <Score label={label} score={score} maxScore={MAX_SUB_SCORE} variant="title" />
      <ProgressBar
        accessibilityLabel={label}
        fraction={fraction}
        hue={getGrade(fraction).hue}
        height={4}
      />
    </Card>
  );
}

export function ScoreSummary({ review }: { review: Review }) {
  const { overall, checks } = review;
  const { hue, verdict } = getGrade(overall / MAX_OVERALL_SCORE);
  const passedCount = checks.filter(({ isPassed }) => isPassed).length;
  return (
    <View style={styles.summary}>
      <Card style={styles.overall}>
        <Score
          label="Overall score"
          score={overall}
          maxScore={MAX_OVERALL_SCORE}
          variant="display"
          hue={hue}
        />
        <View>
          <AppText variant="headline">{verdict}</AppText>
          <AppText
            variant="detail"
            hue="grey"
          >{`${passedCount} of ${checks.length} checks pass`}</AppText>
        </View>
      </Card>
      <View style={styles.tiles}>
        {CATEGORIES.map(({ category, label }) => (
          <ScoreTile key={category} label={label} score={review[category]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm },
  overall: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flex: 1, gap: SPACE.xs, padding: SPACE.row },
  tileLabel: { flexGrow: 1 },
});
