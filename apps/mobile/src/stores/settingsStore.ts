import { DEFAULT_SETTINGS, type Settings } from '@preread/core/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreContext } from './context';

export interface SettingsState {
  /** The defaults until `start` has resolved. */
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore({ database }: StoreContext): StoreApi<SettingsState> {
  const table = database.tables.settings;
  const store = createStore<SettingsState>((_set, get) => ({
    settings: DEFAULT_SETTINGS,
    updateSettings(changes) {
      table.setRecord({ ...get().settings, ...changes });
      void database.save();
    },
  }));
  table.subscribe(() => store.setState({ settings: table.getRecord() ?? DEFAULT_SETTINGS }));
  return store;
}
