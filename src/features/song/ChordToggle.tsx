import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/SegmentedControl';

const VIEWS = ['lyrics', 'chords'] as const;

interface ChordToggleProps {
  showsChords: boolean;
  onChange: (showsChords: boolean) => void;
}

export function ChordToggle({ showsChords, onChange }: ChordToggleProps): ReactElement {
  const { t } = useTranslation('song');
  return (
    <SegmentedControl
      label={t('view.label')}
      options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
      value={showsChords ? 'chords' : 'lyrics'}
      onChange={(value) => onChange(value === 'chords')}
    />
  );
}
