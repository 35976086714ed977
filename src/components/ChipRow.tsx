import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '@/theme/useLayout';

interface ChipRowProps {
  /** Names the group for screen readers. */
  label?: string;
  isWrapped?: boolean;
  children: ReactNode;
}

/** Scrolls sideways through the gutter on phones. Wraps on larger screens, where a mouse cannot swipe. */
export function ChipRow({ label, isWrapped, children }: ChipRowProps): ReactElement {
  const { isTablet } = useLayout();
  if (isWrapped ?? isTablet) {
    return (
      <View role="group" aria-label={label} className="flex-row flex-wrap items-center gap-x-2">
        {children}
      </View>
    );
  }
  return (
    <View role="group" aria-label={label} className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
