import type { QueuedEdit } from '@stuti/core/sync/edit-queue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useSession } from '@/services/session/useSession';
import { isDeliberateEdit } from '@/services/sync/sync-state';
import { useSyncEngine, useSyncState } from '@/services/sync/useSyncEngine';
import { useSyncStatus } from '@/services/sync/useSyncStatus';
import { EditRow } from './EditRow';
import { SyncNotice } from './SyncNotice';
import { UserDataList } from './UserDataList';
import { useSyncSummary } from './useSyncSummary';

type Heading = 'refused' | 'pending';
type Row = Heading | QueuedEdit;

function createSection(heading: Heading, edits: QueuedEdit[]): Row[] {
  return edits.length > 0 ? [heading, ...edits] : [];
}

function RefusedHeading(): ReactElement {
  const { t } = useTranslation('sync');
  const { refusedEditCount } = useSyncStatus();
  const { dismissRefusals } = useSyncEngine();
  return (
    <SectionHeader
      title={t('status.refused', { count: refusedEditCount })}
      action={{ label: t('dismiss'), onPress: dismissRefusals }}
    />
  );
}

function PendingHeading(): ReactElement {
  const { t } = useTranslation('sync');
  const { pendingEditCount, hasStorageError } = useSyncStatus();
  return (
    <>
      <SectionHeader title={t('status.pending', { count: pendingEditCount })} />
      {!hasStorageError && (
        <Text variant="small" color="muted">
          {t('status.pendingDetail')}
        </Text>
      )}
    </>
  );
}

function renderRow(row: Row): ReactElement {
  if (row === 'refused') return <RefusedHeading />;
  return row === 'pending' ? <PendingHeading /> : <EditRow edit={row} />;
}

/** Lists the edits that the server refused, and those that it has not received. */
export function SyncScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { user, isRestored } = useSession();
  const { isSyncing, syncNow } = useSyncStatus();
  const { icon, label } = useSyncSummary();
  const rows = useSyncState(({ refusedEdits, pendingEdits }) => [
    ...createSection('refused', refusedEdits),
    ...createSection('pending', pendingEdits.filter(isDeliberateEdit)),
  ]);

  if (!user) {
    const signIn = { label: t('common:actions.signIn'), onPress: () => router.push('/sign-in') };
    return (
      <Screen title={t('title')} backHref="/library">
        {isRestored && (
          <EmptyState
            icon="smartphone"
            title={t('status.guest')}
            message={t('status.guestDetail')}
            action={signIn}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      backHref="/library"
      isScrollable={false}
      footer={
        <Button
          variant="tonal"
          icon="sync"
          label={t('syncNow')}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      }
    >
      <UserDataList
        rows={rows}
        renderRow={renderRow}
        getRowKey={(row) => (typeof row === 'string' ? row : row.id)}
        header={<SyncNotice hasDetailsLink={false} />}
        empty={<EmptyState icon={icon} title={label} message={t('status.syncedDetail')} />}
      />
    </Screen>
  );
}
