import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface AppBarProps {
  title?: string;
  /** True when the screen shows the same title as its own heading. */
  isTitleRepeated?: boolean;
  isLarge?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

export function AppBar({
  title,
  isTitleRepeated,
  isLarge,
  onBack,
  actions,
}: AppBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={clsx('min-h-14 flex-row items-center px-1', isLarge && 'pb-2 pt-4')}>
      {onBack && <IconButton icon="arrow-back" label={t('actions.back')} onPress={onBack} />}
      <View className={clsx('flex-1 py-1', onBack ? 'px-1' : 'px-3')}>
        {title ? (
          <Text
            role="heading"
            aria-hidden={isTitleRepeated}
            variant={isLarge ? 'headline' : 'subtitle'}
            numberOfLines={isTitleRepeated ? 1 : 2}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
