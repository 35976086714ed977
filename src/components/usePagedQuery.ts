import type { Page } from '@stuti/types';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { getNextPageNumber } from './paging';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** The query of a PagedList. Other people change these lists, so each mount refetches. */
export function usePagedQuery<Item>(
  queryKey: unknown[],
  fetchPage: (page: number) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 1,
    getNextPageParam: getNextPageNumber,
    staleTime: 0,
  });
}
