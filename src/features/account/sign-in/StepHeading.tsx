import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-2 py-2">
      <Text role="heading" aria-level={2} variant="headline">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
