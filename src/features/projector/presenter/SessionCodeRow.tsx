import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { copyText } from '@/components/share-actions';
import { Text } from '@/components/Text';
import type { HostStatus } from '@/services/realtime/session-host';
import { StatusDot } from '../StatusDot';
import { ShareSessionSheet } from './ShareSessionSheet';

const STATUS_KEYS = {
  live: 'status.live',
  connecting: 'status.connecting',
  reconnecting: 'status.reconnecting',
  expired: 'status.disconnected',
  refused: 'status.disconnected',
} as const;

interface SessionCodeRowProps {
  code: string;
  phase: HostStatus['phase'];
  onProjectCode: (code: string) => void;
}

export function SessionCodeRow({ code, phase, onProjectCode }: SessionCodeRowProps): ReactElement {
  const { t } = useTranslation('projector');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="flex-row items-center py-2 pl-4 pr-2">
      <View role="group" aria-label={t('session.code')} className="flex-1">
        <Text variant="subtitle" face="sansBold" selectable className="tracking-[3px]">
          {code}
        </Text>
        <StatusDot label={t(STATUS_KEYS[phase])} isConnected={phase === 'live'} />
      </View>
      <IconButton
        icon="content-copy"
        label={t('session.copyCode')}
        onPress={() => copyText(code)}
      />
      <IconButton
        icon="qr-code-2"
        variant="tonal"
        label={t('share.open')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ShareSessionSheet
        code={code}
        onProjectCode={onProjectCode}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
