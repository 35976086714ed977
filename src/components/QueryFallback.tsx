import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/services/network/useIsOnline';
import { EmptyState } from './EmptyState';
import { RetryBanner } from './RetryBanner';
import { Skeleton } from './Skeleton';

/** The fields of a react-query result that describe a load. */
export interface QueryStatus {
  error: unknown;
  isPaused?: boolean;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** The offline, failed or loading state of a query that has no data yet. */
export function QueryFallback({
  query,
  skeleton = <Skeleton />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline && (query.error || query.isPaused)) {
    return (
      <EmptyState
        icon="cloud-off"
        title={t('offline.title')}
        message={t('offline.message')}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
      />
    );
  }
  return query.error ? (
    <RetryBanner error={query.error} onRetry={query.refetch} />
  ) : (
    <>{skeleton}</>
  );
}
