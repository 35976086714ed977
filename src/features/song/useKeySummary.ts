import type { ChordDisplay } from '@stuti/core/music/chord-display';
import { formatKey } from '@stuti/core/music/key';
import { useTranslation } from 'react-i18next';

/** "Key B♭", or with a capo "Key B♭ · capo 3 · G shapes". */
export function useKeySummary(display: ChordDisplay | null): string | null {
  const { t } = useTranslation('song');
  if (!display) return null;
  const key = formatKey(display.soundingKey);
  return display.capoFret === 0
    ? t('key.named', { key })
    : t('capo.summary', { key, fret: display.capoFret, shapeKey: formatKey(display.shapeKey) });
}
