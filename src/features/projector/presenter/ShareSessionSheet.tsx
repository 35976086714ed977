import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { shareLink } from '@/components/share-actions';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useServices } from '@/services/services';
import { QrCode } from '../QrCode';

const QR_CODE_SIDE = 208;

interface ShareSessionSheetProps {
  code: string;
  isOpen: boolean;
  onClose: () => void;
  onProjectCode: (code: string) => void;
}

export function ShareSessionSheet({
  code,
  onProjectCode,
  ...sheetProps
}: ShareSessionSheetProps): ReactElement {
  const { t } = useTranslation('projector');
  const { publicUrl } = useServices();
  const displayUrl = `${publicUrl}/display/${code}`;

  function projectCode(): void {
    onProjectCode(code);
    sheetProps.onClose();
  }

  return (
    <Sheet title={t('share.title')} {...sheetProps}>
      <View className="items-center gap-2">
        <QrCode text={displayUrl} label={t('share.qrCode')} side={QR_CODE_SIDE} />
        <Text variant="headline" face="sansBold" selectable className="tracking-[6px]">
          {code}
        </Text>
        <Text variant="small" color="muted" selectable className="max-w-full text-center">
          {displayUrl}
        </Text>
      </View>
      <ListGroup>
        <ListRow icon="qr-code-2" title={t('share.projectCode')} onPress={projectCode} />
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
