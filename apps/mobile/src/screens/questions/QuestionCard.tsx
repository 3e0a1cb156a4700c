import type { ToughQuestion } from '@preread/core/records';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Card, Notice, QuoteBlock, Tag, TextButton } from '@/components/common';
import { Eye, EyeOff, TriangleAlert } from '@/components/icons';
import { useAnnouncement } from '@/hooks';
import { BAR_FONT_SCALE_LIMIT, createThemedStyles, SPACE } from '@/theme';
import { QuestionText } from '../advice/QuestionText';

const NUMBER_DISC_SIZE = 26;

export function QuestionCard({ item, position }: { item: ToughQuestion; position: number }) {
  const { question, answer, isAnswered, flags } = item;
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const toggleLabel = isRevealed ? 'Hide answer' : 'Show answer';
  useAnnouncement(isRevealed ? answer : null);
  return (
    <Card style={styles.card}>
      <View style={styles.numberDisc}>
        <AppText variant="labelStrong" hue="blue" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {position}
        </AppText>
      </View>
      <View style={styles.content}>
        <QuestionText text={question} />
        {isRevealed && (
          <View style={styles.answer}>
            <QuoteBlock hue={isAnswered ? 'blue' : 'orange'} style={styles.quote}>
              <AppText>{answer}</AppText>
            </QuoteBlock>
            {flags.map(({ text, reason }, index) => (
              <Notice
                key={index}
                hue="orange"
                icon={TriangleAlert}
                message={reason}
                detail={`“${text}”`}
              />
            ))}
          </View>
        )}
        <View style={styles.actions}>
          <TextButton
            icon={isRevealed ? EyeOff : Eye}
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} ${position}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          {!isAnswered && <Tag hue="orange" label="Not in your notes" />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { flexDirection: 'row', gap: SPACE.row, paddingBottom: SPACE.sm },
  numberDisc: {
    width: NUMBER_DISC_SIZE,
    height: NUMBER_DISC_SIZE,
    borderRadius: NUMBER_DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.hues.blue.tint,
  },
  content: { flex: 1, paddingTop: SPACE.xs / 2 },
  answer: { gap: SPACE.sm, marginTop: SPACE.row },
  quote: { paddingVertical: 0, paddingRight: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
}));
