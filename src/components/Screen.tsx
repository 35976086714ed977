import { clsx } from 'clsx';
import type { Href } from 'expo-router';
import {
  use,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '@/theme/useLayout';
import { AppBar } from './AppBar';
import { ListArea } from './ListArea';
import { ScreenEdgesContext } from './screen-edges';
import { ScreenColumn, type ScreenWidth } from './ScreenColumn';
import { ScrollArea } from './ScrollArea';
import { SnackbarHost } from './SnackbarHost';
import { Text } from './Text';
import { useDocumentTitle } from './useDocumentTitle';
import { useGoBack } from './useGoBack';

/** The scroll offset at which a large title has left the screen and moves to the app bar. */
const TITLE_COLLAPSE_OFFSET = 44;
const SCROLL_THROTTLE_MS = 50;

interface ScreenProps {
  title: string;
  /** For a tab, and for a screen that is titled by its song or setlist. */
  hasLargeTitle?: boolean;
  hasAppBar?: boolean;
  hasBackButton?: boolean;
  /** Where the back button leads when the screen was opened by a link. */
  backHref?: Href;
  onBack?: () => void;
  actions?: ReactNode;
  /** False gives an unpadded column, for content that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: ScrollViewProps;
  /** "columns" has room for two columns on a desktop, and equals "content" elsewhere. */
  width?: ScreenWidth;
  /** Stays visible under the content and above the keyboard. On a tablet, it rises to a short form. */
  footer?: ReactNode;
  /** Rendered over the bottom of the content. */
  floating?: ReactNode;
  children?: ReactNode;
}

/** The snackbar and the floating controls, over the bottom of the content. */
function FloatingLayer({
  width,
  children,
}: PropsWithChildren<{ width: ScreenWidth }>): ReactElement {
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
      <ScreenColumn
        width={width}
        pointerEvents="box-none"
        className={clsx('px-gutter', children && 'pb-4')}
      >
        <SnackbarHost />
        {children}
      </ScreenColumn>
    </View>
  );
}

export function Screen({ scrollRef, ...props }: ScreenProps): ReactElement {
  const { title, hasLargeTitle = false, hasAppBar = true, hasBackButton = true } = props;
  const { isScrollable = true, footer, floating, children } = props;
  const { isTablet, isDesktop } = useLayout();
  const goBack = useGoBack(props.backHref);
  const [isScrolled, setIsScrolled] = useState(false);
  useDocumentTitle(title);

  const width = props.width === 'columns' && !isDesktop ? 'content' : (props.width ?? 'content');
  const fitsContent = isTablet && width === 'form' && Boolean(footer);
  // Without a back button, a large title fits in the app bar itself.
  const isTitleInBody = hasLargeTitle && (hasBackButton || !hasAppBar);
  const isBarLarge = !isTitleInBody && (hasLargeTitle || (isDesktop && width !== 'full'));

  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1">
      <SafeAreaView edges={use(ScreenEdgesContext)} className="flex-1 bg-page">
        {hasAppBar && (
          <View className={clsx('border-b', isScrolled ? 'border-border' : 'border-transparent')}>
            <ScreenColumn width={width}>
              <AppBar
                title={isTitleInBody && !isScrolled ? undefined : title}
                isTitleRepeated={isTitleInBody}
                isLarge={isBarLarge}
                onBack={hasBackButton ? (props.onBack ?? goBack) : undefined}
                actions={props.actions}
              />
            </ScreenColumn>
          </View>
        )}
        <View className={fitsContent ? 'shrink' : 'flex-1'}>
          {isScrollable ? (
            <ScrollArea
              ref={scrollRef}
              scrollEventThrottle={SCROLL_THROTTLE_MS}
              {...props.scrollProps}
              onScroll={(event) => {
                setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET);
                props.scrollProps?.onScroll?.(event);
              }}
              contentContainerClassName="grow"
            >
              <ScreenColumn
                width={width}
                className={clsx(
                  'grow gap-4 pt-1',
                  isDesktop && width === 'full' ? 'px-10' : 'px-gutter',
                  floating ? 'pb-28' : !fitsContent && 'pb-8',
                )}
              >
                {isTitleInBody && (
                  <Text role="heading" variant="headline">
                    {title}
                  </Text>
                )}
                {children}
              </ScreenColumn>
            </ScrollArea>
          ) : (
            <ListArea width={width}>{children}</ListArea>
          )}
          <FloatingLayer width={width}>{floating}</FloatingLayer>
        </View>
        {footer ? (
          <View className={clsx(!fitsContent && 'border-t border-border')}>
            <ScreenColumn width={width} className="gap-2 px-gutter py-3">
              {footer}
            </ScreenColumn>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
