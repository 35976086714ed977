import { createSongDraft } from '@stuti/core/submissions/song-draft';
import { createContributionContent } from '@stuti/core/submissions/submission-rules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, type QueryStatus } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { usePreferences } from '@/services/preferences/preferences-store';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';
import { useSongCache } from '@/services/songs/useSongCache';
import { ContributionForm, type ContributionMode } from './ContributionForm';

function FallbackScreen({
  mode,
  query,
}: {
  mode: ContributionMode;
  query: QueryStatus;
}): ReactElement {
  const { t } = useTranslation('submissions');
  return (
    <Screen title={t(`contribute.${mode}`)}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function NewSongForm(): ReactElement {
  const languages = usePreferences((preferences) => preferences.songLanguages);
  const songDraft = createSongDraft({ language: languages.length === 1 ? languages[0] : '' });
  const content = createContributionContent({ songDraft }, null);
  return <ContributionForm mode="song" draftName="contribution" initialContent={content} />;
}

function CorrectionForm({
  songId,
  mode,
}: {
  songId: string;
  mode: ContributionMode;
}): ReactElement {
  const queryOptions = useSongCache().getQueryOptions(songId);
  // Signing in changes the query key, and the form must stay mounted to be sent afterwards.
  const query = useQuery({ ...queryOptions, placeholderData: keepPreviousData });
  const song = query.data;
  if (!song) return <FallbackScreen mode={mode} query={query} />;
  return (
    <ContributionForm
      key={song.updatedAt}
      mode={mode}
      draftName={`correction:${songId}`}
      initialContent={createContributionContent({ songDraft: song }, song)}
    />
  );
}

function ResendForm({ contributionId }: { contributionId: string }): ReactElement {
  const { api } = useServices();
  const query = useQuery({
    queryKey: [QUERY_KEYS.submissions, 'contribution', contributionId],
    queryFn: () => api.submissions.getContribution(contributionId),
  });
  if (!query.data) return <FallbackScreen mode="song" query={query} />;
  return (
    <ContributionForm
      mode={query.data.targetSongId ? 'correction' : 'song'}
      draftName={`resend:${contributionId}`}
      initialContent={query.data}
    />
  );
}

export function ContributeScreen(): ReactElement {
  const { song, mode, resend } = useLocalSearchParams<{
    song?: string;
    mode?: string;
    resend?: string;
  }>();
  if (resend) return <ResendForm key={resend} contributionId={resend} />;
  if (!song) return <NewSongForm />;
  return <CorrectionForm key={song} songId={song} mode={mode === 'chords' ? mode : 'correction'} />;
}
