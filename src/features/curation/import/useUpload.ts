import { MAX_IMPORT_ENTRY_COUNT } from '@stuti/core/curation/import-entries';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/i18n/error-message';
import { useCurationMutation } from '../useCurationQueries';
import type { PickedFile } from './file-picker-types';
import { IMPORT_LIMITS } from './import-limits';
import { uploadFiles } from './upload-files';

type FilePicker = () => Promise<PickedFile[] | null>;

interface Upload {
  files: PickedFile[];
  controller: AbortController;
}

interface UploadControls {
  /** Counts files. Null when no upload is running. */
  progress: { done: number; total: number } | null;
  error: Error | string | null;
  chooseFiles(openPicker: FilePicker): Promise<void>;
  cancelUpload(): void;
}

/** Uploads the picked files, and then opens their preview. */
export function useUpload(): UploadControls {
  const { t } = useTranslation('curation');
  const router = useRouter();
  const [uploadedCount, setUploadedCount] = useState(0);
  const [selectionError, setSelectionError] = useState<string | null>(null);
  const upload = useCurationMutation((api, { files, controller }: Upload) =>
    uploadFiles(api, files, { signal: controller.signal, onProgress: setUploadedCount }),
  );

  function startUpload(files: PickedFile[]): void {
    if (files.length === 0) return setSelectionError(t('upload.noFiles'));
    if (files.length > MAX_IMPORT_ENTRY_COUNT)
      return setSelectionError(t('upload.tooManyFiles', IMPORT_LIMITS));
    setSelectionError(null);
    setUploadedCount(0);
    upload.mutate(
      { files, controller: new AbortController() },
      { onSuccess: (batchId) => router.push(`/editor/import/${batchId}`) },
    );
  }

  async function chooseFiles(openPicker: FilePicker): Promise<void> {
    try {
      const files = await openPicker();
      if (files) startUpload(files);
    } catch (error) {
      setSelectionError(getErrorMessage(error));
    }
  }

  function cancelUpload(): void {
    upload.variables?.controller.abort();
    upload.reset();
  }

  const progress = upload.isPending
    ? { done: uploadedCount, total: upload.variables.files.length }
    : null;
  return { progress, error: selectionError ?? upload.error, chooseFiles, cancelUpload };
}
