import type { Memo } from '@preread/core/records';
import { useState } from 'react';
import { Button, Group, Row, Sheet } from '@/components/common';
import { getFormatAppearance } from '@/components/formatAppearance';
import { FormatSheet, useFormatOptions } from '@/components/FormatSheet';
import { Languages } from '@/components/icons';
import { getLanguageName, LanguageSheet } from '@/components/LanguageSheet';
import { useAppNavigation, useAppStore } from '@/hooks';

export function ReuseNotesSheet({ memo, onClose }: { memo: Memo; onClose(): void }) {
  const navigation = useAppNavigation();
  const reuseNotes = useAppStore('library', (state) => state.reuseNotes);
  const { builtinOptions, customOptions } = useFormatOptions();
  const [formatKey, setFormatKey] = useState(memo.formatKey);
  const [language, setLanguage] = useState(memo.language);
  const [openPicker, setOpenPicker] = useState<'format' | 'language' | null>(null);
  const format = [...builtinOptions, ...customOptions].find(({ key }) => key === formatKey);
  const closePicker = () => setOpenPicker(null);

  function startMemo() {
    const memoId = reuseNotes(memo.id, { formatKey, language });
    onClose();
    if (memoId) navigation.navigate('Notes', { memoId });
  }

  return (
    <>
      <Sheet
        title="Reuse notes"
        onClose={onClose}
        footer={<Button label="Start new memo" onPress={startMemo} />}
      >
        <Group footnote="The same notes for another audience. It counts as a new memo, and this one stays as it is.">
          <Row
            icon={getFormatAppearance(formatKey).icon}
            label="Format"
            value={format?.label ?? memo.formatName}
            onPress={() => setOpenPicker('format')}
          />
          <Row
            icon={Languages}
            label="Language"
            value={getLanguageName(language)}
            onPress={() => setOpenPicker('language')}
          />
        </Group>
      </Sheet>
      {openPicker === 'format' && (
        <FormatSheet
          title="Format"
          selectedKey={formatKey}
          onSelect={setFormatKey}
          onClose={closePicker}
        />
      )}
      {openPicker === 'language' && (
        <LanguageSheet
          title="Language"
          selectedKey={language}
          onSelect={setLanguage}
          onClose={closePicker}
        />
      )}
    </>
  );
}
