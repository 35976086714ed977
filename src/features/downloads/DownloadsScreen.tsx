import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { canStoreDownloads } from '@/services/downloads/get-download-store';
import { DownloadList } from './DownloadList';

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation('downloads');
  return (
    <Screen title={t('title')} width="columns" backHref="/library">
      <Text color="muted">{t('intro')}</Text>
      {canStoreDownloads ? <DownloadList /> : <Banner message={t('unsupported')} />}
    </Screen>
  );
}
