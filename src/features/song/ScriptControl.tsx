import type { LyricScript } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/SegmentedControl';

const SCRIPTS = ['native', 'latin', 'both'] as const;

interface ScriptControlProps {
  value: LyricScript;
  onChange: (script: LyricScript) => void;
}

export function ScriptControl(props: ScriptControlProps): ReactElement {
  const { t } = useTranslation('song');
  const options = SCRIPTS.map((value) => ({ value, label: t(`script.${value}`) }));
  return <SegmentedControl label={t('script.label')} options={options} {...props} />;
}
