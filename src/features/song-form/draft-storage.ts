import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountStorageKey, GUEST_ACCOUNT_ID } from '@/services/storage/account-storage';

export interface StoredDraft<Values> {
  /** Identifies these exact values, so that sending them twice makes one record. */
  id: string;
  values: Values;
}

function getDraftKey(accountId: string, name: string): string {
  return getAccountStorageKey(accountId, `draft:v1:${name}`);
}

/** Null removes the draft. */
export function saveDraft(
  accountId: string,
  name: string,
  draft: StoredDraft<unknown> | null,
): Promise<void> {
  const key = getDraftKey(accountId, name);
  return draft ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key);
}

/** A member without a draft inherits the one that they wrote as a guest. */
export async function loadDraft<Values>(
  accountId: string,
  name: string,
): Promise<StoredDraft<Values> | null> {
  const text = await AsyncStorage.getItem(getDraftKey(accountId, name));
  if (text) return JSON.parse(text);
  if (accountId === GUEST_ACCOUNT_ID) return null;

  const guestDraft = await loadDraft<Values>(GUEST_ACCOUNT_ID, name);
  if (guestDraft) {
    await saveDraft(accountId, name, guestDraft);
    await saveDraft(GUEST_ACCOUNT_ID, name, null);
  }
  return guestDraft;
}
