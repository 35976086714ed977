import { registerAccountCleanup } from '../session/account-cleanup';
import { GUEST_ACCOUNT_ID } from '../storage/account-storage';
import { createPersistedStore, type PersistedStore } from '../storage/persisted-store';

/** A feature's settings. They survive a sign-out, and reset when a guest erases the device. */
export function createDeviceSettings<Settings>(
  storageName: string,
  defaults: Settings,
): PersistedStore<Settings> {
  const store = createPersistedStore(`stuti:device:${storageName}`, defaults);
  registerAccountCleanup((accountId) => {
    if (accountId === GUEST_ACCOUNT_ID) store.setState(defaults);
  });
  return store;
}
