import type { ImportBatchDetail } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { showSnackbar } from '@/components/snackbar-store';
import { useGoBack } from '@/components/useGoBack';
import { ChangeDialog } from '../ChangeDialog';
import { PermissionSheet } from '../PermissionSheet';

interface PreviewButtonsProps {
  batch: ImportBatchDetail;
  onImport: (permission: string | undefined) => void;
}

export function PreviewButtons({ batch, onImport }: PreviewButtonsProps): ReactElement {
  const { t } = useTranslation('curation');
  const goBack = useGoBack('/editor/import');
  const [overlay, setOverlay] = useState<'discard' | 'permission' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function startImport(): void {
    const needsLanguage = batch.languageQuestions.some(
      ({ unansweredCount }) => unansweredCount > 0,
    );
    if (needsLanguage) showSnackbar(t('errors.language_required'));
    else if (batch.unknownRightsCount > 0) setOverlay('permission');
    else onImport(undefined);
  }

  return (
    <>
      <Button
        variant="outlined"
        className="grow"
        label={t('discard.action')}
        onPress={() => setOverlay('discard')}
      />
      {batch.songCount > 0 && (
        <Button
          className="grow-[3]"
          label={t('batch.import', { count: batch.songCount })}
          onPress={startImport}
        />
      )}
      <ChangeDialog
        icon="delete-outline"
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.action')}
        successMessage={t('discard.done')}
        isOpen={overlay === 'discard'}
        onClose={closeOverlay}
        sendChange={(api) => api.deleteBatch(batch.id).then(goBack)}
      />
      <PermissionSheet
        message={t('batch.permissionMessage', { count: batch.unknownRightsCount })}
        submitLabel={t('batch.importPublished')}
        alternative={{ label: t('batch.importHidden'), onPress: () => onImport(undefined) }}
        isOpen={overlay === 'permission'}
        onClose={closeOverlay}
        onSubmit={onImport}
      />
    </>
  );
}
