import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" aria-level={2} variant="eyebrow" color="muted" className="px-4 pt-2">
          {title}
        </Text>
      ) : null}
      <View className="rounded-card bg-card shadow-card">{children}</View>
    </View>
  );
}
