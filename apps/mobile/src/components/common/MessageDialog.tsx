import { CircleAlert, CircleCheck } from '@/components/icons';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconDisc } from './IconDisc';

const TONE_ICONS = {
  success: { icon: CircleCheck, hue: 'green' },
  error: { icon: CircleAlert, hue: 'red' },
} as const;

interface MessageDialogProps {
  tone: keyof typeof TONE_ICONS;
  message: string;
  onDismiss(): void;
}

export function MessageDialog({ tone, message, onDismiss }: MessageDialogProps) {
  return (
    <Dialog
      title={message}
      onDismiss={onDismiss}
      buttons={<Button variant="tinted" label="OK" onPress={onDismiss} />}
    >
      <IconDisc {...TONE_ICONS[tone]} />
      <AppText role="alert" variant="headline" isCentered>
        {message}
      </AppText>
    </Dialog>
  );
}
