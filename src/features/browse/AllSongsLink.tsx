import type { ValueCount } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { usePreferences } from '@/services/preferences/preferences-store';
import { openSongList } from './open-song-list';

export function AllSongsLink({ languages }: { languages: ValueCount[] }): ReactElement {
  const { t } = useTranslation(['browse', 'common']);
  const selectedCodes = usePreferences((preferences) => preferences.songLanguages);
  const count = languages
    .filter(({ value }) => selectedCodes.length === 0 || selectedCodes.includes(value))
    .reduce((total, { songCount }) => total + songCount, 0);
  return (
    <ListGroup>
      <ListRow
        icon="library-music"
        title={t('allSongs')}
        value={t('common:songCount', { count })}
        onPress={() => openSongList()}
      />
    </ListGroup>
  );
}
