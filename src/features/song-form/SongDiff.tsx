import { diffBodies, type DiffFragment, type DiffHunk } from '@stuti/core/submissions/body-diff';
import { listChangedFields } from '@stuti/core/submissions/song-draft';
import type { SongDraft } from '@stuti/types';
import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFieldText } from './useFieldText';

const LINE_STYLES = {
  removed: { icon: 'remove', color: 'error', row: 'bg-error/10', word: 'bg-error/10 line-through' },
  added: { icon: 'add', color: 'success', row: 'bg-success/10', word: 'bg-success/10 underline' },
} as const;

interface DiffLineProps {
  change: keyof typeof LINE_STYLES;
  fragments: DiffFragment[];
}

function DiffLine({ change, fragments }: DiffLineProps): ReactElement {
  const { t } = useTranslation('submissions');
  const style = LINE_STYLES[change];
  return (
    <View
      accessible
      role="group"
      aria-label={t(`diff.${change}`, { text: fragments.map(({ text }) => text).join('') })}
      className={clsx('flex-row items-center gap-2 rounded-chip px-2 py-1', style.row)}
    >
      <Icon name={style.icon} size={16} color={style.color} />
      <Text className="flex-1">
        {fragments.map(({ text, isChanged }, index) =>
          isChanged ? (
            <Text key={index} className={style.word}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );
}

function HunkView(props: Omit<DiffHunk, 'lineNumber'> & { label: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="eyebrow" color="muted">
        {props.label}
      </Text>
      {props.removedLines.map((fragments, index) => (
        <DiffLine key={index} change="removed" fragments={fragments} />
      ))}
      {props.addedLines.map((fragments, index) => (
        <DiffLine key={index} change="added" fragments={fragments} />
      ))}
    </View>
  );
}

function toDiffLines(text: string): DiffFragment[][] {
  return text ? [[{ text, isChanged: false }]] : [];
}

/** The fields and the lines in which two versions of a song differ. */
export function SongDiff({ before, after }: { before: SongDraft; after: SongDraft }): ReactElement {
  const { t } = useTranslation('submissions');
  const getFieldText = useFieldText();
  const hunks = useMemo(() => diffBodies(before.body, after.body), [before.body, after.body]);
  const changedFields = listChangedFields(before, after);
  return (
    <Card className="gap-4">
      {changedFields.length === 0 && <Text color="muted">{t('diff.none')}</Text>}
      {changedFields
        .filter((field) => field !== 'body')
        .map((field) => (
          <HunkView
            key={field}
            label={t(`fields.${field}`)}
            removedLines={toDiffLines(getFieldText(before, field))}
            addedLines={toDiffLines(getFieldText(after, field))}
          />
        ))}
      {hunks.map(({ lineNumber, ...lines }) => (
        <HunkView key={lineNumber} label={t('diff.line', { lineNumber })} {...lines} />
      ))}
    </Card>
  );
}
