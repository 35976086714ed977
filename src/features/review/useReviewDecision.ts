import type { Submission } from '@stuti/types';
import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { invalidateQueries } from '@/services/query-keys';

/** Returns a function that awaits an approval or a rejection, and then returns to the queue. */
export function useReviewDecision(): (decision: Promise<Submission>) => Promise<void> {
  const { t } = useTranslation('submissions');
  const queryClient = useQueryClient();
  const router = useRouter();

  // A refusal means that another editor has acted, so the screens reload then too.
  function reloadScreens(): void {
    void invalidateQueries(queryClient, ['submissions', 'catalog', 'song']);
  }

  return async (decision) => {
    const { status, songId } = await decision.finally(reloadScreens);
    const openSong = { label: t('list.openSong'), onPress: () => router.push(`/song/${songId}`) };
    showSnackbar(t(`statuses.${status}`), songId ? openSong : undefined);
    router.dismissTo('/review');
  };
}
