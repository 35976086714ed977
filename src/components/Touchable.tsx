import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
}

/** The base of every control: a button with pressed, hovered and disabled states. */
export function Touchable({ className, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={props.accessibilityRole ? undefined : 'button'}
      {...props}
      className={clsx(
        'active:opacity-70',
        props.disabled ? 'opacity-40' : 'web:hover:bg-hover-layer',
        className,
      )}
    />
  );
}
