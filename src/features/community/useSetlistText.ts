import { removePrivateNotes } from '@stuti/core/setlists/setlist-privacy';
import type { LyricScript, Setlist, SetlistItem, SongSummary } from '@stuti/types';
import { useTranslation } from 'react-i18next';
import { formatOrderLabel } from '@/features/song/song-labels';
import { getDisplayTitles } from '@/features/song/song-titles';
import { useKeyLabel } from '@/features/song/useKeyLabel';
import { useDateFormat } from '@/i18n/useDateFormat';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useSongs } from '@/services/songs/useSong';
import { getItemKey } from './shared-items';

function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function formatTitle(song: SongSummary, script: LyricScript): string {
  const { title, latinTitle } = getDisplayTitles(song, script);
  return joinParts([title, latinTitle], ' / ');
}

/** The setlist as a chat message. Notes are included only when the owner shares them. */
export function useSetlistText(setlist: Setlist, linkUrl: string | null): string {
  const { t } = useTranslation('community');
  const { t: translateSong } = useTranslation('song');
  const { formatServiceDate } = useDateFormat();
  const getKeyLabel = useKeyLabel();
  const script = usePreferences((preferences) => preferences.lyricScript);
  const { name, serviceDate, notes, items } = removePrivateNotes(setlist);
  const songs = useSongs(items.map((item) => item.songId));

  function formatItem(item: SetlistItem, index: number): string {
    const song = songs.get(item.songId) ?? null;
    const title = song ? formatTitle(song, script) : t('setlist.unavailableSong');
    const key = getItemKey({ ...item, song });
    const firstLine = joinParts([`${index + 1}.`, title, key && `(${getKeyLabel(key)})`], ' ');
    return joinParts([firstLine, formatOrderLabel(item.order, translateSong), item.note], '\n    ');
  }

  const heading = joinParts([name, serviceDate && formatServiceDate(serviceDate)], '\n');
  return joinParts([heading, items.map(formatItem).join('\n'), notes, linkUrl], '\n\n');
}
