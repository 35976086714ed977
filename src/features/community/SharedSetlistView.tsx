import type { SharedSetlist } from '@stuti/types';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Text } from '@/components/Text';
import { joinDetails } from '@/features/song/song-labels';
import { useDateFormat } from '@/i18n/useDateFormat';
import { SetlistTags } from './SetlistTags';
import { SharedItemRow } from './SharedItemRow';

function SetlistContent({ setlist }: { setlist: SharedSetlist }): ReactElement {
  const { t } = useTranslation('community');
  const { formatServiceDate, formatRelativeDate } = useDateFormat();
  const { ownerName, serviceDate, notes, items } = setlist;
  return (
    <>
      <View className="-mt-3 gap-3">
        <Text color="muted">
          {joinDetails([
            ownerName || t('unnamedOwner'),
            serviceDate && formatServiceDate(serviceDate),
          ])}
        </Text>
        <SetlistTags setlist={setlist} itemCount={items.length} />
      </View>
      <OfflineNotice message={t('setlist.offline')} />
      {notes ? (
        <ListGroup title={t('setlist.notes')}>
          <Text selectable className="p-4">
            {notes}
          </Text>
        </ListGroup>
      ) : null}
      <ListGroup title={t('setlist.songs')}>
        {items.map((item) => (
          <SharedItemRow key={item.id} item={item} />
        ))}
        {items.length === 0 && <ListRow icon="queue-music" title={t('setlist.noSongs')} />}
      </ListGroup>
      <Text variant="caption" color="muted" className="px-4">
        {t('setlist.updated', { date: formatRelativeDate(setlist.updatedAt) })}
      </Text>
    </>
  );
}

interface SharedSetlistViewProps {
  query: UseQueryResult<SharedSetlist | null>;
  missingMessage: string;
}

/** The read-only body of a community setlist or a private link. */
export function SharedSetlistView({ query, missingMessage }: SharedSetlistViewProps): ReactElement {
  const { t } = useTranslation('community');
  return (
    <QueryBoundary query={query}>
      {(setlist) =>
        setlist ? (
          <SetlistContent setlist={setlist} />
        ) : (
          <EmptyState icon="link-off" title={t('setlist.missingTitle')} message={missingMessage} />
        )
      }
    </QueryBoundary>
  );
}
