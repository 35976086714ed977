import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Grid } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { RetryBanner } from '@/components/RetryBanner';
import { Skeleton } from '@/components/Skeleton';
import { useDownloadManager } from '@/services/downloads/useDownloadManager';
import { useIsOnline } from '@/services/network/useIsOnline';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useServices } from '@/services/services';
import { listDownloadItems } from './download-items';
import { DownloadCard } from './DownloadCard';
import { RemoveLanguageDialog } from './RemoveLanguageDialog';

export function DownloadList(): ReactElement {
  const { t } = useTranslation('downloads');
  const { api } = useServices();
  const manager = useDownloadManager();
  const isOnline = useIsOnline();
  const songLanguages = usePreferences((preferences) => preferences.songLanguages);
  const offers = useQuery({
    queryKey: ['download-languages'],
    queryFn: () => api.downloads.listLanguages(),
  });
  const items = listDownloadItems(offers.data?.items ?? [], useStore(manager.state), songLanguages);
  const [languageToRemove, setLanguageToRemove] = useState<string | null>(null);

  useEffect(() => {
    manager.listLanguages().catch(console.warn);
  }, [manager]);

  return (
    <View className="gap-3">
      <OfflineNotice message={t('offline')} />
      {isOnline && offers.isError && (
        <RetryBanner error={offers.error} onRetry={() => offers.refetch()} />
      )}
      <Grid>
        {items.map((item) => (
          <DownloadCard
            key={item.language}
            item={item}
            onRemove={() => setLanguageToRemove(item.language)}
          />
        ))}
      </Grid>
      {isOnline && offers.isPending && <Skeleton />}
      {offers.isSuccess && items.length === 0 && (
        <EmptyState icon="download" title={t('empty.title')} message={t('empty.message')} />
      )}
      {languageToRemove && (
        <RemoveLanguageDialog
          language={languageToRemove}
          onClose={() => setLanguageToRemove(null)}
        />
      )}
    </View>
  );
}
