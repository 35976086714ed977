import type { ReactElement, ReactNode } from 'react';
import { useIsOnline } from '@/services/network/useIsOnline';
import { QueryFallback, type QueryStatus } from './QueryFallback';
import { RetryBanner } from './RetryBanner';

interface QueryBoundaryProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders each state of a query. Data that is already loaded stays visible when a refresh fails. */
export function QueryBoundary<Data>({
  query,
  isEmpty,
  empty,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      {query.error && isOnline ? <RetryBanner error={query.error} onRetry={query.refetch} /> : null}
      {isEmpty?.(query.data) ? empty : children(query.data)}
    </>
  );
}
