import type { MemoContent, MemoVersion } from '@preread/core/records';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, BareInput, Notice } from '@/components/common';
import { Info } from '@/components/icons';
import { useAppStore } from '@/hooks';
import { createThemedStyles, RADIUS, SPACE, TEXT_STYLES } from '@/theme';
import { hasSameText } from '../memoContent';
import { PageCard } from '../page/PageCard';
import { EditorHeader } from './EditorHeader';

interface MemoEditorProps {
  version: MemoVersion;
  notes: string;
  pendingEdit: MemoContent;
}

/** Each keystroke goes to the memo's stored `pendingEdit`. The checks run only when it is saved. */
export function MemoEditor({ version, notes, pendingEdit }: MemoEditorProps) {
  const { title, sections } = pendingEdit;
  const styles = useStyles();
  const setPendingEdit = useAppStore('library', (state) => state.setPendingEdit);
  const [isRestored] = useState(() => !hasSameText(pendingEdit, version));

  function setBody(sectionIndex: number, body: string) {
    const changedSections = sections.map((section, index) =>
      index === sectionIndex ? { ...section, body } : section,
    );
    setPendingEdit(version.memoId, { title, sections: changedSections });
  }

  return (
    <>
      <EditorHeader version={version} notes={notes} />
      {isRestored && (
        <Notice
          hue="blue"
          icon={Info}
          message="Your unfinished edit is still here."
          detail="Save it, or tap Cancel to discard it."
        />
      )}
      <PageCard>
        <BareInput
          multiline
          scrollEnabled={false}
          accessibilityLabel="Title"
          placeholder={version.title}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={title}
          onChangeText={(text) => setPendingEdit(version.memoId, { title: text, sections })}
          style={[styles.field, TEXT_STYLES.title]}
        />
        {sections.map(({ heading, body }, sectionIndex) => (
          <View key={sectionIndex} style={styles.section}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <BareInput
              multiline
              scrollEnabled={false}
              accessibilityLabel={heading}
              placeholder="An empty section is left out when you share."
              value={body}
              onChangeText={(text) => setBody(sectionIndex, text)}
              style={styles.field}
            />
          </View>
        ))}
      </PageCard>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: { gap: SPACE.sm },
  // The negative margin keeps the text where it stands in reading mode.
  field: {
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.page,
  },
}));
