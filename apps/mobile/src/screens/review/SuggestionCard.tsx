import { fillReplacement } from '@preread/core/advice';
import type { Suggestion } from '@preread/core/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Notice, QuoteBlock, TextField } from '@/components/common';
import { CircleCheck } from '@/components/icons';
import { type Hue, SPACE } from '@/theme';

interface SuggestionCardProps {
  suggestion: Suggestion;
  answer: string;
  isDisabled: boolean;
  onAnswerChange(answer: string): void;
  onApply(): void;
}

function Excerpt({ label, hue, children }: { label: string; hue: Hue; children: ReactNode }) {
  return (
    <QuoteBlock hue={hue} style={styles.excerpt}>
      <AppText variant="labelStrong" hue={hue}>
        {label}
      </AppText>
      {children}
    </QuoteBlock>
  );
}

export function SuggestionCard({
  suggestion,
  answer,
  isDisabled,
  onAnswerChange,
  onApply,
}: SuggestionCardProps) {
  const { text, target, question, applied } = suggestion;
  const replacement = fillReplacement(suggestion, answer);
  const keptText =
    [target, target.slice(0, -1)].find((start) => replacement.startsWith(start)) ?? '';
  const needsAnswer = question !== null && !applied;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="cardTitle">
        {text}
      </AppText>
      <Excerpt label="Before" hue="grey">
        <AppText hue="grey">{target}</AppText>
      </Excerpt>
      <Excerpt label="After" hue="green">
        <AppText>
          {keptText}
          <AppText hue="green">{replacement.slice(keptText.length)}</AppText>
        </AppText>
      </Excerpt>
      {needsAnswer && (
        <TextField
          label={question}
          hint="Your notes don't say. Your answer is added to them too."
          returnKeyType="done"
          value={answer}
          onChangeText={onAnswerChange}
        />
      )}
      {applied ? (
        <Notice hue="green" icon={CircleCheck} message="Applied" />
      ) : (
        <Button
          variant="tinted"
          label="Apply"
          isDisabled={isDisabled || (needsAnswer && answer.trim() === '')}
          onPress={onApply}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.row },
  excerpt: { gap: 0, paddingVertical: 0, paddingRight: 0 },
  button: { paddingVertical: SPACE.row },
});
