import type { Song } from '@stuti/types';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showSnackbar } from '@/components/snackbar-store';
import { ChangeDialog } from '../ChangeDialog';
import { PermissionSheet } from '../PermissionSheet';
import { useCurationMutation } from '../useCurationQueries';

export function SongActionList({ song }: { song: Song }): ReactElement {
  const { id, updatedAt: baseUpdatedAt } = song;
  const { t } = useTranslation('curation');
  const router = useRouter();
  const [overlay, setOverlay] = useState<'hide' | 'permission' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const restoration = useCurationMutation(
    (api, permission: string | undefined) => api.restoreSong(id, { baseUpdatedAt, permission }),
    () => {
      closeOverlay();
      showSnackbar(t('restore.done'));
    },
  );

  function startRestoration(): void {
    if (song.rights === 'unknown') setOverlay('permission');
    else restoration.mutate(undefined);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="edit"
          title={t('song.edit')}
          onPress={() => router.push(`/editor/edit/${id}`)}
        />
        {song.status === 'published' ? (
          <>
            <ListRow
              icon="menu-book"
              title={t('song.open')}
              onPress={() => router.push(`/song/${id}`)}
            />
            <ListRow
              icon="visibility-off"
              title={t('hide.action')}
              isDestructive
              onPress={() => setOverlay('hide')}
            />
          </>
        ) : (
          <ListRow
            icon="visibility"
            title={t('restore.action')}
            disabled={restoration.isPending}
            onPress={startRestoration}
          />
        )}
      </ListGroup>
      {!overlay && <ErrorBanner error={restoration.error} />}
      <ChangeDialog
        icon="visibility-off"
        title={t('hide.title')}
        message={t('hide.message')}
        confirmLabel={t('hide.confirm')}
        successMessage={t('hide.done')}
        isOpen={overlay === 'hide'}
        onClose={closeOverlay}
        sendChange={(api) => api.hideSong(id, { baseUpdatedAt })}
      />
      <PermissionSheet
        message={t('restore.message')}
        submitLabel={t('restore.confirm')}
        isOpen={overlay === 'permission'}
        onClose={closeOverlay}
        onSubmit={restoration.mutateAsync}
      />
    </>
  );
}
