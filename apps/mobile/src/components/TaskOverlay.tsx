import type { GenerationProgress, ModelTask } from '@preread/core/model';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement, useAppStore } from '@/hooks';
import { TEXT_STYLES } from '@/theme';
import { AppText, Button, Dialog, IconDisc, MessageDialog, ProgressBar } from './common';
import { PenLine } from './icons';

const TASK_TITLES: Record<ModelTask, string> = {
  memo: 'Writing your memo',
  regenerate: 'Rewriting from your notes',
  tighten: 'Tightening the memo',
  raise: 'Raising the register',
  risks: 'Sharpening the risks',
  halve: 'Halving the length',
  coach: "Finding what's missing",
  review: 'Reviewing the memo',
  questions: 'Preparing tough questions',
  apply: 'Applying the suggestion',
};
const STAGE_LABELS: Record<GenerationProgress['stage'], string> = {
  reading: 'Reading your notes',
  writing: 'Writing on this phone',
  checking: 'Checking every figure',
};
const PREVIEW_LINE_COUNT = 5;

function ProgressDialog({ task, progress }: { task: ModelTask; progress: GenerationProgress }) {
  const cancelTask = useAppStore('generation', (state) => state.cancelTask);
  const stageLabel = STAGE_LABELS[progress.stage];
  useAnnouncement(stageLabel);
  return (
    <Dialog
      title={TASK_TITLES[task]}
      onDismiss={cancelTask}
      buttons={<Button variant="tinted" label="Cancel" onPress={cancelTask} />}
    >
      <IconDisc icon={PenLine} />
      <View>
        <AppText role="heading" variant="headline" isCentered>
          {TASK_TITLES[task]}
        </AppText>
        <AppText hue="grey" isCentered>
          {stageLabel}
        </AppText>
      </View>
      <ProgressBar accessibilityLabel={stageLabel} fraction={progress.fraction} />
      <View aria-hidden style={styles.preview}>
        <AppText variant="detail" hue="grey" style={styles.previewText}>
          {progress.previewText}
        </AppText>
      </View>
    </Dialog>
  );
}

/** Shows the running model task, and then its error if it failed. */
export function TaskOverlay() {
  const { activeTask, failure, dismissFailure } = useAppStore('generation', (state) => state);
  if (activeTask) return <ProgressDialog task={activeTask.task} progress={activeTask.progress} />;
  return (
    failure && <MessageDialog tone="error" message={failure.message} onDismiss={dismissFailure} />
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_LINE_COUNT * TEXT_STYLES.detail.lineHeight, overflow: 'hidden' },
  // Anchored at the bottom, so that the newest lines stay in view.
  previewText: { position: 'absolute', left: 0, right: 0, bottom: 0, minHeight: '100%' },
});
