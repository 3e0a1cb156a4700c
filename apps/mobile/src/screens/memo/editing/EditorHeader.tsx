import { applyManualEdit } from '@preread/core/checks';
import type { MemoContent, MemoVersion } from '@preread/core/records';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '@/components/common';
import { HeaderActions } from '@/components/HeaderActions';
import { useAppNavigation, useShowToast, useStores } from '@/hooks';
import { selectMemo } from '@/stores';
import { SPACE } from '@/theme';
import { hasSameText } from '../memoContent';
import { DiscardEditDialog } from './DiscardEditDialog';

/** The title becomes one line, because it is an email's subject. A blank one keeps `oldTitle`. */
function trimEdit({ title, sections }: MemoContent, oldTitle: string): MemoContent {
  return {
    title: title.replace(/[\r\n]+/g, ' ').trim() || oldTitle,
    sections: sections.map(({ heading, body }) => ({ heading, body: body.trim() })),
  };
}

interface EditorHeaderProps {
  version: MemoVersion;
  notes: string;
}

/** Saves the pending edit on Save or Back. Memoized, so that a keystroke does not render it. */
export const EditorHeader = memo(function EditorHeader({ version, notes }: EditorHeaderProps) {
  const { memoId } = version;
  const navigation = useAppNavigation();
  const { library } = useStores();
  const showToast = useShowToast();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const closeEditor = () => library.getState().setPendingEdit(memoId, undefined);

  function getChangedContent(): MemoContent | null {
    const pendingEdit = selectMemo(library.getState(), memoId)?.pendingEdit;
    const content = pendingEdit && trimEdit(pendingEdit, version.title);
    return content && !hasSameText(content, version) ? content : null;
  }

  function saveEdit() {
    const content = getChangedContent();
    if (content) {
      library.getState().addVersion(memoId, applyManualEdit(version, content, notes), 'manual');
      showToast('Your edit is saved as a new version', 'success');
    }
    closeEditor();
  }

  function cancelEdit() {
    if (getChangedContent()) setIsDiscardOpen(true);
    else closeEditor();
  }

  useEffect(() => navigation.addListener('beforeRemove', saveEdit));

  // With large text, a small phone has no room for the title beside two buttons.
  useEffect(() => {
    navigation.setOptions({ headerTitle: '' });
    return () => navigation.setOptions({ headerTitle: undefined });
  }, [navigation]);

  return (
    <>
      <HeaderActions>
        <TextButton label="Cancel" hue="grey" onPress={cancelEdit} style={styles.button} />
        <TextButton label="Save" onPress={saveEdit} style={styles.button} />
      </HeaderActions>
      {isDiscardOpen && (
        <DiscardEditDialog onConfirm={closeEditor} onCancel={() => setIsDiscardOpen(false)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.sm } });
