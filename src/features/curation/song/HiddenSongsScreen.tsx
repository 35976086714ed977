import { MAX_TITLE_QUERY_LENGTH } from '@stuti/core/curation/curation-schemas';
import type { HiddenSong } from '@stuti/types';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ROW_GAP } from '@/components/list-layout';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { useLanguageName } from '@/i18n/useLanguageName';
import { useCurationPages } from '../useCurationQueries';

function HiddenSongRow({ song }: { song: HiddenSong }): ReactElement {
  const { t } = useTranslation('curation');
  const router = useRouter();
  const getLanguageName = useLanguageName();
  const cause = t(song.rights === 'unknown' ? 'rights.unknown' : 'hidden.byEditor');
  return (
    <ListGroup>
      <ListRow
        icon={song.rights === 'unknown' ? 'copyright' : 'visibility-off'}
        title={song.title}
        subtitle={`${getLanguageName(song.language)} · ${cause}`}
        onPress={() => router.push(`/editor/song/${song.id}`)}
      />
    </ListGroup>
  );
}

export function HiddenSongsScreen(): ReactElement {
  const { t } = useTranslation(['curation', 'library']);
  const [text, setText] = useState('');
  const [titleQuery] = useDebouncedValue(text.trim());
  const songs = useCurationPages(['hidden', titleQuery], (api, page) =>
    api.listHiddenSongs({ q: titleQuery, page }),
  );
  const empty = titleQuery ? (
    <EmptyState icon="search-off" title={t('hidden.noMatch')} />
  ) : (
    <EmptyState
      icon="visibility"
      title={t('hidden.emptyTitle')}
      message={t('hidden.emptyMessage')}
    />
  );
  return (
    <Screen title={t('library:links.hidden')} backHref="/library" isScrollable={false}>
      <View className="px-gutter pb-3 pt-1">
        <TextField
          label={t('hidden.search')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_TITLE_QUERY_LENGTH}
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <PagedList
        query={songs}
        gap={ROW_GAP}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HiddenSongRow song={item} />}
        empty={empty}
      />
    </Screen>
  );
}
