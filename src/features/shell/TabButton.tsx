import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSpaceKeyProps } from '@/components/accessibility';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  /** Renders a filled circle with no visible label. */
  isRound: boolean;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  isSelected,
  isRound,
  onPress,
}: TabButtonProps): ReactElement {
  const tabProps = {
    role: 'tab' as const,
    'aria-label': label,
    'aria-selected': isSelected,
    onPress,
    ...getSpaceKeyProps(onPress),
  };

  if (isRound) {
    return (
      <Touchable
        {...tabProps}
        className={clsx(
          'self-center rounded-full border-2 p-0.5',
          isSelected ? 'border-primary' : 'border-transparent',
        )}
      >
        <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-primary shadow-floating">
          <Icon name={icon} size={28} color="on-primary" />
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable {...tabProps} className="items-center gap-0.5 rounded-card py-1.5">
      <View
        className={clsx(
          'h-8 w-14 items-center justify-center rounded-card',
          isSelected ? 'bg-tonal' : 'bg-transparent',
        )}
      >
        <Icon name={icon} color={isSelected ? 'on-tonal' : 'muted'} />
      </View>
      <Text
        variant="navigation"
        color={isSelected ? 'ink' : 'muted'}
        className="max-w-full text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
