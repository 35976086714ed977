import { getPageOffset, PAGE_SIZE } from '@stuti/core/api/paging';
import type { Page } from '@stuti/types';
import type { Database } from './pool';

interface PageQuery {
  columns: string;
  /** The FROM and WHERE clauses. */
  source: string;
  order: string;
  values?: unknown[];
  pageSize?: number;
}

export async function queryPage<Item extends object>(
  database: Database,
  { columns, source, order, values = [], pageSize = PAGE_SIZE }: PageQuery,
  page: number,
): Promise<Page<Item>> {
  const [items, count] = await Promise.all([
    database.query<Item>(
      `SELECT ${columns} ${source} ORDER BY ${order} LIMIT ${pageSize} OFFSET $${values.length + 1}`,
      [...values, getPageOffset(page, pageSize)],
    ),
    database.query<{ total: number }>(`SELECT count(*) AS total ${source}`, values),
  ]);
  return { items: items.rows, total: count.rows[0].total, page };
}
