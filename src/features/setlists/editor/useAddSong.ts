import { MAX_ITEM_COUNT } from '@stuti/core/setlists/setlist-limits';
import type { Setlist, SongSummary } from '@stuti/types';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { playHaptic } from '@/services/device/haptics';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import { getDisplayTitles } from '../../song/song-titles';

export function useAddSong(setlist: Setlist): (song: SongSummary) => void {
  const { t } = useTranslation(['setlists', 'sync']);
  const { addItem } = useSetlistActions();
  const script = usePreferences((preferences) => preferences.lyricScript);

  return (song) => {
    if (setlist.items.length >= MAX_ITEM_COUNT) return showSnackbar(t('sync:errors.setlist_full'));
    addItem(setlist.id, { songId: song.id });
    playHaptic('success');
    showSnackbar(t('item.added', { title: getDisplayTitles(song, script).title }));
  };
}
