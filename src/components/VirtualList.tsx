import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { use, useCallback, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { ListLayoutContext } from './list-layout';

interface MountedListProps<Item> extends FlashListProps<Item> {
  firstVisibleIndex: number;
  onFirstVisibleIndexChange: (index: number) => void;
}

function MountedList<Item>({
  firstVisibleIndex,
  onFirstVisibleIndexChange,
  ...props
}: MountedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [initialIndex] = useState(Math.min(firstVisibleIndex, (props.data?.length ?? 0) - 1));
  return (
    <FlashList
      {...props}
      ref={listRef}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      onScroll={() => {
        if (listRef.current) onFirstVisibleIndexChange(listRef.current.getFirstVisibleIndex());
      }}
    />
  );
}

/**
 * A browser hides a covered screen, where FlashList would measure each row as 0 and mount them all.
 * So the list is unmounted while it is covered, and returns at the same row.
 */
function BrowserList<Item>(props: FlashListProps<Item>): ReactElement | null {
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  if (!useIsFocused()) return null;
  return (
    <MountedList
      {...props}
      firstVisibleIndex={firstVisibleIndex}
      onFirstVisibleIndexChange={setFirstVisibleIndex}
    />
  );
}

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle'> {
  renderItem: ListRenderItem<Item>;
  /** The space under each row, in pixels. */
  rowGap: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/**
 * Takes its columns from the screen, and extends under the screen's side margins, so that a mouse
 * wheel scrolls it from anywhere and its scroll bar is at the window's edge.
 */
export function VirtualList<Item>({
  renderItem,
  rowGap,
  paddingHorizontal,
  paddingBottom,
  ...props
}: VirtualListProps<Item>): ReactElement {
  const { columnCount, sideMargin } = use(ListLayoutContext);
  const cellPadding = columnCount > 1 ? rowGap / 2 : 0;
  const renderCell = useCallback<ListRenderItem<Item>>(
    (info) => (
      <View style={{ flexGrow: 1, paddingHorizontal: cellPadding, paddingBottom: rowGap }}>
        {renderItem(info)}
      </View>
    ),
    [renderItem, cellPadding, rowGap],
  );
  const List = Platform.OS === 'web' ? BrowserList : FlashList;

  return (
    <List
      {...props}
      renderItem={renderCell}
      numColumns={columnCount}
      maintainVisibleContentPosition={{ disabled: true }}
      style={{ marginHorizontal: -sideMargin }}
      contentContainerStyle={{
        paddingHorizontal: sideMargin + paddingHorizontal - cellPadding,
        paddingBottom,
      }}
      ListHeaderComponentStyle={{ paddingHorizontal: cellPadding }}
    />
  );
}
