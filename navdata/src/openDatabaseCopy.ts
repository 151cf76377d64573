import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SqlValue } from '@thirty-west/core/navdata';
import sqlite from 'node-sqlite3-wasm';

type SelectRows = <Row>(sql: string, params?: SqlValue[]) => Row[];

/**
 * Opens a private, read-only copy of a SQLite file for the life of the process.
 * node-sqlite3-wasm locks a file exclusively even to read it, so processes cannot share one.
 */
export function openDatabaseCopy(path: string | URL): SelectRows {
  const directory = mkdtempSync(join(tmpdir(), 'thirty-west-'));
  const copyPath = join(directory, 'copy.db');
  copyFileSync(path, copyPath);
  const database = new sqlite.Database(copyPath, { readOnly: true });
  // The first read takes the lock, and this mode keeps it for all later statements.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; SELECT count(*) FROM sqlite_schema');

  const removeCopy = (): void => rmSync(directory, { recursive: true, force: true });
  if (process.platform === 'win32') {
    process.once('exit', () => {
      database.close();
      removeCopy();
    });
  } else {
    // POSIX keeps an unlinked file readable, so nothing is left even if the process is killed.
    removeCopy();
  }
  return <Row>(sql: string, params: SqlValue[] = []) => database.all(sql, params) as Row[];
}
