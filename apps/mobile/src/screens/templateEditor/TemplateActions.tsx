import type { Template } from '@preread/core/records';
import { useState } from 'react';
import { ConfirmationDialog, Group, Row } from '@/components/common';
import { Copy, Trash } from '@/components/icons';
import { useAppNavigation, useAppStore } from '@/hooks';

interface TemplateActionsProps {
  template: Template;
  onDeleted(): void;
}

export function TemplateActions({ template, onDeleted }: TemplateActionsProps) {
  const navigation = useAppNavigation();
  const deleteTemplate = useAppStore('templates', (state) => state.deleteTemplate);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Group>
        <Row
          icon={Copy}
          label="Duplicate"
          onPress={() => navigation.replace('TemplateEditor', { sourceFormatKey: template.id })}
        />
        <Row isDestructive icon={Trash} label="Delete" onPress={() => setIsConfirming(true)} />
      </Group>
      {isConfirming && (
        <ConfirmationDialog
          title="Delete this template?"
          message={`“${template.name}” will be deleted. Memos that use it are kept, with their headings.`}
          confirmLabel="Delete template"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            deleteTemplate(template.id);
            onDeleted();
          }}
        />
      )}
    </>
  );
}
