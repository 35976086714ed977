import '../global.css';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { AppProviders } from '@/features/shell/AppProviders';
import { RootNavigator } from '@/features/shell/RootNavigator';
import { useAppReadiness } from '@/features/shell/useAppReadiness';
import { SyncManager } from '@/features/sync/SyncManager';
import { useProfileSync } from '@/services/session/useProfileSync';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const isReady = useAppReadiness();
  useProfileSync();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <SyncManager />
      <RootNavigator />
    </AppProviders>
  );
}
