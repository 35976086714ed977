import type { DuplicatePair } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { CARD_GAP } from '@/components/list-layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useCurationPages } from '../useCurationQueries';
import { PairSheet } from './PairSheet';
import { VersionHeadings } from './VersionHeadings';

export function DuplicatesScreen(): ReactElement {
  const { t } = useTranslation(['curation', 'library']);
  const pairs = useCurationPages(['pairs'], (api, page) => api.listPairs(page));
  const [openPair, setOpenPair] = useState<DuplicatePair | null>(null);
  const count = pairs.data?.pages[0].total ?? 0;

  const header = count > 0 && (
    <View className="pb-3">
      <Text color="muted">{t('duplicates.count', { count })}</Text>
    </View>
  );

  return (
    <Screen
      title={t('library:links.duplicates')}
      backHref="/library"
      isScrollable={false}
      width="columns"
    >
      <PagedList
        query={pairs}
        header={header}
        gap={CARD_GAP}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Card className="grow justify-between gap-3" onPress={() => setOpenPair(item)}>
            <VersionHeadings songs={item.songs} />
            <Tag label={t(`duplicates.reasons.${item.reason}`)} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="done-all"
            title={t('duplicates.emptyTitle')}
            message={t('duplicates.emptyMessage')}
          />
        }
      />
      {openPair && <PairSheet pair={openPair} onClose={() => setOpenPair(null)} />}
    </Screen>
  );
}
