import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

interface StatusDotProps {
  label: string;
  isConnected?: boolean;
}

export function StatusDot({ label, isConnected }: StatusDotProps): ReactElement {
  return (
    <View role="status" aria-label={label} className="flex-row items-center gap-1.5">
      <View className={clsx('h-2 w-2 rounded-full', isConnected ? 'bg-success' : 'bg-accent')} />
      <Text variant="caption" color="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}
