import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSpaceKeyProps } from '@/components/accessibility';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface LanguageTileProps {
  role: 'radio' | 'checkbox';
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

export function LanguageTile({ role, name, isSelected, onPress }: LanguageTileProps): ReactElement {
  const selectedIcon = role === 'radio' ? 'check-circle' : 'check-box';
  const unselectedIcon = role === 'radio' ? 'radio-button-unchecked' : 'check-box-outline-blank';
  return (
    <View className="min-w-[50%] max-w-full grow p-1">
      <Touchable
        role={role}
        aria-label={name}
        aria-checked={isSelected}
        onPress={onPress}
        {...getSpaceKeyProps(onPress)}
        className={clsx(
          'min-h-14 grow flex-row items-center justify-between gap-1 rounded-card border-2 py-2 pl-3.5 pr-2.5',
          isSelected ? 'border-primary bg-tonal' : 'border-card bg-card',
        )}
      >
        <Text variant="subtitle" className="shrink">
          {name}
        </Text>
        <Icon
          name={isSelected ? selectedIcon : unselectedIcon}
          size={22}
          color={isSelected ? 'primary' : 'outline'}
        />
      </Touchable>
    </View>
  );
}
