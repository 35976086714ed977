import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/snackbar-store';
import { Text } from '@/components/Text';
import { shareText } from '@/services/device/sharing';
import { useServices } from '@/services/services';
import { QrCode } from './QrCode';

interface ShareSessionSheetProps {
  code: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSessionSheet({ code, ...sheetProps }: ShareSessionSheetProps): ReactElement {
  const { t } = useTranslation(['projector', 'common']);
  const { publicUrl } = useServices();
  const displayUrl = `${publicUrl}/display/${code}`;

  async function shareLink(url: string): Promise<void> {
    try {
      if ((await shareText(url)) === 'copied') showSnackbar(t('common:copied'));
    } catch {
      showSnackbar(t('share.failed'));
    }
  }

  return (
    <Sheet title={t('share.title')} {...sheetProps}>
      <View className="items-center gap-2">
        <QrCode text={displayUrl} label={t('share.qrCode')} />
        <Text variant="headline" face="sansBold" selectable className="tracking-[6px]">
          {code}
        </Text>
        <Text variant="small" color="muted" selectable className="text-center">
          {displayUrl}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="tv"
          title={t('share.displayLink')}
          subtitle={t('share.displayHint')}
          onPress={() => shareLink(displayUrl)}
        />
        <ListRow
          icon="music-note"
          title={t('share.bandLink')}
          subtitle={t('share.bandHint')}
          onPress={() => shareLink(`${publicUrl}/band/${code}`)}
        />
      </ListGroup>
    </Sheet>
  );
}
