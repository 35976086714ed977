import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Skeleton } from '@/components/Skeleton';
import { isNotFoundError } from '@/services/api/api-error';
import { useSong } from '@/services/songs/useSong';

export function UnavailableSong({ songId }: { songId: string }): ReactElement {
  const { t } = useTranslation(['projector', 'common']);
  const { error, errorUpdateCount, refetch } = useSong(songId);
  if (isNotFoundError(error)) return <Banner message={t('presenter.songRemoved')} />;
  // Each automatic retry clears `error`, so the count keeps the banner from flickering.
  if (errorUpdateCount === 0) return <Skeleton />;
  return (
    <Banner
      tone="error"
      message={t('presenter.songNotLoaded')}
      action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
    />
  );
}
