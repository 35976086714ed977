import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ColorRole } from '@stuti/tokens';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme/theme-context';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Hidden from screen readers: the control around an icon carries the label. */
export function Icon({ name, size = 24, color = 'ink' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
