import { findFacet } from '@stuti/core/catalog/facets';
import { formatKey, normalizeKey } from '@stuti/core/music/key';
import { useTranslation } from 'react-i18next';
import { useLanguageName } from '@/i18n/useLanguageName';
import type { SongFilter } from './song-filters';
import { useFacetName } from './useFacetName';

interface FilterLabels {
  /** For use under the heading of the filter's group: "D". */
  getValueLabel(filter: SongFilter): string;
  /** For use alone: "Key D". */
  getFullLabel(filter: SongFilter): string;
}

export function useFilterLabel(): FilterLabels {
  const { t } = useTranslation(['browse', 'song']);
  const getFacetName = useFacetName();
  const getLanguageName = useLanguageName();

  function getValueLabel({ parameter, value }: SongFilter): string {
    if (parameter === 'lang') return getLanguageName(value);
    if (parameter === 'key') return formatKey(normalizeKey(value) ?? value);
    const facet = parameter === 'facet' && findFacet(value);
    return facet ? getFacetName(facet) : value;
  }

  function getFullLabel(filter: SongFilter): string {
    const label = getValueLabel(filter);
    if (filter.parameter === 'key') return t('song:key.named', { key: label });
    return filter.parameter === 'time' ? t('timeLabel', { time: label }) : label;
  }

  return { getValueLabel, getFullLabel };
}
