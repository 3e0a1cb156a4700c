import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { DEFAULT_SWITCH_VALUES, SWITCH_STORAGE_KEY } from './switches';

export const switchStore = createStore(
  persist(() => DEFAULT_SWITCH_VALUES, { name: SWITCH_STORAGE_KEY }),
);
