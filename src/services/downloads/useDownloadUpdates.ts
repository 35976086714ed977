import { useQuery } from '@tanstack/react-query';
import { useDownloadManager } from './useDownloadManager';

const UPDATE_INTERVAL_MS = 60 * 60 * 1000;

/** Updates downloaded languages at start, on reconnecting, and hourly on return to the app. */
export function useDownloadUpdates(): void {
  const manager = useDownloadManager();
  useQuery({
    queryKey: ['download-updates'],
    queryFn: () => manager.updateLanguages().then(() => null),
    networkMode: 'online',
    staleTime: UPDATE_INTERVAL_MS,
    refetchOnReconnect: 'always',
    notifyOnChangeProps: [],
  });
}
