import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { useSession } from '@/services/session/useSession';

/** Explains, on whichever screen is open, why the member has become a guest. Call it once. */
export function useDeletionNotice(): void {
  const { t } = useTranslation('account');
  const { isAccountDeleted } = useSession();
  const showNotice = useEffectEvent(() => showSnackbar(t('deletion.notice')));
  useEffect(() => {
    if (isAccountDeleted) showNotice();
  }, [isAccountDeleted]);
}
