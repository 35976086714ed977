import type { ListRenderItem } from '@shopify/flash-list';
import { LAYOUT } from '@stuti/tokens';
import { clsx } from 'clsx';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { QueryFallback } from './QueryFallback';
import { RetryBanner } from './RetryBanner';
import { Skeleton } from './Skeleton';
import type { PagedQuery } from './usePagedQuery';
import { VirtualList } from './VirtualList';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item) => string;
  header?: ReactNode;
  empty: ReactNode;
  /** The space between rows, in pixels. */
  gap?: number;
  hasGutter?: boolean;
}

/** A list that loads the next page near its end, with loading, empty, error and offline states. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, keyExtractor, gap = 0, hasGutter = true } = props;
  const stateClassName = clsx('py-2', !hasGutter && 'px-gutter');
  const items = useMemo(() => {
    // An item repeats when an insertion on the server shifts it onto the next page.
    const loadedItems = query.data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(loadedItems.map((item) => [keyExtractor(item), item])).values()];
  }, [query.data, keyExtractor]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <VirtualList
      data={items}
      renderItem={props.renderItem}
      keyExtractor={keyExtractor}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      // In browsers "on-drag" blurs the focused field on any scroll event, even one caused by new results.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      rowGap={gap}
      paddingHorizontal={hasGutter ? LAYOUT.gutter : 0}
      paddingBottom={LAYOUT.gutter}
      ListHeaderComponent={
        <>
          {props.header}
          {query.isRefetchError && (
            <View className={stateClassName}>
              <RetryBanner error={query.error} onRetry={query.refetch} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <View className={stateClassName}>
          {query.data ? props.empty : <QueryFallback query={query} />}
        </View>
      }
      ListFooterComponent={
        <View className={stateClassName}>
          {query.isFetchingNextPage && <Skeleton rowCount={2} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <RetryBanner error={query.error} onRetry={query.fetchNextPage} />
          )}
        </View>
      }
    />
  );
}
