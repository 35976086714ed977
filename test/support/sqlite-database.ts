import initSqlJs from 'sql.js';
import type { DownloadDatabase } from '@/services/downloads/download-database';

/** Opens real SQLite in memory, behind the part of expo-sqlite's interface that the app uses. */
export async function openMemorySqlite() {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    execAsync: async (statements) => void database.exec(statements),
    runAsync: async (statement, values) => void database.run(statement, values),
    async getAllAsync(text, values) {
      const statement = database.prepare(text, values);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    async withTransactionAsync(operation) {
      database.exec('BEGIN');
      try {
        await operation();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  } as DownloadDatabase;
}
