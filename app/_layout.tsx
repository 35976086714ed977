import '../global.css';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { AppProviders } from '@/features/shell/AppProviders';
import { BackgroundTasks } from '@/features/shell/BackgroundTasks';
import { RootNavigator } from '@/features/shell/RootNavigator';
import { useAppReadiness } from '@/features/shell/useAppReadiness';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const isReady = useAppReadiness();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <BackgroundTasks />
      <RootNavigator />
    </AppProviders>
  );
}
