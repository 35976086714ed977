import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { useBackgroundSync } from '@/services/sync/useBackgroundSync';
import { useSyncEngine } from '@/services/sync/useSyncEngine';

/** Runs sync for the whole app, and announces a new failure on whichever screen is open. */
export function SyncManager(): null {
  const { t } = useTranslation('sync');
  const { store } = useSyncEngine();
  useBackgroundSync();

  useEffect(() => {
    const action = { label: t('view'), onPress: () => router.push('/sync') };
    return store.subscribe((state, previous) => {
      const count = state.refusedEdits.length - previous.refusedEdits.length;
      if (state.hasStorageError && !previous.hasStorageError) showSnackbar(t('status.storage'));
      else if (count > 0 && previous.isLoaded) showSnackbar(t('status.refused', { count }), action);
    });
  }, [store, t]);

  return null;
}
