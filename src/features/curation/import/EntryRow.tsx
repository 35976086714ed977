import type { FileProblem, ImportEntry, ImportEntryOutcome } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { joinDetails } from '@/i18n/join-details';
import { useLanguageName } from '@/i18n/useLanguageName';
import { IMPORT_LIMITS } from './import-limits';

const OUTCOME_ICONS: Record<ImportEntryOutcome, IconName> = {
  added: 'add-circle-outline',
  merged: 'call-merge',
  updated: 'update',
  unchanged: 'check',
  needs_permission: 'visibility-off',
  hidden_by_editor: 'visibility-off',
  conflict: 'call-split',
  undone: 'undo',
  retained: 'bookmark-outline',
};

function useEntryDescription(entry: ImportEntry): string {
  const { problem, outcome, conflict, language, hasUnknownRights } = entry;
  const { t } = useTranslation('curation');
  const getLanguageName = useLanguageName();

  function describeProblem({ code, line }: FileProblem): string {
    const message = t(`problems.${code}`, IMPORT_LIMITS);
    return line ? t('batch.problemLine', { line, message }) : message;
  }

  if (problem) return describeProblem(problem);
  if (conflict) {
    const cause = t(conflict === 'rights' ? 'rights.unknown' : `duplicates.reasons.${conflict}`);
    return joinDetails([t('outcomes.conflict'), cause]);
  }
  if (!language) return t('filters.ambiguous');
  return joinDetails([
    outcome && t(`outcomes.${outcome}`),
    getLanguageName(language),
    !outcome && hasUnknownRights && t('rights.unknown'),
  ]);
}

function getEntryIcon({ problem, outcome, language }: ImportEntry): IconName {
  if (problem) return 'error-outline';
  if (outcome) return OUTCOME_ICONS[outcome];
  return language ? 'music-note' : 'translate';
}

export function EntryRow({
  entry,
  onPress,
}: {
  entry: ImportEntry;
  onPress?: () => void;
}): ReactElement {
  const description = useEntryDescription(entry);
  const needsAttention = entry.language === null || entry.conflict !== null;
  return (
    <Card className="flex-row items-center gap-4" onPress={onPress}>
      <Icon name={getEntryIcon(entry)} color={needsAttention ? 'error' : 'primary'} />
      <View className="flex-1">
        <Text>{entry.title ?? entry.path}</Text>
        <Text variant="small" color={needsAttention ? 'error' : 'muted'}>
          {description}
        </Text>
        {entry.title !== null && (
          <Text variant="caption" color="muted">
            {entry.path}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={20} color="outline" />}
    </Card>
  );
}
