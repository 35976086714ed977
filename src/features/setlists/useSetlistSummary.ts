import type { Setlist } from '@stuti/types';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/i18n/useDateFormat';

/** @example 'Sun, 10 Jan 2027 · 3 songs' */
export function useSetlistSummary({
  serviceDate,
  items,
}: Pick<Setlist, 'serviceDate' | 'items'>): string {
  const { t } = useTranslation('setlists');
  const { formatServiceDate } = useDateFormat();
  const songCount = t('songCount', { count: items.length });
  return serviceDate ? `${formatServiceDate(serviceDate)} · ${songCount}` : songCount;
}
