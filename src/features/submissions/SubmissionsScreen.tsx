import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { CARD_GAP } from '@/components/list-layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePagedQuery } from '@/components/usePagedQuery';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/useSession';
import { SubmissionCard } from './SubmissionCard';

function SubmissionList(): ReactElement {
  const { t } = useTranslation('submissions');
  const { api } = useServices();
  const { accountId } = useSession();
  const router = useRouter();
  const query = usePagedQuery([QUERY_KEYS.submissions, 'own', accountId], (page) =>
    api.submissions.listSubmissions(page),
  );
  return (
    <PagedList
      query={query}
      gap={CARD_GAP}
      keyExtractor={(submission) => submission.id}
      renderItem={({ item }) => <SubmissionCard submission={item} />}
      empty={
        <EmptyState
          icon="task-alt"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('contribute.song'), onPress: () => router.push('/contribute') }}
        />
      }
    />
  );
}

export function SubmissionsScreen(): ReactElement {
  const { t } = useTranslation(['submissions', 'common']);
  const { user, isExpired } = useSession();
  const router = useRouter();
  const needsSignIn = !user || isExpired;
  return (
    <Screen title={t('list.title')} backHref="/library" isScrollable={needsSignIn}>
      {needsSignIn ? (
        <EmptyState
          icon="task-alt"
          title={t('list.guestTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('common:actions.signIn'), onPress: () => router.navigate('/sign-in') }}
        />
      ) : (
        <SubmissionList />
      )}
    </Screen>
  );
}
