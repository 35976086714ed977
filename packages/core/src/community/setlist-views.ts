import type {
  CommunitySetlist,
  Setlist,
  SetlistHeading,
  SharedSetlist,
  SongSummary,
} from '@stuti/types';
import { removePrivateNotes } from '../setlists/setlist-privacy';
import { PREVIEW_SONG_COUNT } from './community-rules';

export type AttributedSetlist = Setlist & { ownerName: string };

/** Published songs by the id that setlist items hold. */
export type SongLookup = ReadonlyMap<string, SongSummary>;

// Fields are picked by name, so one that is added to Setlist stays private.
function createHeading(setlist: AttributedSetlist): SetlistHeading {
  const { id, ownerId, ownerName, name, serviceDate, language, copyCount, updatedAt } = setlist;
  return { id, ownerId, ownerName, name, serviceDate, language, copyCount, updatedAt };
}

export function getPreviewSongIds({ items }: Setlist): string[] {
  return items.slice(0, PREVIEW_SONG_COUNT).map((item) => item.songId);
}

export function createCommunitySetlist(
  setlist: AttributedSetlist,
  songs: SongLookup,
): CommunitySetlist {
  const firstSongs = getPreviewSongIds(setlist)
    .flatMap((songId) => songs.get(songId) ?? [])
    .map(({ title, language }) => ({ title, language }));
  return { ...createHeading(setlist), itemCount: setlist.items.length, firstSongs };
}

export function createSharedSetlist(setlist: AttributedSetlist, songs: SongLookup): SharedSetlist {
  const { notes, items } = removePrivateNotes(setlist);
  return {
    ...createHeading(setlist),
    notes,
    items: items.map(({ id, songId, position, keyOverride, note, order }) => ({
      id,
      songId,
      position,
      keyOverride,
      note,
      order,
      song: songs.get(songId) ?? null,
    })),
  };
}
