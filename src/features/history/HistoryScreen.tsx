import { HISTORY_KINDS, type HistoryKind } from '@stuti/types';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useHistory } from '@/services/sync/useHistory';
import { SyncNotice } from '../sync/SyncNotice';
import { UserDataList } from '../sync/UserDataList';
import { ClearHistoryButton } from './ClearHistoryButton';
import { HistoryRow } from './HistoryRow';

function EmptyHistory({ kind }: { kind: HistoryKind }): ReactElement {
  const { t } = useTranslation('sync');
  const action =
    kind === 'setlist'
      ? { label: t('history.browseSetlists'), onPress: () => router.push('/community') }
      : { label: t('favorites.findSong'), onPress: () => router.navigate('/search') };
  return <EmptyState icon="history" title={t(`history.empty.${kind}`)} action={action} />;
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const [kind, setKind] = useState<HistoryKind>('song');
  const entries = useHistory(kind);
  const options = HISTORY_KINDS.map((value) => ({ value, label: t(`history.kinds.${value}`) }));

  return (
    <Screen
      title={t('history.title')}
      backHref="/library"
      width="columns"
      isScrollable={false}
      actions={entries.length > 0 && <ClearHistoryButton kind={kind} />}
    >
      <View className="px-gutter pb-2">
        <SegmentedControl
          label={t('history.title')}
          options={options}
          value={kind}
          onChange={setKind}
        />
      </View>
      <UserDataList
        key={kind}
        rows={entries}
        getRowKey={({ id }) => id}
        renderRow={(entry) => <HistoryRow entry={entry} />}
        header={<SyncNotice />}
        empty={<EmptyHistory kind={kind} />}
      />
    </Screen>
  );
}
