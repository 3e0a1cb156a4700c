import { DEFAULT_SETTINGS, getUpdateTimestamp, type Template } from '@preread/core/records';
import type { TemplateContent } from '@preread/core/templates';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreContext } from './context';
import type { SettingsState } from './settingsStore';

/** The caller validates a template's content first. */
export interface TemplatesState {
  /** Custom templates only, oldest first. */
  templates: readonly Template[];
  createTemplate(content: TemplateContent): Template;
  updateTemplate(templateId: string, content: TemplateContent): void;
  /** Memos keep their snapshots. A deleted default format falls back to the built-in default. */
  deleteTemplate(templateId: string): void;
}

export function createTemplatesStore(
  { services, database }: StoreContext,
  settings: StoreApi<SettingsState>,
): StoreApi<TemplatesState> {
  const table = database.tables.templates;

  function saveTemplate(template: Template): Template {
    table.putRecords([template]);
    void database.save();
    return template;
  }

  const store = createStore<TemplatesState>((_set, get) => ({
    templates: [],
    createTemplate({ name, headings }) {
      const id = services.system.generateUuid();
      const createdAt = new Date().toISOString();
      return saveTemplate({ id, name, headings, builtin: false, createdAt, updatedAt: createdAt });
    },
    updateTemplate(templateId, { name, headings }) {
      const template = get().templates.find(({ id }) => id === templateId);
      if (!template) return;
      saveTemplate({ ...template, name, headings, updatedAt: getUpdateTimestamp(template) });
    },
    deleteTemplate(templateId) {
      table.removeRecords(({ id }) => id === templateId);
      if (settings.getState().settings.defaultFormatKey === templateId) {
        settings.getState().updateSettings({ defaultFormatKey: DEFAULT_SETTINGS.defaultFormatKey });
      }
      void database.save();
    },
  }));
  table.subscribe(() => store.setState({ templates: table.getRecords() }));
  return store;
}
