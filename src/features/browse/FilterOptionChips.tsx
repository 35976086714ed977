import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import type { FilterOption } from './filter-groups';
import { hasFilter, type SongFilter } from './song-filters';
import { useFilterLabel } from './useFilterLabel';

interface FilterOptionChipsProps {
  options: FilterOption[];
  /** Omitted when the chips are links and not toggles. */
  activeFilters?: SongFilter[];
  onSelect: (filter: SongFilter) => void;
}

export function FilterOptionChips({
  options,
  activeFilters,
  onSelect,
}: FilterOptionChipsProps): ReactElement {
  const { t } = useTranslation(['browse', 'common']);
  const { getValueLabel } = useFilterLabel();
  return (
    <ChipRow isWrapped>
      {options.map(({ songCount, ...filter }) => (
        <Chip
          key={filter.value}
          label={t('optionWithCount', { name: getValueLabel(filter), songCount })}
          accessibilityLabel={`${getValueLabel(filter)} · ${t('common:songCount', { count: songCount })}`}
          isSelected={activeFilters && hasFilter(activeFilters, filter)}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipRow>
  );
}
