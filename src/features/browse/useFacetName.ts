import type { Facet } from '@stuti/types';
import { useTranslation } from 'react-i18next';

export function useFacetName(): (facet: Pick<Facet, 'slug' | 'name'>) => string {
  const { t } = useTranslation('facets');
  // A newer server may have facets that this release has no translation for.
  return ({ slug, name }) => t(slug, { defaultValue: name });
}
