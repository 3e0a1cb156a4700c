import type { Memo } from '@preread/core/records';
import { useAppStore } from '@/hooks';
import { selectIsReadOnly } from '@/stores';
import { ConfirmationDialog, MessageDialog } from './common';

interface DeleteMemoDialogProps {
  memo: Memo;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteMemoDialog({ memo, onDeleted, onCancel }: DeleteMemoDialogProps) {
  const deleteMemo = useAppStore('library', (state) => state.deleteMemo);
  const isReadOnly = useAppStore('storageHealth', selectIsReadOnly);
  if (isReadOnly) {
    return (
      <MessageDialog
        tone="error"
        message="A memo can't be deleted while some of your data can't be read."
        onDismiss={onCancel}
      />
    );
  }
  const contents = memo.status === 'draft' ? 'its notes' : 'its notes and every version';
  return (
    <ConfirmationDialog
      title="Delete this memo?"
      message={`“${memo.title}” will be deleted with ${contents}. This can't be undone.`}
      confirmLabel="Delete memo"
      onCancel={onCancel}
      onConfirm={() => {
        void deleteMemo(memo.id);
        onDeleted();
      }}
    />
  );
}
