import { suggestionSchema } from '@stuti/core/submissions/submission-schemas';
import type { LookupResult } from '@stuti/types';
import { useState } from 'react';
import type { ValidatedForm } from '@/components/useValidatedForm';
import { useMemberAction } from '@/features/account/useMemberAction';
import { translateSongFormError } from '@/features/song-form/song-form-values';
import { useDraftForm, type DraftControls } from '@/features/song-form/useDraftForm';
import { useServices } from '@/services/services';
import { useSubmissionSent } from '../useSubmissionSent';
import { useSongLookup } from './useSongLookup';

/** `artist` and `year` follow the lookup while they are null. */
interface SuggestionValues {
  title: string;
  artist: string | null;
  year: string | null;
  language: string | null;
  note: string;
  lyrics: string;
}

interface SuggestionForm {
  form: ValidatedForm<SuggestionValues> & DraftControls;
  lookupResult: LookupResult;
  isSending: boolean;
  sendSuggestion(): Promise<void>;
}

export function useSuggestionForm(initialTitle: string): SuggestionForm {
  const { api } = useServices();
  const [isChecking, setIsChecking] = useState(false);
  const form = useDraftForm<SuggestionValues>({
    draftName: `suggestion:${initialTitle}`,
    schema: suggestionSchema,
    initialValues: {
      title: initialTitle,
      artist: null,
      year: null,
      language: null,
      note: '',
      lyrics: '',
    },
    translateError: translateSongFormError,
    onSubmit: createSuggestion,
    onSubmitted: useSubmissionSent(),
  });
  const lookup = useSongLookup(form.values.title, form.values.artist ?? '');
  const submitAsMember = useMemberAction(form.submit, { needsServer: true });

  async function createSuggestion(values: SuggestionValues, id: string): Promise<void> {
    const { artist, year } = await lookup.fetchResult();
    const input = { ...values, id, artist: values.artist ?? artist, year: values.year ?? year };
    await api.submissions.createSuggestion(suggestionSchema.cast(input));
  }

  /** Stops at a match that the user has not seen yet, so that fast typing cannot skip the notice. */
  async function sendSuggestion(): Promise<void> {
    const visibleIds = lookup.result.matches.map(({ id }) => id);
    setIsChecking(true);
    const { matches } = await lookup.fetchResult();
    setIsChecking(false);
    if (matches.every(({ id }) => visibleIds.includes(id))) submitAsMember();
  }

  return {
    form,
    lookupResult: lookup.result,
    isSending: isChecking || form.isSubmitting,
    sendSuggestion,
  };
}
