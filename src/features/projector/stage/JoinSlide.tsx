import type { Size } from '@stuti/core/slides/slide-metrics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import { Text } from '@/components/Text';
import { useServices } from '@/services/services';
import { QrCode } from '../QrCode';

// Shares of the screen's shorter side.
const QR_CODE_RATIO = 0.56;
const CODE_FONT_RATIO = 0.09;
const CAPTION_FONT_RATIO = 0.045;
const LINE_HEIGHT_RATIO = 1.6;

/** Shows the congregation how to follow on their phones. */
export function JoinSlide({ code, size }: { code: string; size: Size }): ReactElement {
  const { t } = useTranslation('projector');
  const { publicUrl } = useServices();
  const shorterSide = Math.min(size.width, size.height);
  const getTextStyle = (ratio: number): TextStyle => ({
    fontSize: shorterSide * ratio,
    lineHeight: shorterSide * ratio * LINE_HEIGHT_RATIO,
  });

  return (
    <View className="items-center justify-center px-gutter" style={size}>
      <Text
        allowFontScaling={false}
        className="mb-2 text-center"
        style={getTextStyle(CAPTION_FONT_RATIO)}
      >
        {t('display.scanToFollow')}
      </Text>
      <QrCode
        text={`${publicUrl}/display/${code}`}
        label={t('share.qrCode')}
        side={shorterSide * QR_CODE_RATIO}
      />
      <Text allowFontScaling={false} face="sansBold" style={getTextStyle(CODE_FONT_RATIO)}>
        {code}
      </Text>
      <Text allowFontScaling={false} color="muted" style={getTextStyle(CAPTION_FONT_RATIO)}>
        {`${publicUrl}/join`}
      </Text>
    </View>
  );
}
