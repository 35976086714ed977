import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useServices, type Services } from '../services';
import { registerAccountCleanup } from '../session/account-cleanup';
import { useSession } from '../session/useSession';
import {
  clearAccountStorage,
  getAccountStorageKey,
  GUEST_ACCOUNT_ID,
} from '../storage/account-storage';
import { getOrCreate } from '../util/get-or-create';
import { createId } from './create-id';
import type { StorageLocation } from './record-storage';
import { createSyncEngine, type SyncEngine } from './sync-engine';
import type { SyncState } from './sync-state';

interface ActiveEngine {
  accountId: string;
  engine: SyncEngine;
}

const engineStores = new WeakMap<Services, StoreApi<ActiveEngine>>();

function getLocation(accountId: string): StorageLocation {
  return { storage: AsyncStorage, keyPrefix: getAccountStorageKey(accountId, 'sync') };
}

function createActiveEngine({ api, session }: Services): ActiveEngine {
  const { accountId, user } = session.store.getState();
  const engine = createSyncEngine({
    accountId,
    location: getLocation(accountId),
    member: user && { api: api.userData, guestLocation: getLocation(GUEST_ACCOUNT_ID) },
    getDeviceTime: () => Date.now(),
    createId,
  });
  return { accountId, engine };
}

/** Holds the engine of the current account, and replaces it when the account changes or is erased. */
function createEngineStore(services: Services): StoreApi<ActiveEngine> {
  const store = createStore(() => createActiveEngine(services));
  let closing = Promise.resolve();

  services.session.store.subscribe(({ accountId }) => {
    if (accountId === store.getState().accountId) return;
    closing = store.getState().engine.close();
    store.setState(createActiveEngine(services));
  });

  registerAccountCleanup(async (accountId) => {
    await closing;
    if (accountId !== store.getState().accountId) return;
    await store.getState().engine.close();
    // The new engine reads storage at once, so the keys must be gone by then.
    await clearAccountStorage(accountId);
    store.setState(createActiveEngine(services));
  });

  return store;
}

function getEngineStore(services: Services): StoreApi<ActiveEngine> {
  return getOrCreate(engineStores, services, () => createEngineStore(services));
}

export function useSyncEngine(): SyncEngine {
  return useStore(getEngineStore(useServices()), ({ engine }) => engine);
}

/** The selection is compared shallowly, so an edit renders only the screens that show it. */
export function useSyncState<Selection>(selectState: (state: SyncState) => Selection): Selection {
  return useStore(useSyncEngine().store, useShallow(selectState));
}

/** Whether the device's copy of the current account's data has been read. */
export function useIsUserDataLoaded(): boolean {
  const { isRestored } = useSession();
  return useSyncState(({ isLoaded }) => isLoaded) && isRestored;
}
