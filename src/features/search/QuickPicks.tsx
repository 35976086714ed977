import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { CategoryTiles } from '@/features/browse/CategoryTiles';
import { usePreferredListing } from '@/features/browse/usePreferredListing';

export function QuickPicks(): ReactElement | null {
  const { t } = useTranslation('search');
  const { data: listing } = usePreferredListing();
  if (!listing?.items.length) return null;
  return (
    <Section title={t('quickPicks')} seeAllHref="/browse">
      <CategoryTiles facets={listing.items} />
    </Section>
  );
}
