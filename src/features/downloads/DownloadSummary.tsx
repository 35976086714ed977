import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { joinDetails } from '@/i18n/join-details';
import type { DownloadItem } from './download-items';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000 * BYTES_PER_KILOBYTE;

/** The line under a language's name: its song count or progress, and its download size. */
export function DownloadSummary({
  item: { status, storedCount, offer },
}: {
  item: DownloadItem;
}): ReactElement {
  const { t } = useTranslation(['downloads', 'common']);

  function formatSize(byteCount: number): string {
    return byteCount < BYTES_PER_MEGABYTE
      ? t('kilobytes', { size: Math.ceil(byteCount / BYTES_PER_KILOBYTE) })
      : t('megabytes', { size: Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1)) });
  }

  function listParts(): string[] {
    if (offer && status === 'available') {
      return [t('common:songCount', { count: offer.songCount }), formatSize(offer.byteCount)];
    }
    if (offer && (status === 'downloading' || status === 'paused')) {
      const totalCount = Math.max(offer.songCount, storedCount);
      return [t('progress', { storedCount, totalCount }), formatSize(offer.byteCount)];
    }
    return [t('common:songCount', { count: storedCount })];
  }

  return (
    <Text variant="small" color="muted">
      {joinDetails(listParts())}
    </Text>
  );
}
