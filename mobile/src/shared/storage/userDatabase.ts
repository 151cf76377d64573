import type { SqlQuery, SqlValue } from '@thirty-west/core/navdata';
import { openDatabaseAsync } from 'expo-sqlite';

import { createLazyConnection } from './connection';
import { migrateDatabase } from './migrations';

/** What the pilot creates. Every write is a single statement, which SQLite makes atomic. */
export interface UserDatabase {
  query: SqlQuery;
  execute(sql: string, params: SqlValue[]): Promise<void>;
}

export function createUserDatabase(): UserDatabase {
  const getConnection = createLazyConnection(async () => {
    const database = await openDatabaseAsync('user.db');
    await migrateDatabase(database);
    return database;
  });

  return {
    query: async (sql, params) => (await getConnection()).getAllAsync(sql, params),
    async execute(sql, params) {
      await (await getConnection()).runAsync(sql, params);
    },
  };
}
