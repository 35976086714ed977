import type { Setlist, SetlistItem } from '@stuti/types';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useSharedSetlist, type SharedSetlistParams } from '@/features/community/useSharedSetlist';
import { useSetlist } from '@/services/sync/useSetlists';

export type Direction = 1 | -1;

/** `setlist` is the id of one of the user's own setlists, and `item` the id of an item. */
export type SetlistParams = SharedSetlistParams & { setlist?: string; item?: string };

export interface SetlistPosition {
  setlist: Pick<Setlist, 'id' | 'name' | 'items'>;
  setlistHref: string;
  isOwnSetlist: boolean;
  item: SetlistItem;
  index: number;
  /** Does nothing at either end of the setlist. */
  openAdjacentSong: (direction: Direction) => void;
}

function getSetlistHref({ link, community, setlist }: SetlistParams): string {
  if (link) return `/shared/${link}`;
  return community ? `/community/${community}` : `/setlist/${setlist}`;
}

/** `position` is null outside a setlist, and for a setlist or item that cannot be loaded. */
export function useSetlistPosition(params: SetlistParams): {
  position: SetlistPosition | null;
  isLoading: boolean;
} {
  const { setlist: ownSetlist, isLoaded } = useSetlist(params.setlist);
  const { data: sharedSetlist, error } = useSharedSetlist(params);
  const setlistHref = getSetlistHref(params);

  const position = useMemo(() => {
    const setlist = ownSetlist ?? sharedSetlist;
    const index = setlist?.items.findIndex(({ id }) => id === params.item) ?? -1;
    if (!setlist || index === -1) return null;
    return {
      setlist,
      setlistHref,
      isOwnSetlist: setlist === ownSetlist,
      item: setlist.items[index],
      index,
      openAdjacentSong(direction: Direction): void {
        const item = setlist.items[index + direction];
        if (item) router.setParams({ id: item.songId, item: item.id });
      },
    };
  }, [ownSetlist, sharedSetlist, setlistHref, params.item]);

  const isLoading =
    params.link || params.community
      ? sharedSetlist === undefined && !error
      : params.setlist !== undefined && !isLoaded;
  return { position, isLoading };
}
