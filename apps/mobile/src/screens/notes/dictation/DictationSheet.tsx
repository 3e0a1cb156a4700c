import { appendToNotes } from '@preread/core/notes';
import type { Language, Memo } from '@preread/core/records';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Sheet } from '@/components/common';
import { MicOff, Square } from '@/components/icons';
import { LanguagePicker } from '@/components/LanguagePicker';
import { getLanguageName } from '@/components/languageOptions';
import { useAppStore, useServices } from '@/hooks';
import { describeEndReason } from './describeEndReason';
import { ElapsedTime } from './ElapsedTime';
import { LevelMeter } from './LevelMeter';
import { TranscriptCard } from './TranscriptCard';
import { useDictationSession } from './useDictationSession';

interface DictationSheetProps {
  /** The memo as it was when the sheet opened. */
  memo: Memo;
  initialLanguage: Language;
  onLanguageChange(language: Language): void;
  onClose(): void;
}

export function DictationSheet({
  memo,
  initialLanguage,
  onLanguageChange,
  onClose,
}: DictationSheetProps) {
  const { system } = useServices();
  const updateNotes = useAppStore('library', (state) => state.updateNotes);
  // Words reach the notes as they are heard, so a kill before Stop loses none.
  const { status, transcript, language, restartSession, stopSession } = useDictationSession(
    initialLanguage,
    (text) => updateNotes(memo.id, appendToNotes(memo.notes, text)),
  );
  const isActive = status === 'starting' || status === 'listening' || status === 'stopping';
  const explanation = isActive
    ? null
    : describeEndReason(status, getLanguageName(language), system.platform);
  const hasStarted = isActive || transcript.finalText !== '';

  function changeLanguage(nextLanguage: Language) {
    restartSession(nextLanguage);
    onLanguageChange(nextLanguage);
  }

  async function stopAndClose() {
    if (isActive) await stopSession();
    onClose();
  }

  const footer = explanation ? (
    <>
      {explanation.action === 'Open Settings' && (
        <Button label={explanation.action} onPress={() => void system.openSettings()} />
      )}
      {explanation.action === 'Continue dictating' && (
        <Button label={explanation.action} onPress={() => restartSession(language)} />
      )}
      <Button
        variant={explanation.action ? 'secondary' : 'primary'}
        label="Type instead"
        onPress={onClose}
      />
    </>
  ) : (
    <Button icon={Square} label="Stop" isBusy={status === 'stopping'} onPress={stopAndClose} />
  );

  return (
    <Sheet title="Dictation" closeLabel="Close" onClose={stopAndClose} footer={footer}>
      <View style={styles.picker}>
        <LanguagePicker title="Spoken language" language={language} onChange={changeLanguage} />
      </View>
      {explanation && (
        <Notice
          isAlert
          hue="orange"
          icon={MicOff}
          message={explanation.message}
          detail={explanation.detail}
        />
      )}
      {hasStarted && <ElapsedTime isRunning={status === 'listening'} />}
      {isActive && <LevelMeter />}
      {hasStarted && <TranscriptCard {...transcript} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
