import { createContext, use, useEffect, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView } from 'react-native';

/** Leaves room for the hint or error under a field. */
const FIELD_MARGIN = 32;

/** The nearest scroll view around a field. */
export const ScrollViewContext = createContext<RefObject<ScrollView | null> | null>(null);

function scrollToFocusedField(scrollView: ScrollView): void {
  const field = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!field || !viewport) return;
  const fieldFrame = field.getBoundingClientRect();
  const viewportFrame = viewport.getBoundingClientRect();
  const overlap = fieldFrame.bottom + FIELD_MARGIN - viewportFrame.bottom;
  // A field that is taller than the viewport keeps its first line in view.
  const distance = Math.min(overlap, fieldFrame.top - FIELD_MARGIN - viewportFrame.top);
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance });
}

/** Android scrolls to the focused field when the keyboard shrinks a scroll view, but iOS does not. */
export function useRevealField(isFocused: boolean): void {
  const scrollViewRef = use(ScrollViewContext);
  useEffect(() => {
    const scrollView = scrollViewRef?.current;
    if (!isFocused || !scrollView || Platform.OS !== 'ios') return;
    if (Keyboard.isVisible()) scrollToFocusedField(scrollView);
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedField(scrollView),
    );
    return () => subscription.remove();
  }, [isFocused, scrollViewRef]);
}
