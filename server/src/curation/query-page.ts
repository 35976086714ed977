import { CURATION_PAGE_SIZE } from '@stuti/core/curation/curation-schemas';
import type { Page } from '@stuti/types';
import type { Queryable } from '../database/pool';

interface PageQuery {
  columns: string;
  /** The FROM and WHERE clauses. */
  source: string;
  order: string;
  values?: unknown[];
}

export async function queryPage<Item extends object>(
  database: Queryable,
  { columns, source, order, values = [] }: PageQuery,
  page: number,
): Promise<Page<Item>> {
  const count = await database.query<{ total: number }>(
    `SELECT count(*) AS total ${source}`,
    values,
  );
  const { rows } = await database.query<Item>(
    `SELECT ${columns} ${source}
     ORDER BY ${order} LIMIT ${CURATION_PAGE_SIZE} OFFSET $${values.length + 1}`,
    [...values, (page - 1) * CURATION_PAGE_SIZE],
  );
  return { items: rows, total: count.rows[0].total, page };
}
