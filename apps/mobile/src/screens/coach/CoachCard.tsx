import type { CoachQuestion } from '@preread/core/records';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, TextButton, TextField } from '@/components/common';
import { useAppStore } from '@/hooks';
import { hasPendingAnswer } from '@/stores';
import { SPACE } from '@/theme';
import { QuestionText } from '../advice/QuestionText';

interface CoachCardProps {
  coachQuestion: CoachQuestion;
  onSkippedChange(isSkipped: boolean): void;
}

export function CoachCard({ coachQuestion, onSkippedChange }: CoachCardProps) {
  const { id, question, reason, answer, state } = coachQuestion;
  const updateAnswer = useAppStore('advice', (advice) => advice.updateAnswer);
  const isSkipped = state === 'skipped';
  const actionLabel = isSkipped ? 'Undo' : 'Skip';
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.text}>
          <QuestionText text={question} hue={isSkipped ? 'grey' : undefined} />
          <AppText variant="detail" hue="grey">
            {isSkipped ? "Skipped. The coach won't ask this again." : reason}
          </AppText>
        </View>
        <TextButton
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${question}`}
          // Skipping would discard the typed answer.
          isDisabled={hasPendingAnswer(coachQuestion)}
          onPress={() => onSkippedChange(!isSkipped)}
          style={styles.action}
        />
      </View>
      {!isSkipped && (
        <TextField
          multiline
          label="Your answer"
          accessibilityLabel={`Your answer: ${question}`}
          value={answer ?? ''}
          onChangeText={(text) => updateAnswer(id, text)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  text: { flex: 1, gap: SPACE.xs },
  // Lines the label up with the question's first line, and keeps the full touch target.
  action: { justifyContent: 'flex-end', marginTop: -SPACE.row },
});
