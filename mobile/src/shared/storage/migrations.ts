import type { SQLiteDatabase } from 'expo-sqlite';

/** Element `n` migrates format version `n` to `n + 1`. Append only: released steps never change. */
const MIGRATIONS = [
  `CREATE TABLE plans (id TEXT PRIMARY KEY NOT NULL, updated_at TEXT NOT NULL, json TEXT NOT NULL);
   CREATE INDEX plans_by_updated_at ON plans (updated_at, id);
   CREATE TABLE documents (key TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL);
   CREATE TABLE charts (
     airport_icao TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL,
     PRIMARY KEY (airport_icao, id));`,
];

export async function migrateDatabase(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`Database format version is ${version}; expected at most ${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;

  await database.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(version)) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
