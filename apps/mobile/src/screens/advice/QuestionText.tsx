import { splitQuote } from '@preread/core/advice';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import { type Hue, SPACE } from '@/theme';

/** A question, under the words that it quotes. */
export function QuestionText({ text, hue }: { text: string; hue?: Hue }) {
  const { quote, question } = splitQuote(text);
  return (
    <View style={styles.text}>
      {quote !== null && (
        <AppText variant="notice" hue="grey">
          {quote}
        </AppText>
      )}
      <AppText role="heading" variant="bodyStrong" hue={hue}>
        {question}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACE.xs } });
