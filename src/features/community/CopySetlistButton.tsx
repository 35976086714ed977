import type { SetlistHeading } from '@stuti/types';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { showSnackbar } from '@/components/snackbar-store';
import { useMemberAction } from '@/features/account/useMemberAction';
import { getErrorMessage } from '@/i18n/error-message';
import { invalidateQueries } from '@/services/query-keys';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/useSession';
import { createId } from '@/services/sync/create-id';
import { useSyncStatus } from '@/services/sync/useSyncStatus';

/** The setlist's owner gets a button that opens the editor instead. */
export function CopySetlistButton({ setlist }: { setlist: SetlistHeading }): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();
  const queryClient = useQueryClient();
  const { api } = useServices();
  const { syncNow } = useSyncStatus();
  const isOwner = useSession().accountId === setlist.ownerId;
  // The id lasts until a copy succeeds, so pressing again after a lost response makes no second copy.
  const [copyId, setCopyId] = useState(createId);
  const copy = useMutation({
    mutationFn: () => api.community.copySetlist(setlist.id, copyId),
    async onSuccess() {
      setCopyId(createId());
      void invalidateQueries(queryClient, ['community']);
      await syncNow();
      showSnackbar(t('copy.done'));
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  function openEditor({ id }: { id: string }): void {
    router.push(`/setlist/${id}`);
  }

  // A guest can turn out to be the owner after signing in.
  const copySetlist = useMemberAction(
    () => (isOwner ? openEditor(setlist) : copy.mutate(undefined, { onSuccess: openEditor })),
    { needsServer: !isOwner },
  );

  return (
    <Button
      icon={isOwner ? 'edit' : 'content-copy'}
      label={t(isOwner ? 'setlist.edit' : 'copy.action')}
      isLoading={copy.isPending}
      onPress={copySetlist}
    />
  );
}
