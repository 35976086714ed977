import { parseChart } from '@stuti/core/chart/parse-chart';
import { getOriginalKey } from '@stuti/core/music/chord-display';
import type { Chart, SetlistItem } from '@stuti/types';
import { useMemo } from 'react';
import { useKeyLabel } from '../../song/useKeyLabel';
import { useSavedSong, type SavedSong } from '../../sync/useSavedSong';

interface ItemSong extends SavedSong {
  /** Has no sections while the song is unavailable. */
  chart: Chart;
  originalKey: string | null;
  /** The key that the item is sung in, if it is known. */
  keyLabel: string | null;
}

export function useItemSong({ songId, keyOverride }: SetlistItem): ItemSong {
  const { song, title } = useSavedSong(songId);
  const getKeyLabel = useKeyLabel();
  const { chart, originalKey } = useMemo(() => {
    const parsedChart = parseChart(song?.body ?? '');
    return { chart: parsedChart, originalKey: song ? getOriginalKey(song, parsedChart) : null };
  }, [song]);
  const key = keyOverride ?? originalKey;
  return { song, title, chart, originalKey, keyLabel: key && getKeyLabel(key) };
}
