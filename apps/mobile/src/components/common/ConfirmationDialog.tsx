import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmationDialogProps {
  title: string;
  /** Names the item and what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationDialogProps) {
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      buttons={
        <>
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          <Button variant="tinted" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText hue="grey" isCentered>
        {message}
      </AppText>
    </Dialog>
  );
}
