import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';

interface RetryProps {
  onRetry: () => void;
}

function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('loading')}>
      <Skeleton />
    </Screen>
  );
}

function LoadFailureScreen({ onRetry }: RetryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <Banner
        tone="error"
        message={t('errors.network')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** A route whose code browsers download when it is first opened. */
export function createLazyRoute(
  importScreen: () => Promise<() => ReactElement | null>,
): () => ReactElement {
  // `lazy` keeps its first result, so a retry needs a new component.
  const createLazyScreen = (): ComponentType<RetryProps> =>
    lazy(async () => ({ default: await importScreen().catch(() => LoadFailureScreen) }));
  let latestScreen = createLazyScreen();
  const renewScreen = (): ComponentType<RetryProps> => (latestScreen = createLazyScreen());

  return function LazyRoute(): ReactElement {
    const [LazyScreen, setLazyScreen] = useState(() => latestScreen);
    return (
      <Suspense fallback={<LoadingScreen />}>
        <LazyScreen onRetry={() => setLazyScreen(renewScreen)} />
      </Suspense>
    );
  };
}
