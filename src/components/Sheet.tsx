import { LAYOUT } from '@stuti/tokens';
import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/theme/useLayout';
import { IconButton } from './IconButton';
import { Overlay } from './overlay/Overlay';
import { useSheetMotion } from './overlay/useSheetMotion';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

// Animated.View takes no class names.
const FRAME_STYLE = { width: '100%', maxWidth: LAYOUT.sheetMaxWidth, flexShrink: 1 } as const;

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** False gives an unpadded body, for content that scrolls by itself. */
  isScrollable?: boolean;
  /** Takes the full height, whatever the size of the content. */
  isTall?: boolean;
  /** Has room for two columns on a tablet. */
  isWide?: boolean;
}

function OpenSheet({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
  isTall,
  isWide,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const { progress, style, dragGesture, dismissSheet } = useSheetMotion(onClose);

  return (
    <Overlay title={title} onClose={dismissSheet} progress={progress} isCentered={isTablet}>
      <Animated.View
        style={[
          FRAME_STYLE,
          isTall && { height: '100%' },
          isWide && { maxWidth: LAYOUT.wideSheetMaxWidth },
          style,
        ]}
      >
        <View
          className={clsx(
            'shrink grow overflow-hidden bg-page',
            isTablet ? 'rounded-sheet border border-border' : 'rounded-t-sheet',
          )}
          style={{ paddingBottom: isTablet ? 0 : insets.bottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="pb-2 pl-6 pr-3 pt-3">
              {!isTablet && <View className="mr-3 h-1 w-8 self-center rounded-full bg-outline" />}
              <View className="flex-row items-center gap-2">
                <Text role="heading" aria-level={2} variant="title" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('actions.close')} onPress={dismissSheet} />
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollArea contentContainerClassName="gap-4 px-6 pb-6 pt-1">{children}</ScrollArea>
          ) : (
            <View className={isTall ? 'flex-1' : 'shrink'}>{children}</View>
          )}
          {footer ? <View className="gap-2 border-t border-border px-6 py-3">{footer}</View> : null}
        </View>
      </Animated.View>
    </Overlay>
  );
}

/** A bottom sheet on phones and a centred card on tablets. It hides while another screen is on top. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return props.isOpen && isScreenFocused ? <OpenSheet {...props} /> : null;
}
