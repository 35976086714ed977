import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { OfflineNotice } from '@/components/OfflineNotice';
import { showSnackbar } from '@/components/snackbar-store';
import type { DraftControls } from './useDraftForm';

export function DraftNotice({ form }: { form: DraftControls }): ReactElement {
  const { t } = useTranslation(['submissions', 'common', 'sync']);

  function discardDraft(): void {
    const undoDiscard = form.discardDraft();
    showSnackbar(t('form.draftDiscarded'), {
      label: t('common:actions.undo'),
      onPress: undoDiscard,
    });
  }

  return (
    <>
      <OfflineNotice message={t('form.offline')} />
      {form.hasStorageError && <Banner tone="error" message={t('sync:status.storage')} />}
      {form.isDraftRestored && (
        <Banner
          icon="history"
          message={t('form.draftRestored')}
          action={{ label: t('form.discardDraft'), onPress: discardDraft }}
        />
      )}
    </>
  );
}
