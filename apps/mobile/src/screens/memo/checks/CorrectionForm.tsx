import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, TextField } from '@/components/common';
import { SPACE, TEXT_STYLES } from '@/theme';

const MAX_VISIBLE_LINE_COUNT = 3;

interface CorrectionFormProps {
  flaggedText: string;
  onDirtyChange(isDirty: boolean): void;
  onSubmit(correction: string): void;
}

export function CorrectionForm({ flaggedText, onDirtyChange, onSubmit }: CorrectionFormProps) {
  const [correction, setCorrection] = useState(flaggedText);
  const isCorrection = (text: string) => text.trim() !== '' && text.trim() !== flaggedText;
  return (
    <>
      <TextField
        autoFocus
        multiline
        label="Correction"
        value={correction}
        onChangeText={(text) => {
          setCorrection(text);
          onDirtyChange(isCorrection(text));
        }}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.field}
      />
      <Button
        label="Save correction"
        isDisabled={!isCorrection(correction)}
        onPress={() => onSubmit(correction)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { maxHeight: MAX_VISIBLE_LINE_COUNT * TEXT_STYLES.body.lineHeight + SPACE.md },
});
