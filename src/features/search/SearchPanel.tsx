import { MIN_SONG_YEAR } from '@stuti/core/catalog/catalog-field-schemas';
import type { SongResult, SongSummary } from '@stuti/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { Action } from '@/components/action';
import { Banner } from '@/components/Banner';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollArea } from '@/components/ScrollArea';
import { Text } from '@/components/Text';
import { RecentSearches } from './RecentSearches';
import { SavedSongs } from './SavedSongs';
import { getQueryStatus, MIN_QUERY_LENGTH } from './search-rules';
import { SearchField } from './SearchField';
import { SearchFilters } from './SearchFilters';
import { SearchResults } from './SearchResults';
import { SongRow } from './SongRow';
import type { SearchForm } from './useSearchForm';
import { useSearchRecorder } from './useSearchRecorder';

export interface SongActionProps {
  onPick?: (song: SongSummary) => void;
  /** Buttons to render under each song. */
  renderActions?: (song: SongSummary) => ReactNode;
}

interface SearchPanelProps extends SongActionProps {
  form: SearchForm;
  /** Shown before typing, in place of recent and favorite songs. */
  suggestions?: ReactNode;
  emptyAction?: Action;
  autoFocus?: boolean;
}

/** The text box, filters and results that the Search screen and the song picker share. */
export function SearchPanel(props: SearchPanelProps): ReactElement {
  const { form, onPick, renderActions, autoFocus = true } = props;
  const { t } = useTranslation('search');
  const recordSearch = useSearchRecorder(form);
  const status = getQueryStatus(form.criteria);

  function pickSong(song: SongSummary): void {
    Keyboard.dismiss();
    recordSearch(form.criteria);
    onPick?.(song);
  }

  const renderSong = (song: SongResult): ReactElement => (
    <>
      <SongRow song={song} onPress={onPick && (() => pickSong(song))} />
      {renderActions && (
        <View className="flex-row flex-wrap justify-end gap-2 px-4 pb-3">
          {renderActions(song)}
        </View>
      )}
    </>
  );

  return (
    <View className="flex-1">
      <View className="gap-1 px-gutter">
        <SearchField
          form={form}
          autoFocus={autoFocus}
          onSubmit={() => recordSearch(form.submit())}
        />
        <SearchFilters form={form} />
      </View>
      {status === 'valid' ? (
        <SearchResults form={form} renderSong={renderSong} emptyAction={props.emptyAction} />
      ) : (
        <ScrollArea contentContainerClassName="gap-3 px-gutter pb-8 pt-2">
          {status === 'too-short' && <Banner message={t('tooShort', { min: MIN_QUERY_LENGTH })} />}
          {status === 'invalid-year' && (
            <Banner
              tone="error"
              message={t('invalidYear', { min: MIN_SONG_YEAR, max: new Date().getFullYear() })}
            />
          )}
          <OfflineNotice />
          <RecentSearches
            onSelect={(query) => recordSearch(form.submit({ query, scope: 'all' }))}
          />
          {props.suggestions ?? <SavedSongs renderSong={renderSong} />}
          <Text variant="small" color="muted" className="px-4 pt-3 text-center">
            {t('tip')}
          </Text>
        </ScrollArea>
      )}
    </View>
  );
}
