import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';
import type { Services } from '@/services';
import type { StoreName, Stores } from '@/stores';

export const AppContext = createContext<{ services: Services; stores: Stores } | null>(null);

function useAppContext() {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext has no provider. Render inside <App>.');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** For event handlers. It subscribes to nothing. */
export function useStores(): Stores {
  return useAppContext().stores;
}

export function useAppStore<Name extends StoreName, Selection>(
  storeName: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useStores()[storeName], selector);
}
