import { ConfirmationDialog } from '@/components/common';

export function DiscardEditDialog(handlers: { onConfirm(): void; onCancel(): void }) {
  return (
    <ConfirmationDialog
      title="Discard your edit?"
      message="What you typed will be lost, and the memo stays as it was."
      confirmLabel="Discard edit"
      cancelLabel="Keep editing"
      {...handlers}
    />
  );
}
