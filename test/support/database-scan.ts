import type { Database } from '@stuti/server/database/pool';

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function findTablesContaining(database: Database, text: string) {
  const tables = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const matchingNames: string[] = [];
  for (const { tablename } of tables.rows) {
    const { rowCount } = await database.query(
      `SELECT FROM "${tablename}" AS table_row WHERE strpos(lower(table_row::text), lower($1)) > 0`,
      [text],
    );
    if (rowCount) matchingNames.push(tablename);
  }
  return matchingNames;
}
