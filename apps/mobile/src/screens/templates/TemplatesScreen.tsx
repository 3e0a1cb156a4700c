import { isBuiltinFormatKey } from '@preread/core/formats';
import { useState } from 'react';
import { Button, EmptyView, Group, Row, ScrollScreen } from '@/components/common';
import { LayoutTemplate, Plus } from '@/components/icons';
import { StorageNotice } from '@/components/StorageNotice';
import { useFormatOptions } from '@/components/useFormatOptions';
import type { ScreenProps } from '@/navigation/routes';
import { BuiltinFormatSheet } from './BuiltinFormatSheet';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const { builtinOptions, customOptions } = useFormatOptions();
  const [openFormatKey, setOpenFormatKey] = useState<string | null>(null);
  return (
    <ScrollScreen
      footer={
        <Button
          icon={Plus}
          label="New template"
          onPress={() => navigation.navigate('TemplateEditor', {})}
        />
      }
    >
      <StorageNotice />
      <Group title="Your templates">
        {customOptions.map(({ key, ...rowProps }) => (
          <Row
            key={key}
            {...rowProps}
            onPress={() => navigation.navigate('TemplateEditor', { templateId: key })}
          />
        ))}
        {customOptions.length === 0 && (
          <EmptyView
            icon={LayoutTemplate}
            title="No templates yet"
            message="Write the headings your readers expect, or duplicate a built-in format."
          />
        )}
      </Group>
      <Group title="Built-in">
        {builtinOptions.map(({ key, ...rowProps }) => (
          <Row key={key} {...rowProps} onPress={() => setOpenFormatKey(key)} />
        ))}
      </Group>
      {openFormatKey !== null && isBuiltinFormatKey(openFormatKey) && (
        <BuiltinFormatSheet formatKey={openFormatKey} onClose={() => setOpenFormatKey(null)} />
      )}
    </ScrollScreen>
  );
}
