import { clsx } from 'clsx';
import { useEffect, useId, useState, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/theme-context';
import { ThemeScope } from '@/theme/ThemeScope';
import { ScrollViewContext } from '../keyboard/useRevealField';
import { ListLayoutContext, SINGLE_COLUMN_LAYOUT } from '../list-layout';
import { SnackbarHost } from '../SnackbarHost';
import type { OverlayWindowProps } from './overlay-props';
import { registerOverlay } from './overlay-store';
import { OverlayWindow } from './OverlayWindow';

interface OverlayProps extends OverlayWindowProps {
  /** From 0 when hidden to 1 when fully shown. */
  progress: SharedValue<number>;
  isCentered: boolean;
}

/** Closes the keyboard of a field under the overlay, but not that of an autofocused field in it. */
function useBlurCoveredInput(): void {
  const [coveredInput] = useState(() =>
    Platform.OS === 'web' ? null : TextInput.State.currentlyFocusedInput(),
  );
  useEffect(() => coveredInput?.blur(), [coveredInput]);
}

/** The window and scrim under a sheet or dialog. */
export function Overlay({
  title,
  onClose,
  progress,
  isCentered,
  children,
}: OverlayProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const overlayId = useId();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useEffect(() => registerOverlay(overlayId), [overlayId]);
  useBlurCoveredInput();

  // The window is outside the root view, so it needs its own colour variables and gesture root.
  return (
    <OverlayWindow title={title} onClose={onClose}>
      <ThemeScope name={theme.name} className="flex-1">
        <GestureHandlerRootView>
          <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="z-10 flex-1">
            <View
              pointerEvents="box-none"
              className={clsx(
                'flex-1 items-center',
                isCentered ? 'justify-center p-6' : 'justify-end pt-10',
              )}
              style={{
                marginTop: insets.top,
                marginRight: insets.right,
                marginBottom: isCentered ? insets.bottom : 0,
                marginLeft: insets.left,
              }}
            >
              <ScrollViewContext value={null}>
                <ListLayoutContext value={SINGLE_COLUMN_LAYOUT}>{children}</ListLayoutContext>
              </ScrollViewContext>
              <View pointerEvents="box-none" className="absolute inset-x-0 top-0 px-gutter pt-2">
                <SnackbarHost overlayId={overlayId} />
              </View>
            </View>
          </KeyboardAvoidingView>
          {/* After the content, so that the focus trap starts on a control. */}
          <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              className="flex-1 bg-scrim/50 web:cursor-default"
            />
          </Animated.View>
        </GestureHandlerRootView>
      </ThemeScope>
    </OverlayWindow>
  );
}
