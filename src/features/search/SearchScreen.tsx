import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { QuickPicks } from './QuickPicks';
import { SearchPanel } from './SearchPanel';
import { useUrlSearchForm } from './useUrlSearchForm';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const form = useUrlSearchForm();
  return (
    <Screen
      title={t('title')}
      hasLargeTitle
      hasBackButton={false}
      isScrollable={false}
      width="columns"
    >
      <SearchPanel
        form={form}
        onPick={(song) => router.push(`/song/${song.id}`)}
        suggestions={<QuickPicks />}
        emptyAction={{
          label: t('empty.suggest'),
          icon: 'add',
          onPress: () =>
            router.push({ pathname: '/suggest', params: { title: form.criteria.query } }),
        }}
      />
    </Screen>
  );
}
