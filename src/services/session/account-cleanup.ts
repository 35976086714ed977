import { queryClient } from '../query-client';
import { clearAccountStorage } from '../storage/account-storage';

type AccountCleanup = (accountId: string) => void | Promise<void>;

const cleanups = new Set<AccountCleanup>();

/**
 * A module that holds personal data in memory, or writes it later, drops it in `cleanup`.
 * Returns the function that unregisters it.
 */
export function registerAccountCleanup(cleanup: AccountCleanup): () => void {
  cleanups.add(cleanup);
  return () => void cleanups.delete(cleanup);
}

/** Removes everything of one account from the device's memory and storage. */
export async function eraseAccountData(accountId: string): Promise<void> {
  await Promise.allSettled([...cleanups].map(async (cleanup) => cleanup(accountId)));
  await clearAccountStorage(accountId);
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  // A mounted screen would go on showing a removed query, so its query is reset and loads again.
  void queryClient.resetQueries();
}
