import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/Sheet';
import { SearchPanel, type SongActionProps } from './SearchPanel';
import { useSearchForm } from './useSearchForm';

interface SongPickerProps extends SongActionProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Mounted only while the sheet is open, so each opening starts with an empty search. */
function PickerPanel(props: SongActionProps): ReactElement {
  return <SearchPanel {...props} form={useSearchForm()} />;
}

/** Search in a sheet. It stays open after a pick until its owner closes it. */
export function SongPicker({ isOpen, onClose, ...actions }: SongPickerProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Sheet title={t('pickerTitle')} isOpen={isOpen} onClose={onClose} isScrollable={false} isTall>
      <PickerPanel {...actions} />
    </Sheet>
  );
}
