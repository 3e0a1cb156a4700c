import { findSourceLines } from '@preread/core/checks';
import type { NoteLine } from '@preread/core/notes';
import type { CheckedMemo } from '@preread/core/records';
import { StyleSheet, View } from 'react-native';
import { AppText, QuoteBlock } from '@/components/common';
import { SPACE } from '@/theme';
import { MarkedText } from '../page/MarkedText';

function SourceLine({ line }: { line: NoteLine }) {
  const caption = line.speaker ?? line.heading;
  // A replacement of equal length keeps the offsets of the figures valid.
  const unwrappedText = line.text.replace(/[\r\n\t]/g, ' ');
  return (
    <QuoteBlock>
      {caption ? (
        <AppText variant="hint" hue="grey" numberOfLines={1}>
          {caption}
        </AppText>
      ) : null}
      <AppText>
        <MarkedText span={{ ...line, text: unwrappedText }} marks={line.figures} />
      </AppText>
    </QuoteBlock>
  );
}

interface SourceLinesProps {
  sentence: string;
  version: CheckedMemo;
  notes: string;
}

/** The lines of the notes that `sentence` came from, exactly as the author wrote them. */
export function SourceLines({ sentence, version, notes }: SourceLinesProps) {
  const lines = findSourceLines(sentence, notes, version.language);
  if (lines.length === 0) {
    return (
      <AppText variant="detail" hue="grey">
        {version.authoredSentences.some((authored) => authored.endsWith(sentence))
          ? 'You wrote this yourself. No line of your notes matches it.'
          : 'No line of your notes matches this wording.'}
      </AppText>
    );
  }
  return (
    <View style={styles.lines}>
      <AppText variant="label" hue="grey">
        In your notes
      </AppText>
      {lines.map((line) => (
        <SourceLine key={line.index} line={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACE.sm } });
