import { useEffect, useState } from 'react';
import { AppText, Button, EmptyView, ScrollScreen } from '@/components/common';
import { CircleCheck, Lightbulb, ListPlus } from '@/components/icons';
import { useAppStore, useOpenMemo, useShowToast, useStores } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { hasPendingAnswer } from '@/stores';
import { AdviceNotices } from '../advice/AdviceNotices';
import { AdvicePlaceholder } from '../advice/AdvicePlaceholder';
import { useAdviceTask } from '../advice/useAdviceTask';
import { formatQuantity } from '@preread/core/text';
import { CoachCard } from './CoachCard';

/** Typed answers are stored, but the author could take them to be in the notes already. */
function usePendingAnswerReminder({ navigation, route }: ScreenProps<'Coach'>) {
  const { memoId } = route.params;
  const { advice } = useStores();
  const showToast = useShowToast();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const questions = advice.getState().coachQuestions;
        if (!questions.some((question) => question.memoId === memoId && hasPendingAnswer(question)))
          return;
        showToast('Not added to your notes yet. Your answers are kept in the coach.');
      }),
    [navigation, advice, memoId, showToast],
  );
}

export function CoachScreen({ navigation, route }: ScreenProps<'Coach'>) {
  const { memoId } = route.params;
  const showToast = useShowToast();
  const { coachQuestions, runCoach, setSkipped, addAnswersToNotes } = useAppStore(
    'advice',
    (state) => state,
  );
  const { status, startTask } = useAdviceTask(memoId, runCoach, { requiresPro: false });
  // A question closed on this visit stays in view, so that a skip can be undone.
  const [closedIds, setClosedIds] = useState<string[]>([]);
  useOpenMemo(memoId);
  usePendingAnswerReminder({ navigation, route });

  const memoQuestions = coachQuestions.filter((question) => question.memoId === memoId);
  const answeredIds = memoQuestions.filter(hasPendingAnswer).map(({ id }) => id);
  // Until the coach has run, an open question can be about notes that have since changed.
  const questions = memoQuestions.filter(
    ({ id, state }) =>
      (state === 'open' && status === 'done') || answeredIds.includes(id) || closedIds.includes(id),
  );

  function handleSkippedChange(questionId: string, isSkipped: boolean) {
    setClosedIds([...closedIds, questionId]);
    setSkipped(questionId, isSkipped);
  }

  function handleAddToNotes() {
    setClosedIds([...closedIds, ...answeredIds]);
    addAnswersToNotes(memoId);
    showToast(`${formatQuantity(answeredIds.length, 'answer')} added to your notes`, 'success');
    navigation.goBack();
  }

  const backButton = <Button label="Back to notes" onPress={navigation.goBack} />;
  if (questions.length === 0 && status !== 'done') {
    return (
      <AdvicePlaceholder
        memoId={memoId}
        icon={Lightbulb}
        description="The coach reads your notes and asks for the facts that your readers will look for."
        status={status}
        onRetry={startTask}
      />
    );
  }
  if (questions.length === 0) {
    const hasSkipped = memoQuestions.some(({ state }) => state === 'skipped');
    return (
      <ScrollScreen footer={backButton}>
        <EmptyView
          icon={CircleCheck}
          title="Ready to write"
          message={
            hasSkipped
              ? 'The coach found nothing else missing, apart from what you skipped.'
              : 'The coach found no critical fact missing for this format.'
          }
        />
      </ScrollScreen>
    );
  }

  const isAllSkipped = questions.every(({ state }) => state === 'skipped');
  const addButton = (
    <Button
      icon={ListPlus}
      label="Add to notes"
      isDisabled={answeredIds.length === 0}
      onPress={handleAddToNotes}
    />
  );
  return (
    <ScrollScreen footer={isAllSkipped ? backButton : addButton}>
      <AdviceNotices memoId={memoId} status={status} />
      <AppText variant="detail" hue="grey">
        Your readers will look for these facts. Answer what you can, and skip the rest.
      </AppText>
      {questions.map((question) => (
        <CoachCard
          key={question.id}
          coachQuestion={question}
          onSkippedChange={(isSkipped) => handleSkippedChange(question.id, isSkipped)}
        />
      ))}
    </ScrollScreen>
  );
}
