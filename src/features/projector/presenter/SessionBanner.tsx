import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { getErrorMessage } from '@/i18n/error-message';
import type { Hosting } from './useHostedSession';

const WARNING_MINUTES = 30;
const CLOCK_INTERVAL_MS = 15_000;

function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return currentTime;
}

/** Tells the host that the code is about to expire, has expired or was refused. */
export function SessionBanner({ hosting }: { hosting: Hosting }): ReactElement | null {
  const { t } = useTranslation('projector');
  const currentTime = useCurrentTime();
  const { canHost, session, status, renewSession } = hosting;
  const action = { label: t('session.renew'), onPress: renewSession };
  if (!canHost) return null;
  if (status.phase === 'expired')
    return <Banner tone="error" message={t('session.expired')} action={action} />;
  if (status.phase === 'refused')
    return <Banner tone="error" message={getErrorMessage(status.error)} action={action} />;
  if (!session) return null;

  const remainingMinutes = Math.max(
    Math.round((session.expiresAt - currentTime) / millisecondsInMinute),
    1,
  );
  if (remainingMinutes > WARNING_MINUTES) return null;
  return (
    <Banner
      icon="schedule"
      message={t('session.expiresSoon', { count: remainingMinutes })}
      action={action}
    />
  );
}
