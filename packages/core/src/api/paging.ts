import type { Page } from '@stuti/types';
import { object } from 'yup';
import { integerSchema } from '../catalog/catalog-field-schemas';

/** The size of a page in the community's, members' and editors' lists. */
export const PAGE_SIZE = 30;
const MAX_PAGE = 100_000;

export const pageNumberSchema = integerSchema.min(1).max(MAX_PAGE);
export const pageQuerySchema = object({ page: pageNumberSchema.default(1) });

export function getPageOffset(page: number, pageSize = PAGE_SIZE): number {
  return (page - 1) * pageSize;
}

export function slicePage<Item>(items: Item[], page: number, pageSize = PAGE_SIZE): Page<Item> {
  const offset = getPageOffset(page, pageSize);
  return { items: items.slice(offset, offset + pageSize), total: items.length, page };
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, total: items.length, page: 1 };
}
