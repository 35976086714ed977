import { HIDDEN_OUTCOMES, IMPORT_ENTRY_OUTCOMES, type ImportBatchDetail } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';

const EXPLAINED_OUTCOMES = [...HIDDEN_OUTCOMES, 'conflict'] as const;

function Statistic({ label, count = 0 }: { label: string; count?: number }): ReactElement | null {
  const { t } = useTranslation('curation');
  if (count === 0) return null;
  return (
    <View accessible role="group" aria-label={`${label}: ${count}`} className="max-w-full">
      <Text variant="title">{t('batch.number', { value: count })}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

function useBatchNote(batch: ImportBatchDetail): string | null {
  const { t } = useTranslation('curation');
  if (batch.status === 'preview') return t('batch.previewNote');
  if (batch.outcomeCounts.retained) return t('batch.retainedNote');
  return batch.permission && `${t('permission.label')}: ${batch.permission}`;
}

export function BatchSummary({ batch }: { batch: ImportBatchDetail }): ReactElement {
  const { t } = useTranslation('curation');
  const note = useBatchNote(batch);
  return (
    <Card className="gap-3">
      <Tag
        label={t(`batch.statuses.${batch.status}`)}
        tone={batch.status === 'imported' ? 'success' : 'neutral'}
      />
      <View className="flex-row flex-wrap gap-x-8 gap-y-3">
        <Statistic label={t('batch.files')} count={batch.fileCount} />
        {batch.status === 'preview' && (
          <Statistic label={t('batch.songs')} count={batch.songCount} />
        )}
        {IMPORT_ENTRY_OUTCOMES.map((outcome) => (
          <Statistic
            key={outcome}
            label={t(`outcomes.${outcome}`)}
            count={batch.outcomeCounts[outcome]}
          />
        ))}
        <Statistic label={t('filters.problems')} count={batch.problemCount} />
      </View>
      {batch.status === 'preview' && batch.unknownRightsCount > 0 && (
        <Banner message={t('batch.permissionMessage', { count: batch.unknownRightsCount })} />
      )}
      {EXPLAINED_OUTCOMES.filter((outcome) => outcome in batch.outcomeCounts).map((outcome) => (
        <Banner key={outcome} message={t(`outcomeNotes.${outcome}`)} />
      ))}
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
