import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { ScrollViewContext } from './keyboard/useRevealField';

/** A ScrollView whose buttons work while the keyboard is open, and that arrow keys can scroll. */
export function ScrollArea({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scrollViewRef.current!, []);

  return (
    <ScrollViewContext value={scrollViewRef}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.select({ web: 0 })}
        {...props}
      />
    </ScrollViewContext>
  );
}
