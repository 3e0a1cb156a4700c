import type { Memo, MemoVersion } from '@preread/core/records';
import { useState } from 'react';
import { TextButton } from '@/components/common';
import { DeleteMemoDialog } from '@/components/DeleteMemoDialog';
import { HeaderActions } from '@/components/HeaderActions';
import { HeaderMenu } from '@/components/HeaderMenu';
import { useAppNavigation, useAppStore } from '@/hooks';
import type { MenuAction } from '@/services';
import { selectVersions } from '@/stores';
import { ReuseNotesSheet } from './ReuseNotesSheet';

export function MemoHeader({ memo, version }: { memo: Memo; version: MemoVersion }) {
  const { memoId, title, sections } = version;
  const navigation = useAppNavigation();
  const setPendingEdit = useAppStore('library', (state) => state.setPendingEdit);
  const versionCount = useAppStore('library', (state) => selectVersions(state, memoId).length);
  const [openOverlay, setOpenOverlay] = useState<'reuse' | 'delete' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);

  const menuActions: MenuAction[] = [
    { title: 'View notes', onPress: () => navigation.navigate('Notes', { memoId }) },
    { title: 'Export PDF', onPress: () => navigation.navigate('Pdf', { memoId }) },
    {
      title: 'Compare versions',
      isDisabled: versionCount < 2,
      onPress: () => navigation.navigate('Compare', { memoId }),
    },
    { title: 'Reuse notes', onPress: () => setOpenOverlay('reuse') },
    { title: 'Delete', isDestructive: true, onPress: () => setOpenOverlay('delete') },
  ];
  return (
    <>
      <HeaderActions>
        <TextButton label="Edit" onPress={() => setPendingEdit(memoId, { title, sections })} />
        <HeaderMenu actions={menuActions} />
      </HeaderActions>
      {openOverlay === 'reuse' && <ReuseNotesSheet memo={memo} onClose={closeOverlay} />}
      {openOverlay === 'delete' && (
        <DeleteMemoDialog
          memo={memo}
          onDeleted={() => navigation.popToTop()}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
