import type { ColorRole } from '@stuti/tokens';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { getToggleProps } from './accessibility';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const STYLES = {
  plain: { container: '', color: 'ink' },
  tonal: { container: 'bg-tonal', color: 'on-tonal' },
  filled: { container: 'bg-primary', color: 'on-primary' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof STYLES;
  size?: 'regular' | 'large';
  color?: ColorRole;
  /** Set only on a toggle. */
  isSelected?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const style = STYLES[props.variant ?? (props.isSelected ? 'tonal' : 'plain')];
  const isLarge = props.size === 'large';
  return (
    <Touchable
      aria-label={props.label}
      {...getToggleProps(props.isSelected)}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      className={clsx(
        'items-center justify-center rounded-full',
        isLarge ? 'h-16 w-16' : 'h-target w-target',
        style.container,
        props.className,
      )}
    >
      <Icon name={props.icon} size={isLarge ? 28 : 24} color={props.color ?? style.color} />
    </Touchable>
  );
}
