import { delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from './key-value-storage';

// In browsers AsyncStorage is localStorage, whose 5 MB quota is left to the edit queue.
export const cacheStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  multiRemove: delMany,
  getAllKeys: keys<string>,
};
