import type { SharedSetlist, SharedSetlistItem } from '@stuti/types';

/** The key in which the setlist plays an item, or null when it is unknown. */
export function getItemKey({ keyOverride, song }: SharedSetlistItem): string | null {
  return keyOverride ?? song?.originalKey ?? null;
}

/** Leaves out hidden songs. */
export function listAvailableSongIds({ items }: SharedSetlist): string[] {
  return items.flatMap(({ song, songId }) => (song ? songId : []));
}
