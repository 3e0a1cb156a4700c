import { splitParagraphs } from '@preread/core/export';
import type { CheckedMemo } from '@preread/core/records';
import { splitSentences } from '@preread/core/text';
import { StyleSheet, View } from 'react-native';
import { AppText, Sheet } from '@/components/common';
import { SPACE } from '@/theme';
import { SourceLines } from './SourceLines';

interface SourceSheetProps {
  /** One or more sentences of `version`. */
  text: string;
  version: CheckedMemo;
  notes: string;
  onClose(): void;
}

export function SourceSheet({ text, version, notes, onClose }: SourceSheetProps) {
  const sentences = splitParagraphs(text).flatMap((paragraph) => splitSentences(paragraph.text));
  return (
    <Sheet title="Sources" closeLabel="Done" onClose={onClose}>
      {sentences.map((sentence, index) => (
        <View key={index} style={styles.sentence}>
          <AppText>{sentence.text}</AppText>
          <SourceLines sentence={sentence.text} version={version} notes={notes} />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ sentence: { gap: SPACE.row, paddingBottom: SPACE.sm } });
