import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import type { FollowerStatus } from '@/services/realtime/session-follower';

const MESSAGE_KEYS = {
  connecting: 'status.connecting',
  live: 'follow.loadingSong',
  reconnecting: 'follow.unreachable',
  throttled: 'errors.too_many_joins',
} as const;

/** Shown before the first slide only. */
export function WaitingMessage({
  status,
}: {
  status: Exclude<FollowerStatus, 'not-found'>;
}): ReactElement {
  const { t } = useTranslation('projector');
  return (
    <Text role="status" color="muted" className="p-8 text-center">
      {t(MESSAGE_KEYS[status])}
    </Text>
  );
}
