import { SONG_LANGUAGES } from '@/i18n/languages';
import { useFacetListing } from './useCatalogQueries';

/** The language codes that a filter offers: those with songs, and `selectedCodes` so they can be cleared. */
export function useCatalogLanguages(selectedCodes: string[]): string[] {
  const { data: listing } = useFacetListing();
  const catalogCodes = listing?.languages.map(({ value }) => value) ?? [];
  const fallbackCodes = listing?.source === 'server' ? [] : SONG_LANGUAGES;
  const codes = [...catalogCodes, ...fallbackCodes, ...selectedCodes];
  // A fixed order keeps chips from moving when the listing loads.
  return [...new Set([...SONG_LANGUAGES.filter((code) => codes.includes(code)), ...codes])];
}
