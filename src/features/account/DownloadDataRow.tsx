import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { showSnackbar } from '@/components/snackbar-store';
import { getErrorMessage } from '@/i18n/error-message';
import { saveFile } from '@/services/device/sharing';
import { useServices } from '@/services/services';
import { useSyncStatus } from '@/services/sync/useSyncStatus';
import { useMemberAction } from './useMemberAction';

export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const { syncNow } = useSyncStatus();
  const download = useMutation({
    async mutationFn() {
      await syncNow();
      const content = JSON.stringify(await api.account.exportAccount(), null, 2);
      await saveFile({ name: 'stuti-data.json', mimeType: 'application/json', content });
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  const downloadData = useMemberAction(() => download.mutate(), { needsServer: true });

  return (
    <ListRow
      icon="file-download"
      title={t('data.download')}
      subtitle={t(download.isPending ? 'data.downloading' : 'data.downloadHint')}
      disabled={download.isPending}
      onPress={downloadData}
    />
  );
}
