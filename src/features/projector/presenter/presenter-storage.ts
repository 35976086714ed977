import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Presentation } from '@stuti/core/projector/presentation';
import { SESSION_LIFETIME_MS } from '@stuti/core/projector/session-code';
import { getAccountStorageKey, GUEST_ACCOUNT_ID } from '@/services/storage/account-storage';

const STORAGE_NAME = 'presenter:v1';

export interface HostedSession {
  code: string;
  /** Milliseconds since the epoch, by this device's clock. */
  expiresAt: number;
}

/** What a reloaded or killed presenter resumes from. */
export interface PresenterRecord {
  presentation: Presentation;
  session: HostedSession | null;
}

async function readPresenterRecord(accountId: string): Promise<PresenterRecord | null> {
  try {
    const json = await AsyncStorage.getItem(getAccountStorageKey(accountId, STORAGE_NAME));
    if (!json) return null;
    const { presentation, session, savedAt }: PresenterRecord & { savedAt: number } =
      JSON.parse(json);
    if (Date.now() - savedAt > SESSION_LIFETIME_MS) return null;
    return { presentation, session: session && session.expiresAt > Date.now() ? session : null };
  } catch (error) {
    // Unreadable storage must not stop a service from starting.
    console.warn(error);
    return null;
  }
}

/**
 * Returns null when nothing was presented within the lifetime of a session. A guest's presentation
 * moves to the account that they sign in to, so it continues from the same slide.
 */
export async function loadPresenterRecord(accountId: string): Promise<PresenterRecord | null> {
  const ownRecord = await readPresenterRecord(accountId);
  const guestRecord =
    accountId !== GUEST_ACCOUNT_ID && (await readPresenterRecord(GUEST_ACCOUNT_ID));
  if (!guestRecord) return ownRecord;

  const record = { presentation: guestRecord.presentation, session: ownRecord?.session ?? null };
  savePresenterRecord(accountId, record);
  await removePresenterRecord(GUEST_ACCOUNT_ID);
  return record;
}

export function savePresenterRecord(accountId: string, record: PresenterRecord): void {
  const json = JSON.stringify({ ...record, savedAt: Date.now() });
  AsyncStorage.setItem(getAccountStorageKey(accountId, STORAGE_NAME), json).catch(console.warn);
}

export function removePresenterRecord(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getAccountStorageKey(accountId, STORAGE_NAME)).catch(console.warn);
}
