import type { Setlist, SetlistItem, SetlistSource } from '@stuti/types';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useSourceSetlist } from '@/features/setlists/useSourceSetlist';

export type Direction = 1 | -1;

/** `item` is the id of one of the setlist's items. */
export type SetlistParams = SetlistSource & { item?: string };

export interface SetlistPosition {
  setlist: Pick<Setlist, 'id' | 'name' | 'items'>;
  setlistHref: string;
  source: SetlistSource;
  item: SetlistItem;
  index: number;
  /** Does nothing at either end of the setlist. */
  openAdjacentSong: (direction: Direction) => void;
}

function getSetlistHref({ link, community, setlist }: SetlistSource): string {
  if (link) return `/shared/${link}`;
  return community ? `/community/${community}` : `/setlist/${setlist}`;
}

/** `position` is null outside a setlist, and for a setlist or item that cannot be loaded. */
export function useSetlistPosition(params: SetlistParams): {
  position: SetlistPosition | null;
  isLoading: boolean;
} {
  const { setlist, source, isLoading } = useSourceSetlist(params);

  const position = useMemo(() => {
    const index = setlist?.items.findIndex(({ id }) => id === params.item) ?? -1;
    if (!setlist || index === -1) return null;
    return {
      setlist,
      setlistHref: getSetlistHref(source),
      source,
      item: setlist.items[index],
      index,
      openAdjacentSong(direction: Direction): void {
        const item = setlist.items[index + direction];
        if (item) router.setParams({ id: item.songId, item: item.id });
      },
    };
  }, [setlist, source, params.item]);

  return { position, isLoading: isLoading && params.item !== undefined };
}
