import { createStore } from 'zustand';

interface SystemSheetContent {
  title: string;
  fields?: Record<string, string>;
  text?: string;
  /** A page to preview and print. */
  html?: string;
  confirmLabel?: string;
}

interface SystemSheetState {
  sheet: (SystemSheetContent & { close(isConfirmed: boolean): void }) | null;
}

export const systemSheetStore = createStore<SystemSheetState>(() => ({ sheet: null }));

/** Stands in for a sheet of the phone's own. Resolves to whether it was confirmed. */
export function showSystemSheet(content: SystemSheetContent): Promise<boolean> {
  systemSheetStore.getState().sheet?.close(false);
  return new Promise((resolve) => {
    const close = (isConfirmed: boolean) => {
      systemSheetStore.setState({ sheet: null });
      resolve(isConfirmed);
    };
    systemSheetStore.setState({ sheet: { ...content, close } });
  });
}
