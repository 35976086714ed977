import type { Setlist, SetlistItem } from '@stuti/types';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useSetlist } from '@/services/sync/useSetlists';

export type Direction = 1 | -1;

export interface SetlistPosition {
  setlist: Setlist;
  item: SetlistItem;
  index: number;
  /** Does nothing at either end of the setlist. */
  openAdjacentSong: (direction: Direction) => void;
}

/** `position` is null outside a setlist, and for a setlist or item that this account does not have. */
export function useSetlistPosition(
  setlistId: string | undefined,
  itemId: string | undefined,
): { position: SetlistPosition | null; isLoading: boolean } {
  const { setlist, isLoaded } = useSetlist(setlistId);
  const position = useMemo(() => {
    const index = setlist?.items.findIndex((item) => item.id === itemId) ?? -1;
    if (!setlist || index === -1) return null;
    const openAdjacentSong = (direction: Direction): void => {
      const item = setlist.items[index + direction];
      if (item) router.setParams({ id: item.songId, item: item.id });
    };
    return { setlist, item: setlist.items[index], index, openAdjacentSong };
  }, [setlist, itemId]);
  return { position, isLoading: setlistId !== undefined && !isLoaded };
}
