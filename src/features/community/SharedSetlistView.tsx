import type { SharedSetlist } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { joinDetails } from '@/i18n/join-details';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useCanStartOffline } from '@/services/network/useCanStartOffline';
import { useSongs } from '@/services/songs/useSong';
import { SetlistTags } from './SetlistTags';
import { listAvailableSongIds } from './shared-items';
import { SharedItemRow } from './SharedItemRow';
import type { SharedSetlistParams, SharedSetlistQuery } from './useSharedSetlist';

interface SetlistContentProps {
  setlist: SharedSetlist;
  params: SharedSetlistParams;
}

/** Appears once the app and every song of a private link have reached the device. */
function SavedTag({ setlist }: { setlist: SharedSetlist }): ReactElement | null {
  const { t } = useTranslation('community');
  const songIds = listAvailableSongIds(setlist);
  const songs = useSongs(songIds);
  const canStartOffline = useCanStartOffline();
  if (!canStartOffline || !songIds.every((id) => songs.has(id))) return null;
  return <Tag tone="success" icon="offline-pin" label={t('links.saved')} />;
}

function SetlistContent({ setlist, params }: SetlistContentProps): ReactElement {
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
        <SetlistTags setlist={setlist} itemCount={items.length}>
          {params.link ? <SavedTag setlist={setlist} /> : null}
        </SetlistTags>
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
          <SharedItemRow key={item.id} item={item} setlistParams={params} />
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
  query: SharedSetlistQuery;
  params: SharedSetlistParams;
  missingMessage: string;
}

/** The read-only body of a community setlist or a private link. */
export function SharedSetlistView({
  query,
  params,
  missingMessage,
}: SharedSetlistViewProps): ReactElement {
  const { t } = useTranslation('community');
  return (
    <QueryBoundary query={query}>
      {(setlist) =>
        setlist ? (
          <SetlistContent setlist={setlist} params={params} />
        ) : (
          <EmptyState icon="link-off" title={t('setlist.missingTitle')} message={missingMessage} />
        )
      }
    </QueryBoundary>
  );
}
