import { StyleSheet } from 'react-native';
import { Button, EmptyView, ScrollScreen } from '@/components/common';
import type { Icon } from '@/components/icons';
import { ModelGate } from '@/components/ModelGate';
import { useAppNavigation } from '@/hooks';
import { SPACE } from '@/theme';
import type { AdviceStatus } from './useAdviceTask';

const STATUS_TITLES: Partial<Record<AdviceStatus, string>> = {
  running: 'Working on this phone',
  noModel: "Waiting for the phone's model",
  needsPro: 'This is part of Pro',
  cancelled: 'You stopped before it finished',
};

interface AdvicePlaceholderProps {
  memoId: string;
  icon: Icon;
  /** What the screen does for the author. */
  description: string;
  status: AdviceStatus;
  onRetry(): void;
}

/** An advice screen that has no result yet. */
export function AdvicePlaceholder({
  memoId,
  icon,
  description,
  status,
  onRetry,
}: AdvicePlaceholderProps) {
  const navigation = useAppNavigation();
  const action =
    status === 'needsPro'
      ? { label: 'See Pro', onPress: () => navigation.navigate('Paywall') }
      : { label: 'Try again', onPress: onRetry };
  return (
    <ScrollScreen>
      <ModelGate memoId={memoId} />
      <EmptyView
        icon={icon}
        title={STATUS_TITLES[status] ?? "That didn't finish"}
        message={description}
      >
        {status !== 'running' && status !== 'noModel' && (
          <Button {...action} style={styles.button} />
        )}
      </EmptyView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xl },
});
