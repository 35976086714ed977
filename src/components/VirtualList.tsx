import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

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

export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  const listProps = { maintainVisibleContentPosition: { disabled: true }, ...props };
  return Platform.OS === 'web' ? <BrowserList {...listProps} /> : <FlashList {...listProps} />;
}
