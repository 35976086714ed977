import { clsx } from 'clsx';
import type { Href } from 'expo-router';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppBar } from './AppBar';
import { ScreenEdgesContext } from './screen-edges';
import { ScrollArea } from './ScrollArea';
import { SnackbarHost } from './SnackbarHost';
import { Text } from './Text';
import { useDocumentTitle } from './useDocumentTitle';
import { useGoBack } from './useGoBack';

/** The scroll offset at which a large title has left the screen and moves to the app bar. */
const TITLE_COLLAPSE_OFFSET = 44;

const COLUMN_CLASS_NAMES = {
  content: 'w-full max-w-content self-center',
  form: 'w-full max-w-form self-center',
  full: 'w-full',
};

interface ScreenProps {
  title: string;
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
  width?: keyof typeof COLUMN_CLASS_NAMES;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** Drawn over the bottom of the content. */
  floating?: ReactNode;
  children?: ReactNode;
}

export function Screen({ scrollRef, ...props }: ScreenProps): ReactElement {
  const { title, hasLargeTitle = false, hasAppBar = true, hasBackButton = true } = props;
  const { isScrollable = true, width = 'content', footer, floating, children } = props;
  const goBack = useGoBack(props.backHref);
  const [isScrolled, setIsScrolled] = useState(false);
  useDocumentTitle(title);

  const column = COLUMN_CLASS_NAMES[width];
  // Without a back button, a large title fits in the app bar itself.
  const isTitleInBody = hasLargeTitle && (hasBackButton || !hasAppBar);
  const bodyTitle = isTitleInBody && (
    <Text
      role="heading"
      variant="headline"
      className={clsx(!isScrollable && 'px-gutter pb-3 pt-1')}
    >
      {title}
    </Text>
  );

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <SafeAreaView edges={use(ScreenEdgesContext)} className="flex-1 bg-page">
        {hasAppBar && (
          <View className={clsx('border-b', isScrolled ? 'border-border' : 'border-transparent')}>
            <View className={column}>
              <AppBar
                title={isTitleInBody && !isScrolled ? undefined : title}
                isTitleRepeated={isTitleInBody}
                isLarge={hasLargeTitle && !isTitleInBody}
                onBack={hasBackButton ? (props.onBack ?? goBack) : undefined}
                actions={props.actions}
              />
            </View>
          </View>
        )}
        <View role="main" className="flex-1">
          {isScrollable ? (
            <ScrollArea
              ref={scrollRef}
              scrollEventThrottle={50}
              {...props.scrollProps}
              onScroll={(event) => {
                setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET);
                props.scrollProps?.onScroll?.(event);
              }}
              contentContainerClassName="grow"
            >
              <View
                className={clsx(column, 'grow gap-4 px-gutter pt-1', floating ? 'pb-28' : 'pb-8')}
              >
                {bodyTitle}
                {children}
              </View>
            </ScrollArea>
          ) : (
            <View className={clsx(column, 'flex-1')}>
              {bodyTitle}
              {children}
            </View>
          )}
          <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
            <View
              pointerEvents="box-none"
              className={clsx(column, 'px-gutter', floating && 'pb-4')}
            >
              <SnackbarHost />
              {floating}
            </View>
          </View>
        </View>
        {footer ? (
          <View className="border-t border-border">
            <View className={clsx(column, 'gap-2 px-gutter py-3')}>{footer}</View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
