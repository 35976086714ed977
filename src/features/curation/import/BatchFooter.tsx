import type { ImportBatchDetail } from '@stuti/types';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showSnackbar } from '@/components/snackbar-store';
import { QUERY_KEYS } from '@/services/query-keys';
import { LabelledProgress } from '../LabelledProgress';
import { useCurationMutation } from '../useCurationQueries';
import { PreviewButtons } from './PreviewButtons';

function BatchProgress({
  batch,
  isUndo,
}: {
  batch: ImportBatchDetail;
  isUndo: boolean;
}): ReactElement {
  const { t } = useTranslation('curation');
  const { unchanged = 0, undone = 0, retained = 0 } = batch.outcomeCounts;
  const processedCount = Object.values(batch.outcomeCounts).reduce((sum, count) => sum + count, 0);
  const done = isUndo ? unchanged + undone + retained : processedCount;
  const total = isUndo ? processedCount : batch.songCount;
  return (
    <LabelledProgress
      label={t(isUndo ? 'undo.progress' : 'batch.progress', { done, total })}
      progress={done / total}
    />
  );
}

export function BatchFooter({ batch }: { batch: ImportBatchDetail }): ReactElement {
  const { id, status } = batch;
  const { t } = useTranslation(['curation', 'common']);
  const queryClient = useQueryClient();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);

  async function runSteps(runStep: () => Promise<ImportBatchDetail>): Promise<void> {
    let latestBatch: ImportBatchDetail;
    do {
      latestBatch = await runStep();
      queryClient.setQueryData([QUERY_KEYS.curation, 'batch', id], latestBatch);
    } while (latestBatch.status === 'importing' || latestBatch.status === 'undoing');
  }

  const importing = useCurationMutation(
    (api, permission: string | undefined) => runSteps(() => api.runImportStep(id, permission)),
    () => showSnackbar(t('batch.done')),
  );
  const undoing = useCurationMutation(
    (api) => runSteps(() => api.runUndoStep(id)),
    () => showSnackbar(t('undo.done')),
  );

  function startUndo(): void {
    setIsConfirmingUndo(false);
    importing.reset();
    undoing.mutate();
  }

  if (importing.isPending || undoing.isPending)
    return <BatchProgress batch={batch} isUndo={undoing.isPending} />;
  return (
    <ButtonRow error={importing.error ?? undoing.error}>
      {status === 'preview' ? (
        <PreviewButtons batch={batch} onImport={importing.mutate} />
      ) : (
        <Button
          variant="outlined"
          icon="undo"
          className="grow"
          label={t('undo.action')}
          onPress={() => setIsConfirmingUndo(true)}
        />
      )}
      {status === 'importing' && (
        <Button
          className="grow"
          label={t('batch.continue')}
          onPress={() => importing.mutate(undefined)}
        />
      )}
      <ConfirmDialog
        icon="undo"
        title={t('undo.title')}
        message={t('undo.message')}
        confirmLabel={t('common:actions.undo')}
        isDestructive
        isOpen={isConfirmingUndo}
        onConfirm={startUndo}
        onClose={() => setIsConfirmingUndo(false)}
      />
    </ButtonRow>
  );
}
