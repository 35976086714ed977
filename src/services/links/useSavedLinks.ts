import type { SharedSetlist } from '@stuti/types';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createAccountRecords } from '../session/account-records';

const MAX_SAVED_LINK_COUNT = 10;

/** The device's copy of a setlist that was opened by its private link. */
export interface SavedLink {
  token: string;
  setlist: SharedSetlist;
  /** Milliseconds since the epoch, by this device's clock. */
  savedAt: number;
}

interface SavedLinks {
  /** Most recently saved first. */
  links: SavedLink[];
  saveLink(token: string, setlist: SharedSetlist): void;
  removeLink(token: string): void;
}

const useLinkStore = createAccountRecords<SavedLink>('links');

function sortLinks(records: Record<string, SavedLink>): SavedLink[] {
  return Object.values(records).sort((left, right) => right.savedAt - left.savedAt);
}

export function useSavedLinks(): SavedLinks {
  const store = useLinkStore();
  const records = useStore(store, (state) => state.records);

  function listOtherLinks(token: string): SavedLink[] {
    return sortLinks(store.getState().records).filter((link) => link.token !== token);
  }

  function setLinks(links: SavedLink[]): void {
    const entries = links.slice(0, MAX_SAVED_LINK_COUNT).map((link) => [link.token, link]);
    store.setState({ records: Object.fromEntries(entries) });
  }

  return {
    links: useMemo(() => sortLinks(records), [records]),
    saveLink: (token, setlist) =>
      setLinks([{ token, setlist, savedAt: Date.now() }, ...listOtherLinks(token)]),
    removeLink: (token) => setLinks(listOtherLinks(token)),
  };
}
