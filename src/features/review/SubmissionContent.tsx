import { rebaseCorrection } from '@stuti/core/submissions/plan-approval';
import {
  SONG_DRAFT_FIELDS,
  type Contribution,
  type ReviewDetail,
  type Song,
  type Suggestion,
} from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { FactList, type Fact } from '@/components/FactList';
import { SectionHeader } from '@/components/SectionHeader';
import { ChartPreview } from '@/features/song-form/ChartPreview';
import { SongDiff } from '@/features/song-form/SongDiff';
import { useFieldText } from '@/features/song-form/useFieldText';

const FACT_FIELDS = SONG_DRAFT_FIELDS.filter(
  (field) => !['title', 'language', 'body'].includes(field),
);

function SuggestionView({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation('submissions');
  const facts: Fact[] = [
    [t('suggest.artist'), suggestion.artist],
    [t('fields.year'), suggestion.year],
    [t('suggest.note'), suggestion.note],
  ];
  return (
    <>
      <FactList facts={facts} />
      <FactList facts={[[t('fields.body'), suggestion.lyrics]]} />
    </>
  );
}

function NewSongView({ contribution }: { contribution: Contribution }): ReactElement {
  const { t } = useTranslation('submissions');
  const getFieldText = useFieldText();
  const { songDraft, rightsStatement } = contribution;
  const facts: Fact[] = [
    ...FACT_FIELDS.map((field): Fact => [t(`fields.${field}`), getFieldText(songDraft, field)]),
    [t('review.rights'), rightsStatement && t(`rights.${rightsStatement}`)],
  ];
  return (
    <>
      {!rightsStatement && <Banner icon="copyright" message={t('review.noRights')} />}
      <FactList facts={facts} />
      <ChartPreview {...songDraft} />
    </>
  );
}

function CorrectionView({
  correction,
  song,
}: {
  correction: Contribution;
  song: Song;
}): ReactElement {
  const { t } = useTranslation('submissions');
  const { draft, isStale, conflictingFields } = rebaseCorrection(correction, song);
  if (correction.baseDraft && conflictingFields.length > 0) {
    return (
      <>
        <Banner tone="error" icon="call-split" message={t('review.conflict')} />
        <SectionHeader title={t('review.submittedChanges')} />
        <SongDiff before={correction.baseDraft} after={correction.songDraft} />
        <SectionHeader title={t('review.newerChanges')} />
        <SongDiff before={correction.baseDraft} after={song} />
      </>
    );
  }
  return (
    <>
      {isStale && <Banner icon="call-merge" message={t('review.stale')} />}
      <SectionHeader title={t('review.changes')} />
      <SongDiff before={song} after={draft} />
      <ChartPreview {...draft} />
    </>
  );
}

export function SubmissionContent({ submission, targetSong }: ReviewDetail): ReactElement {
  if (submission.kind === 'suggestion') return <SuggestionView suggestion={submission} />;
  if (targetSong) return <CorrectionView correction={submission} song={targetSong} />;
  return <NewSongView contribution={submission} />;
}
