import { EXPORT_FORMAT_NAMES, EXPORT_FORMATS, type ExportFormat } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListGroup } from '@/components/ListGroup';
import { OfflineNotice } from '@/components/OfflineNotice';
import { OptionList } from '@/components/OptionList';
import { Screen } from '@/components/Screen';
import { showSnackbar } from '@/components/snackbar-store';
import { Text } from '@/components/Text';
import { saveFile } from '@/services/device/sharing';
import { LabelledProgress } from '../LabelledProgress';
import { useCurationMutation } from '../useCurationQueries';
import { exportCatalog } from './export-catalog';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation(['curation', 'library']);
  const [format, setFormat] = useState<ExportFormat>('jsonl');
  const [progress, setProgress] = useState(0);
  const exporting = useCurationMutation(
    (api) => exportCatalog(api, format, { saveFile, onProgress: setProgress }),
    (count) => showSnackbar(t('export.done', { count })),
  );

  function startExport(): void {
    setProgress(0);
    exporting.mutate();
  }

  const footer = exporting.isPending ? (
    <LabelledProgress label={t('export.progress')} progress={progress} />
  ) : (
    <>
      <ErrorBanner error={exporting.error} />
      <Button icon="download" label={t('export.action')} onPress={startExport} />
    </>
  );

  return (
    <Screen title={t('library:links.export')} backHref="/library" width="form" footer={footer}>
      <OfflineNotice message={t('offline')} />
      <Text color="muted">{t('export.message')}</Text>
      <ListGroup title={t('export.format')}>
        <OptionList
          label={t('export.format')}
          options={EXPORT_FORMATS.map((value) => ({
            value,
            label: EXPORT_FORMAT_NAMES[value],
            description: t(`export.formats.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </ListGroup>
    </Screen>
  );
}
