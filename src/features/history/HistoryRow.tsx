import { getHistoryValue } from '@stuti/core/sync/history';
import type { HistoryEntry } from '@stuti/types';
import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { SwipeLinkRow } from '@/components/SwipeLinkRow';
import { useDateFormat } from '@/i18n/useDateFormat';
import { isNotFoundError } from '@/services/api/api-error';
import { useServices } from '@/services/services';
import { useHistoryActions } from '@/services/sync/useHistory';
import { useSetlist } from '@/services/sync/useSetlists';
import { SavedSongRow } from '../sync/SavedSongRow';

interface EntryProps {
  entry: HistoryEntry;
}

function LinkRow({
  entry,
  icon,
  title,
  href,
}: EntryProps & { icon: IconName; title: string; href: Href }): ReactElement {
  const { t } = useTranslation('sync');
  const { removeEntry } = useHistoryActions();
  const { formatRelativeDate } = useDateFormat();
  return (
    <SwipeLinkRow
      icon={icon}
      title={title}
      subtitle={formatRelativeDate(entry.at)}
      onPress={() => router.navigate(href)}
      removeLabel={t('history.remove', { title })}
      onRemove={() => removeEntry(entry)}
    />
  );
}

function SetlistRow({ entry }: EntryProps): ReactElement {
  const { t } = useTranslation('sync');
  const { api } = useServices();
  const id = getHistoryValue(entry);
  const { setlist } = useSetlist(id);
  const { data: publicSetlist, error } = useQuery({
    queryKey: ['public-setlist', id],
    queryFn: () => api.userData.getSetlist(id),
    enabled: !setlist,
  });
  if (setlist)
    return (
      <LinkRow entry={entry} icon="queue-music" title={setlist.name} href={`/setlist/${id}`} />
    );
  const placeholder = t(
    isNotFoundError(error) ? 'history.setlistUnavailable' : 'history.communitySetlist',
  );
  return (
    <LinkRow
      entry={entry}
      icon="public"
      title={publicSetlist?.name ?? placeholder}
      href={`/community/${id}`}
    />
  );
}

export function HistoryRow({ entry }: EntryProps): ReactElement {
  const { t } = useTranslation('sync');
  const { removeEntry } = useHistoryActions();
  const value = getHistoryValue(entry);
  if (entry.kind === 'setlist') return <SetlistRow entry={entry} />;
  if (entry.kind === 'search') {
    return (
      <LinkRow
        entry={entry}
        icon="search"
        title={value}
        href={{ pathname: '/search', params: { q: value } }}
      />
    );
  }
  return (
    <SavedSongRow
      songId={value}
      removeIcon="close"
      getRemoveLabel={(title) => t('history.remove', { title })}
      onRemove={() => removeEntry(entry)}
    />
  );
}
