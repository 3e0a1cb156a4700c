import { useState } from 'react';
import { OptionSheet, Pill } from './common';
import { getFormatAppearance } from './formatAppearance';
import { useFormatOptions } from './useFormatOptions';

interface FormatPickerProps {
  formatKey: string;
  formatName: string;
  onChange(formatKey: string): void;
}

export function FormatPicker({ formatKey, formatName, onChange }: FormatPickerProps) {
  const { formatOptions } = useFormatOptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        isPicker
        icon={getFormatAppearance(formatKey).icon}
        label={formatName}
        accessibilityLabel={`Format: ${formatName}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Format"
          options={formatOptions}
          selectedKey={formatKey}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
