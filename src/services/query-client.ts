import { isServerError } from './api/api-error';
import './network/connectivity';
import { onlineManager, QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 1;
const STALE_TIME_MS = 30_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  return isServerError(error) && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always" runs queries offline too, because many of them can resolve from device storage.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: shouldRetry,
      staleTime: STALE_TIME_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
