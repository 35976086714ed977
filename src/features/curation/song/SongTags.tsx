import type { Song } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { showSnackbar } from '@/components/snackbar-store';
import { TagsField } from '@/features/song-form/TagsField';
import { useCurationMutation } from '../useCurationQueries';

export function SongTags({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation('curation');
  const [topics, setTopics] = useState(song.topics);
  const tagging = useCurationMutation(
    (api) => api.editSong(song.id, { baseUpdatedAt: song.updatedAt, songDraft: { topics } }),
    () => showSnackbar(t('edit.done')),
  );
  return (
    <>
      <TagsField topics={topics} onChange={setTopics} />
      <ErrorBanner error={tagging.error} />
      {topics.join() !== song.topics.join() && (
        <Button
          label={t('song.saveTags')}
          isLoading={tagging.isPending}
          onPress={() => tagging.mutate()}
        />
      )}
    </>
  );
}
