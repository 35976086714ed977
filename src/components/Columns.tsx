import { clsx } from 'clsx';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/theme/useLayout';

/** Sets each Column side by side on a desktop, and one under another elsewhere. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  return <View className={useLayout().isDesktop ? 'flex-row gap-8' : 'gap-4'}>{children}</View>;
}

export function Column({ children }: PropsWithChildren): ReactElement {
  return <View className={clsx('gap-4', useLayout().isDesktop && 'flex-1')}>{children}</View>;
}

/** Sets its children two to a row on a desktop, and one to a row elsewhere. */
export function Grid({ children }: PropsWithChildren): ReactElement {
  const { isDesktop } = useLayout();
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className={clsx('p-1.5', isDesktop ? 'w-1/2' : 'w-full')}>{child}</View>
      ))}
    </View>
  );
}
