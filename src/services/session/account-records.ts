import { useEffect } from 'react';
import { getAccountStorageKey, GUEST_ACCOUNT_ID } from '../storage/account-storage';
import {
  createPersistedStore,
  waitForHydration,
  type PersistedStore,
} from '../storage/persisted-store';
import { getOrCreate } from '../util/get-or-create';
import { registerAccountCleanup } from './account-cleanup';
import { useSession } from './useSession';

type RecordStore<Value> = PersistedStore<{ records: Record<string, Value> }>;

/**
 * Returns a hook that gives the current account's store of records on this device. A guest's
 * records move to the account that they sign in to.
 */
export function createAccountRecords<Value>(storageName: string): () => RecordStore<Value> {
  const storesByAccountId = new Map<string, RecordStore<Value>>();

  function getStore(accountId: string): RecordStore<Value> {
    return getOrCreate(storesByAccountId, accountId, (): RecordStore<Value> =>
      createPersistedStore(getAccountStorageKey(accountId, storageName), { records: {} }),
    );
  }

  async function moveGuestRecords(memberStore: RecordStore<Value>): Promise<void> {
    const guestStore = getStore(GUEST_ACCOUNT_ID);
    await Promise.all([waitForHydration(guestStore), waitForHydration(memberStore)]);
    const guestRecords = guestStore.getState().records;
    if (Object.keys(guestRecords).length === 0) return;
    memberStore.setState(({ records }) => ({ records: { ...records, ...guestRecords } }));
    guestStore.setState({ records: {} });
  }

  registerAccountCleanup((accountId) => {
    storesByAccountId.get(accountId)?.setState({ records: {} });
  });

  return function useRecordStore() {
    const { accountId } = useSession();
    useEffect(() => {
      if (accountId !== GUEST_ACCOUNT_ID) void moveGuestRecords(getStore(accountId));
    }, [accountId]);
    return getStore(accountId);
  };
}
