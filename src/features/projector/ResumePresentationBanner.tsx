import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { usePresenterRecord } from './presenter/usePresenterRecord';

/** Leads back to a session that is still live, such as after the system killed the app. */
export function ResumePresentationBanner(): ReactElement | null {
  const { t } = useTranslation('projector');
  const router = useRouter();
  const record = usePresenterRecord();
  if (!record?.session) return null;

  const { source, entries } = record.presentation;
  const params = source ?? { song: entries[0].songId, key: entries[0].key ?? '' };
  return (
    <Banner
      icon="cast-connected"
      message={t('session.stillLive', { code: record.session.code })}
      action={{
        label: t('session.resume'),
        onPress: () => router.push({ pathname: '/present', params }),
      }}
    />
  );
}
