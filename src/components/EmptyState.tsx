import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-dialog items-center gap-2 self-center px-gutter py-10">
      <View className="mb-3 h-20 w-20 items-center justify-center rounded-full bg-tonal">
        <Icon name={icon} size={36} color="primary" />
      </View>
      <Text role="heading" aria-level={2} variant="title" className="w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="w-full text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-4" />}
    </View>
  );
}
