import type { Memo } from '@preread/core/records';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { IconButton, TextButton } from '@/components/common';
import { DeleteMemoDialog } from '@/components/DeleteMemoDialog';
import { HeaderActions } from '@/components/HeaderActions';
import { Trash } from '@/components/icons';
import { useAppNavigation, useAppStore, useStores } from '@/hooks';
import { selectMemo } from '@/stores';

export function NotesHeader({ memoId, isTyping }: { memoId: string; isTyping: boolean }) {
  const navigation = useAppNavigation();
  const { library } = useStores();
  const isStoredDraft = useAppStore(
    'library',
    ({ memos }) => memos.find(({ id }) => id === memoId)?.status === 'draft',
  );
  const [memoToDelete, setMemoToDelete] = useState<Memo>();
  return (
    <>
      <HeaderActions>
        {isTyping ? (
          <TextButton label="Done" onPress={() => Keyboard.dismiss()} />
        ) : (
          isStoredDraft && (
            <IconButton
              icon={Trash}
              accessibilityLabel="Delete draft"
              onPress={() => setMemoToDelete(selectMemo(library.getState(), memoId))}
            />
          )
        )}
      </HeaderActions>
      {memoToDelete && (
        <DeleteMemoDialog
          memo={memoToDelete}
          onDeleted={() => navigation.popToTop()}
          onCancel={() => setMemoToDelete(undefined)}
        />
      )}
    </>
  );
}
