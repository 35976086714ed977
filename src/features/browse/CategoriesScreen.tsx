import type { FacetListing } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Section } from '@/features/search/Section';
import { AllSongsLink } from './AllSongsLink';
import { CATEGORY_GROUPS, getFilterOptions, type FilterGroup } from './filter-groups';
import { FilterOptionChips } from './FilterOptionChips';
import { HymnBookList } from './HymnBookList';
import { LanguageChips } from './LanguageChips';
import { ListingBoundary } from './ListingBoundary';
import { openSongList } from './open-song-list';

function CategorySection({
  listing,
  group,
}: {
  listing: FacetListing;
  group: FilterGroup;
}): ReactElement | null {
  const { t } = useTranslation('browse');
  const options = getFilterOptions(listing, group);
  if (options.length === 0) return null;
  return (
    <Section title={t(`groups.${group}`)}>
      <FilterOptionChips options={options} onSelect={openSongList} />
    </Section>
  );
}

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('browse');
  return (
    <Screen title={t('title')} hasLargeTitle>
      <LanguageChips />
      <ListingBoundary>
        {(listing) => (
          <>
            <AllSongsLink languages={listing.languages} />
            {CATEGORY_GROUPS.map((group) => (
              <CategorySection key={group} listing={listing} group={group} />
            ))}
            <HymnBookList books={listing.books} />
          </>
        )}
      </ListingBoundary>
    </Screen>
  );
}
