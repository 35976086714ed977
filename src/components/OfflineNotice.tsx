import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/services/network/useIsOnline';
import { Banner } from './Banner';

export function OfflineNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner icon="cloud-off" message={message ?? t('offline.notice')} />;
}
