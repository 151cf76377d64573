import { renameSync, rmSync } from 'node:fs';

import sqlite, { type JSValue } from 'node-sqlite3-wasm';

export interface Table {
  name: string;
  /** The statements that create the table and its indexes. */
  schema: string;
  /** Values in column order. */
  rows: JSValue[][];
}

export function createMetadataTable(metadata: Record<string, string>): Table {
  return {
    name: 'metadata',
    schema: 'CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
    rows: Object.entries(metadata),
  };
}

/** Replaces the file at `path` only once the new database is complete. */
export function writeDatabase(path: string, tables: Table[]): void {
  const temporaryPath = `${path}.tmp`;
  rmSync(temporaryPath, { force: true });
  const database = new sqlite.Database(temporaryPath);
  try {
    database.exec('BEGIN');
    for (const { name, schema, rows } of tables) {
      database.exec(schema);
      for (const row of rows) {
        database.run(`INSERT INTO ${name} VALUES (${row.map(() => '?').join()})`, row);
      }
    }
    database.exec('COMMIT; VACUUM');
  } finally {
    database.close();
  }
  renameSync(temporaryPath, path);
}
