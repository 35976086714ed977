import type { FormikValues } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useValidatedForm, type ValidatedForm } from '@/components/useValidatedForm';
import { useAccountCleanup } from '@/services/session/useAccountCleanup';
import { useSession } from '@/services/session/useSession';
import { createId } from '@/services/sync/create-id';
import { loadDraft, saveDraft, type StoredDraft } from './draft-storage';

type FormOptions<Values extends FormikValues> = Parameters<typeof useValidatedForm<Values>>[0];

interface DraftFormOptions<Values extends FormikValues> extends Omit<
  FormOptions<Values>,
  'onSubmit'
> {
  /** Must not change while the form is mounted. */
  draftName: string;
  /** `draftId` is the same whenever the same values are sent again. */
  onSubmit: (values: Values, draftId: string) => unknown;
  /** Runs after `onSubmit` has succeeded and the draft has been removed. */
  onSubmitted?: () => void;
}

export interface DraftControls {
  isDraftRestored: boolean;
  /** The latest values could not be stored, so closing the app would lose them. */
  hasStorageError: boolean;
  /** Resets the form, and returns the function that undoes that. */
  discardDraft(): () => void;
}

/** A validated form whose values stay on the device until they have been sent. */
export function useDraftForm<Values extends FormikValues>({
  draftName,
  onSubmit,
  onSubmitted,
  ...options
}: DraftFormOptions<Values>): ValidatedForm<Values> & DraftControls {
  const { accountId } = useSession();
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  const [hasStorageError, setHasStorageError] = useState(false);
  const draft = useRef<StoredDraft<Values> | null>(null);

  async function storeDraft(values: Values | null): Promise<void> {
    draft.current = values && { id: createId(), values };
    await saveDraft(accountId, draftName, draft.current).then(
      () => setHasStorageError(false),
      () => setHasStorageError(true),
    );
  }

  const form = useValidatedForm<Values>({
    ...options,
    async onSubmit(values, helpers) {
      draft.current ??= { id: createId(), values };
      await onSubmit(values, draft.current.id);
      await storeDraft(null);
      helpers.resetForm();
      setIsDraftRestored(false);
      onSubmitted?.();
    },
  });

  const restoreDraft = useEffectEvent((storedDraft: StoredDraft<Values> | null) => {
    if (!storedDraft || form.dirty) return;
    draft.current = storedDraft;
    void form.setValues(storedDraft.values);
    setIsDraftRestored(true);
  });
  useEffect(() => {
    loadDraft<Values>(accountId, draftName).then(
      (storedDraft) => restoreDraft(storedDraft),
      console.warn,
    );
  }, [accountId, draftName]);

  const editedValues = form.dirty ? form.values : null;
  const storeEdits = useEffectEvent(() => {
    if (editedValues !== (draft.current?.values ?? null)) void storeDraft(editedValues);
  });
  useEffect(() => storeEdits(), [editedValues]);

  function discardDraft(): () => void {
    const { values } = form;
    form.resetForm();
    setIsDraftRestored(false);
    return () => void form.setValues(values);
  }

  useAccountCleanup(discardDraft);

  return { ...form, isDraftRestored, hasStorageError, discardDraft };
}
