import type { ChordDisplay } from '@stuti/core/music/chord-display';
import { useTranslation } from 'react-i18next';
import { formatKeySummary } from './song-labels';

export function useKeySummary(display: ChordDisplay | null): string | null {
  const { t } = useTranslation('song');
  return display && formatKeySummary(display, t);
}
