import { getFingerPresses, MUTED_FRET, OPEN_FRET, STRING_COUNT } from '@stuti/core/music/fingering';
import type { GuitarShape } from '@stuti/types';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect, Svg, Text } from 'react-native-svg';
import { useTheme } from '@/theme/theme-context';
import { useScriptFont } from '@/theme/useScriptFont';

const FRET_COUNT = 5;
const FRET_HEIGHT = 36;
const STRING_GAP = 28;
const MARGIN = 36;
const DOT_RADIUS = 12;
/** The vertical centre of the open and muted marks. */
const MARK_Y = 18;
const GRID_WIDTH = (STRING_COUNT - 1) * STRING_GAP;
const VIEW_BOX = `0 0 ${GRID_WIDTH + 2 * MARGIN} ${getFretY(FRET_COUNT) + DOT_RADIUS}`;

function getFretY(fret: number): number {
  return MARGIN + fret * FRET_HEIGHT;
}

function StringMark({ fret, x }: { fret: number; x: number }): ReactElement | null {
  if (fret === OPEN_FRET) return <Circle testID="open-string" cx={x} cy={MARK_Y} r={6} />;
  if (fret === MUTED_FRET)
    return <Path testID="muted-string" d={`M${x} ${MARK_Y}m-5 -5l10 10m0 -10l-10 10`} />;
  return null;
}

function Fretboard(): ReactElement {
  const { colors } = useTheme();
  return (
    <G stroke={colors.outline} strokeWidth={1.25} strokeLinecap="square">
      {Array.from({ length: FRET_COUNT + 1 }, (_, fret) => (
        <Line
          key={fret}
          x1={MARGIN}
          x2={MARGIN + GRID_WIDTH}
          y1={getFretY(fret)}
          y2={getFretY(fret)}
        />
      ))}
      {Array.from({ length: STRING_COUNT }, (_, index) => (
        <Line
          key={index}
          x1={MARGIN + index * STRING_GAP}
          x2={MARGIN + index * STRING_GAP}
          y1={MARGIN}
          y2={getFretY(FRET_COUNT)}
        />
      ))}
    </G>
  );
}

interface GuitarDiagramProps {
  shape: GuitarShape;
  isLeftHanded: boolean;
}

export function GuitarDiagram({ shape, isLeftHanded }: GuitarDiagramProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily } = useScriptFont('', 'sansBold');
  const textProps = { fontFamily, fontSize: 13, textAnchor: 'middle', dy: 4.5 } as const;
  const getStringX = (stringIndex: number): number =>
    MARGIN + (isLeftHanded ? STRING_COUNT - 1 - stringIndex : stringIndex) * STRING_GAP;

  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Fretboard />
      {shape.baseFret === 1 ? (
        <Rect
          x={MARGIN - 1}
          y={MARGIN - 4}
          width={GRID_WIDTH + 2}
          height={5}
          rx={1}
          fill={colors.ink}
        />
      ) : (
        <Text {...textProps} x={10} y={getFretY(0.5)} fill={colors.ink}>
          {shape.baseFret}
        </Text>
      )}
      <G stroke={colors.muted} strokeWidth={1.75} strokeLinecap="round" fill="none">
        {shape.frets.map((fret, index) => (
          <StringMark key={index} fret={fret} x={getStringX(index)} />
        ))}
      </G>
      {getFingerPresses(shape).map(({ finger, fret, firstString, lastString }) => {
        const centerX = getStringX((firstString + lastString) / 2);
        const centerY = getFretY(fret - 0.5);
        const width = (lastString - firstString) * STRING_GAP + 2 * DOT_RADIUS;
        return (
          <G key={firstString}>
            <Rect
              x={centerX - width / 2}
              y={centerY - DOT_RADIUS}
              width={width}
              height={2 * DOT_RADIUS}
              rx={DOT_RADIUS}
              fill={colors.primary}
            />
            <Text {...textProps} x={centerX} y={centerY} fill={colors['on-primary']}>
              {finger || ''}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}
