import type { CheckedMemo } from '../../records';
import type { TaskContext } from '../../writer/taskContext';
import { ADVICE_INSTRUCTIONS } from '../instructions';
import { wordDrafts } from '../wording';
import { planSuggestions, resolvesFinding } from './planSuggestions';
import type { ReviewContent } from './reviewMemo';
import { scoreMemo } from './scoreMemo';

/** The `review` task. */
export async function writeReview(context: TaskContext, memo: CheckedMemo): Promise<ReviewContent> {
  const plans = planSuggestions(memo, context.notes);
  const getWording = await wordDrafts(
    context,
    ADVICE_INSTRUCTIONS.review,
    plans.map(({ draft }) => draft),
  );
  const suggestions = plans.map(({ draft, buildSuggestion }) => {
    const suggestion = buildSuggestion(getWording(draft));
    // The model's wording can drop the very fact that the suggestion is for.
    const isUsable = draft.kind === 'question' || resolvesFinding(suggestion, memo);
    return isUsable ? suggestion : buildSuggestion(draft.fallback);
  });
  return { ...scoreMemo(memo), suggestions };
}
