import { convertPastedTranscript } from '@preread/core/import';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { BareInput, FixedScreen } from '@/components/common';
import { FormatPicker } from '@/components/FormatPicker';
import { LanguagePicker } from '@/components/LanguagePicker';
import { ModelGate } from '@/components/ModelGate';
import { StorageNotice } from '@/components/StorageNotice';
import { useAppStore } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { BAR_FONT_SCALE_LIMIT, RADIUS, SPACE, usePalette } from '@/theme';
import { GenerateBar } from './GenerateBar';
import { NotesHeader } from './NotesHeader';
import { NotesToolbar } from './NotesToolbar';
import { useMemoField } from './useMemoField';

function Pickers({ memoId }: { memoId: string }) {
  const setFormat = useAppStore('library', (state) => state.setFormat);
  const setLanguage = useAppStore('library', (state) => state.setLanguage);
  const formatKey = useMemoField(memoId, 'formatKey');
  const formatName = useMemoField(memoId, 'formatName');
  const language = useMemoField(memoId, 'language');
  if (!formatKey || !formatName || !language) return null;
  return (
    <View style={styles.pickers}>
      <FormatPicker
        formatKey={formatKey}
        formatName={formatName}
        onChange={(key) => setFormat(memoId, key)}
      />
      <LanguagePicker language={language} onChange={(key) => setLanguage(memoId, key)} />
    </View>
  );
}

function NotesInput({ memoId }: { memoId: string }) {
  const palette = usePalette();
  const updateNotes = useAppStore('library', (state) => state.updateNotes);
  const notes = useMemoField(memoId, 'notes') ?? '';
  return (
    <BareInput
      multiline
      accessibilityLabel="Meeting notes"
      placeholder="Type, paste or dictate your notes. Rough is fine: results, figures, risks, and what you need decided."
      value={notes}
      onChangeText={(text) => updateNotes(memoId, convertPastedTranscript(notes, text))}
      style={[styles.input, { backgroundColor: palette.card }]}
    />
  );
}

export function NotesScreen({ route }: ScreenProps<'Notes'>) {
  const { memoId } = route.params;
  // On a small phone the keyboard leaves room for little more than the text and Generate.
  const isTyping = useKeyboardState((state) => state.isVisible);
  const hasLargeText = useWindowDimensions().fontScale >= BAR_FONT_SCALE_LIMIT;
  return (
    <FixedScreen
      footer={
        <>
          <NotesToolbar memoId={memoId} isHidden={isTyping && hasLargeText} />
          <GenerateBar memoId={memoId} />
        </>
      }
    >
      <NotesHeader memoId={memoId} isTyping={isTyping} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.header}
        contentContainerStyle={styles.headerContent}
      >
        {!isTyping && <Pickers memoId={memoId} />}
        <StorageNotice />
        {!isTyping && <ModelGate memoId={memoId} />}
      </ScrollView>
      <NotesInput memoId={memoId} />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, maxHeight: '65%' },
  headerContent: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
  pickers: { flexDirection: 'row', gap: SPACE.sm },
  input: {
    flex: 1,
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.row,
    paddingBottom: SPACE.row,
    borderRadius: RADIUS.card,
  },
});
