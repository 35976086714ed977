import { useRouter, type Href } from 'expo-router';

/** A screen opened by a link has no history, so going back replaces it with `fallbackHref`. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
