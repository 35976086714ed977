import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export function Pill({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center rounded-full border border-border bg-card p-1 shadow-floating">
      {children}
    </View>
  );
}
