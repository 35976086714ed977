import type { SongSummary } from '@stuti/types';
import type { Href } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { useSongs } from '@/services/songs/useSong';
import { useFavorites } from '@/services/sync/useFavorites';
import { useHistory } from '@/services/sync/useHistory';

const MAX_ROW_COUNT = 5;

type SongRenderer = (song: SongSummary) => ReactNode;

interface SongSectionProps {
  title: string;
  songIds: string[];
  renderSong: SongRenderer;
  seeAllHref?: Href;
}

function SongSection({ songIds, renderSong, ...section }: SongSectionProps): ReactElement | null {
  const songs = [...useSongs(songIds.slice(0, MAX_ROW_COUNT)).values()].filter(
    (song) => song !== null,
  );
  if (songs.length === 0) return null;
  return (
    <Section {...section}>
      <ListGroup>
        {songs.map((song) => (
          <Fragment key={song.id}>{renderSong(song)}</Fragment>
        ))}
      </ListGroup>
    </Section>
  );
}

interface SavedSongsProps {
  renderSong: SongRenderer;
  hasLinks?: boolean;
}

/** The latest opened songs and favorites. An empty section is left out. */
export function SavedSongs({ renderSong, hasLinks }: SavedSongsProps): ReactElement {
  const { t } = useTranslation('search');
  const recentIds = useHistory('song').flatMap(({ refId }) => refId ?? []);
  const { songIds: favoriteIds } = useFavorites();
  return (
    <>
      <SongSection
        title={t('recentSongs')}
        songIds={recentIds}
        renderSong={renderSong}
        seeAllHref={hasLinks ? '/history' : undefined}
      />
      <SongSection
        title={t('favorites')}
        songIds={favoriteIds}
        renderSong={renderSong}
        seeAllHref={hasLinks ? '/favorites' : undefined}
      />
    </>
  );
}
