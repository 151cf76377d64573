import type { SQLiteDatabase } from 'expo-sqlite';

/** Opens on first use and shares the connection. After a failure, the next use tries again. */
export function createLazyConnection(
  openDatabase: () => Promise<SQLiteDatabase>,
): () => Promise<SQLiteDatabase> {
  let connection: Promise<SQLiteDatabase> | null = null;
  return () => {
    connection ??= openDatabase().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  };
}
