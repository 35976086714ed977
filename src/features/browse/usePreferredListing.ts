import { useFacetListing } from '@/features/search/useCatalogQueries';
import { usePreferences } from '@/services/preferences/preferences-store';

/** The categories that have songs in the preferred song languages. */
export function usePreferredListing(): ReturnType<typeof useFacetListing> {
  const languages = usePreferences((preferences) => preferences.songLanguages);
  return useFacetListing(languages.length > 0 ? { lang: languages } : {});
}
