import { useStore } from 'zustand';
import { useServices } from '../services';
import { createAccountRecords } from '../session/account-records';
import { useSession } from '../session/useSession';
import { replaceAliases, resolveSongId, type AliasRecords, type StoredAlias } from './song-aliases';
import type { AliasSource } from './song-loader';

// A merge can be undone, so favorites, history and settings keep their ids and resolve them here.
export const useAliasStore = createAccountRecords<StoredAlias>('song-aliases');

export function useSongAliases(): AliasRecords {
  return useStore(useAliasStore(), ({ records }) => records);
}

export function useAliasSource(): AliasSource {
  const { api, session } = useServices();
  const { accountId } = useSession();
  const store = useAliasStore();
  return {
    resolveSongId: (songId) => resolveSongId(store.getState().records, songId),
    async refreshAliases(keptId) {
      const { items } = await api.userData.listSongAliases(keptId);
      // The account's storage was erased if it signed out meanwhile.
      if (session.store.getState().accountId !== accountId) return;
      const records = replaceAliases(store.getState().records, keptId, items);
      if (records !== store.getState().records) store.setState({ records });
    },
  };
}
