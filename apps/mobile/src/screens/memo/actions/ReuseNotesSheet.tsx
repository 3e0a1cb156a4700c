import type { Memo } from '@preread/core/records';
import { useState } from 'react';
import { Button, Group, OptionRow, Sheet } from '@/components/common';
import { getFormatAppearance } from '@/components/formatAppearance';
import { Languages } from '@/components/icons';
import { getLanguageOptions } from '@/components/languageOptions';
import { useFormatOptions } from '@/components/useFormatOptions';
import { useAppNavigation, useAppStore } from '@/hooks';

export function ReuseNotesSheet({ memo, onClose }: { memo: Memo; onClose(): void }) {
  const navigation = useAppNavigation();
  const reuseNotes = useAppStore('library', (state) => state.reuseNotes);
  const { formatOptions } = useFormatOptions();
  const [formatKey, setFormatKey] = useState(memo.formatKey);
  const [language, setLanguage] = useState(memo.language);

  function startMemo() {
    const memoId = reuseNotes(memo.id, { formatKey, language });
    onClose();
    if (memoId) navigation.navigate('Notes', { memoId });
  }

  return (
    <Sheet
      title="Reuse notes"
      onClose={onClose}
      footer={<Button label="Start new memo" onPress={startMemo} />}
    >
      <Group footnote="The same notes for another audience. It counts as a new memo, and this one stays as it is.">
        <OptionRow
          icon={getFormatAppearance(formatKey).icon}
          label="Format"
          value={memo.formatName}
          options={formatOptions}
          selectedKey={formatKey}
          onSelect={setFormatKey}
        />
        <OptionRow
          icon={Languages}
          label="Language"
          options={getLanguageOptions()}
          selectedKey={language}
          onSelect={setLanguage}
        />
      </Group>
    </Sheet>
  );
}
