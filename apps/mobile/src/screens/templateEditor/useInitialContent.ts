import { getFormatHeadings, getFormatName, isBuiltinFormatKey } from '@preread/core/formats';
import { createUniqueName, type TemplateContent } from '@preread/core/templates';
import { useState } from 'react';
import { useStores } from '@/hooks';
import type { Routes } from '@/navigation/routes';
import type { Stores } from '@/stores';

const BLANK_CONTENT: TemplateContent = { name: '', headings: [{ text: '' }] };

function getInitialContent(
  stores: Stores,
  { templateId, sourceFormatKey }: Routes['TemplateEditor'],
): TemplateContent {
  const { templates } = stores.templates.getState();
  const { defaultLanguage } = stores.settings.getState().settings;
  const findTemplate = (key?: string) => templates.find(({ id }) => id === key) ?? BLANK_CONTENT;
  if (!sourceFormatKey) return findTemplate(templateId);

  const { name, headings } = isBuiltinFormatKey(sourceFormatKey)
    ? {
        name: getFormatName(sourceFormatKey),
        headings: getFormatHeadings(sourceFormatKey, defaultLanguage),
      }
    : findTemplate(sourceFormatKey);
  const customNames = templates.map((template) => template.name);
  return { name: createUniqueName(name, customNames), headings };
}

/** The content that the editor opened with: a saved template, a copy, or a blank one. */
export function useInitialContent(params: Routes['TemplateEditor']): TemplateContent {
  const stores = useStores();
  const [initialContent] = useState(() => getInitialContent(stores, params));
  return initialContent;
}
