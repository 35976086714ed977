import AsyncStorage from '@react-native-async-storage/async-storage';
import { cacheStorage } from './cache-storage';
import { listKeys } from './key-value-storage';

export const GUEST_ACCOUNT_ID = 'guest';

/** Personal data is stored per account, so the next person on a shared phone sees none of it. */
export function getAccountStorageKey(accountId: string, name: string): string {
  return `stuti:account:${accountId}:${name}`;
}

async function removeKeys(prefix: string): Promise<void> {
  for (const storage of [AsyncStorage, cacheStorage]) {
    await storage.multiRemove(await listKeys(storage, prefix));
  }
}

export function clearAccountStorage(accountId: string): Promise<void> {
  return removeKeys(getAccountStorageKey(accountId, ''));
}

export async function copyAccountStorage(sourceId: string, targetId: string): Promise<void> {
  const sourcePrefix = getAccountStorageKey(sourceId, '');
  for (const key of await listKeys(AsyncStorage, sourcePrefix)) {
    const value = await AsyncStorage.getItem(key);
    const targetKey = getAccountStorageKey(targetId, key.slice(sourcePrefix.length));
    if (value !== null) await AsyncStorage.setItem(targetKey, value);
  }
}

export function clearDeviceStorage(): Promise<void> {
  return removeKeys('stuti:');
}
