import type { SongResult } from '@stuti/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/action';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { usePreferences } from '@/services/preferences/preferences-store';
import { EMPTY_CRITERIA, orderNumberMatches } from './search-rules';
import { SongList } from './SongList';
import { useSongPages, type SongPages } from './useCatalogQueries';
import type { SearchForm } from './useSearchForm';

interface SearchResultsProps {
  form: SearchForm;
  renderSong: (song: SongResult) => ReactNode;
  emptyAction?: Action;
}

export function SearchResults({ form, renderSong, emptyAction }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('search');
  const { query, scope, language } = form.criteria;
  const songLanguages = usePreferences((preferences) => preferences.songLanguages);
  const orderPages = (data: SongPages): SongPages => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: orderNumberMatches(page.items, songLanguages),
    })),
  });
  const songPages = useSongPages(
    { q: query, scope, lang: language ? [language] : undefined },
    orderPages,
  );
  const isFiltered = language !== null || scope !== 'all';
  const isLimited = songPages.data?.pages[0].source === 'cache';
  const emptyHint = t(isFiltered ? 'empty.filtered' : 'empty.message');

  return (
    <SongList
      query={songPages}
      renderSong={renderSong}
      headerAction={
        isFiltered && (
          <Button
            variant="text"
            label={t('searchEverything')}
            onPress={() => form.submit({ ...EMPTY_CRITERIA, query })}
            className="-mr-3"
          />
        )
      }
      empty={
        <EmptyState
          icon="search-off"
          title={t('empty.title')}
          message={isLimited ? t('empty.limited') : emptyHint}
          action={isLimited ? undefined : emptyAction}
        />
      }
    />
  );
}
