import { Group, OptionRow } from '@/components/common';
import { SunMoon } from '@/components/icons';
import { useAppStore } from '@/hooks';

const APPEARANCE_OPTIONS = [
  { key: 'system', label: 'System', detail: "Follows this phone's setting" },
  { key: 'light', label: 'Light' },
  { key: 'dark', label: 'Dark' },
] as const;

export function AppearanceGroup() {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  return (
    <Group title="Appearance">
      <OptionRow
        icon={SunMoon}
        label="Theme"
        options={APPEARANCE_OPTIONS}
        selectedKey={settings.appearance}
        onSelect={(appearance) => updateSettings({ appearance })}
      />
    </Group>
  );
}
