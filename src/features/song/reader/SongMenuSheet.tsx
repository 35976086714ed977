import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar-store';
import { shareText } from '@/services/device/sharing';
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

  async function shareLink(): Promise<void> {
    onClose();
    const query = changedKey ? `?key=${encodeURIComponent(changedKey)}` : '';
    try {
      const outcome = await shareText(`${publicUrl}/song/${song.id}${query}`);
      if (outcome === 'copied') showSnackbar(t('share.copied'));
    } catch {
      showSnackbar(t('share.failed'));
    }
  }

  function openRoute(href: string): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={t('common:actions.more')} isOpen onClose={onClose}>
      <ListGroup>
        <ListRow icon="share" title={t('actions.share')} onPress={shareLink} />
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
