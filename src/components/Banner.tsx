import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const STYLES = {
  info: { container: 'bg-tonal', color: 'on-tonal', icon: 'info-outline', role: 'status' },
  error: {
    container: 'bg-error-container',
    color: 'on-error-container',
    icon: 'error-outline',
    role: 'alert',
  },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof STYLES;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps): ReactElement {
  const style = STYLES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View
      role={style.role}
      className={clsx(
        'flex-row flex-wrap items-center justify-end rounded-card px-2',
        style.container,
      )}
    >
      <View className="shrink grow basis-52 flex-row items-center gap-3 px-2 py-3">
        <Icon name={icon ?? style.icon} size={20} color={style.color} />
        <Text variant="small" color={style.color} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="text" color={style.color} />}
    </View>
  );
}
