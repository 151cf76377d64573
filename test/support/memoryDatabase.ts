import { Database } from 'node-sqlite3-wasm';

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses, over real SQLite in memory. */
export function createMemoryDatabase() {
  const database = new Database();
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params?) => database.all(sql, params),
    getFirstAsync: async (sql) => database.get(sql),
    async withTransactionAsync(runStatements) {
      database.exec('BEGIN');
      try {
        await runStatements();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
