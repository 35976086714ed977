import type { ChartSection } from '@stuti/types';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

type LabeledSection = Pick<ChartSection, 'name' | 'kind' | 'number'>;

export function useSectionLabel(): (section: LabeledSection) => string {
  const { t } = useTranslation('song');
  return useCallback(
    ({ name, kind, number }) => {
      if (kind === 'other') return name.charAt(0).toUpperCase() + name.slice(1);
      return number === null ? t(`sections.${kind}`) : `${t(`sections.${kind}`)} ${number}`;
    },
    [t],
  );
}
