import { DEFAULT_SETTINGS, type Settings } from '@preread/core/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreContext } from './context';

export interface SettingsState {
  /** Until the stored settings have been read: the defaults, with the app lock on. */
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore({ database }: StoreContext): StoreApi<SettingsState> {
  const table = database.tables.settings;
  const getSettings = (): Settings =>
    table.getRecord() ?? { ...DEFAULT_SETTINGS, isAppLockEnabled: !table.isOpen };
  const store = createStore<SettingsState>((_set, get) => ({
    settings: getSettings(),
    updateSettings(changes) {
      table.setRecord({ ...get().settings, ...changes });
      void database.save();
    },
  }));
  table.subscribe(() => store.setState({ settings: getSettings() }));
  return store;
}
