import { REVIEW_FILTERS, type ReviewFilter, type ReviewItem } from '@stuti/types';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { CARD_GAP } from '@/components/list-layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePagedQuery } from '@/components/usePagedQuery';
import { SubmissionSummary } from '@/features/submissions/SubmissionSummary';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';
import { ReportedSetlistCard } from './ReportedSetlistCard';

function ReviewItemCard({ item }: { item: ReviewItem }): ReactElement {
  const router = useRouter();
  if (item.kind === 'setlist') return <ReportedSetlistCard setlist={item} />;
  return (
    <Card onPress={() => router.push(`/review/${item.id}`)}>
      <SubmissionSummary submission={item} isForEditor />
    </Card>
  );
}

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation(['submissions', 'library']);
  const router = useRouter();
  const { api } = useServices();
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const query = usePagedQuery([QUERY_KEYS.submissions, 'review-queue', filter], (page) =>
    api.review.listItems({ filter, page }),
  );

  const header = (
    <View className="pb-2">
      <ChipRow>
        {REVIEW_FILTERS.map((name) => (
          <Chip
            key={name}
            label={t(`review.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen
      title={t('review.title')}
      backHref="/library"
      isScrollable={false}
      actions={
        <IconButton
          icon="call-merge"
          label={t('library:links.duplicates')}
          onPress={() => router.push('/editor/duplicates')}
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        gap={CARD_GAP}
        keyExtractor={(item) => `${item.kind}:${item.id}`}
        renderItem={({ item }) => <ReviewItemCard item={item} />}
        empty={
          <EmptyState
            icon="done-all"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
