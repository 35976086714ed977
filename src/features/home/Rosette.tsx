import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/theme/theme-context';

const SIZE = 240;
const PETAL_COUNT = 12;
const PETAL_PATH = 'M0 -24 C28 -52 24 -86 0 -116 C-24 -86 -28 -52 0 -24';

/** A line ornament, like a kolam, centred on the arrow in the top right corner of its card. */
export function Rosette(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute -right-[90px] -top-[90px] opacity-20">
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <G fill="none" stroke={colors['on-primary']}>
          <Circle r={24} />
          {Array.from({ length: PETAL_COUNT }, (_, index) => (
            <Path key={index} d={PETAL_PATH} transform={`rotate(${(index * 360) / PETAL_COUNT})`} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
