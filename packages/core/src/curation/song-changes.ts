import type { Song } from '@stuti/types';
import { applySongDraft } from '../submissions/song-draft';

/** The published version of a hidden song. Null when it needs a permission, and has none. */
export function createRestoredSong(
  song: Song,
  permission?: string,
): (Song & { permission?: string }) | null {
  if (song.rights !== 'unknown') return { ...song, status: 'published' };
  return permission ? { ...song, status: 'published', rights: 'permission', permission } : null;
}

export function isRestoration(before: Song, after: Song): boolean {
  return before.status === 'hidden' && after.status === 'published';
}

/** Takes back the editable fields only, so going back never publishes or hides a song. */
export function createRevertedSong(song: Song, revisionSong: Song): Song {
  return applySongDraft(song, revisionSong);
}
