import type { Song } from '@stuti/types';
import { useTranslation } from 'react-i18next';
import { isNotFoundError } from '@/services/api/api-error';
import { useSong } from '@/services/songs/useSong';

export interface SavedSong {
  song: Song | undefined;
  /** The song's title, or a placeholder that says why there is no song. */
  title: string;
}

/** A song that the user's data refers to. It may have been hidden, or not be on the device yet. */
export function useSavedSong(songId: string): SavedSong {
  const { t } = useTranslation('sync');
  const { data: song, error } = useSong(songId);
  if (isNotFoundError(error)) return { song: undefined, title: t('song.unavailable') };
  return { song, title: song?.title ?? t(error ? 'song.notCached' : 'song.loading') };
}
