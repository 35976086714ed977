import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Puts fields side by side, and stacks them when they do not fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, (field) => (
        <View className="grow basis-36">{field}</View>
      ))}
    </View>
  );
}
