import { FACET_TYPES } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Sheet } from '@/components/Sheet';
import { useFacetListing } from '@/features/search/useCatalogQueries';
import { getFilterOptions, type FilterGroup } from './filter-groups';
import { FilterOptionChips } from './FilterOptionChips';
import { createSongQuery, type SongFilter } from './song-filters';
import { useFilterLabel } from './useFilterLabel';

const GROUPS: FilterGroup[] = ['key', 'lang', ...FACET_TYPES, 'time', 'book'];

interface FilterBarProps {
  filters: SongFilter[];
  onToggle: (filter: SongFilter) => void;
}

function ActiveFilters({ filters, onToggle }: FilterBarProps): ReactElement {
  const { t } = useTranslation('browse');
  const { getFullLabel } = useFilterLabel();
  return (
    <ChipRow label={t('activeFilters')}>
      {filters.map((filter) => (
        <Chip
          key={`${filter.parameter}:${filter.value}`}
          label={getFullLabel(filter)}
          accessibilityLabel={t('removeFilter', { name: getFullLabel(filter) })}
          isSelected
          trailingIcon="close"
          onPress={() => onToggle(filter)}
        />
      ))}
    </ChipRow>
  );
}

/** Offers only the values that songs in the current list have, so no choice leads to an empty list. */
export function FilterBar({ filters, onToggle }: FilterBarProps): ReactElement {
  const { t } = useTranslation('browse');
  const query = useFacetListing(createSongQuery(filters));
  const [openGroup, setOpenGroup] = useState<FilterGroup | null>(null);
  const groups = GROUPS.filter(
    (group) => !query.data || getFilterOptions(query.data, group).length > 0,
  );

  function selectFilter(filter: SongFilter): void {
    setOpenGroup(null);
    onToggle(filter);
  }

  return (
    <View className="px-gutter">
      <ChipRow label={t('addFilter')}>
        {groups.map((group) => (
          <Chip
            key={group}
            label={t(`groups.${group}`)}
            trailingIcon="arrow-drop-down"
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </ChipRow>
      {filters.length > 0 && <ActiveFilters filters={filters} onToggle={onToggle} />}
      {openGroup && (
        <Sheet title={t(`groups.${openGroup}`)} isOpen onClose={() => setOpenGroup(null)}>
          <QueryBoundary query={query}>
            {(listing) => (
              <FilterOptionChips
                options={getFilterOptions(listing, openGroup)}
                activeFilters={filters}
                onSelect={selectFilter}
              />
            )}
          </QueryBoundary>
        </Sheet>
      )}
    </View>
  );
}
