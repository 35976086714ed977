import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-2 pb-2">
      <Logo size={48} />
      <Text role="heading" aria-level={2} variant="headline" className="pt-2">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
