import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECT_TIMEOUT_MS = 5_000;
const UNKNOWN_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** `DATABASE_URL`, or the development database on the local PostgreSQL. */
export function getDevDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/thirty_west_dev`;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    const name = escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), `create database ${name}`);
  }
}

/** An empty database with a unique name, on the same PostgreSQL as the development database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `thirty_west_test_${randomUUID().replaceAll('-', '')}`;
  const adminUrl = replaceDatabaseName(getDevDatabaseUrl(), 'postgres');
  await executeStatement(adminUrl, `create database ${name}`);
  return {
    url: replaceDatabaseName(adminUrl, name),
    drop: () => executeStatement(adminUrl, `drop database ${name} with (force)`),
  };
}
