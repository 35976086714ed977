import type { ScrollView, ScrollViewProps } from 'react-native';

/** A page turn keeps the last lines in view, including those behind the toolbar. */
const PAGE_FRACTION = 0.7;
/** Scroll events arrive late and rounded, so only a larger difference means that the user scrolled. */
const OFFSET_TOLERANCE = 12;

type ScrollHandlers = Required<
  Pick<
    ScrollViewProps,
    'onScroll' | 'onLayout' | 'onContentSizeChange' | 'onScrollBeginDrag' | 'onScrollEndDrag'
  >
>;

export interface ScrollController {
  attachView(view: ScrollView | null): void;
  scrollProps: ScrollHandlers & ScrollViewProps;
  /** Accumulates fractions of a pixel, and yields while the user drags. */
  scrollBy(distance: number): void;
  /** Returns false when there is no further page in `direction`. */
  turnPage(direction: 1 | -1): boolean;
  scrollToStart(): void;
  isAtEnd(): boolean;
}

export function createScrollController(): ScrollController {
  let view: ScrollView | null = null;
  let offset = 0;
  let viewportHeight = 0;
  let contentHeight = 0;
  let isDragging = false;

  const isAtEnd = (): boolean =>
    contentHeight > 0 && offset >= contentHeight - viewportHeight - OFFSET_TOLERANCE;

  function scrollTo(targetOffset: number, animated: boolean): void {
    offset = Math.max(0, Math.min(targetOffset, contentHeight - viewportHeight));
    view?.scrollTo({ y: offset, animated });
  }

  return {
    attachView(scrollView) {
      view = scrollView;
    },
    scrollProps: {
      // On Android a pedal's arrow key also moves the focus, which must not scroll the song.
      scrollsChildToFocus: false,
      onScroll({ nativeEvent: { contentOffset } }) {
        if (Math.abs(contentOffset.y - offset) > OFFSET_TOLERANCE) offset = contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewportHeight = nativeEvent.layout.height;
      },
      onContentSizeChange(_width, height) {
        contentHeight = height;
      },
      onScrollBeginDrag() {
        isDragging = true;
      },
      onScrollEndDrag() {
        isDragging = false;
      },
    },
    scrollBy(distance) {
      if (!isDragging) scrollTo(offset + distance, false);
    },
    turnPage(direction) {
      if (direction === 1 ? isAtEnd() : offset <= OFFSET_TOLERANCE) return false;
      scrollTo(offset + direction * viewportHeight * PAGE_FRACTION, true);
      return true;
    },
    scrollToStart: () => scrollTo(0, false),
    isAtEnd,
  };
}
