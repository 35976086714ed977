import type { Setlist } from '@stuti/types';
import { clsx } from 'clsx';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SwipeRow } from '@/components/SwipeRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSyncState } from '@/services/sync/useSyncEngine';
import { useSetlistSummary } from './useSetlistSummary';

interface SetlistCardProps {
  setlist: Setlist;
  isUpcoming: boolean;
  onDelete: (setlist: Setlist) => void;
}

function DateTile({ setlist, isUpcoming }: Omit<SetlistCardProps, 'onDelete'>): ReactElement {
  const { i18n } = useTranslation();
  const date = setlist.serviceDate ? parseISO(setlist.serviceDate) : null;
  const color = isUpcoming ? 'on-primary' : 'on-tonal';
  return (
    <View
      aria-hidden
      className={clsx(
        'min-h-14 min-w-14 items-center justify-center rounded-card px-1.5 py-1',
        isUpcoming ? 'bg-primary' : 'bg-tonal',
      )}
    >
      {date ? (
        <>
          <Text variant="eyebrow" color={color} maxFontSizeMultiplier={1.3}>
            {date.toLocaleDateString(i18n.language, { month: 'short' })}
          </Text>
          <Text variant="subtitle" color={color} maxFontSizeMultiplier={1.3}>
            {date.toLocaleDateString(i18n.language, { day: 'numeric' })}
          </Text>
        </>
      ) : (
        <Icon name="queue-music" color={color} />
      )}
    </View>
  );
}

/** Memoized, because the list stays mounted behind the editor, which saves on every keystroke. */
export const SetlistCard = memo(function SetlistCard({
  setlist,
  isUpcoming,
  onDelete,
}: SetlistCardProps): ReactElement {
  const { t } = useTranslation('setlists');
  const summary = useSetlistSummary(setlist);
  const isPublic = setlist.visibility === 'public';
  const hasPendingEdits = useSyncState(({ pendingEdits }) =>
    pendingEdits.some(({ change }) => 'setlistId' in change && change.setlistId === setlist.id),
  );

  return (
    <SwipeRow
      action={{
        icon: 'delete-outline',
        label: t('delete.label', { name: setlist.name }),
        onPress: () => onDelete(setlist),
      }}
    >
      <Touchable
        testID="setlist-card"
        onPress={() => router.push(`/setlist/${setlist.id}`)}
        className="flex-row items-center gap-4 rounded-card py-4 pl-4"
      >
        <DateTile setlist={setlist} isUpcoming={isUpcoming} />
        <View className="flex-1 gap-0.5">
          <Text face="serifBold" numberOfLines={2}>
            {setlist.name}
          </Text>
          <Text variant="small" color="muted">
            {summary}
          </Text>
          {(isPublic || hasPendingEdits) && (
            <View className="flex-row flex-wrap gap-2 pt-1">
              {isPublic && <Tag icon="public" label={t('visibility.public')} />}
              {hasPendingEdits && <Tag icon="cloud-upload" label={t('notSynced')} />}
            </View>
          )}
        </View>
      </Touchable>
    </SwipeRow>
  );
});
