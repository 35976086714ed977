import { listChangedFields } from '@stuti/core/submissions/song-draft';
import type { Song, SongRevision } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar-store';
import { Text } from '@/components/Text';
import { ChartPreview } from '@/features/song-form/ChartPreview';
import { SongDiff } from '@/features/song-form/SongDiff';
import { useCurationMutation } from '../useCurationQueries';

interface RevisionSheetProps {
  song: Song;
  revision: SongRevision;
  onClose: () => void;
}

export function RevisionSheet({ song, revision, onClose }: RevisionSheetProps): ReactElement {
  const { t } = useTranslation('curation');
  const request = { baseUpdatedAt: song.updatedAt, revisionUpdatedAt: revision.song.updatedAt };
  const reversion = useCurationMutation(
    (api) => api.revertSong(song.id, request),
    () => {
      onClose();
      showSnackbar(t('revisions.reverted'));
    },
  );
  const differsFromCurrent =
    listChangedFields(revision.song, song).length > 0 ||
    revision.song.books.length < song.books.length;

  const footer = differsFromCurrent && (
    <>
      <ErrorBanner error={reversion.error} />
      <Text variant="caption" color="muted" className="text-center">
        {t('revisions.revertHint')}
      </Text>
      <Button
        icon="history"
        label={t('revisions.revert')}
        isLoading={reversion.isPending}
        onPress={() => reversion.mutate()}
      />
    </>
  );

  return (
    <Sheet title={t(`revisions.kinds.${revision.kind}`)} isOpen onClose={onClose} footer={footer}>
      {revision.previousSong && <SongDiff before={revision.previousSong} after={revision.song} />}
      <ChartPreview body={revision.song.body} language={revision.song.language} />
    </Sheet>
  );
}
