import type { Setlist } from '@stuti/types';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/i18n/join-details';
import { useDateFormat } from '@/i18n/useDateFormat';

/** @example 'Sun, 10 Jan 2027 · 3 songs' */
export function useSetlistSummary({
  serviceDate,
  items,
}: Pick<Setlist, 'serviceDate' | 'items'>): string {
  const { t } = useTranslation();
  const { formatServiceDate } = useDateFormat();
  return joinDetails([
    serviceDate && formatServiceDate(serviceDate),
    t('songCount', { count: items.length }),
  ]);
}
