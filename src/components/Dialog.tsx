import { DURATIONS_MS, LAYOUT } from '@stuti/tokens';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon, type IconName } from './Icon';
import { Overlay } from './overlay/Overlay';
import { useEntranceProgress } from './overlay/useEntranceProgress';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

const INITIAL_SCALE = 0.92;
// Animated.View takes no class names.
const FRAME_STYLE = { width: '100%', maxWidth: LAYOUT.dialogMaxWidth, flexShrink: 1 } as const;

export interface DialogProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  icon?: IconName;
  message?: string;
  children?: ReactNode;
  /** Buttons, with the confirming one last. */
  actions: ReactNode;
}

function OpenDialog({
  title,
  onClose,
  icon,
  message,
  children,
  actions,
}: DialogProps): ReactElement {
  const progress = useEntranceProgress(DURATIONS_MS.enter);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get() }],
  }));

  return (
    <Overlay title={title} onClose={onClose} progress={progress} isCentered>
      <Animated.View style={[FRAME_STYLE, style]}>
        <View className="shrink overflow-hidden rounded-sheet bg-card">
          <ScrollArea className="rounded-t-sheet" contentContainerClassName="gap-4 px-6 pb-2 pt-6">
            {icon && (
              <View className="h-10 w-10 items-center justify-center rounded-full bg-tonal">
                <Icon name={icon} color="on-tonal" />
              </View>
            )}
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
            {children}
          </ScrollArea>
          <View className="flex-row flex-wrap justify-end gap-2 p-4">{actions}</View>
        </View>
      </Animated.View>
    </Overlay>
  );
}

/** It hides while another screen is on top. */
export function Dialog(props: DialogProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return props.isOpen && isScreenFocused ? <OpenDialog {...props} /> : null;
}
