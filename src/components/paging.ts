import type { Page } from '@stuti/types';

/** The `getNextPageParam` of an infinite query over the API's pages. */
export function getNextPageNumber<Result extends Page<unknown>>(
  lastPage: Result,
  pages: Result[],
): number | undefined {
  const loadedCount = pages.reduce((count, page) => count + page.items.length, 0);
  return lastPage.items.length > 0 && loadedCount < lastPage.total ? lastPage.page + 1 : undefined;
}
