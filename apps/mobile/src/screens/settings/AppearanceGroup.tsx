import { useState } from 'react';
import { Group, OptionSheet, Row } from '@/components/common';
import { SunMoon } from '@/components/icons';
import { useAppStore } from '@/hooks';

const APPEARANCE_OPTIONS = [
  { key: 'system', label: 'System', detail: "Follows this phone's setting" },
  { key: 'light', label: 'Light' },
  { key: 'dark', label: 'Dark' },
] as const;

export function AppearanceGroup() {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Group title="Appearance">
        <Row
          icon={SunMoon}
          label="Theme"
          value={APPEARANCE_OPTIONS.find(({ key }) => key === settings.appearance)?.label}
          onPress={() => setIsSheetOpen(true)}
        />
      </Group>
      {isSheetOpen && (
        <OptionSheet
          title="Theme"
          options={APPEARANCE_OPTIONS}
          selectedKey={settings.appearance}
          onSelect={(appearance) => updateSettings({ appearance })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
