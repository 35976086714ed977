import { CURATION_PAGE_SIZE, pageQuerySchema } from '@stuti/core/curation/curation-schemas';
import type { Page } from '@stuti/types';
import { parseInput } from '../memory-validation';

export function getCurationPage<Item>(items: Item[], requestedPage?: number): Page<Item> {
  const { page } = parseInput(pageQuerySchema, { page: requestedPage });
  const end = page * CURATION_PAGE_SIZE;
  return { items: items.slice(end - CURATION_PAGE_SIZE, end), total: items.length, page };
}
