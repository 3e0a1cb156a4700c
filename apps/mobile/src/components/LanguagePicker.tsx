import type { Language } from '@preread/core/records';
import { useState } from 'react';
import { OptionSheet, Pill } from './common';
import { Languages } from './icons';
import { getLanguageName, getLanguageOptions } from './languageOptions';

interface LanguagePickerProps {
  title?: string;
  language: Language;
  onChange(language: Language): void;
}

export function LanguagePicker({ title = 'Language', language, onChange }: LanguagePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const name = getLanguageName(language);
  return (
    <>
      <Pill
        isPicker
        icon={Languages}
        label={name}
        accessibilityLabel={`${title}: ${name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={getLanguageOptions()}
          selectedKey={language}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
