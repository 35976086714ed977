import { mapTopicsToFacets } from '@stuti/core/catalog/facets';
import { formatKey } from '@stuti/core/music/key';
import type { SongDraft, SongDraftField } from '@stuti/types';
import { useTranslation } from 'react-i18next';
import { useFacetName } from '@/features/browse/useFacetName';
import { formatOrderLabel } from '@/features/song/song-labels';
import { useLanguageName } from '@/i18n/useLanguageName';

/** Returns a function that gives the value of a field as people read it, or '' when it is empty. */
export function useFieldText(): (draft: SongDraft, field: SongDraftField) => string {
  const { t } = useTranslation('song');
  const getFacetName = useFacetName();
  const getLanguageName = useLanguageName();

  function listTopicNames(topic: string): string[] {
    const facets = mapTopicsToFacets([topic]);
    return facets.length > 0 ? facets.map(getFacetName) : [topic];
  }

  return (draft, field) => {
    if (field === 'language') return getLanguageName(draft.language);
    if (field === 'originalKey') return formatKey(draft.originalKey ?? '');
    if (field === 'order') return formatOrderLabel(draft.order, t);
    if (field === 'topics') return [...new Set(draft.topics.flatMap(listTopicNames))].join(', ');
    return [draft[field] ?? []].flat().join(', ');
  };
}
