import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { playHaptic } from '@/services/device/haptics';
import { invalidateQueries } from '@/services/query-keys';

/** Returns the function that thanks the member and opens their list of submissions. */
export function useSubmissionSent(): () => void {
  const { t } = useTranslation('submissions');
  const queryClient = useQueryClient();
  const router = useRouter();
  return () => {
    void invalidateQueries(queryClient, ['submissions']);
    playHaptic('success');
    showSnackbar(t('sent'));
    router.dismissTo('/submissions');
  };
}
