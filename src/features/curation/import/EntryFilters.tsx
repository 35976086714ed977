import {
  HIDDEN_OUTCOMES,
  IMPORT_ENTRY_FILTERS,
  type ImportBatchDetail,
  type ImportEntryFilter,
} from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { SectionHeader } from '@/components/SectionHeader';

interface EntryFiltersProps {
  batch: ImportBatchDetail;
  value: ImportEntryFilter;
  onChange: (filter: ImportEntryFilter) => void;
}

export function EntryFilters({ batch, value, onChange }: EntryFiltersProps): ReactElement {
  const { t } = useTranslation('curation');
  const hasEntries: Record<ImportEntryFilter, boolean> = {
    all: true,
    problems: batch.problemCount > 0,
    ambiguous: batch.status === 'preview' && batch.languageQuestions.length > 0,
    hidden: HIDDEN_OUTCOMES.some((outcome) => outcome in batch.outcomeCounts),
    conflict: 'conflict' in batch.outcomeCounts,
    merged: 'merged' in batch.outcomeCounts,
    retained: 'retained' in batch.outcomeCounts,
  };
  const filters = IMPORT_ENTRY_FILTERS.filter((filter) => hasEntries[filter] || filter === value);
  return (
    <View>
      <SectionHeader title={t('batch.report')} />
      {filters.length > 1 && (
        <ChipRow label={t('batch.report')} isWrapped>
          {filters.map((filter) => (
            <Chip
              key={filter}
              label={t(
                filter === 'conflict' || filter === 'merged' || filter === 'retained'
                  ? `outcomes.${filter}`
                  : `filters.${filter}`,
              )}
              isSelected={filter === value}
              onPress={() => onChange(filter)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
