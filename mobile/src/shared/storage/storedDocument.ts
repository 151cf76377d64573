import type { ZodType } from 'zod';

import type { UserDatabase } from './userDatabase';

/** One JSON value under a fixed key, such as the settings or a cache. */
export interface StoredDocument<Value> {
  key: string;
  schema: ZodType<Value>;
  /** Used while nothing readable is stored. */
  defaultValue: Value;
}

/** Null when `json` is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(json: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export async function readDocument<Value>(
  database: UserDatabase,
  document: StoredDocument<Value>,
): Promise<Value> {
  const [row] = await database.query<{ json: string }>('SELECT json FROM documents WHERE key = ?', [
    document.key,
  ]);
  return (row && parseStoredJson(row.json, document.schema)) ?? document.defaultValue;
}

export async function writeDocument<Value>(
  database: UserDatabase,
  document: StoredDocument<Value>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(document.schema.parse(value));
  await database.execute('INSERT OR REPLACE INTO documents (key, json) VALUES (?, ?)', [
    document.key,
    json,
  ]);
}
