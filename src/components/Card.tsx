import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
}

export function Card({
  onPress,
  accessibilityLabel,
  className,
  children,
}: CardProps): ReactElement {
  const cardProps = {
    'aria-label': accessibilityLabel,
    className: clsx('rounded-card bg-card p-4 shadow-card', className),
    children,
  };
  if (onPress) return <Touchable {...cardProps} onPress={() => onPress()} />;
  return <View {...cardProps} role={accessibilityLabel ? 'group' : undefined} />;
}
