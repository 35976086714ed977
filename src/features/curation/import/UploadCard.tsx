import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/services/network/useIsOnline';
import { LabelledProgress } from '../LabelledProgress';
import { pickDirectory, pickFiles } from './file-picker';
import { IMPORT_LIMITS } from './import-limits';
import { useUpload } from './useUpload';

export function UploadCard(): ReactElement {
  const { t } = useTranslation(['curation', 'common']);
  const isOnline = useIsOnline();
  const { progress, error, chooseFiles, cancelUpload } = useUpload();

  return (
    <Card className="gap-3">
      <Text role="heading" aria-level={2} variant="subtitle">
        {t('upload.heading')}
      </Text>
      <Text color="muted">{t('upload.formats')}</Text>
      <ErrorBanner error={error} />
      {progress ? (
        <>
          <LabelledProgress
            label={t('upload.progress', progress)}
            progress={progress.done / progress.total}
          />
          <Button variant="text" label={t('common:actions.cancel')} onPress={cancelUpload} />
        </>
      ) : (
        <View className="flex-row flex-wrap gap-2 py-1">
          <Button
            icon="upload-file"
            className="grow"
            label={t('upload.files')}
            disabled={!isOnline}
            onPress={() => chooseFiles(pickFiles)}
          />
          <Button
            variant="tonal"
            icon="folder-open"
            className="grow"
            label={t('upload.folder')}
            disabled={!isOnline}
            onPress={() => chooseFiles(pickDirectory)}
          />
        </View>
      )}
      <Text variant="caption" color="muted">
        {t('upload.limits', IMPORT_LIMITS)}
      </Text>
    </Card>
  );
}
