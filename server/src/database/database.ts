import { join } from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';

import type { Logger } from '../logger.ts';

export type Database = NodePgDatabase & { $client: Pool };

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../../migrations');
const CONNECT_TIMEOUT_MS = 3_000;
const QUERY_TIMEOUT_MS = 15_000;

/** Connects and applies pending migrations. The pool reconnects by itself after an outage. */
export async function openDatabase(url: string, logger: Logger): Promise<Database> {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection, idle or in use, is an uncaught exception.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const db = drizzle(pool);
  try {
    (await pool.connect()).release();
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } catch (cause) {
    await pool.end();
    throw new Error(`Cannot open the database at DATABASE_URL. ${String(cause)}`, { cause });
  }
  return db;
}

export function closeDatabase(db: Database): Promise<void> {
  return db.$client.end();
}
