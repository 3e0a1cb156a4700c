import { AppText, Button, Dialog, IconDisc } from '@/components/common';
import { CircleAlert, CircleCheck } from '@/components/icons';
import type { DataOutcome } from '@/stores';

const STATUS_ICONS = {
  done: { icon: CircleCheck, hue: 'green' },
  failed: { icon: CircleAlert, hue: 'red' },
} as const;

export function OutcomeDialog({ outcome, onDismiss }: { outcome: DataOutcome; onDismiss(): void }) {
  if (outcome.status === 'cancelled') return null;
  return (
    <Dialog
      title={outcome.message}
      onDismiss={onDismiss}
      buttons={<Button variant="tinted" label="OK" onPress={onDismiss} />}
    >
      <IconDisc {...STATUS_ICONS[outcome.status]} />
      <AppText variant="headline" isCentered>
        {outcome.message}
      </AppText>
    </Dialog>
  );
}
