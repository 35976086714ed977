import { pageQuerySchema, slicePage } from '@stuti/core/api/paging';
import type { Page } from '@stuti/types';
import { parseInput } from './memory-validation';

export function getRequestedPage<Item>(
  items: Item[],
  page?: number,
  pageSize?: number,
): Page<Item> {
  return slicePage(items, parseInput(pageQuerySchema, { page }).page, pageSize);
}
