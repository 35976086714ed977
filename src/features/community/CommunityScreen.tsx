import { COMMUNITY_SORTS, type CommunitySort } from '@stuti/types';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { CARD_GAP } from '@/components/list-layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { usePagedQuery } from '@/components/usePagedQuery';
import { LanguageChips } from '@/features/browse/LanguageChips';
import { updatePreferences, usePreferences } from '@/services/preferences/preferences-store';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';
import { CommunityCard } from './CommunityCard';

function EmptyCommunity({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();
  const action = isFiltered
    ? { label: t('empty.filteredAction'), onPress: () => updatePreferences({ songLanguages: [] }) }
    : { label: t('empty.action'), onPress: () => router.dismissTo('/setlists') };
  return (
    <EmptyState
      icon="groups"
      title={t('empty.title')}
      message={t(isFiltered ? 'empty.filteredMessage' : 'empty.message')}
      action={action}
    />
  );
}

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { api } = useServices();
  const languages = usePreferences((preferences) => preferences.songLanguages);
  const [sort, setSort] = useState<CommunitySort>('newest');
  const query = usePagedQuery([QUERY_KEYS.community, 'list', sort, languages], (page) =>
    api.community.listSetlists({ sort, lang: languages, page }),
  );

  const header = (
    <View className="gap-2 pb-3">
      <SegmentedControl
        label={t('sort.label')}
        options={COMMUNITY_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={sort}
        onChange={setSort}
      />
      <LanguageChips />
    </View>
  );

  return (
    <Screen title={t('title')} isScrollable={false} width="columns">
      <PagedList
        query={query}
        header={header}
        gap={CARD_GAP}
        keyExtractor={(setlist) => setlist.id}
        renderItem={({ item }) => <CommunityCard setlist={item} className="grow" />}
        empty={<EmptyCommunity isFiltered={languages.length > 0} />}
      />
    </Screen>
  );
}
