import { CircleAlert } from '@/components/icons';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconDisc } from './IconDisc';

export function ErrorDialog({ message, onDismiss }: { message: string; onDismiss(): void }) {
  return (
    <Dialog
      title={message}
      onDismiss={onDismiss}
      buttons={<Button variant="tinted" label="OK" onPress={onDismiss} />}
    >
      <IconDisc icon={CircleAlert} hue="red" />
      <AppText role="alert" variant="headline" isCentered>
        {message}
      </AppText>
    </Dialog>
  );
}
