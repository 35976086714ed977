import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ScrollArea } from '@/components/ScrollArea';
import { i18n } from '@/i18n/i18n';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Replaces the root layout after a rendering error, so it depends on none of its providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);

  // React caches a route whose script failed to download, so a browser must load the page again.
  const recover = Platform.OS === 'web' ? () => window.location.reload() : retry;

  return (
    <ThemeProvider>
      <ScrollArea contentContainerClassName="grow justify-center py-8">
        <EmptyState
          icon="music-off"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('actions.retry'), icon: 'refresh', onPress: recover }}
        />
      </ScrollArea>
    </ThemeProvider>
  );
}
