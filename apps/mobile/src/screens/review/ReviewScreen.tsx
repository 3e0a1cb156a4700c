import type { Review } from '@preread/core/records';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AppText, Button, Notice, ScrollScreen } from '@/components/common';
import { CircleCheck, Gauge, Info } from '@/components/icons';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAppStore, useOpenMemo, useOutcomeHandler, useShowToast } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { selectReview } from '@/stores';
import { AdviceNotices } from '../advice/AdviceNotices';
import { AdvicePlaceholder } from '../advice/AdvicePlaceholder';
import { useAdviceTask } from '../advice/useAdviceTask';
import { CheckList } from './CheckList';
import { ScoreSummary } from './ScoreSummary';
import { SuggestionCard } from './SuggestionCard';

/** An answer field's hint and its Apply button. */
const HEIGHT_BELOW_ANSWER_FIELD = 112;

function NoSuggestionsNotice({ checks }: Pick<Review, 'checks'>) {
  return checks.every(({ isPassed }) => isPassed) ? (
    <Notice hue="green" icon={CircleCheck} message="Every check passes. Nothing to change." />
  ) : (
    <Notice
      hue="blue"
      icon={Info}
      message="The remaining checks need your own edit."
      detail="Go back to the memo to resolve its flags or change the text."
    />
  );
}

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { memoId } = route.params;
  const { version } = useOpenMemo(memoId);
  const handleOutcome = useOutcomeHandler();
  const showToast = useShowToast();
  const review = useAppStore('advice', (state) => selectReview(state, version?.id));
  const openReview = useAppStore('advice', (state) => state.openReview);
  const applySuggestion = useAppStore('advice', (state) => state.applySuggestion);
  const { status, startTask } = useAdviceTask(memoId, openReview, { requiresPro: true });
  const [answersById, setAnswersById] = useState<Record<string, string | undefined>>({});

  async function handleApply(suggestionId: string) {
    Keyboard.dismiss();
    const outcome = await applySuggestion(memoId, suggestionId, answersById[suggestionId]);
    if (outcome.status === 'done')
      showToast(`Saved as a new version. Score: ${outcome.value}.`, 'success');
    else handleOutcome(outcome);
  }

  if (!review) {
    return (
      <AdvicePlaceholder
        memoId={memoId}
        icon={Gauge}
        description="The review checks that your ask is clear, your claims have figures and your risks have owners."
        status={status}
        onRetry={startTask}
      />
    );
  }

  const openSuggestions = review.suggestions.filter(({ applied }) => !applied);
  const hasApplied = openSuggestions.length < review.suggestions.length;
  return (
    <ScrollScreen
      heightBelowField={HEIGHT_BELOW_ANSWER_FIELD}
      footer={hasApplied && <Button label="View memo" onPress={navigation.goBack} />}
    >
      <UnsavedChangesGuard
        hasChanges={openSuggestions.some(({ id }) => answersById[id]?.trim())}
        message="You typed an answer that is not applied to the memo yet."
      />
      <AdviceNotices memoId={memoId} status={status} />
      <ScoreSummary review={review} />
      {openSuggestions.length === 0 && <NoSuggestionsNotice checks={review.checks} />}
      {review.suggestions.length > 0 && (
        <AppText role="heading" variant="heading">
          Suggestions
        </AppText>
      )}
      {review.suggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          answer={answersById[suggestion.id] ?? ''}
          isDisabled={status === 'noModel'}
          onAnswerChange={(answer) => setAnswersById({ ...answersById, [suggestion.id]: answer })}
          onApply={() => handleApply(suggestion.id)}
        />
      ))}
      <AppText role="heading" variant="heading">
        How it was scored
      </AppText>
      <CheckList review={review} />
    </ScrollScreen>
  );
}
