import type { Submission } from '@stuti/types';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SubmissionSummary } from './SubmissionSummary';
import { WithdrawButton } from './WithdrawButton';

export function SubmissionCard({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation('submissions');
  const router = useRouter();
  const { id, kind, status, reason, songId } = submission;
  const { title } = kind === 'suggestion' ? submission : submission.songDraft;

  return (
    <Card accessibilityLabel={title} className="gap-3">
      <SubmissionSummary submission={submission} />
      {reason ? (
        <View className="border-l-2 border-accent pl-3">
          <Text variant="caption" color="muted">
            {t('list.reason')}
          </Text>
          <Text variant="small">{reason}</Text>
        </View>
      ) : null}
      {songId ? (
        <Button
          variant="tonal"
          label={t('list.openSong')}
          className="self-start"
          onPress={() => router.push(`/song/${songId}`)}
        />
      ) : null}
      <WithdrawButton key={id} submission={submission} />
      {kind === 'contribution' && (status === 'rejected' || status === 'withdrawn') && (
        <Button
          variant="tonal"
          label={t('list.resend')}
          className="self-start"
          onPress={() => router.push({ pathname: '/contribute', params: { resend: id } })}
        />
      )}
    </Card>
  );
}
