import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { CatalogSource } from '@/services/catalog/catalog';
import { useIsOnline } from '@/services/network/useIsOnline';

interface CatalogSourceNoticeProps {
  source: CatalogSource | undefined;
  onRetry: () => void;
}

/** Says so when a list came from the device. With a connection, that means the server failed. */
export function CatalogSourceNotice({
  source,
  onRetry,
}: CatalogSourceNoticeProps): ReactElement | null {
  const { t } = useTranslation(['search', 'common']);
  const isOnline = useIsOnline();
  if (!source || source === 'server') return null;
  return (
    <Banner
      icon="cloud-off"
      message={t(`offline.${source}`)}
      action={isOnline ? { label: t('common:actions.retry'), onPress: onRetry } : undefined}
    />
  );
}
