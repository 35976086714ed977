import type { ImportBatch, ImportStatus } from '@stuti/types';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { ROW_GAP } from '@/components/list-layout';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { joinDetails } from '@/i18n/join-details';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useCurationPages } from '../useCurationQueries';
import { UploadCard } from './UploadCard';

const STATUS_ICONS: Record<ImportStatus, IconName> = {
  preview: 'pending-actions',
  importing: 'timelapse',
  imported: 'check-circle-outline',
  undoing: 'timelapse',
  undone: 'undo',
};

function BatchRow({ batch }: { batch: ImportBatch }): ReactElement {
  const { t } = useTranslation(['curation', 'common']);
  const router = useRouter();
  const { formatRelativeDate } = useDateFormat();
  const details = [
    t(`batch.statuses.${batch.status}`),
    t('common:songCount', { count: batch.songCount }),
    formatRelativeDate(batch.createdAt),
    batch.editorName,
  ];
  return (
    <ListGroup>
      <ListRow
        icon={STATUS_ICONS[batch.status]}
        title={batch.name}
        subtitle={joinDetails(details)}
        onPress={() => router.push(`/editor/import/${batch.id}`)}
      />
    </ListGroup>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation(['curation', 'library']);
  const batches = useCurationPages(['batches'], (api, page) => api.listBatches(page));
  const header = (
    <View className="gap-4 pb-2 pt-1">
      <OfflineNotice message={t('offline')} />
      <UploadCard />
      <SectionHeader title={t('upload.pastImports')} />
    </View>
  );
  return (
    <Screen title={t('library:links.import')} backHref="/library" isScrollable={false}>
      <PagedList
        query={batches}
        header={header}
        gap={ROW_GAP}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BatchRow batch={item} />}
        empty={<Text color="muted">{t('upload.noImports')}</Text>}
      />
    </Screen>
  );
}
