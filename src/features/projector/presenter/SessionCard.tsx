import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showSnackbar } from '@/components/snackbar-store';
import { Text } from '@/components/Text';
import { StatusDot } from '../StatusDot';
import { windowChannel } from '../window-channel';
import { NoSessionRow } from './NoSessionRow';
import { ShareSessionSheet } from './ShareSessionSheet';
import type { Hosting } from './useHostedSession';

const STATUS_KEYS = {
  live: 'status.live',
  connecting: 'status.connecting',
  reconnecting: 'status.reconnecting',
  expired: 'status.disconnected',
  refused: 'status.disconnected',
} as const;

function SessionCodeRow({
  code,
  phase,
}: {
  code: string;
  phase: Hosting['status']['phase'];
}): ReactElement {
  const { t } = useTranslation(['projector', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function copyCode(): Promise<void> {
    showSnackbar(t((await setStringAsync(code)) ? 'common:copied' : 'share.failed'));
  }

  return (
    <View className="flex-row items-center py-2 pl-4 pr-2">
      <View role="group" aria-label={t('session.code')} className="flex-1">
        <Text variant="subtitle" face="sansBold" selectable className="tracking-[3px]">
          {code}
        </Text>
        <StatusDot label={t(STATUS_KEYS[phase])} isConnected={phase === 'live'} />
      </View>
      <IconButton icon="content-copy" label={t('session.copyCode')} onPress={copyCode} />
      <IconButton
        icon="qr-code-2"
        variant="tonal"
        label={t('share.open')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ShareSessionSheet code={code} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

/** The ways to connect a display: the session code, and a second window in browsers. */
export function SessionCard({ hosting }: { hosting: Hosting }): ReactElement {
  const { t } = useTranslation('projector');
  const { canHost, session, status } = hosting;

  function openSecondWindow(): void {
    if (!windowChannel?.openWindow()) showSnackbar(t('session.windowBlocked'));
  }

  return (
    <ListGroup>
      {canHost && session ? (
        <SessionCodeRow code={session.code} phase={status.phase} />
      ) : (
        <NoSessionRow hosting={hosting} />
      )}
      {windowChannel && (
        <View className="border-t border-border">
          <ListRow icon="open-in-new" title={t('session.openWindow')} onPress={openSecondWindow} />
        </View>
      )}
    </ListGroup>
  );
}
