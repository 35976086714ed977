import type { EditorSong, SongRevision } from '@stuti/types';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROW_GAP } from '@/components/list-layout';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useCurationPages, useEditorSong } from '../useCurationQueries';
import { MergedSongs } from './MergedSongs';
import { RevisionRow } from './RevisionRow';
import { RevisionSheet } from './RevisionSheet';
import { SongActionList } from './SongActionList';
import { SongOverview } from './SongOverview';
import { SongTags } from './SongTags';

function getRevisionKey({ song }: SongRevision): string {
  return song.updatedAt;
}

function SongTools({ editorSong }: { editorSong: EditorSong }): ReactElement {
  const { song } = editorSong;
  const { t } = useTranslation('curation');
  const revisions = useCurationPages(['revisions', song.id], (api, page) =>
    api.listRevisions(song.id, page),
  );
  const [openRevision, setOpenRevision] = useState<SongRevision | null>(null);

  const header = (
    <View className="gap-4 pb-2 pt-1">
      <OfflineNotice message={t('offline')} />
      <SongOverview editorSong={editorSong} />
      <SongActionList song={song} />
      <SongTags key={song.topics.join()} song={song} />
      <MergedSongs editorSong={editorSong} />
      <SectionHeader title={t('revisions.title')} />
    </View>
  );

  return (
    <>
      <PagedList
        query={revisions}
        header={header}
        gap={ROW_GAP}
        keyExtractor={getRevisionKey}
        renderItem={({ item }) => (
          <RevisionRow revision={item} onPress={() => setOpenRevision(item)} />
        )}
        empty={<Text color="muted">{t('revisions.empty')}</Text>}
      />
      {openRevision && (
        <RevisionSheet song={song} revision={openRevision} onClose={() => setOpenRevision(null)} />
      )}
    </>
  );
}

export function EditorSongScreen(): ReactElement {
  const { t } = useTranslation('curation');
  const query = useEditorSong(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('song.title')} backHref="/library" isScrollable={!query.data}>
      {query.data ? <SongTools editorSong={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
