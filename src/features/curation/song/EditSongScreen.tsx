import { API_ERRORS } from '@stuti/core/api/api-errors';
import { mergeSongDrafts } from '@stuti/core/submissions/merge-drafts';
import { listChangedFields } from '@stuti/core/submissions/song-draft';
import type { Song, SongDraft } from '@stuti/types';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { showSnackbar } from '@/components/snackbar-store';
import { useGoBack } from '@/components/useGoBack';
import { DraftNotice } from '@/features/song-form/DraftNotice';
import {
  songFormSchema,
  toSongDraft,
  toSongFormValues,
  translateSongFormError,
  type SongFormValues,
} from '@/features/song-form/song-form-values';
import { SongDiff } from '@/features/song-form/SongDiff';
import { SongFormScreen } from '@/features/song-form/SongFormScreen';
import { useDraftForm } from '@/features/song-form/useDraftForm';
import { ApiError } from '@/services/api/api-error';
import type { CurationApi } from '@/services/api/curation-api';
import { useCurationMutation, useEditorSong } from '../useCurationQueries';

function EditSongForm({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation(['curation', 'common']);
  const backHref = `/editor/song/${song.id}` as const;
  const goBack = useGoBack(backHref);
  const [otherEdit, setOtherEdit] = useState<{ before: SongDraft; after: SongDraft } | null>(null);
  const saving = useCurationMutation(saveValues);
  const form = useDraftForm<SongFormValues>({
    draftName: `edit-${song.id}`,
    schema: songFormSchema,
    initialValues: toSongFormValues(song),
    translateError: translateSongFormError,
    onSubmit: (values) => saving.mutateAsync(values),
    onSubmitted() {
      showSnackbar(t('edit.done'));
      goBack();
    },
  });

  /** When the song has changed since the form was filled, both edits are combined for review. */
  async function saveValues(api: CurationApi, values: SongFormValues): Promise<void> {
    const [base, songDraft] = [values.initialDraft, toSongDraft(values)];
    const latestSong = (await api.getSong(song.id)).song;
    if (listChangedFields(base, latestSong).length === 0) {
      await api.editSong(song.id, { baseUpdatedAt: latestSong.updatedAt, songDraft });
      return;
    }
    const { draft } = mergeSongDrafts({ base, edited: latestSong, current: songDraft });
    await form.setValues({ ...toSongFormValues(draft), initialDraft: latestSong });
    setOtherEdit({ before: base, after: latestSong });
    const [status, message] = API_ERRORS.stale_song;
    throw new ApiError(status, 'stale_song', message);
  }

  const notice = (
    <>
      <DraftNotice form={form} />
      {otherEdit && <SectionHeader title={t('edit.otherEdit')} />}
      {otherEdit && <SongDiff {...otherEdit} />}
    </>
  );

  return (
    <SongFormScreen
      title={t('edit.title')}
      form={form}
      notice={notice}
      backHref={backHref}
      submitLabel={t('common:actions.save')}
      onSubmit={form.submit}
    />
  );
}

export function EditSongScreen(): ReactElement {
  const { t } = useTranslation('curation');
  const query = useEditorSong(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <EditSongForm song={query.data.song} />;
  return (
    <Screen title={t('edit.title')} backHref="/library">
      <QueryFallback query={query} />
    </Screen>
  );
}
