import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useSession } from '@/services/session/useSession';

export function SessionExpiredBanner(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const router = useRouter();
  const { isExpired } = useSession();
  if (!isExpired) return null;
  return (
    <Banner
      icon="lock-clock"
      message={t('expired')}
      action={{ label: t('common:actions.signIn'), onPress: () => router.navigate('/sign-in') }}
    />
  );
}
