import type { ChordDisplay } from '@stuti/core/music/chord-display';
import { formatKey } from '@stuti/core/music/key';
import { formatOrder } from '@stuti/core/setlists/order-text';
import type { ChartSection, Song } from '@stuti/types';
import type { TFunction } from 'i18next';
import { joinDetails } from '@/i18n/join-details';

export type SongTranslator = TFunction<'song'>;
export type LabeledSection = Pick<ChartSection, 'name' | 'kind' | 'number'>;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatSectionLabel(
  { name, kind, number }: LabeledSection,
  t: SongTranslator,
): string {
  if (kind === 'other') return capitalizeText(name);
  return number === null ? t(`sections.${kind}`) : `${t(`sections.${kind}`)} ${number}`;
}

/** "Key B♭", or with a capo "Key B♭ · capo 3 · G shapes". */
export function formatKeySummary(display: ChordDisplay, t: SongTranslator): string {
  const key = formatKey(display.soundingKey);
  return display.capoFret === 0
    ? t('key.named', { key })
    : t('capo.summary', { key, fret: display.capoFret, shapeKey: formatKey(display.shapeKey) });
}

export function formatOrderLabel(order: string[], t: SongTranslator): string {
  return order.length > 0 ? t('about.order', { order: formatOrder(order) }) : '';
}

export function formatAuthors({ artists, songwriters }: Song, t: SongTranslator): string {
  const names = songwriters.join(', ');
  return joinDetails([artists.join(', '), names && t('about.writtenBy', { names })]);
}

export function formatRhythm({ timeSignature, tempoBpm }: Song, t: SongTranslator): string {
  return joinDetails([timeSignature, tempoBpm && t('tempo.bpm', { bpm: tempoBpm })]);
}

export function formatRights({ copyright, rights }: Song, t: SongTranslator): string {
  return joinDetails([
    copyright,
    rights === 'public-domain' && !copyright && t('about.publicDomain'),
    rights === 'permission' && t('about.permission'),
  ]);
}
