import type { ColorRole } from '@stuti/tokens';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text';
type ButtonStyles = Record<ButtonVariant, { container: string; color: ColorRole }>;

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  trailingIcon?: IconName;
  /** Overrides the label colour, for a text button on a coloured surface. */
  color?: ColorRole;
  isDestructive?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
}

const STYLES: ButtonStyles = {
  filled: { container: 'bg-primary px-6', color: 'on-primary' },
  tonal: { container: 'bg-tonal px-5', color: 'on-tonal' },
  outlined: { container: 'border border-outline px-5', color: 'primary' },
  text: { container: 'px-3', color: 'primary' },
};

const DESTRUCTIVE_STYLES: ButtonStyles = {
  filled: { container: 'bg-error px-6', color: 'on-error' },
  tonal: { container: 'bg-error-container px-5', color: 'on-error-container' },
  outlined: { container: 'border border-error px-5', color: 'error' },
  text: { container: 'px-3', color: 'error' },
};

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, trailingIcon, variant = 'filled', isLoading = false } = props;
  const { colors } = useTheme();
  const style = (props.isDestructive ? DESTRUCTIVE_STYLES : STYLES)[variant];
  const color = props.color ?? style.color;

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.disabled || isLoading}
      onPress={() => props.onPress()}
      className={clsx(
        'min-h-target min-w-target max-w-full flex-row items-center justify-center gap-2 rounded-sheet py-2',
        style.container,
        props.className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color} className="min-w-0 shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}
