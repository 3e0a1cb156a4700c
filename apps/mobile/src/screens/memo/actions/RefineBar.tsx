import type { RefinementTask } from '@preread/core/model';
import type { MemoVersion } from '@preread/core/records';
import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '@/components/common';
import { useOutcomeHandler, useShowToast, useStores } from '@/hooks';
import { selectCurrentVersion } from '@/stores';
import { SPACE } from '@/theme';
import { hasSameText } from '../memoContent';
import { formatQuantity } from '@preread/core/text';
import { SOURCE_LABELS } from '../versionLabels';

const REFINEMENTS: readonly { task: RefinementTask; label: string }[] = [
  { task: 'tighten', label: 'Tighten' },
  { task: 'raise', label: 'Raise register' },
  { task: 'risks', label: 'Sharpen risks' },
  { task: 'halve', label: 'Halve length' },
  { task: 'regenerate', label: 'Regenerate' },
];

function describeRefinement(oldVersion: MemoVersion, newVersion: MemoVersion): string {
  if (hasSameText(oldVersion, newVersion)) return 'Nothing to change. The memo reads the same.';
  const wordCount = formatQuantity(newVersion.wordCount, 'word');
  return `${SOURCE_LABELS[newVersion.source]}: ${wordCount}, was ${oldVersion.wordCount}`;
}

interface RefineBarProps {
  version: MemoVersion;
  isDisabled: boolean;
  /** Called when a refinement has succeeded or failed, but not when it is cancelled. */
  onSettled(): void;
}

export function RefineBar({ version, isDisabled, onSettled }: RefineBarProps) {
  const { generation, library } = useStores();
  const handleOutcome = useOutcomeHandler();
  const showToast = useShowToast();

  async function refineMemo(task: RefinementTask) {
    const outcome = await generation.getState().refineMemo(version.memoId, task);
    const newVersion = selectCurrentVersion(library.getState(), version.memoId);
    if (handleOutcome(outcome) && newVersion) showToast(describeRefinement(version, newVersion));
    if (outcome.status === 'done' || outcome.status === 'failed') onSettled();
  }

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.pills}
    >
      {REFINEMENTS.map(({ task, label }) => (
        <Pill key={task} label={label} isDisabled={isDisabled} onPress={() => refineMemo(task)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pills: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
