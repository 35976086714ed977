import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const STYLES = {
  neutral: { container: 'border-tonal bg-tonal', color: 'on-tonal' },
  success: { container: 'border-success bg-card', color: 'success' },
  error: { container: 'border-error-container bg-error-container', color: 'on-error-container' },
} as const;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof STYLES;
}

export function Tag({ label, icon, tone = 'neutral' }: TagProps): ReactElement {
  const { container, color } = STYLES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-card border px-2.5 py-1',
        container,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} className="min-w-0 shrink">
        {label}
      </Text>
    </View>
  );
}
