import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** A ScrollView whose buttons work while the keyboard is open, and that arrow keys can scroll. */
export function ScrollArea(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.select({ web: 0 })}
      {...props}
    />
  );
}
