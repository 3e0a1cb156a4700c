import type { Memo } from '@preread/core/records';
import { useAppStore } from '@/hooks';
import { ConfirmationDialog } from './common';

interface DeleteMemoDialogProps {
  memo: Memo;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteMemoDialog({ memo, onDeleted, onCancel }: DeleteMemoDialogProps) {
  const deleteMemo = useAppStore('library', (state) => state.deleteMemo);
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
