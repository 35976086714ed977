import type { Profile } from '@stuti/types';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AccountApi } from '../api/account-api';
import { usePreferences } from '../preferences/preferences-store';
import { applyProfileToDevice, findProfileChanges, getDeviceProfile } from './device-profile';
import type { SessionManager } from './session-manager';

const RETRY_DELAY_MS = 30_000;

/** Applies `changes` on the device at once. They stay pending until the server confirms them. */
export async function editProfile(
  session: SessionManager,
  changes: Partial<Profile>,
): Promise<void> {
  const { user, pendingProfile } = session.store.getState();
  if (user) await session.saveProfile(user, { ...pendingProfile, ...changes });
}

/** Sends the pending changes and stores the server's user, which also carries a changed role. */
async function exchangeProfile(session: SessionManager, accountApi: AccountApi): Promise<void> {
  const { user, isExpired, pendingProfile: sentChanges } = session.store.getState();
  if (!user || isExpired) return;
  const serverUser = await (sentChanges
    ? accountApi.updateProfile(sentChanges)
    : accountApi.getUser());
  const { pendingProfile } = session.store.getState();
  const unsentChanges = pendingProfile === sentChanges ? null : pendingProfile;
  await session.saveProfile(serverUser, unsentChanges);
  if (session.store.getState().pendingProfile) await exchangeProfile(session, accountApi);
}

/** Keeps the device's preferences and the member's profile equal. Returns the stop function. */
export function startProfileSync(session: SessionManager, accountApi: AccountApi): () => void {
  let isSyncing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function syncProfile(): Promise<void> {
    if (isSyncing) return;
    isSyncing = true;
    clearTimeout(retryTimer);
    try {
      await exchangeProfile(session, accountApi);
    } catch {
      if (session.store.getState().pendingProfile)
        retryTimer = setTimeout(syncProfile, RETRY_DELAY_MS);
    } finally {
      isSyncing = false;
    }
  }

  function applyMemberProfile(): void {
    const { user } = session.store.getState();
    if (user) applyProfileToDevice(user);
  }

  applyMemberProfile();
  void syncProfile();
  const unsubscribeFunctions = [
    session.store.subscribe(({ pendingProfile }) => {
      applyMemberProfile();
      if (pendingProfile) void syncProfile();
    }),
    usePreferences.subscribe((preferences) => {
      const { user } = session.store.getState();
      const changes = user && findProfileChanges(user, getDeviceProfile(preferences));
      if (changes) void editProfile(session, changes);
    }),
    onlineManager.subscribe((isOnline) => isOnline && syncProfile()),
    focusManager.subscribe((isFocused) => isFocused && syncProfile()),
  ];

  return () => {
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
