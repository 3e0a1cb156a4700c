import { useState } from 'react';
import { Pill } from './common';
import { getFormatAppearance } from './formatAppearance';
import { FormatSheet } from './FormatSheet';

interface FormatPickerProps {
  formatKey: string;
  formatName: string;
  onChange(formatKey: string): void;
}

export function FormatPicker({ formatKey, formatName, onChange }: FormatPickerProps) {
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
        <FormatSheet
          title="Format"
          selectedKey={formatKey}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
