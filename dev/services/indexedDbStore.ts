import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore } from '@/services';
import { switchStore } from '../switchStore';

function throwIfStorageIs(mode: 'readsFail' | 'writesFail') {
  if (switchStore.getState().storage === mode) throw new Error(`The storage switch is "${mode}".`);
}

export const indexedDbStore: KeyValueStore = {
  async getItem(key) {
    throwIfStorageIs('readsFail');
    return (await get<string>(key)) ?? null;
  },
  async setItem(key, value) {
    throwIfStorageIs('writesFail');
    await set(key, value);
  },
  async removeItem(key) {
    throwIfStorageIs('writesFail');
    await del(key);
  },
  getAllKeys: () => keys<string>(),
};
