import { useState } from 'react';
import { ConfirmationDialog, Group, Row } from '@/components/common';
import { Trash } from '@/components/icons';
import { useAppStore, useShowToast } from '@/hooks';

export function DeleteDataGroup({ onDeleted }: { onDeleted(): void }) {
  const showToast = useShowToast();
  const { activeOperation, deleteAllData } = useAppStore('data', (state) => state);
  const isPro = useAppStore('entitlement', (state) => state.isPro);
  const [isConfirming, setIsConfirming] = useState(false);
  const keptData = isPro ? 'Your subscription' : "This month's count of free memos";

  async function handleConfirm() {
    setIsConfirming(false);
    const outcome = await deleteAllData();
    if (outcome.status === 'cancelled') return;
    showToast(outcome.message, outcome.status === 'done' ? 'success' : 'error');
    if (outcome.status === 'done') onDeleted();
  }

  return (
    <>
      <Group>
        <Row
          isDestructive
          icon={Trash}
          label={activeOperation === 'delete' ? 'Deleting…' : 'Delete all data'}
          isDisabled={activeOperation !== null}
          onPress={() => setIsConfirming(true)}
        />
      </Group>
      {isConfirming && (
        <ConfirmationDialog
          title="Delete all data?"
          message={`Every memo, note, template and setting will be deleted from this phone. This can't be undone. ${keptData} is kept.`}
          confirmLabel="Delete everything"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
