import { THEMES } from '@stuti/tokens';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

// Scanners need dark modules on a light ground, whatever the app's theme.
const { card: LIGHT_COLOR, ink: DARK_COLOR } = THEMES.parchment.colors;
const QUIET_ZONE_MODULES = 4;

function createModulePath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

interface QrCodeProps {
  text: string;
  label: string;
  side: number;
}

export function QrCode({ text, label, side }: QrCodeProps): ReactElement {
  const { data, size } = useMemo(
    () => encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES }),
    [text],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-card"
      style={{ width: side, height: side }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={LIGHT_COLOR} />
        <Path d={createModulePath(data)} fill={DARK_COLOR} />
      </Svg>
    </View>
  );
}
