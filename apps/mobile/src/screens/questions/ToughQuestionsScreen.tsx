import { formatToughQuestions } from '@preread/core/advice';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ScrollScreen } from '@/components/common';
import { Copy, MessageCircleQuestionMark, RotateCw } from '@/components/icons';
import { useAppStore, useOpenMemo, useOutcomeHandler, useServices, useShowToast } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { selectQuestionSet } from '@/stores';
import { SPACE } from '@/theme';
import { AdviceNotices } from '../advice/AdviceNotices';
import { AdvicePlaceholder } from '../advice/AdvicePlaceholder';
import { useAdviceTask } from '../advice/useAdviceTask';
import { QuestionCard } from './QuestionCard';

export function ToughQuestionsScreen({ route }: ScreenProps<'ToughQuestions'>) {
  const { memoId } = route.params;
  const { version } = useOpenMemo(memoId);
  const { clipboard } = useServices();
  const handleOutcome = useOutcomeHandler();
  const showToast = useShowToast();
  const questionSet = useAppStore('advice', (state) => selectQuestionSet(state, version?.id));
  const openQuestions = useAppStore('advice', (state) => state.openQuestions);
  const generateQuestions = useAppStore('advice', (state) => state.generateQuestions);
  const { status, startTask } = useAdviceTask(memoId, openQuestions, { requiresPro: true });

  if (!version || !questionSet) {
    return (
      <AdvicePlaceholder
        memoId={memoId}
        icon={MessageCircleQuestionMark}
        description="Rehearse the five hardest questions about this memo, with answers from your notes."
        status={status}
        onRetry={startTask}
      />
    );
  }

  const handleCopy = () =>
    clipboard.writeText(formatToughQuestions(questionSet.items, version.language)).then(
      () => showToast('Questions and answers copied', 'success'),
      () => showToast("Couldn't copy the questions. Try again.", 'error'),
    );
  const footer = (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        icon={RotateCw}
        label="Regenerate"
        isDisabled={status === 'noModel'}
        onPress={() => generateQuestions(memoId).then(handleOutcome)}
        style={styles.button}
      />
      <Button icon={Copy} label="Copy all" onPress={handleCopy} style={styles.button} />
    </View>
  );
  return (
    // The key scrolls a new set to the top and hides its answers.
    <ScrollScreen key={questionSet.askedKeys.join()} footer={footer}>
      <AdviceNotices memoId={memoId} status={status} />
      <AppText variant="detail" hue="grey">
        Answer each one aloud first, then see what your notes support.
      </AppText>
      {questionSet.items.map((item, index) => (
        <QuestionCard key={index} item={item} position={index + 1} />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: SPACE.sm },
});
