import type { ReactElement } from 'react';
import { useSession } from '@/services/session/useSession';
import { createLazyRoute } from './create-lazy-route';
import { NotFoundScreen } from './NotFoundScreen';

/** A lazy route that only editors can open. */
export function createEditorRoute(
  importScreen: () => Promise<() => ReactElement | null>,
): () => ReactElement | null {
  const LazyRoute = createLazyRoute(importScreen);
  return function EditorRoute(): ReactElement | null {
    const { user, isRestored } = useSession();
    if (!isRestored) return null;
    return user?.role === 'editor' ? <LazyRoute /> : <NotFoundScreen />;
  };
}
