import { useEffect, useLayoutEffect, useState } from 'react';
import { Button, Card, ScrollScreen, TextField } from '@/components/common';
import { StorageNotice } from '@/components/StorageNotice';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAppStore } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { HeadingList } from './HeadingList';
import { TemplateActions } from './TemplateActions';
import { useInitialContent } from './useInitialContent';
import { useTemplateForm } from './useTemplateForm';

export function TemplateEditorScreen({ navigation, route }: ScreenProps<'TemplateEditor'>) {
  const { templateId } = route.params;
  const { templates, createTemplate, updateTemplate } = useAppStore('templates', (state) => state);
  // Read once, so that a new template does not conflict with itself while the screen closes.
  const [otherNames] = useState(() =>
    templates.filter(({ id }) => id !== templateId).map(({ name }) => name),
  );
  const savedTemplate = templates.find(({ id }) => id === templateId);
  const form = useTemplateForm(useInitialContent(route.params), otherNames);
  const [isClosing, setIsClosing] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({ title: templateId ? 'Edit template' : 'New template' });
  }, [navigation, templateId]);
  // Runs after the render that disables the guard.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [navigation, isClosing]);

  function saveTemplate() {
    const content = form.submitForm();
    if (!content) return;
    if (templateId) updateTemplate(templateId, content);
    else createTemplate(content);
    setIsClosing(true);
  }

  return (
    <ScrollScreen footer={<Button label="Save" isDisabled={isClosing} onPress={saveTemplate} />}>
      <StorageNotice />
      <Card>
        <TextField
          {...form.getFieldProps('name')}
          label="Template name"
          placeholder="For example, Gate review"
          returnKeyType="done"
          value={form.name}
          onChangeText={form.setName}
        />
      </Card>
      <HeadingList form={form} />
      {savedTemplate && (
        <TemplateActions template={savedTemplate} onDeleted={() => setIsClosing(true)} />
      )}
      <UnsavedChangesGuard
        hasChanges={form.hasChanges && !isClosing}
        message="Your changes to this template haven't been saved."
      />
    </ScrollScreen>
  );
}
