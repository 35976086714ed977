import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { getToggleProps } from './accessibility';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps extends Action {
  /** Set only on a filter chip. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  disabled?: boolean;
}

/** The touch target is taller than the visible chip. */
export function Chip(props: ChipProps): ReactElement {
  const { label, isSelected, trailingIcon, disabled } = props;
  const icon = props.icon ?? (isSelected && !trailingIcon ? 'check' : undefined);
  const color = isSelected ? 'on-primary' : 'ink';

  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      {...getToggleProps(isSelected)}
      disabled={disabled}
      onPress={() => props.onPress()}
      className={clsx(
        'min-h-target min-w-target max-w-full justify-center rounded-chip py-1 active:opacity-70',
        disabled && 'opacity-40',
      )}
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-chip border px-3 py-1 web:hover:bg-hover-layer',
          isSelected ? 'border-primary bg-primary' : 'border-outline/50 bg-card',
        )}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="small" color={color} className="min-w-0 shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Pressable>
  );
}
