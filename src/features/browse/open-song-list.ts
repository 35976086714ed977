import { router } from 'expo-router';
import { usePreferences } from '@/services/preferences/preferences-store';
import type { SongFilter } from './song-filters';

/** The preferred languages go in the URL, so the list shows them as filters that can be removed. */
export function openSongList(filter?: SongFilter): void {
  const { songLanguages } = usePreferences.getState();
  const params: Record<string, string> = {};
  if (filter) params[filter.parameter] = filter.value;
  if (songLanguages.length > 0) params.lang = songLanguages.join(',');
  router.push({ pathname: '/browse/songs', params });
}
