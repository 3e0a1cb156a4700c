import { MAX_NOTES_CHARACTERS, MIN_NOTES_CHARACTERS, validateNotes } from '@preread/core/notes';
import { formatCount } from '@preread/core/text';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '@/components/common';
import { Sparkles } from '@/components/icons';
import { useAnnouncement, useAppNavigation, useAppStore, useOutcomeHandler } from '@/hooks';
import { selectCanUseModel } from '@/stores';
import { SPACE } from '@/theme';
import { useMemoField } from './useMemoField';

const DISABLED_REASONS = {
  tooShort: `Write at least ${MIN_NOTES_CHARACTERS} characters.`,
  tooLong: 'Too long. Shorten your notes to generate.',
  noModel: 'Writing is unavailable.',
};

export function GenerateBar({ memoId }: { memoId: string }) {
  const navigation = useAppNavigation();
  const handleOutcome = useOutcomeHandler();
  const generateMemo = useAppStore('generation', (state) => state.generateMemo);
  const canUseModel = useAppStore('model', (state) => selectCanUseModel(state, memoId));
  const notes = useMemoField(memoId, 'notes') ?? '';
  const problem = validateNotes(notes) ?? (canUseModel ? null : 'noModel');
  const hue = problem === 'tooLong' ? 'red' : 'grey';
  useAnnouncement(problem === 'tooLong' ? DISABLED_REASONS.tooLong : null);

  async function handleGenerate() {
    if (!handleOutcome(await generateMemo(memoId))) return;
    // Back from the memo leads to Home, however the notes were reached.
    navigation.popToTop();
    navigation.navigate('Memo', { memoId });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <AppText variant="label" hue={hue}>
          {`${formatCount(notes.length)} / ${formatCount(MAX_NOTES_CHARACTERS)} characters`}
        </AppText>
        {problem && (
          <AppText variant="hint" hue={hue}>
            {DISABLED_REASONS[problem]}
          </AppText>
        )}
      </View>
      <Button
        icon={Sparkles}
        label="Generate"
        isDisabled={problem !== null}
        onPress={handleGenerate}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  status: { flex: 1 },
  button: { minWidth: '42%', paddingVertical: SPACE.row },
});
