import AsyncStorage from '@react-native-async-storage/async-storage';

export const GUEST_ACCOUNT_ID = 'guest';

/** Personal data is stored per account, so the next person on a shared phone sees none of it. */
export function getAccountStorageKey(accountId: string, name: string): string {
  return `stuti:account:${accountId}:${name}`;
}

export async function clearAccountStorage(accountId: string): Promise<void> {
  const prefix = getAccountStorageKey(accountId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
