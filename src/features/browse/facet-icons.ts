import type { Facet, FacetType } from '@stuti/types';
import type { IconName } from '@/components/Icon';

const TYPE_ICONS: Record<FacetType, IconName> = {
  occasion: 'event',
  theme: 'auto-stories',
  mood: 'wb-twilight',
  genre: 'library-music',
};

const FACET_ICONS: Record<string, IconName> = {
  advent: 'nights-stay',
  christmas: 'auto-awesome',
  'new-year': 'celebration',
  'good-friday': 'water-drop',
  easter: 'wb-sunny',
  pentecost: 'local-fire-department',
  harvest: 'grass',
  communion: 'wine-bar',
  praise: 'music-note',
  worship: 'church',
  prayer: 'spa',
  children: 'child-care',
};

export function getFacetIcon({ slug, type }: Facet): IconName {
  return FACET_ICONS[slug] ?? TYPE_ICONS[type];
}
