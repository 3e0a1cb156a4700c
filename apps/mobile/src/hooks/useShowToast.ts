import { useAppStore } from './appContext';

export function useShowToast() {
  return useAppStore('toast', (state) => state.showToast);
}
