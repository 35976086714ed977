import type { Submission } from '@stuti/types';
import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { SUBMISSIONS_QUERY_KEY } from '@/features/submissions/submission-query-keys';

const AFFECTED_QUERY_KEYS = [SUBMISSIONS_QUERY_KEY, 'catalog', 'song'];

/** Returns a function that awaits an approval or a rejection, and then returns to the queue. */
export function useReviewDecision(): (decision: Promise<Submission>) => Promise<void> {
  const { t } = useTranslation('submissions');
  const queryClient = useQueryClient();
  const router = useRouter();

  // A refusal means that another editor has acted, so the screens reload then too.
  function invalidateQueries(): void {
    for (const key of AFFECTED_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey: [key] });
  }

  return async (decision) => {
    const { status, songId } = await decision.finally(invalidateQueries);
    const openSong = { label: t('list.openSong'), onPress: () => router.push(`/song/${songId}`) };
    showSnackbar(t(`statuses.${status}`), songId ? openSong : undefined);
    router.dismissTo('/review');
  };
}
