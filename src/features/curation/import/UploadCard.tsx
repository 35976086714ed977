import { MAX_IMPORT_ENTRY_COUNT } from '@stuti/core/curation/import-entries';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/services/network/useIsOnline';
import { LabelledProgress } from '../LabelledProgress';
import { useCurationMutation } from '../useCurationQueries';
import { pickDirectory, pickFiles } from './file-picker';
import type { PickedFile } from './file-picker-types';
import { IMPORT_LIMITS } from './import-limits';
import { uploadFiles } from './upload-files';

interface Upload {
  files: PickedFile[];
  controller: AbortController;
}

export function UploadCard(): ReactElement {
  const { t } = useTranslation(['curation', 'common']);
  const router = useRouter();
  const isOnline = useIsOnline();
  const [uploadedCount, setUploadedCount] = useState(0);
  const [refusal, setRefusal] = useState<'noFiles' | 'tooManyFiles' | null>(null);
  const upload = useCurationMutation((api, { files, controller }: Upload) =>
    uploadFiles(api, files, { signal: controller.signal, onProgress: setUploadedCount }),
  );

  async function chooseFiles(openPicker: typeof pickFiles): Promise<void> {
    const files = await openPicker().catch(() => []);
    if (!files) return;
    if (files.length === 0) return setRefusal('noFiles');
    if (files.length > MAX_IMPORT_ENTRY_COUNT) return setRefusal('tooManyFiles');
    setRefusal(null);
    setUploadedCount(0);
    upload.mutate(
      { files, controller: new AbortController() },
      { onSuccess: (batchId) => router.push(`/editor/import/${batchId}`) },
    );
  }

  function cancelUpload(): void {
    upload.variables?.controller.abort();
    upload.reset();
  }

  const total = upload.variables?.files.length ?? 0;
  return (
    <Card className="gap-3">
      <Text role="heading" aria-level={2} variant="subtitle">
        {t('upload.heading')}
      </Text>
      <Text color="muted">{t('upload.formats')}</Text>
      {refusal && <Banner tone="error" message={t(`upload.${refusal}`, IMPORT_LIMITS)} />}
      <ErrorBanner error={upload.error} />
      {upload.isPending ? (
        <>
          <LabelledProgress
            label={t('upload.progress', { done: uploadedCount, total })}
            progress={uploadedCount / total}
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
