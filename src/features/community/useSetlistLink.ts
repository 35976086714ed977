import type { SetlistLink } from '@stuti/types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemberAction } from '@/features/account/useMemberAction';
import { isNotFoundError } from '@/services/api/api-error';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';
import { useSyncStatus } from '@/services/sync/useSyncStatus';

export interface SetlistLinkControls {
  url: string | null;
  isBusy: boolean;
  error: Error | null;
  createLink(): void;
  revokeLink(): void;
}

export function useSetlistLink(setlistId: string): SetlistLinkControls {
  const { api, publicUrl } = useServices();
  const { syncNow } = useSyncStatus();
  const queryClient = useQueryClient();
  const queryKey = [QUERY_KEYS.community, 'link', setlistId];
  const query = useQuery({
    queryKey,
    queryFn: () => api.community.getLink(setlistId),
    staleTime: 0,
  });

  async function setLinkEnabled(isEnabled: boolean): Promise<SetlistLink> {
    if (!isEnabled) {
      await api.community.revokeLink(setlistId);
      return { token: null };
    }
    // The setlist and its latest edits may be only in this device's queue.
    await syncNow();
    return api.community.createLink(setlistId);
  }

  const change = useMutation({
    mutationFn: setLinkEnabled,
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSuccess: (link) => queryClient.setQueryData(queryKey, link),
  });
  const changeLink = useMemberAction(change.mutate, { needsServer: true });
  // A setlist that has not been synced yet is unknown to the server, and so has no link.
  const loadError = isNotFoundError(query.error) ? null : query.error;
  const token = query.data?.token;

  return {
    url: token ? `${publicUrl}/shared/${token}` : null,
    isBusy: query.isLoading || change.isPending,
    error: change.error ?? loadError,
    createLink: () => changeLink(true),
    revokeLink: () => changeLink(false),
  };
}
