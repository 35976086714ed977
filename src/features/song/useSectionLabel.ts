import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSectionLabel, type LabeledSection } from './song-labels';

export function useSectionLabel(): (section: LabeledSection) => string {
  const { t } = useTranslation('song');
  return useCallback((section) => formatSectionLabel(section, t), [t]);
}
