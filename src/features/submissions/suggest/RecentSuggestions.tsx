import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '@/components/SectionHeader';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/useSession';
import { SubmissionCard } from '../SubmissionCard';

const MAX_ROW_COUNT = 3;

export function RecentSuggestions(): ReactElement | null {
  const { t } = useTranslation(['submissions', 'common']);
  const { api } = useServices();
  const { user, accountId } = useSession();
  const router = useRouter();
  const { data } = useQuery({
    queryKey: [QUERY_KEYS.submissions, 'suggestions', accountId],
    queryFn: () => api.submissions.listSuggestions(),
    enabled: user !== null,
  });
  if (!data?.total) return null;

  return (
    <View className="gap-3 pt-2">
      <SectionHeader
        title={t('suggest.recent')}
        action={{ label: t('common:actions.seeAll'), onPress: () => router.push('/submissions') }}
      />
      {data.items.slice(0, MAX_ROW_COUNT).map((suggestion) => (
        <SubmissionCard key={suggestion.id} submission={suggestion} />
      ))}
    </View>
  );
}
