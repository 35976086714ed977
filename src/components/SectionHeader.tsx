import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-9 flex-row flex-wrap content-center items-center justify-between gap-x-2">
      <Text role="heading" aria-level={2} variant="subtitle" className="shrink">
        {title}
      </Text>
      {action && <Button {...action} variant="text" className="-my-1.5 -mr-3" />}
    </View>
  );
}
