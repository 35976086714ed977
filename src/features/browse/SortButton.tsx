import type { SongSort } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { OptionSheet } from '@/components/OptionSheet';

interface SortButtonProps {
  sorts: SongSort[];
  value: SongSort;
  onChange: (sort: SongSort) => void;
}

export function SortButton({ sorts, value, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('browse');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`sorts.${value}`);
  return (
    <>
      <Button
        variant="text"
        icon="sort"
        label={label}
        accessibilityLabel={`${t('sortBy')}: ${label}`}
        onPress={() => setIsOpen(true)}
        className="-mr-3"
      />
      <OptionSheet
        title={t('sortBy')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={sorts.map((sort) => ({ value: sort, label: t(`sorts.${sort}`) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
