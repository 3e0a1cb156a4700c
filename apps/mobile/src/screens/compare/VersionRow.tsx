import type { MemoVersion } from '@preread/core/records';
import { useState } from 'react';
import { OptionSheet, Row } from '@/components/common';
import { buildVersionOptions } from '../memo/versionLabels';

interface VersionRowProps {
  label: string;
  versions: readonly MemoVersion[];
  selectedId: string;
  onSelect(versionId: string): void;
}

export function VersionRow({ label, versions, selectedId, onSelect }: VersionRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const options = buildVersionOptions(versions);
  const selectedOption = options.find(({ key }) => key === selectedId);
  return (
    <>
      <Row label={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedKey={selectedId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
