import type { FacetListing } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '@/components/Columns';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { AllSongsLink } from './AllSongsLink';
import { CATEGORY_GROUPS, getFilterOptions } from './filter-groups';
import { FilterOptionChips } from './FilterOptionChips';
import { HymnBookList } from './HymnBookList';
import { LanguageChips } from './LanguageChips';
import { ListingBoundary } from './ListingBoundary';
import { openSongList } from './open-song-list';

function CategorySections({ listing }: { listing: FacetListing }): ReactElement {
  const { t } = useTranslation('browse');
  const sections = CATEGORY_GROUPS.map((group) => ({
    group,
    options: getFilterOptions(listing, group),
  })).filter(({ options }) => options.length > 0);
  return (
    <Grid>
      {sections.map(({ group, options }) => (
        <Section key={group} title={t(`groups.${group}`)}>
          <FilterOptionChips options={options} onSelect={openSongList} />
        </Section>
      ))}
    </Grid>
  );
}

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('browse');
  return (
    <Screen title={t('title')} width="columns">
      <LanguageChips />
      <ListingBoundary>
        {(listing) => (
          <>
            <AllSongsLink languages={listing.languages} />
            <CategorySections listing={listing} />
            <HymnBookList books={listing.books} />
          </>
        )}
      </ListingBoundary>
    </Screen>
  );
}
