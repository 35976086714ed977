import type { Submission } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { joinDetails } from '@/i18n/join-details';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useLanguageName } from '@/i18n/useLanguageName';

const KIND_ICONS = {
  suggestion: 'lightbulb-outline',
  song: 'music-note',
  correction: 'edit',
} as const;
const STATUS_STYLES = {
  pending: { icon: 'schedule', tone: 'neutral' },
  accepted: { icon: 'thumb-up-off-alt', tone: 'success' },
  added: { icon: 'check', tone: 'success' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
  withdrawn: { icon: 'undo', tone: 'neutral' },
} as const;

interface SubmissionSummaryProps {
  submission: Submission;
  /** Editors see who sent it, and take "pending" for granted. */
  isForEditor?: boolean;
}

function getKindName(submission: Submission): keyof typeof KIND_ICONS {
  if (submission.kind === 'suggestion') return 'suggestion';
  return submission.targetSongId ? 'correction' : 'song';
}

export function SubmissionSummary({
  submission,
  isForEditor,
}: SubmissionSummaryProps): ReactElement {
  const { t } = useTranslation('submissions');
  const { formatRelativeDate } = useDateFormat();
  const getLanguageName = useLanguageName();
  const { status } = submission;
  const { title, language } = submission.kind === 'suggestion' ? submission : submission.songDraft;
  const kindName = getKindName(submission);

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Icon name={KIND_ICONS[kindName]} size={16} color="muted" />
        <Text variant="eyebrow" color="muted" className="grow">
          {t(`kinds.${kindName}`)}
        </Text>
        {!(isForEditor && status === 'pending') && (
          <Tag {...STATUS_STYLES[status]} label={t(`statuses.${status}`)} />
        )}
      </View>
      <Text variant="subtitle">{title}</Text>
      <Text variant="small" color="muted">
        {joinDetails([
          isForEditor && (submission.submitterName || t('review.unnamed')),
          language && getLanguageName(language),
          formatRelativeDate(submission.createdAt),
        ])}
      </Text>
    </View>
  );
}
