import { VERTICAL_MARGIN_RATIO, type Size } from '@stuti/core/slides/slide-metrics';
import { formatSongCredit } from '@stuti/core/slides/song-credit';
import type { Song } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';

const FONT_SIZE_RATIO = 0.024;
const MIN_FONT_SIZE = 11;
const LINE_HEIGHT_RATIO = 1.5;

export function SlideCredit({ song, size }: { song: Song; size: Size }): ReactElement {
  const { t } = useTranslation('song');
  const fontSize = Math.max(Math.min(size.width, size.height) * FONT_SIZE_RATIO, MIN_FONT_SIZE);
  return (
    <View
      className="absolute inset-x-0 bottom-0 justify-center px-gutter"
      style={{ height: size.height * VERTICAL_MARGIN_RATIO }}
    >
      <Text
        color="muted"
        allowFontScaling={false}
        numberOfLines={2}
        className="text-center"
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {formatSongCredit(song, t('about.publicDomain'))}
      </Text>
    </View>
  );
}
