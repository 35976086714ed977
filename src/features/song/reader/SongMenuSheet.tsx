import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { shareLink } from '@/components/share-actions';
import { Sheet } from '@/components/Sheet';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/useSession';
import type { SongReading } from '../useSongReading';
import type { SheetName } from './reader-types';

interface SongMenuSheetProps {
  reading: SongReading;
  onOpenSheet: (name: SheetName) => void;
  onClose: () => void;
}

export function SongMenuSheet({ reading, onOpenSheet, onClose }: SongMenuSheetProps): ReactElement {
  const { t } = useTranslation(['song', 'print', 'common']);
  const { publicUrl } = useServices();
  const { user } = useSession();
  const { song, changedKey } = reading;

  function shareSong(): void {
    onClose();
    const query = changedKey ? `?key=${encodeURIComponent(changedKey)}` : '';
    void shareLink(`${publicUrl}/song/${song.id}${query}`);
  }

  function openRoute(href: string): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={t('common:actions.more')} isOpen onClose={onClose}>
      <ListGroup>
        <ListRow icon="share" title={t('actions.share')} onPress={shareSong} />
        <ListRow icon="print" title={t('print:title')} onPress={() => onOpenSheet('print')} />
        <ListRow
          icon="file-download"
          title={t('export.title')}
          onPress={() => onOpenSheet('export')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="spellcheck"
          title={t('actions.correct')}
          onPress={() => openRoute(`/contribute?song=${song.id}&mode=correction`)}
        />
        <ListRow
          icon="music-note"
          title={t('actions.addChords')}
          onPress={() => openRoute(`/contribute?song=${song.id}&mode=chords`)}
        />
        {user?.role === 'editor' && (
          <ListRow
            icon="edit"
            title={t('actions.edit')}
            onPress={() => openRoute(`/editor/song/${song.id}`)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
