import { Group, OptionRow } from '@/components/common';
import { Languages, LayoutTemplate } from '@/components/icons';
import { getLanguageOptions } from '@/components/languageOptions';
import { useFormatOptions } from '@/components/useFormatOptions';
import { useAppStore } from '@/hooks';

export function DefaultsGroup() {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const { formatOptions } = useFormatOptions();
  return (
    <Group title="Defaults for new memos">
      <OptionRow
        icon={LayoutTemplate}
        label="Format"
        options={formatOptions}
        selectedKey={settings.defaultFormatKey}
        onSelect={(defaultFormatKey) => updateSettings({ defaultFormatKey })}
      />
      <OptionRow
        icon={Languages}
        label="Language"
        options={getLanguageOptions()}
        selectedKey={settings.defaultLanguage}
        onSelect={(defaultLanguage) => updateSettings({ defaultLanguage })}
      />
    </Group>
  );
}
