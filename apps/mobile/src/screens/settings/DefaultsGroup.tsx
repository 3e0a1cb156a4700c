import { useState } from 'react';
import { Group, Row } from '@/components/common';
import { FormatSheet, useFormatOptions } from '@/components/FormatSheet';
import { Languages, LayoutTemplate } from '@/components/icons';
import { getLanguageName, LanguageSheet } from '@/components/LanguageSheet';
import { useAppStore } from '@/hooks';

export function DefaultsGroup() {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const { builtinOptions, customOptions } = useFormatOptions();
  const [openSheet, setOpenSheet] = useState<'format' | 'language' | null>(null);
  const defaultFormat = [...builtinOptions, ...customOptions].find(
    ({ key }) => key === settings.defaultFormatKey,
  );
  return (
    <>
      <Group title="Defaults for new memos">
        <Row
          icon={LayoutTemplate}
          label="Format"
          value={defaultFormat?.label}
          onPress={() => setOpenSheet('format')}
        />
        <Row
          icon={Languages}
          label="Language"
          value={getLanguageName(settings.defaultLanguage)}
          onPress={() => setOpenSheet('language')}
        />
      </Group>
      {openSheet === 'format' && (
        <FormatSheet
          title="Default format"
          selectedKey={settings.defaultFormatKey}
          onSelect={(defaultFormatKey) => updateSettings({ defaultFormatKey })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'language' && (
        <LanguageSheet
          title="Default language"
          selectedKey={settings.defaultLanguage}
          onSelect={(defaultLanguage) => updateSettings({ defaultLanguage })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
