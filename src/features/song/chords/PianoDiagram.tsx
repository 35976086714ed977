import { formatKey } from '@stuti/core/music/key';
import { getKeyIndexes, KEYBOARD_KEY_COUNT } from '@stuti/core/music/piano';
import { getNoteName } from '@stuti/core/music/pitch';
import type { PianoShape } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Rect, Svg, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/theme-context';
import { useScriptFont } from '@/theme/useScriptFont';

const WHITE_KEY = { width: 24, height: 132 };
const BLACK_KEY = { width: 16, height: 82 };
const MARKER_RADIUS = 10.5;
const MARKER_INSET = 16;

interface PianoKey {
  index: number;
  isBlack: boolean;
  centerX: number;
}

/** White keys come first, so that the black keys are rendered over them. */
function createKeys(): PianoKey[] {
  const whiteKeys: PianoKey[] = [];
  const blackKeys: PianoKey[] = [];
  for (let index = 0; index < KEYBOARD_KEY_COUNT; index += 1) {
    const edgeX = whiteKeys.length * WHITE_KEY.width;
    const isBlack = getNoteName(index, 'sharp').endsWith('#');
    if (isBlack) blackKeys.push({ index, isBlack, centerX: edgeX });
    else whiteKeys.push({ index, isBlack, centerX: edgeX + WHITE_KEY.width / 2 });
  }
  return [...whiteKeys, ...blackKeys];
}

const KEYS = createKeys();
const KEYBOARD_WIDTH = KEYS.filter((key) => !key.isBlack).length * WHITE_KEY.width;
const VIEW_BOX = `-1 -1 ${KEYBOARD_WIDTH + 2} ${WHITE_KEY.height + 2}`;

function KeyShape({ isBlack, centerX, noteName }: PianoKey & { noteName?: string }): ReactElement {
  const { colors, isDark } = useTheme();
  const { fontFamily } = useScriptFont('', 'sansBold');
  const { width, height } = isBlack ? BLACK_KEY : WHITE_KEY;
  // White keys stay light and black keys stay dark in every theme.
  const [lightColor, darkColor] = isDark ? [colors.ink, colors.page] : [colors.card, colors.ink];
  const idleColor = isBlack ? darkColor : lightColor;
  const markerY = height - MARKER_INSET;
  return (
    <G>
      <Rect
        x={centerX - width / 2}
        width={width}
        height={height}
        rx={3}
        fill={noteName ? colors.accent : idleColor}
        stroke={isDark ? darkColor : colors.outline}
      />
      {noteName !== undefined && (
        <G testID="pressed-key">
          <Circle cx={centerX} cy={markerY} r={MARKER_RADIUS} fill={darkColor} />
          <SvgText
            x={centerX}
            y={markerY}
            dy={4}
            fontFamily={fontFamily}
            fontSize={11}
            textAnchor="middle"
            fill={lightColor}
          >
            {noteName}
          </SvgText>
        </G>
      )}
    </G>
  );
}

export function PianoDiagram({ shape }: { shape: PianoShape }): ReactElement {
  const { t } = useTranslation('song');
  const noteNames = shape.notes.map(formatKey);
  const keyIndexes = getKeyIndexes(shape.notes);
  return (
    <View
      accessible
      role="img"
      aria-label={t('chord.pianoDiagram', { notes: noteNames.join(', ') })}
      className="items-center gap-3"
    >
      <View className="aspect-[5/2] w-full">
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          {KEYS.map((key) => (
            <KeyShape
              key={key.index}
              {...key}
              noteName={noteNames[keyIndexes.indexOf(key.index)]}
            />
          ))}
        </Svg>
      </View>
      <Text face="sansBold">{noteNames.join(' · ')}</Text>
    </View>
  );
}
